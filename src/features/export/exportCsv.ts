import dayjs from 'dayjs';
import Papa from 'papaparse';

import {readNotebookSnapshot} from '@/database/notebookRepository';
import type {Notebook} from '@/features/notebook/notebook';
import {formatDegrees} from '@/models/coordinate';
import {translateStorageError} from '@/models/errors';
import type {Marker} from '@/models/marker';
import type {FileService} from '@/services/FileService';
import type {OutgoingFile} from '@/services/ShareService';

import {createExportPath} from './exportFiles';

const BYTE_ORDER_MARK = '\uFEFF';

const HEADER = [
  'map',
  'title',
  'note',
  'phone',
  'website',
  'latitude',
  'longitude',
  'tags',
  'icon',
  'image count',
];

/** Leading apostrophes match too, so that an import can always remove exactly one. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Writes one row for each marker of every map. */
export async function exportCsv(
  notebook: Notebook,
  files: FileService,
): Promise<OutgoingFile> {
  const date = dayjs(notebook.getTimestamp()).format('YYYY-MM-DD');
  try {
    const path = await createExportPath(files, `pinfolio-markers-${date}.csv`);
    await writeCsvFile(notebook, files, path);
    return {path, mimeType: 'text/csv'};
  } catch (error) {
    throw translateStorageError(error);
  }
}

async function writeCsvFile(
  notebook: Notebook,
  files: FileService,
  path: string,
): Promise<void> {
  await readNotebookSnapshot(
    notebook.database,
    async ({mapBooks, listMarkersWithoutImages}) => {
      await files.writeText(path, BYTE_ORDER_MARK + formatRows([HEADER]));
      for (const {id, name} of mapBooks.filter(
        ({markerCount}) => markerCount > 0,
      )) {
        const markers = await listMarkersWithoutImages(id);
        await files.appendText(
          path,
          formatRows(markers.map(marker => createRow(name, marker))),
        );
      }
    },
  );
}

function formatRows(rows: string[][]): string {
  // Spreadsheets in many locales split an unquoted cell at a semicolon or tab.
  const csv = Papa.unparse(rows, {
    quotes: cell => cell.includes(';') || cell.includes('\t'),
  });
  return `${csv}\r\n`;
}

/** Papa's escapeFormulae option would also put an apostrophe before a negative coordinate. */
function createRow(mapName: string, marker: Marker): string[] {
  return [
    escapeFormula(mapName),
    escapeFormula(marker.title),
    escapeFormula(marker.note),
    escapeFormula(marker.phone ?? ''),
    escapeFormula(marker.website ?? ''),
    formatDegrees(marker.latitude),
    formatDegrees(marker.longitude),
    escapeFormula(marker.tags.join(';')),
    marker.iconId,
    String(marker.imageCount),
  ];
}

function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}
