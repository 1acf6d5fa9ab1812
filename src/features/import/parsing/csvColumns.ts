import {type CsvRow, hasPositionCells} from './csvTable';
import {type FieldName, countAxisFields, matchFields} from './fieldNames';
import type {ColumnChoice} from './importResult';
import {POSITION_TEXT_FIELDS, parsePositionText} from './propertyPosition';

/** Matches the first of `rows` to fields. Without a header, no column has a field. */
export function suggestColumnChoice(rows: CsvRow[]): ColumnChoice {
  const [firstRow] = rows;
  if (firstRow === undefined || hasPositionCells(firstRow)) {
    const columnCount = rows.reduce(
      (count, {cells}) => Math.max(count, cells.length),
      0,
    );
    return {hasHeader: false, fields: Array(columnCount).fill(null)};
  }
  const fields = matchFields(firstRow.cells);
  // Only the app's own export has an ignored column, and its "map" is always a name.
  const mapIndex = fields.includes('ignored') ? -1 : fields.indexOf('map');
  if (mapIndex !== -1 && hasPositionText(rows, mapIndex)) {
    fields[mapIndex] = 'mapLink';
  }
  const [titleIndex, ...otherIndexes] = findTitleCandidates(rows, fields);
  if (titleIndex !== undefined && otherIndexes.length === 0) {
    fields[titleIndex] = 'title';
  }
  return {hasHeader: true, fields};
}

/** Whether the user has to say which columns hold the position or the title. */
export function isAmbiguous(rows: CsvRow[], {fields}: ColumnChoice): boolean {
  if (!rows.some(hasPositionCells)) {
    return false;
  }
  const axisColumnCounts = countAxisFields(fields);
  const hasPositionColumns =
    axisColumnCounts.every(count => count === 1) ||
    fields.some(
      (field, index) =>
        field !== null &&
        POSITION_TEXT_FIELDS.includes(field) &&
        hasPositionText(rows, index),
    );
  return (
    !hasPositionColumns ||
    axisColumnCounts.some(count => count > 1) ||
    findTitleCandidates(rows, fields).length > 1
  );
}

/** Returns the indexes of text columns without a use, if no column is the title. */
function findTitleCandidates(
  rows: CsvRow[],
  fields: (FieldName | null)[],
): number[] {
  if (fields.includes('title')) {
    return [];
  }
  return fields.flatMap((field, index) => {
    // A column named "Location" holds names as often as coordinates.
    const isUnused =
      field === null || (field === 'position' && !hasPositionText(rows, index));
    return isUnused && hasLetters(rows.slice(1), index) ? index : [];
  });
}

function hasLetters(rows: CsvRow[], columnIndex: number): boolean {
  return rows.some(({cells}) => /[^\d\s.,:/+-]/.test(cells[columnIndex] ?? ''));
}

function hasPositionText(rows: CsvRow[], columnIndex: number): boolean {
  return rows.some(
    ({cells}) => parsePositionText(cells[columnIndex] ?? '') !== 'noPosition',
  );
}
