import type {MapBookSummary} from './mapBook';
import type {Marker} from './marker';

export const RETENTION_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

export interface DeletedMapBook extends Pick<
  MapBookSummary,
  'id' | 'name' | 'colour' | 'markerCount'
> {
  kind: 'mapBook';
  imageCount: number;
  deletedAt: string;
}

/** A `deleted` map can still be restored; a `purged` one cannot. */
export type OriginalMapStatus = 'available' | 'full' | 'deleted' | 'purged';

export interface DeletedMarker extends Pick<
  Marker,
  'id' | 'mapId' | 'title' | 'iconId' | 'iconColour' | 'imageCount'
> {
  kind: 'marker';
  mapName: string;
  mapStatus: OriginalMapStatus;
  deletedAt: string;
}

export type DeletedItem = DeletedMapBook | DeletedMarker;

/** An item has expired if its `deletedAt` is at or before the returned timestamp. */
export function getRetentionCutoff(currentTimestamp: string): string {
  return new Date(
    Date.parse(currentTimestamp) - RETENTION_DAYS * DAY_MS,
  ).toISOString();
}

/** Rounds up: 30 just after the deletion, and 1 on the last day. */
export function getRemainingDayCount(
  deletedAt: string,
  currentDate: Date,
): number {
  const elapsedMs = Math.max(0, currentDate.getTime() - Date.parse(deletedAt));
  return Math.max(0, RETENTION_DAYS - Math.floor(elapsedMs / DAY_MS));
}
