import {type ColumnChoice, type FieldName, countAxisFields} from './parsing';

const REPEATABLE_FIELDS: (FieldName | null)[] = [null, 'ignored'];

/** Assigns `field` to one column. A column that had it before goes into the note. */
export function assignColumn(
  choice: ColumnChoice,
  columnIndex: number,
  field: FieldName | null,
): ColumnChoice {
  const isRepeatable = REPEATABLE_FIELDS.includes(field);
  const fields = choice.fields.map(current =>
    current === field && !isRepeatable ? null : current,
  );
  fields[columnIndex] = field;
  return {...choice, fields};
}

export function hasPositionColumns({fields}: ColumnChoice): boolean {
  const axisCounts = countAxisFields(fields);
  if (axisCounts.every(count => count === 0)) {
    return fields.includes('position') || fields.includes('mapLink');
  }
  return axisCounts.every(count => count === 1);
}
