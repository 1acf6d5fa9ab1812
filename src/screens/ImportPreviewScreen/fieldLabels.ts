import type {FieldName} from '@/features/import/parsing';

/** In the order that the column chooser offers them. */
export const FIELD_LABELS = new Map<FieldName | null, string>([
  ['latitude', 'Latitude'],
  ['longitude', 'Longitude'],
  ['position', 'Coordinates'],
  ['mapLink', 'Map link'],
  ['title', 'Title'],
  ['note', 'Note'],
  ['tags', 'Tags'],
  ['address', 'Address'],
  ['phone', 'Phone'],
  ['website', 'Website'],
  ['icon', 'Icon'],
  ['color', 'Colour'],
  ['map', 'Map name'],
  [null, 'Add to note'],
  ['ignored', 'Leave out'],
]);
