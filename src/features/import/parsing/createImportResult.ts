import {coordinateSchema} from '@/models/coordinate';
import {getFileName} from '@/models/filePath';
import {
  MAX_MAP_NAME_LENGTH,
  MAX_MAP_PURPOSE_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/models/limits';
import {PALETTE_HEX} from '@/models/palette';
import {
  normalizeMultilineText,
  normalizeSingleLineText,
  truncateText,
} from '@/models/text';

import {createImportedMarker} from './createImportedMarker';
import {MAX_IMPORT_ITEMS} from './importLimits';
import type {
  Adjustment,
  ImportFileResult,
  ImportFormat,
  ImportedMap,
  ImportedMarker,
  SkipReason,
  SkippedItem,
} from './importResult';
import type {SourceFile, SourceItem} from './sourceFile';

const FALLBACK_MAP_NAME = 'Imported map';

/** Validates the items of `source` and groups them by map name. */
export function createImportResult(
  source: SourceFile,
  format: ImportFormat,
  fileName: string,
): ImportFileResult {
  if (countItems(source) > MAX_IMPORT_ITEMS) {
    return {kind: 'tooLarge', limitName: 'items'};
  }
  const defaultMapName = getDefaultMapName(source, fileName);
  const mapColor = source.color ?? PALETTE_HEX.blue;
  const markersByMapName = new Map<string, ImportedMarker[]>();
  const skippedItems: SkippedItem[] = [];

  for (const item of source.items) {
    if (typeof item.position === 'string') {
      skippedItems.push(createSkippedItem(item, item.position));
      continue;
    }
    const mapName =
      (item.mapName && normalizeSingleLineText(item.mapName)) || defaultMapName;
    for (const coordinate of item.position) {
      if (coordinateSchema.safeParse(coordinate).success) {
        const markers = markersByMapName.get(mapName) ?? [];
        markers.push(
          createImportedMarker(item, coordinate, mapColor, fileName),
        );
        markersByMapName.set(mapName, markers);
      } else {
        skippedItems.push(createSkippedItem(item, 'invalidPosition'));
      }
    }
  }

  const contents = {
    format,
    skippedItems,
    linkedPaths: source.linkedPaths ?? [],
    columnPreview: source.columnPreview,
  };
  const maps = [...markersByMapName].map(([name, markers]) => ({
    ...truncateMapText(name, normalizeMultilineText(source.purpose ?? '')),
    colour: mapColor,
    markers,
  }));
  return maps.length === 0
    ? {kind: 'noPoints', ...contents}
    : {kind: 'parsed', maps, ...contents};
}

/** An item with several points counts once for each. */
function countItems({items}: SourceFile): number {
  return items.reduce(
    (count, {position}) =>
      count + (typeof position === 'string' ? 1 : position.length),
    0,
  );
}

function getDefaultMapName(source: SourceFile, fileName: string): string {
  return (
    normalizeSingleLineText(source.name ?? '') ||
    normalizeSingleLineText(getFileName(fileName).replace(/\.\w+$/, '')) ||
    FALLBACK_MAP_NAME
  );
}

function truncateMapText(
  fullName: string,
  fullPurpose: string,
): Pick<ImportedMap, 'name' | 'purpose' | 'adjustments'> {
  const name = truncateText(fullName, MAX_MAP_NAME_LENGTH);
  const purpose = truncateText(fullPurpose, MAX_MAP_PURPOSE_LENGTH);
  const adjustments: Adjustment[] = [];
  if (name !== fullName) {
    adjustments.push({kind: 'truncated', field: 'name'});
  }
  if (purpose !== fullPurpose) {
    adjustments.push({kind: 'truncated', field: 'purpose'});
  }
  return {name, purpose: purpose || null, adjustments};
}

function createSkippedItem(item: SourceItem, reason: SkipReason): SkippedItem {
  const title = normalizeSingleLineText(item.title || (item.address ?? ''));
  return {
    reason,
    title: truncateText(title, MAX_TITLE_LENGTH) || null,
    rowNumber: item.rowNumber ?? null,
  };
}
