import {v4 as createUuid} from 'uuid';

import {NotFoundError, assertWithinLimit} from '@/models/errors';
import type {ImageSize, MarkerImage, StoredImage} from '@/models/markerImage';

import {
  type DatabaseReader,
  IN_JSON_ARRAY,
  type Transaction,
  insertRows,
  selectCount,
} from './database';

const FROM_IMAGES_OF_MAP = `
  FROM marker_images JOIN markers ON markers.id = marker_id
  WHERE map_id = ?`;

export const IMAGE_COLUMNS = `
  id, marker_id AS markerId, relative_path AS relativePath, width, height,
  size_bytes AS sizeBytes, sha256, sort_index AS sortIndex, created_at AS createdAt`;

export function listMarkerImages(
  reader: DatabaseReader,
  markerId: string,
): Promise<MarkerImage[]> {
  return listImagesOfMarkers(reader, [markerId]);
}

export function listImagesOfMarkers(
  reader: DatabaseReader,
  markerIds: readonly string[],
): Promise<MarkerImage[]> {
  return reader.selectRows(
    `SELECT ${IMAGE_COLUMNS} FROM marker_images
     WHERE marker_id ${IN_JSON_ARRAY} ORDER BY marker_id, sort_index`,
    [JSON.stringify(markerIds)],
  );
}

export function countMapBookImages(
  reader: DatabaseReader,
  mapId: string,
): Promise<number> {
  return selectCount(reader, `SELECT count(*) AS count ${FROM_IMAGES_OF_MAP}`, [
    mapId,
  ]);
}

export async function findImageSize(
  reader: DatabaseReader,
  relativePath: string,
): Promise<ImageSize | null> {
  const [size] = await reader.selectRows<ImageSize>(
    'SELECT width, height FROM image_references WHERE relative_path = ?',
    [relativePath],
  );
  return size ?? null;
}

/** Returns the members of `relativePaths` that no row refers to. */
export async function filterUnreferencedPaths(
  reader: DatabaseReader,
  relativePaths: readonly string[],
): Promise<string[]> {
  const rows = await reader.selectRows<{value: string}>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM image_references WHERE relative_path = value)`,
    [JSON.stringify(relativePaths)],
  );
  return rows.map(row => row.value);
}

/** Rejects with NotFoundError unless a row refers to each of `relativePaths`. */
export async function assertPathsReferenced(
  reader: DatabaseReader,
  relativePaths: readonly string[],
): Promise<void> {
  const [path] = await filterUnreferencedPaths(reader, relativePaths);
  if (path !== undefined) {
    throw new NotFoundError(`No row refers to relativePath ${path}`);
  }
}

/**
 * Makes `images` the marker's ordered images, and resolves with the paths of
 * the rows that it deleted. A retained image keeps its id. Every change to a
 * marker's images goes through here, which keeps its count and cover current.
 */
export async function setMarkerImages(
  transaction: Transaction,
  markerId: string,
  images: readonly StoredImage[],
  timestamp: string,
): Promise<string[]> {
  assertWithinLimit('images', {addedCount: images.length});
  const deletedRows = await transaction.selectRows<{relativePath: string}>(
    `DELETE FROM marker_images
     WHERE marker_id = ? AND relative_path NOT ${IN_JSON_ARRAY}
     RETURNING relative_path AS relativePath`,
    [markerId, JSON.stringify(images.map(image => image.relativePath))],
  );

  const retainedImages = await listMarkerImages(transaction, markerId);
  const addedImages: MarkerImage[] = [];
  for (const [sortIndex, image] of images.entries()) {
    const retainedImage = retainedImages.find(
      ({relativePath}) => relativePath === image.relativePath,
    );
    if (retainedImage === undefined) {
      addedImages.push({
        ...image,
        id: createUuid(),
        markerId,
        sortIndex,
        createdAt: timestamp,
      });
    } else if (retainedImage.sortIndex !== sortIndex) {
      await transaction.execute(
        'UPDATE marker_images SET sort_index = ? WHERE id = ?',
        [sortIndex, retainedImage.id],
      );
    }
  }
  await insertImageRows(transaction, addedImages);
  await transaction.execute(
    'UPDATE markers SET image_count = ?, cover_image_path = ? WHERE id = ?',
    [images.length, images[0]?.relativePath ?? null, markerId],
  );
  return deletedRows.map(row => row.relativePath);
}

export function insertImageRows(
  transaction: Transaction,
  images: readonly MarkerImage[],
): Promise<void> {
  return insertRows(
    transaction,
    `INSERT INTO marker_images (id, marker_id, relative_path, width, height,
       size_bytes, sha256, sort_index, created_at)`,
    images.map(image => [
      image.id,
      image.markerId,
      image.relativePath,
      image.width,
      image.height,
      image.sizeBytes,
      image.sha256,
      image.sortIndex,
      image.createdAt,
    ]),
  );
}
