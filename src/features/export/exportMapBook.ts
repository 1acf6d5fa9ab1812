import {findMapBook} from '@/database/mapBookRepository';
import {listMarkersWithImages} from '@/database/markerRepository';
import {getImagePath} from '@/features/images/imagePaths';
import type {Notebook} from '@/features/notebook/notebook';
import {NotFoundError} from '@/models/errors';
import {createSafeFileName} from '@/models/fileName';
import {sumSizeBytes} from '@/models/fileSize';
import type {MarkerImage} from '@/models/markerImage';
import type {ProgressControls} from '@/models/progress';
import type {FileService} from '@/services/FileService';
import type {Services} from '@/services/Services';
import type {OutgoingFile} from '@/services/ShareService';

import {exportArchive} from './exportArchive';
import {createExportPath} from './exportFiles';
import {formatGpx, formatKml} from './formats';
import {runInStagingDirectory} from './stagingDirectory';

const IMAGE_DIRECTORY_NAME = 'files';

type ExportServices = Pick<Services, 'files' | 'zip'>;

export interface ExportedMapFile extends OutgoingFile {
  /** Images that were left out because their files no longer exist. */
  missingImageCount: number;
}

export async function exportGpx(
  notebook: Notebook,
  {files}: ExportServices,
  mapId: string,
): Promise<ExportedMapFile> {
  const {mapBook, markers} = await readMapContents(notebook, mapId);
  const path = await createExportPath(
    files,
    createSafeFileName(mapBook.name, '.gpx'),
  );
  await files.writeText(path, formatGpx(mapBook, markers));
  return {path, mimeType: 'application/gpx+xml', missingImageCount: 0};
}

export function exportKmz(
  notebook: Notebook,
  services: ExportServices,
  mapId: string,
  controls: ProgressControls,
): Promise<ExportedMapFile> {
  const {files} = services;
  const {imageStore} = notebook;

  async function writeArchive(directory: string): Promise<ExportedMapFile> {
    const {mapBook, markers} = await readMapContents(notebook, mapId);
    const images = markers.flatMap(marker => marker.images);
    // Once for the staged copies and once for the archive.
    await imageStore.assertFreeSpace(2 * sumSizeBytes(images));
    const entriesByImageId = await stageImages(
      files,
      images,
      directory,
      controls,
    );

    const kmlPath = `${directory}/doc.kml`;
    const exportedMarkers = markers.map(marker => ({
      ...marker,
      imagePaths: marker.images.flatMap(
        ({id}) => entriesByImageId.get(id)?.path ?? [],
      ),
    }));
    await files.writeText(kmlPath, formatKml(mapBook, exportedMarkers));

    controls.onProgress(null);
    const path = await exportArchive(services, {
      directory,
      contentSizeBytes:
        (await files.getFileSize(kmlPath)) +
        sumSizeBytes([...entriesByImageId.values()]),
      fileName: createSafeFileName(mapBook.name, '.kmz'),
      signal: controls.signal,
    });
    return {
      path,
      mimeType: 'application/vnd.google-earth.kmz',
      missingImageCount: images.length - entriesByImageId.size,
    };
  }

  return imageStore.runWithRemovalDeferred(() =>
    runInStagingDirectory(files, writeArchive),
  );
}

function readMapContents({database}: Notebook, mapId: string) {
  return database.runTransaction(async transaction => {
    const mapBook = await findMapBook(transaction, mapId);
    if (mapBook === null) {
      throw new NotFoundError(`No MapBook has id ${mapId}`);
    }
    return {mapBook, markers: await listMarkersWithImages(transaction, mapId)};
  });
}

/** Copies the images whose files exist into `directory`, and returns their entries by image id. */
async function stageImages(
  files: FileService,
  images: readonly MarkerImage[],
  directory: string,
  {signal, onProgress}: ProgressControls,
) {
  const entriesByImageId = new Map<string, {path: string; sizeBytes: number}>();
  await files.createDirectory(`${directory}/${IMAGE_DIRECTORY_NAME}`);
  for (const [index, image] of images.entries()) {
    signal.throwIfAborted();
    onProgress({
      itemKind: 'image',
      completedCount: index,
      totalCount: images.length,
    });
    const sourcePath = getImagePath(files, image.relativePath);
    if (await files.pathExists(sourcePath)) {
      const path = `${IMAGE_DIRECTORY_NAME}/${index + 1}.jpg`;
      await files.copyFile(sourcePath, `${directory}/${path}`);
      entriesByImageId.set(image.id, {
        path,
        sizeBytes: await files.getFileSize(sourcePath),
      });
    }
  }
  return entriesByImageId;
}
