import type {NotebookSnapshot} from '@/database/notebookRepository';
import type {BackupSummary} from '@/models/backup';
import type {MapBook} from '@/models/mapBook';
import type {Marker} from '@/models/marker';
import type {MarkerImage} from '@/models/markerImage';
import type {FileService} from '@/services/FileService';

import {
  type BackupImage,
  type BackupMapBook,
  type BackupMarker,
  SCHEMA_VERSION,
} from './backupFormat';

/** The phone's text writer needs many times a chunk's size in memory. */
const CHUNK_LENGTH = 250_000;

export interface WrittenData extends BackupSummary {
  /** Every image record in the file. */
  images: MarkerImage[];
}

/**
 * Writes data.json with one map in memory at a time. It holds no export time,
 * so equal notebooks give equal bytes.
 */
export async function writeBackupData(
  files: FileService,
  path: string,
  {mapBooks, tags, listMarkers}: NotebookSnapshot,
  availablePaths: ReadonlySet<string>,
): Promise<WrittenData> {
  const images: MarkerImage[] = [];
  let markerCount = 0;
  let missingImageCount = 0;
  let chunk = [
    `{"schemaVersion":${SCHEMA_VERSION}`,
    `"maps":${JSON.stringify(mapBooks.map(serializeMapBook))}`,
    `"tags":${JSON.stringify(tags, ['name', 'displayName', 'useCount'])}`,
    '"markers":[',
  ].join(',\n');

  for (const mapBook of mapBooks) {
    for (const marker of await listMarkers(mapBook.id)) {
      // A restore and the server both reject an empty image file.
      const availableImages = marker.images.filter(
        image => image.sizeBytes > 0 && availablePaths.has(image.relativePath),
      );
      images.push(...availableImages);
      missingImageCount += marker.images.length - availableImages.length;
      chunk += markerCount === 0 ? '\n' : ',\n';
      chunk += JSON.stringify(serializeMarker(marker, availableImages));
      markerCount += 1;
      if (chunk.length >= CHUNK_LENGTH) {
        await files.appendText(path, chunk);
        chunk = '';
      }
    }
  }
  await files.appendText(path, `${chunk}\n]}\n`);

  return {
    counts: {mapCount: mapBooks.length, markerCount, imageCount: images.length},
    missingImageCount,
    images,
  };
}

function serializeMapBook(mapBook: MapBook): BackupMapBook {
  const {id, name, purpose, colour, createdAt, updatedAt} = mapBook;
  return {id, name, purpose, colour, createdAt, updatedAt};
}

function serializeMarker(marker: Marker, images: MarkerImage[]): BackupMarker {
  return {
    id: marker.id,
    mapId: marker.mapId,
    title: marker.title,
    note: marker.note,
    phone: marker.phone,
    website: marker.website,
    latitude: marker.latitude,
    longitude: marker.longitude,
    iconId: marker.iconId,
    iconColour: marker.iconColour,
    tags: marker.tags,
    images: images.map(serializeImage),
    createdAt: marker.createdAt,
    updatedAt: marker.updatedAt,
  };
}

function serializeImage(image: MarkerImage): BackupImage {
  const {id, sha256, sizeBytes, width, height, createdAt} = image;
  return {id, sha256, sizeBytes, width, height, createdAt};
}
