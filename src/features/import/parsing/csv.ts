import {createSourceItem} from './createSourceItem';
import {isAmbiguous, suggestColumnChoice} from './csvColumns';
import {type CsvRow, hasPositionCells, parseCsvTable} from './csvTable';
import type {ColumnChoice, ImportFailure} from './importResult';
import {findProperty} from './property';
import type {SourceFile, SourceItem} from './sourceFile';

const CSV_EXTENSION = /\.[ct]sv$/i;
const PREVIEW_ROW_COUNT = 3;
const TOTAL_TITLE = /^((grand )?totals?|sum|summe|gesamt):?$/i;
const TOTAL_TOLERANCE_DEGREES = 0.0001;

export function readCsv(
  text: string,
  fileName: string,
  columnChoice?: ColumnChoice,
): SourceFile | ImportFailure {
  const table = parseCsvTable(text);
  // Any text parses as CSV, so other file names need a position as evidence.
  const isCsv =
    CSV_EXTENSION.test(fileName) ||
    table.kind === 'tooLarge' ||
    (table.kind === 'table' && table.rows.some(hasPositionCells));
  if (!isCsv) {
    return {kind: 'unknownFormat'};
  }
  if (table.kind !== 'table') {
    return table;
  }

  const {rows} = table;
  const choice = columnChoice ?? suggestColumnChoice(rows);
  const columnPreview = {
    previewRows: rows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({cells}) => choice.fields.map((_, index) => cells[index] ?? '')),
    suggestedChoice: choice,
  };
  if (columnChoice === undefined && isAmbiguous(rows, choice)) {
    return {kind: 'ambiguousColumns', ...columnPreview};
  }
  const header = choice.hasHeader ? rows[0]?.cells : undefined;
  const items = rows
    // Concatenated files repeat the header.
    .filter(
      ({cells}) => !cells.every((cell, index) => cell === header?.[index]),
    )
    .map(row => readRow(row, choice, header));
  const lastItem = items.at(-1);
  if (lastItem !== undefined && isTotalRow(lastItem, items.slice(0, -1))) {
    lastItem.position = 'totalRow';
  }
  return {
    kind: 'source',
    items,
    columnPreview: rows.some(hasPositionCells) ? columnPreview : undefined,
  };
}

/** The title alone does not identify a total row, because "Total" can be the name of a business. */
function isTotalRow(item: SourceItem, precedingItems: SourceItem[]): boolean {
  return (
    TOTAL_TITLE.test(item.title) &&
    precedingItems.length > 1 &&
    Math.abs(sumLatitudes([item]) - sumLatitudes(precedingItems)) <
      TOTAL_TOLERANCE_DEGREES
  );
}

function sumLatitudes(items: SourceItem[]): number {
  return items
    .flatMap(({position}) => (typeof position === 'string' ? [] : position))
    .reduce((sum, {latitude}) => sum + (latitude || 0), 0);
}

function readRow(
  {cells, rowNumber}: CsvRow,
  {fields}: ColumnChoice,
  header: string[] | undefined,
): SourceItem {
  const properties = cells.map((value, index) => ({
    field: fields[index] ?? null,
    label: header?.[index] ?? '',
    value,
  }));
  const item = createSourceItem(
    properties.filter(({field}) => field !== 'map'),
  );
  const hasExtraCells =
    header !== undefined && cells.slice(header.length).some(Boolean);
  return {
    ...item,
    position: hasExtraCells ? 'extraCells' : item.position,
    mapName: findProperty(properties, 'map')?.value,
    rowNumber,
  };
}
