import {DATA_FILE_NAME} from '@/features/backup/backupFormat';
import {StorageFullError, translateStorageError} from '@/models/errors';
import {getFileName} from '@/models/filePath';
import {sumSizeBytes} from '@/models/fileSize';
import type {ZipEntry} from '@/services/ZipService';

import {
  createEntryFinder,
  filterFileEntries,
  resolveImages,
} from './archiveEntries';
import {type ImportServices, runWithExtractedEntry} from './importFiles';
import {
  type ImportContents,
  type ImportSource,
  MAX_ARCHIVE_BYTES,
  MAX_KML_ENTRY_COUNT,
  type SourceFailure,
} from './importSource';
import {parseLocalFile} from './parseLocalFile';
import {
  type ImportFileResult,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ITEMS,
  type ParseOptions,
} from './parsing';

const ROOT_ENTRY_PATH = 'doc.kml';
const KML_EXTENSION = /\.kml$/i;

type EntryResult = Exclude<ImportFileResult, {kind: 'archive'}> | SourceFailure;

/** Checks the listing of the archive before anything is extracted. */
export async function readKmz(
  services: ImportServices,
  archivePath: string,
  options: ParseOptions,
): Promise<ImportSource> {
  const listing = await services.zip.listEntries(archivePath).catch(() => null);
  if (listing === null) {
    return {kind: 'damagedArchive'};
  }
  const entries = filterFileEntries(listing);
  const kmlEntries = entries.filter(({path}) => KML_EXTENSION.test(path));
  if (kmlEntries.length === 0) {
    const isBackup = entries.some(
      ({path}) => getFileName(path) === DATA_FILE_NAME,
    );
    return {kind: isBackup ? 'backup' : 'archiveWithoutKml'};
  }
  if (sumSizeBytes(listing) > MAX_ARCHIVE_BYTES) {
    return {kind: 'archiveTooLarge'};
  }
  return readEntries(entries, kmlEntries, entry =>
    parseArchiveEntry(services, archivePath, entry, options),
  );
}

/** Reads `kmlEntries` and the entries that they link to, each once. */
async function readEntries(
  entries: ZipEntry[],
  kmlEntries: ZipEntry[],
  parseEntry: (entry: ZipEntry) => Promise<EntryResult>,
): Promise<ImportSource> {
  const findEntry = createEntryFinder(entries);
  const contents: ImportContents = {maps: [], skippedItems: []};
  const reportUnreadable = (path: string) =>
    contents.skippedItems.push({
      reason: 'unreadableEntry',
      title: path,
      rowNumber: null,
    });
  // Iteration over a Set includes the entries that are added on the way.
  const queuedEntries = new Set(kmlEntries);
  let queuedBytes = sumSizeBytes(kmlEntries);

  for (const entry of queuedEntries) {
    if (queuedEntries.size > MAX_KML_ENTRY_COUNT) {
      return {kind: 'archiveTooLarge'};
    }
    if (queuedBytes > MAX_IMPORT_FILE_BYTES) {
      return {kind: 'tooLarge', limitName: 'bytes'};
    }
    const result = await parseEntry(entry);
    if (result.kind !== 'parsed' && result.kind !== 'noPoints') {
      if (result.kind === 'tooLarge' || queuedEntries.size === 1) {
        return result;
      }
      reportUnreadable(entry.path);
      continue;
    }

    const maps = result.kind === 'parsed' ? result.maps : [];
    contents.maps = contents.maps.concat(
      maps.map(map => resolveImages(map, findEntry)),
    );
    contents.skippedItems = contents.skippedItems.concat(result.skippedItems);
    for (const path of result.linkedPaths) {
      const linkedEntry = findEntry(path);
      if (linkedEntry === undefined) {
        reportUnreadable(path);
      } else if (!queuedEntries.has(linkedEntry)) {
        queuedEntries.add(linkedEntry);
        queuedBytes += linkedEntry.sizeBytes;
      }
    }
    if (countItems(contents) > MAX_IMPORT_ITEMS) {
      return {kind: 'tooLarge', limitName: 'items'};
    }
  }
  return {kind: 'contents', ...contents};
}

async function parseArchiveEntry(
  services: ImportServices,
  archivePath: string,
  entry: ZipEntry,
  options: ParseOptions,
): Promise<EntryResult> {
  // An unnamed map takes the name of its file, and "doc" identifies nothing.
  const fileName =
    entry.path === ROOT_ENTRY_PATH ? getFileName(archivePath) : entry.path;
  try {
    const result = await runWithExtractedEntry(
      services,
      archivePath,
      entry.path,
      path => parseLocalFile(services.files, path, fileName, options),
    );
    return result.kind === 'archive' ? {kind: 'unknownFormat'} : result;
  } catch (error) {
    const cause = translateStorageError(error);
    if (cause instanceof StorageFullError) {
      throw cause;
    }
    return {kind: 'damagedArchive'};
  }
}

function countItems({maps, skippedItems}: ImportContents): number {
  return maps.reduce(
    (count, map) => count + map.markers.length,
    skippedItems.length,
  );
}
