import type {CoordinateInput} from './coordinateInput';
import {parseCoordinateText} from './coordinateText';
import {parseMapLink} from './mapLink';

/** Holds a shared marker: its title, a full note and a link. */
const MAX_INPUT_LENGTH = 20_000;
/** Spaces separate tokens, except in the label of `geo:0,0?q=1,2(Old Mill)`. */
const TOKENS = /(?:\d ?\([^()\n]{0,200}\)|\S)+/g;
const ENCLOSED_TOKEN = /^[(<["“](.+)[)>\]"”]$/;

/** Reads a typed or pasted position: coordinates, a full Plus Code, or text with a map link. */
export function parseCoordinateInput(text: string): CoordinateInput {
  if (text.length > MAX_INPUT_LENGTH) {
    return {kind: 'notPosition'};
  }
  const coordinate = parseCoordinateText(text.trim());
  if (coordinate !== null) {
    return {kind: 'position', coordinate, title: null};
  }
  const links = (text.match(TOKENS) ?? [])
    .map(token => parseMapLink(removePunctuation(token)))
    .filter(link => link.kind !== 'notPosition');
  const position = links.find(link => link.kind === 'position');
  return position ?? links[0] ?? {kind: 'notPosition'};
}

function removePunctuation(token: string): string {
  return token.replace(/[.,;!?]$/, '').replace(ENCLOSED_TOKEN, '$1');
}
