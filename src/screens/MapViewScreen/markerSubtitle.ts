import {formatCoordinate} from '@/models/coordinate';
import type {Marker} from '@/models/marker';

/** More than two lines can show, so that a long note is never laid out whole. */
const FIRST_LINE_PATTERN = /\S.{0,159}/u;

/** The first line of the note, or the position of a marker without a note. */
export function getMarkerSubtitle(marker: Marker): string {
  return FIRST_LINE_PATTERN.exec(marker.note)?.[0] ?? formatCoordinate(marker);
}
