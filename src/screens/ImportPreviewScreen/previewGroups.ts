import type {ImportContents} from '@/features/import/importSource';
import type {ImportedMarker} from '@/features/import/parsing';
import {formatCoordinate} from '@/models/coordinate';
import {formatCount, formatNumber} from '@/models/formatting';

import {describeAdjustment, describeSkippedItem} from './previewMessages';

export type GroupName = 'duplicates' | 'skipped' | 'adjusted' | 'added';

export interface PreviewItem {
  kind: 'item';
  title: string;
  detail: string;
  /** Absent for a skipped item or a map. */
  marker?: ImportedMarker;
}

export interface PreviewGroup {
  kind: 'group';
  name: GroupName;
  title: string;
  items: PreviewItem[];
}

/** Returns the groups that have items. */
export function createPreviewGroups(
  {maps, skippedItems}: ImportContents,
  addedMarkers: readonly ImportedMarker[],
  duplicates: readonly ImportedMarker[],
): PreviewGroup[] {
  const adjustedItems = [...maps, ...addedMarkers]
    .filter(({adjustments}) => adjustments.length > 0)
    .map(source => {
      const detail = source.adjustments.map(describeAdjustment).join('\n');
      return 'title' in source
        ? createItem(source.title, detail, source)
        : createItem(source.name, detail);
    });
  const groups = [
    createGroup(
      'duplicates',
      formatCount(duplicates.length, 'duplicate'),
      duplicates.map(marker =>
        createItem(marker.title, 'Same name and position', marker),
      ),
    ),
    createGroup(
      'skipped',
      `${formatNumber(skippedItems.length)} skipped`,
      skippedItems.map(item =>
        createItem(item.title ?? 'Unnamed', describeSkippedItem(item)),
      ),
    ),
    createGroup(
      'adjusted',
      `${formatNumber(adjustedItems.length)} adjusted`,
      adjustedItems,
    ),
    createGroup(
      'added',
      `${formatNumber(addedMarkers.length)} to add`,
      addedMarkers.map(marker =>
        createItem(
          marker.title,
          marker.tags.join(' · ') || formatCoordinate(marker),
          marker,
        ),
      ),
    ),
  ];
  return groups.filter(group => group.items.length > 0);
}

function createGroup(
  name: GroupName,
  title: string,
  items: PreviewItem[],
): PreviewGroup {
  return {kind: 'group', name, title, items};
}

function createItem(
  title: string,
  detail: string,
  marker?: ImportedMarker,
): PreviewItem {
  return {kind: 'item', title, detail, marker};
}
