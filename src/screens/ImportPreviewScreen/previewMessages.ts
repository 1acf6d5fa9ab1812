import type {LimitViolation} from '@/features/import/importPlan';
import type {
  Adjustment,
  SkipReason,
  SkippedItem,
} from '@/features/import/parsing';
import {formatCount, formatNumber} from '@/models/formatting';
import {MAX_MAP_BOOKS, MAX_MARKERS_PER_MAP} from '@/models/limits';

const SKIP_REASONS: Record<SkipReason, string> = {
  noPosition: 'Has no position',
  invalidPosition: 'Its position isn’t valid',
  shortLink: 'Its short link holds no position',
  linkWithoutPosition: 'Its link holds no position',
  notPoint: 'A line, area or track',
  imageOverlay: 'A picture laid over the map',
  externalLink: 'A link to something outside this file',
  unreadableEntry: 'This part of the file is missing or damaged',
  extraCells: 'Has more cells than there are columns',
  totalRow: 'A row of totals',
};

const TRUNCATIONS = {
  title: 'Title shortened, and kept whole in the note',
  note: 'Note shortened',
  tags: 'Long tags shortened',
  name: 'Map name shortened',
  purpose: 'Map purpose shortened',
};

const MOVES_TO_NOTE = {
  phone: 'Phone number isn’t valid, so it’s in the note',
  website: 'Website isn’t valid, so it’s in the note',
  tags: 'Extra tags are in the note',
  images: 'Links to online photos are in the note',
};

export function describeSkippedItem({reason, rowNumber}: SkippedItem): string {
  return rowNumber === null
    ? SKIP_REASONS[reason]
    : `Row ${rowNumber} · ${SKIP_REASONS[reason]}`;
}

export function describeAdjustment(adjustment: Adjustment): string {
  switch (adjustment.kind) {
    case 'titleGenerated':
      return 'Had no name, so it was given one';
    case 'truncated':
      return TRUNCATIONS[adjustment.field];
    case 'movedToNote':
      return MOVES_TO_NOTE[adjustment.field];
    case 'imagesDropped':
      return `${formatCount(adjustment.count, 'photo')} can’t be added from this file`;
  }
}

export function describeViolation(violation: LimitViolation): string {
  if (violation.limitName === 'mapBooks') {
    const {newMapCount, availableMapCount} = violation;
    const requirement = `This needs ${formatCount(newMapCount, 'new map')}`;
    return newMapCount > MAX_MAP_BOOKS
      ? `${requirement}, and you can keep ${MAX_MAP_BOOKS}. Import a smaller part of it.`
      : `${requirement}, and you have room for ${availableMapCount || 'no'} more. Delete some maps, or add to one you already have.`;
  }
  const {name, existingMarkerCount, markers} = violation.target;
  const verb = existingMarkerCount === 0 ? 'has' : 'would have';
  return `“${name}” ${verb} ${formatNumber(existingMarkerCount + markers.length)} markers; the limit is ${MAX_MARKERS_PER_MAP}.`;
}

/** For example "Lisbon, Porto and 4 more". */
export function formatNames(
  names: readonly string[],
  maxCount: number,
): string {
  const list = names.slice(0, maxCount).join(', ');
  return names.length > maxCount
    ? `${list} and ${formatNumber(names.length - maxCount)} more`
    : list;
}
