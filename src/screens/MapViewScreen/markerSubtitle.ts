import {formatCoordinate} from '@/models/coordinate';
import type {Marker} from '@/models/marker';

/** More than two lines can show, so that a long note is never laid out whole. */
const FIRST_LINE_PATTERN = /\S.{0,159}/u;

/** The distance and the first line of the note, or the position if there is neither. */
export function getMarkerSubtitle(
  marker: Marker,
  distanceText: string | null,
): string {
  const parts = [distanceText, FIRST_LINE_PATTERN.exec(marker.note)?.[0]];
  return parts.filter(Boolean).join(' · ') || formatCoordinate(marker);
}
