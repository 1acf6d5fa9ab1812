import type {CoordinateInput} from './coordinateInput';
import {parseCoordinateText} from './coordinateText';
import {parseMapLink} from './mapLink';

/** Holds a shared marker: its title, a full note and a link. */
const MAX_INPUT_LENGTH = 20_000;
/** Spaces separate tokens, except in the label of `geo:0,0?q=1,2(Old Mill)`. */
const TOKENS = /(?:\d ?\([^()\n]{0,200}\)|\S)+/g;
const ENCLOSED_TOKEN = /^[(<["“](.+)[)>\]"”]$/;
const MARKDOWN_LINK = /^[^\]]*\]\((.+)\)$/;
/** As in "here:https://…", and in languages that are written without spaces. */
const TEXT_BEFORE_URL = /^[^/?]*?(?=https?:\/\/)/i;
/** Wikipedia separates two notations of one position with a spaced slash. */
const SEGMENT_SEPARATOR = /\n|\s\/\s/;

/** Reads a typed or pasted position: coordinates, a full Plus Code, or text with either or with a map link. */
export function parseCoordinateInput(text: string): CoordinateInput {
  if (text.length > MAX_INPUT_LENGTH) {
    return {kind: 'notPosition'};
  }
  const wholeTextInput = parseSegment(text);
  if (wholeTextInput.kind === 'position') {
    return wholeTextInput;
  }
  const inputs = [
    ...(text.match(TOKENS) ?? []).map(extractLink).map(parseMapLink),
    ...text.split(SEGMENT_SEPARATOR).map(parseSegment),
  ].filter(input => input.kind !== 'notPosition');
  const position = inputs.find(input => input.kind === 'position');
  return position ?? inputs[0] ?? {kind: 'notPosition'};
}

function parseSegment(text: string): CoordinateInput {
  const coordinate = parseCoordinateText(text.trim());
  return coordinate === null
    ? {kind: 'notPosition'}
    : {kind: 'position', coordinate, title: null};
}

function extractLink(token: string): string {
  return token
    .replace(/[.,;!?]$/, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(ENCLOSED_TOKEN, '$1')
    .replace(TEXT_BEFORE_URL, '');
}
