import type {MarkerDraft, MarkerDraftTarget} from '@/models/markerDraft';
import type {SqlValue} from '@/services/DatabaseService';

import {type DatabaseReader, type Transaction, insertRows} from './database';

type MarkerDraftRow = {formValues: string} & (
  {mapId: string; markerId: null} | {mapId: null; markerId: string}
);

export async function findMarkerDraft(
  reader: DatabaseReader,
): Promise<MarkerDraft | null> {
  const [row] = await reader.selectRows<MarkerDraftRow>(
    `SELECT map_id AS mapId, marker_id AS markerId, form_values AS formValues
     FROM marker_draft`,
  );
  if (row === undefined) {
    return null;
  }
  return {
    target: row.mapId === null ? {markerId: row.markerId} : {mapId: row.mapId},
    values: JSON.parse(row.formValues),
  };
}

/** Resolves with the image paths of the draft that it replaced. */
export async function replaceMarkerDraftRows(
  transaction: Transaction,
  {target, values}: MarkerDraft,
): Promise<string[]> {
  const previousImagePaths = await deleteMarkerDraftRows(transaction);
  await transaction.execute(
    `INSERT INTO marker_draft (id, map_id, marker_id, form_values)
     VALUES (1, ?, ?, ?)`,
    [...getTargetValues(target), JSON.stringify(values)],
  );
  await insertRows(
    transaction,
    'INSERT INTO marker_draft_images (relative_path, width, height)',
    values.images.map(image => [image.relativePath, image.width, image.height]),
  );
  return previousImagePaths;
}

/** Resolves with the draft's image paths. */
export async function deleteMarkerDraftRows(
  transaction: Transaction,
): Promise<string[]> {
  const images = await transaction.selectRows<{relativePath: string}>(
    'DELETE FROM marker_draft_images RETURNING relative_path AS relativePath',
  );
  await transaction.execute('DELETE FROM marker_draft');
  return images.map(image => image.relativePath);
}

/** Like `deleteMarkerDraftRows`, but keeps a draft that has another target. */
export async function deleteDraftOfTarget(
  transaction: Transaction,
  target: MarkerDraftTarget,
): Promise<string[]> {
  const [draft] = await transaction.selectRows(
    'SELECT 1 FROM marker_draft WHERE map_id IS ? AND marker_id IS ?',
    getTargetValues(target),
  );
  return draft === undefined ? [] : deleteMarkerDraftRows(transaction);
}

/** Returns the values of `map_id` and `marker_id`. */
function getTargetValues(target: MarkerDraftTarget): SqlValue[] {
  return 'markerId' in target ? [null, target.markerId] : [target.mapId, null];
}
