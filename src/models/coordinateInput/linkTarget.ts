import type {URL} from 'react-native-url-polyfill';

import type {Coordinate} from '../coordinate';
import {parseCoordinateText, validateCoordinate} from './coordinateText';

/** What one part of a map link says about its target. */
export interface LinkTarget {
  coordinate?: Coordinate | null;
  title?: string | null;
}

const DECIMAL = '[+-]?\\d{1,3}(?:\\.\\d+)?';
/** `48.8,2.3`, optionally as `loc:48.8,2.3`, `Title@48.8,2.3` or `48.8,2.3 (Title)`. */
const LABELED_PAIR = new RegExp(
  `^(?:loc: ?|([^@]*)@)?(${DECIMAL}), {0,2}(${DECIMAL})(?: ?\\((.*)\\))?$`,
);
/** URL decoding turns the unescaped "+" of a Plus Code into a space. */
const SPACED_PLUS_CODE = /^(\w{8}) (\w{2,3})$/;

/** Parses a decoded query value or path segment, which holds a coordinate, a title or both. */
export function parseLinkTarget(text: string): LinkTarget {
  const match = LABELED_PAIR.exec(text.trim());
  if (match !== null) {
    const [, leadingTitle, latitude, longitude, trailingTitle] = match;
    return {
      ...createLinkTarget(latitude, longitude),
      title: leadingTitle ?? trailingTitle,
    };
  }
  const coordinate = parseCoordinateText(
    text.replace(/^loc:/, '').replace(SPACED_PLUS_CODE, '$1+$2'),
  );
  return coordinate === null ? {title: text} : {coordinate};
}

export function readQueryTargets(url: URL, names: string[]): LinkTarget[] {
  return names.flatMap(name =>
    url.searchParams.getAll(name).map(parseLinkTarget),
  );
}

export function createLinkTarget(
  latitudeText: string | null | undefined,
  longitudeText: string | null | undefined,
): LinkTarget {
  if (!latitudeText || !longitudeText) {
    return {};
  }
  return {
    coordinate: validateCoordinate({
      latitude: Number(latitudeText),
      longitude: Number(longitudeText),
    }),
  };
}
