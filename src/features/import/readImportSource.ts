import {resolveImages} from './archiveEntries';
import {type ImportServices, getDocumentName} from './importFiles';
import type {ImportSource} from './importSource';
import {parseLocalFile} from './parseLocalFile';
import type {ColumnChoice} from './parsing';
import {readKmz} from './readKmz';

/** Reads what the preview shows. It changes no data and extracts no image. */
export async function readImportSource(
  services: ImportServices,
  documentPath: string,
  columnChoice?: ColumnChoice,
): Promise<ImportSource> {
  const result = await parseLocalFile(
    services.files,
    documentPath,
    getDocumentName(documentPath),
    columnChoice,
  );
  switch (result.kind) {
    case 'archive':
      return readKmz(services, documentPath);
    case 'noPoints':
    case 'parsed':
      return {
        kind: 'contents',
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
