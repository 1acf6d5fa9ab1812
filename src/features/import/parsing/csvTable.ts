import Papa from 'papaparse';

import {normalizeQuotes} from './csvQuotes';
import {matchFields} from './fieldNames';
import {MAX_IMPORT_ITEMS} from './importLimits';
import type {ImportFailure} from './importResult';
import {parsePositionText} from './propertyPosition';

export interface CsvRow {
  /** Starts at 1 and counts empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface CsvTable {
  kind: 'table';
  /** Without empty rows, and without the title rows above the table. */
  rows: CsvRow[];
}

/** The comma is last, because it is also common inside the cells of other dialects. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 30;
/** An apostrophe that stops a spreadsheet from evaluating the cell. */
const PROTECTIVE_APOSTROPHE = /^'(?='*[=+\-@\t\n])/;
const NUMERIC_CELL = /^[NSEW+−-]? ?\d[\d\s.,°'"′″]*[NSEW]?$/;

export function parseCsvTable(text: string): CsvTable | ImportFailure {
  // Papa Parse accepts one line ending per file, and edited files mix them.
  const csvText = text.replace(/\r\n?/g, '\n');
  const maxRowCount = MAX_IMPORT_ITEMS + SAMPLE_ROW_COUNT;
  const delimiter = detectDelimiter(csvText);
  const rows = parseRows(
    normalizeQuotes(csvText, delimiter),
    delimiter,
    maxRowCount + 1,
  );
  if (rows.length > maxRowCount) {
    return {kind: 'tooLarge', limitName: 'items'};
  }
  // An unbalanced quote merges the following rows into one cell.
  const malformedRow = rows.find(row => row.hasQuoteError);
  if (malformedRow !== undefined) {
    return {
      kind: 'malformed',
      format: 'csv',
      lineNumber: malformedRow.rowNumber,
    };
  }
  const startIndex = findStartIndex(rows.slice(0, SAMPLE_ROW_COUNT));
  return {kind: 'table', rows: rows.slice(startIndex)};
}

/** Whether some choice of columns could give the row a position. */
export function hasPositionCells({cells}: CsvRow): boolean {
  return (
    cells.filter(cell => NUMERIC_CELL.test(cell)).length >= 2 ||
    cells.some(cell => parsePositionText(cell) !== 'noPosition')
  );
}

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({data, errors}, parser) => {
      rowNumber += 1;
      const cells = data.map(cell =>
        cell.trim().replace(PROTECTIVE_APOSTROPHE, ''),
      );
      if (cells.some(cell => cell !== '')) {
        rows.push({rowNumber, cells, hasQuoteError: errors.length > 0});
      }
      if (rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** Papa Parse's own guess counts cells, which decimal commas and title rows distort. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parseRows(text, delimiter, SAMPLE_ROW_COUNT);
    const splitRowCount = rows.filter(row => row.cells.length > 1).length;
    const fieldCount = Math.max(0, ...getLeadingRows(rows).map(countFields));
    return {
      delimiter,
      fieldCount,
      splitsMostRows: splitRowCount > rows.length / 2,
    };
  });
  // An unsplit header can match one field by a single word.
  const maxFieldCount = Math.max(
    2,
    ...candidates.map(({fieldCount}) => fieldCount),
  );
  const bestCandidate =
    candidates.find(({fieldCount}) => fieldCount === maxFieldCount) ??
    candidates.find(({splitsMostRows}) => splitsMostRows);
  return bestCandidate?.delimiter ?? ',';
}

/** Returns the index of the header, or of the first data row in a table without one. */
function findStartIndex(rows: CsvRow[]): number {
  const leadingRows = getLeadingRows(rows);
  const fieldCounts = leadingRows.map(countFields);
  const headerIndex = fieldCounts.indexOf(Math.max(2, ...fieldCounts));
  if (headerIndex !== -1) {
    return headerIndex;
  }
  const multicellIndex = leadingRows.findIndex(
    ({cells}) => cells.filter(Boolean).length > 1,
  );
  if (multicellIndex !== -1) {
    return multicellIndex;
  }
  // A single cell above the data is a title, unless the data has one column too.
  const hasSeveralColumns = (rows[leadingRows.length]?.cells.length ?? 0) > 1;
  return hasSeveralColumns
    ? leadingRows.length
    : Math.max(fieldCounts.indexOf(1), 0);
}

/** Returns the rows above the first one with a position. Only these can be the header. */
function getLeadingRows(rows: CsvRow[]): CsvRow[] {
  const index = rows.findIndex(hasPositionCells);
  return index === -1 ? rows : rows.slice(0, index);
}

function countFields({cells}: CsvRow): number {
  return new Set(matchFields(cells).filter(Boolean)).size;
}
