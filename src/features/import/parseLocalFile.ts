import type {FileService} from '@/services/FileService';

import {
  type ImportFileResult,
  MAX_IMPORT_FILE_BYTES,
  type ParseOptions,
  ZIP_SIGNATURE,
  hasZipSignature,
  parseImportFile,
} from './parsing';

/** Reads only the first bytes of an archive or of a file that is too large. */
export async function parseLocalFile(
  files: FileService,
  path: string,
  fileName: string,
  options: ParseOptions,
): Promise<ImportFileResult> {
  if (
    hasZipSignature(
      await files.readBytes(path, {offset: 0, length: ZIP_SIGNATURE.length}),
    )
  ) {
    return {kind: 'archive'};
  }
  if ((await files.getFileSize(path)) > MAX_IMPORT_FILE_BYTES) {
    return {kind: 'tooLarge', limitName: 'bytes'};
  }
  return parseImportFile(fileName, await files.readBytes(path), options);
}
