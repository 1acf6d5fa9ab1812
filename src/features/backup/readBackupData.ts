import {z} from 'zod';

import {assertWithinLimit} from '@/models/errors';
import type {FileService} from '@/services/FileService';

import {
  type BackupMapBook,
  type BackupMarker,
  MAX_DATA_SIZE_BYTES,
  assertFileSize,
  assertSchemaVersion,
  backupMapBookSchema,
  backupMarkerSchema,
} from './backupFormat';
import {type BackupItemKind, InvalidBackupError} from './errors';
import {readJsonFile} from './readJsonFile';

export interface BackupData {
  mapBooks: BackupMapBook[];
  markers: BackupMarker[];
  /** The size of data.json. */
  sizeBytes: number;
}

const versionSchema = z.object({schemaVersion: z.int().positive()});
/** The tag list is not read, because inserting the markers rebuilds it. */
const listsSchema = z.object({
  maps: z.array(z.unknown()),
  markers: z.array(z.unknown()),
});
const itemNameSchema = z.union([
  backupMapBookSchema.pick({name: true}).transform(({name}) => name),
  backupMarkerSchema.pick({title: true}).transform(({title}) => title),
]);

/** Rejects with InvalidBackupError or LimitExceededError for the first problem in data.json. */
export async function readBackupData(
  files: FileService,
  path: string,
): Promise<BackupData> {
  // An archive's listing can understate this size.
  const sizeBytes = await files.getFileSize(path);
  assertFileSize(sizeBytes, MAX_DATA_SIZE_BYTES);
  const json = await readJsonFile(files, path).catch(throwDataError);

  // A newer version can have other lists, so the version is checked first.
  assertSchemaVersion(parseRoot(versionSchema, json).schemaVersion);
  const lists = parseRoot(listsSchema, json);
  assertWithinLimit('mapBooks', {addedCount: lists.maps.length});
  const mapBooks = parseItems('mapBook', backupMapBookSchema, lists.maps);
  const markers = parseItems('marker', backupMarkerSchema, lists.markers);
  assertUniqueIds(mapBooks, markers);
  assertReferencesAndLimits(mapBooks, markers);
  return {mapBooks, markers, sizeBytes};
}

function throwDataError(cause: Error): never {
  const isMalformed = ['SyntaxError', 'TypeError'].includes(cause.name);
  throw isMalformed
    ? new InvalidBackupError({kind: 'unreadableData'}, {cause})
    : cause;
}

function parseRoot<Root>(schema: z.ZodType<Root>, json: unknown): Root {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new InvalidBackupError({kind: 'foreignArchive'});
  }
  return result.data;
}

function parseItems<Item>(
  itemKind: 'mapBook' | 'marker',
  schema: z.ZodType<Item>,
  items: unknown[],
): Item[] {
  return items.map((item, itemIndex) => {
    const result = schema.safeParse(item);
    if (result.success) {
      return result.data;
    }
    throw new InvalidBackupError({
      kind: 'invalidField',
      itemKind,
      itemIndex,
      itemName: itemNameSchema.safeParse(item).data ?? null,
      field: String(result.error.issues[0]?.path[0] ?? ''),
    });
  });
}

function assertUniqueIds(
  mapBooks: BackupMapBook[],
  markers: BackupMarker[],
): void {
  // One set for all kinds, because Recently deleted addresses maps and markers by id alone.
  const ids = new Set<string>();
  function addId(id: string, itemKind: BackupItemKind, itemName: string) {
    if (ids.has(id)) {
      throw new InvalidBackupError({kind: 'duplicateId', itemKind, itemName});
    }
    ids.add(id);
  }
  mapBooks.forEach(({id, name}) => addId(id, 'mapBook', name));
  for (const {id, title, images} of markers) {
    addId(id, 'marker', title);
    images.forEach(image => addId(image.id, 'image', title));
  }
}

function assertReferencesAndLimits(
  mapBooks: BackupMapBook[],
  markers: BackupMarker[],
): void {
  const usageByMapId = new Map(
    mapBooks.map(({id, name}) => [id, {itemName: name, addedCount: 0}]),
  );
  for (const {mapId, title: itemName, images, tags} of markers) {
    const usage = usageByMapId.get(mapId);
    if (usage === undefined) {
      throw new InvalidBackupError({kind: 'brokenReference', itemName});
    }
    usage.addedCount += 1;
    assertWithinLimit('images', {addedCount: images.length, itemName});
    assertWithinLimit('tags', {addedCount: tags.length, itemName});
  }
  usageByMapId.forEach(usage => assertWithinLimit('markers', usage));
}
