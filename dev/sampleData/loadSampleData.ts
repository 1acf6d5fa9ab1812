import {insertMapBookRow, listMapBooks} from '@/database/mapBookRepository';
import {insertMarkerRows} from '@/database/markerRepository';
import {
  type Notebook,
  type NotebookServices,
  openNotebook,
} from '@/features/notebook/notebook';
import {MAX_MAP_BOOKS} from '@/models/limits';
import type {MarkerFields} from '@/models/markerForm';

import {EVERYDAY_MAP_BOOKS} from './everyday';
import {createExtremeMapBooks} from './extremes/createExtremeMapBooks';
import {parseMapBookFields, parseMarkerFields} from './formFields';
import {
  type ImageCopier,
  type ImageImporter,
  createImageImporter,
} from './imageImporter';
import type {SampleMapBook} from './types';

export type SampleSet = 'everyday' | 'extremes';

const HOUR_MS = 60 * 60 * 1000;
const MARKER_INTERVAL_MS = 29 * HOUR_MS;

/**
 * Adds the maps of `sampleSet` to the existing ones, and omits its oldest maps
 * if the total would exceed `MAX_MAP_BOOKS`. App must not be mounted, because
 * only one Notebook may be open.
 */
export async function loadSampleData(
  services: NotebookServices,
  sampleSet: SampleSet,
  copyImageToTemporaryFile: ImageCopier,
): Promise<void> {
  const samples =
    sampleSet === 'everyday' ? EVERYDAY_MAP_BOOKS : createExtremeMapBooks();
  const nowMs = services.clock.getCurrentDate().getTime();
  const notebook = await openNotebook(services);
  const imageImporter = createImageImporter(
    services.files,
    notebook.imageStore.createDraft(),
    copyImageToTemporaryFile,
  );
  try {
    const existingMapBooks = await listMapBooks(notebook.database);
    const remainingCapacity = MAX_MAP_BOOKS - existingMapBooks.length;
    for (const sample of samples.slice(0, remainingCapacity)) {
      await insertSampleMapBook(notebook, imageImporter, sample, nowMs);
    }
  } finally {
    await imageImporter.release().finally(() => notebook.close());
  }
}

async function insertSampleMapBook(
  notebook: Notebook,
  imageImporter: ImageImporter,
  sample: SampleMapBook,
  nowMs: number,
): Promise<void> {
  const oldestFirstMarkers: MarkerFields[] = [];
  for (const marker of sample.markers) {
    const images = await imageImporter.importImages(marker.imageNames ?? []);
    oldestFirstMarkers.unshift(parseMarkerFields(marker, images));
  }

  // Each insert sets the map's updatedAt, so the last must be at updatedAtMs.
  const updatedAtMs = nowMs - sample.hoursSinceUpdate * HOUR_MS;
  const createdAtMs = updatedAtMs - sample.markers.length * MARKER_INTERVAL_MS;
  await notebook.database.runTransaction(async transaction => {
    const mapBook = await insertMapBookRow(
      transaction,
      parseMapBookFields(sample),
      new Date(createdAtMs).toISOString(),
    );
    for (const [index, fields] of oldestFirstMarkers.entries()) {
      const date = new Date(createdAtMs + (index + 1) * MARKER_INTERVAL_MS);
      await insertMarkerRows(
        transaction,
        mapBook.id,
        fields,
        date.toISOString(),
      );
    }
  });
}
