import type {DeletedItem, DeletedMarker} from '@/models/deletedItem';
import {formatCount} from '@/models/formatting';
import {MAX_MARKERS_PER_MAP} from '@/models/limits';

export function getItemName(item: DeletedItem): string {
  return item.kind === 'mapBook' ? item.name : item.title;
}

export function getOriginText(item: DeletedItem): string {
  return item.kind === 'mapBook'
    ? `Map · ${formatCount(item.markerCount, 'marker')}`
    : `From ${item.mapName}`;
}

/** Explains why a marker cannot return to its original map. */
export function getUnavailableMapMessage({
  mapName,
  mapStatus,
}: DeletedMarker): string {
  if (mapStatus === 'full') {
    return `“${mapName}” has ${MAX_MARKERS_PER_MAP} markers, the most it can hold. Make room there first, or choose another map.`;
  }
  return mapStatus === 'deleted'
    ? `“${mapName}” was deleted too. Restore that map first, or choose another.`
    : `“${mapName}” no longer exists. Choose another map.`;
}

export function getPurgeWarning(items: DeletedItem[]): string {
  const mapBooks = items.filter(item => item.kind === 'mapBook');
  const counts = {
    map: mapBooks.length,
    marker: items.reduce(
      (total, item) => total + (item.kind === 'mapBook' ? item.markerCount : 1),
      0,
    ),
    photo: items.reduce((total, item) => total + item.imageCount, 0),
  };
  const contents = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const lastContent = contents.pop();
  const summary =
    contents.length === 0
      ? lastContent
      : `${contents.join(', ')} and ${lastContent}`;

  return `${summary} will be removed from this phone. This can’t be undone.`;
}
