import {getFileName} from '@/models/filePath';

import {resolveImages} from './archiveEntries';
import type {ImportServices} from './importFiles';
import type {ImportSource} from './importSource';
import {parseLocalFile} from './parseLocalFile';
import type {ParseOptions} from './parsing';
import {readKmz} from './readKmz';

/** Reads what the preview shows. It changes no data and extracts no image. */
export async function readImportSource(
  services: ImportServices,
  documentPath: string,
  options: ParseOptions = {},
): Promise<ImportSource> {
  const result = await parseLocalFile(
    services.files,
    documentPath,
    getFileName(documentPath),
    options,
  );
  switch (result.kind) {
    case 'archive':
      return readKmz(services, documentPath, options);
    case 'noPoints':
    case 'parsed':
      return {
        kind: 'contents',
        columnPreview: result.columnPreview,
        // Outside an archive, no relative path can be resolved.
        maps:
          result.kind === 'parsed'
            ? result.maps.map(map => resolveImages(map, () => undefined))
            : [],
        skippedItems: result.skippedItems.concat(
          result.linkedPaths.map(path => ({
            reason: 'externalLink',
            title: path,
            rowNumber: null,
          })),
        ),
      };
    default:
      return result;
  }
}
