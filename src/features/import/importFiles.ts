import {v4 as createUuid} from 'uuid';

import {deleteTemporaryPath} from '@/features/export/stagingDirectory';
import {createSafeFileName} from '@/models/fileName';
import {getParentDirectory} from '@/models/filePath';
import type {LocalDocument} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';
import type {Services} from '@/services/Services';

const FILE_EXTENSION = /\.\w{1,8}$/;

export type ImportServices = Pick<Services, 'files' | 'zip'>;

/** Moves the document into the imports directory, and resolves with a path that ends in its name. */
export async function stageDocument(
  files: FileService,
  {path, fileName}: LocalDocument,
): Promise<string> {
  const safeFileName = createSafeFileName(
    fileName.replace(FILE_EXTENSION, ''),
    FILE_EXTENSION.exec(fileName)?.[0] ?? '',
  );
  const documentPath = `${await createImportDirectory(files)}/${safeFileName}`;
  await files.moveFile(path, documentPath);
  return documentPath;
}

/** `documentPath` must come from `stageDocument`. */
export function deleteStagedDocument(
  files: FileService,
  documentPath: string,
): Promise<void> {
  return deleteTemporaryPath(files, getParentDirectory(documentPath));
}

/** Runs at launch, to remove the files of a process that was killed during an import. */
export function deleteImportFiles(files: FileService): Promise<void> {
  return deleteTemporaryPath(files, getImportsDirectory(files));
}

/** Extracts one entry to a file that exists until `callback` settles. */
export async function runWithExtractedEntry<Result>(
  {files, zip}: ImportServices,
  archivePath: string,
  entryPath: string,
  callback: (extractedPath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createImportDirectory(files);
  try {
    await zip.extractEntries(archivePath, directory, [entryPath]);
    return await callback(`${directory}/${entryPath}`);
  } finally {
    await deleteTemporaryPath(files, directory);
  }
}

async function createImportDirectory(files: FileService): Promise<string> {
  const directory = `${getImportsDirectory(files)}/${createUuid()}`;
  await files.createDirectory(directory);
  return directory;
}

function getImportsDirectory(files: FileService): string {
  return `${files.cacheDirectory}/imports`;
}
