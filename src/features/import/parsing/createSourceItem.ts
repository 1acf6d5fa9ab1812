import {formatCoordinate} from '@/models/coordinate';

import {findPaletteColor} from './colors';
import type {FieldName} from './fieldNames';
import {type Property, findProperty} from './property';
import {type PropertyPosition, findPropertyPosition} from './propertyPosition';
import type {SourceItem, SourcePosition} from './sourceFile';

const SINGLE_VALUE_FIELDS = new Set<FieldName>([
  'title',
  'phone',
  'website',
  'icon',
]);
const COORDINATE_FIELDS = new Set<FieldName | null>(['latitude', 'position']);

/**
 * Assigns `properties` to the fields of an item. A value that no field takes
 * becomes a "label: value" line of the note. `geometry` takes precedence over
 * a position in `properties`.
 */
export function createSourceItem(
  properties: Property[],
  geometry: SourcePosition = 'noPosition',
): SourceItem {
  const {position, sources} = resolvePosition(properties, geometry);
  const values: Partial<Record<FieldName, string>> = {};
  const tags: string[] = [];
  const paragraphs: string[] = [];
  const detailLines: string[] = [];

  for (const property of properties) {
    const {label, value} = property;
    const field = resolveField(property, properties);
    if (value === '' || field === 'ignored' || sources.includes(property)) {
      continue;
    }
    const color = field === 'color' ? findPaletteColor(value) : null;
    if (color !== null) {
      values.color ??= color;
    } else if (field === 'tags') {
      tags.push(value);
    } else if (field === 'note') {
      paragraphs.push(value);
    } else if (
      field !== null &&
      SINGLE_VALUE_FIELDS.has(field) &&
      (values[field] ?? value) === value
    ) {
      values[field] = value;
    } else {
      detailLines.push(label === '' ? value : `${label}: ${value}`);
    }
  }

  return {
    position,
    title: values.title ?? '',
    note: Array.from(new Set(paragraphs.concat(detailLines))).join('\n'),
    address: findProperty(properties, 'address')?.value,
    phone: values.phone,
    website: values.website,
    tags,
    iconName: values.icon,
    color: values.color,
  };
}

/** A map link serves as the website of an item that has none. */
function resolveField(
  {field}: Property,
  properties: Property[],
): FieldName | null {
  return field === 'mapLink' && !findProperty(properties, 'website')
    ? 'website'
    : field;
}

function resolvePosition(
  properties: Property[],
  geometry: SourcePosition,
): PropertyPosition {
  if (geometry === 'noPosition') {
    return findPropertyPosition(properties);
  }
  if (!properties.some(({field}) => COORDINATE_FIELDS.has(field))) {
    return {position: geometry, sources: []};
  }
  // Files made from spreadsheets repeat the geometry in their properties.
  const {position, sources} = findPropertyPosition(properties);
  const isRepeated =
    formatSourcePosition(position) === formatSourcePosition(geometry);
  return {position: geometry, sources: isRepeated ? sources : []};
}

function formatSourcePosition(position: SourcePosition): string {
  return typeof position === 'string'
    ? position
    : position.map(formatCoordinate).join();
}
