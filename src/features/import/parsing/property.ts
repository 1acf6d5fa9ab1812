import {type FieldName, matchFields} from './fieldNames';

export interface LabeledValue {
  label: string;
  /** Trimmed. */
  value: string;
}

/** A CSV cell, a GeoJSON property, or a child element of a Placemark or waypoint. */
export interface Property extends LabeledValue {
  field: FieldName | null;
}

export function createProperties(entries: LabeledValue[]): Property[] {
  const filledEntries = entries.filter(({value}) => value !== '');
  const fields = matchFields(filledEntries.map(({label}) => label));
  return filledEntries.map(({label, value}, index) => ({
    label,
    value,
    field: fields[index] ?? null,
  }));
}

/** Returns the first property of `field` that has a value. */
export function findProperty(
  properties: Property[],
  field: FieldName,
): Property | undefined {
  return properties.find(
    property => property.field === field && property.value !== '',
  );
}
