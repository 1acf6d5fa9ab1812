import {
  MAX_ARCHIVE_BYTES,
  MAX_KML_ENTRY_COUNT,
  type SourceFailure,
} from '@/features/import/importSource';
import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ITEMS,
  type SkippedItem,
} from '@/features/import/parsing';
import {formatFileSize} from '@/models/fileSize';
import {formatNumber} from '@/models/formatting';

const BYTES_PER_MEGABYTE = 1_000_000;
const FORMAT_NAMES = {kml: 'KML', gpx: 'GPX', geojson: 'GeoJSON', csv: 'CSV'};

interface FailureText {
  title: string;
  message: string;
}

export function describeFailure(failure: SourceFailure): FailureText {
  switch (failure.kind) {
    case 'backup':
      return {
        title: 'This is a Pinfolio backup',
        message:
          'To restore it, choose “Import backup file” in Settings. That replaces the maps on this phone.',
      };
    case 'archiveWithoutKml':
      return {
        title: 'This isn’t a KMZ file',
        message:
          'Unzip it and choose the file inside. If it’s a spreadsheet, save it as CSV.',
      };
    case 'damagedArchive':
      return {
        title: 'This file is damaged',
        message:
          'It may not have finished downloading. Download or export it again.',
      };
    case 'malformed': {
      const unit = failure.format === 'csv' ? 'row' : 'line';
      const position = failure.lineNumber
        ? ` at ${unit} ${formatNumber(failure.lineNumber)}`
        : '';
      return {
        title: `This ${FORMAT_NAMES[failure.format]} file is damaged`,
        message: `Something is wrong${position}. Export it again from the app that made it.`,
      };
    }
    case 'archiveTooLarge':
      return describeOversizedFile(
        `A KMZ can hold up to ${formatFileSize(MAX_ARCHIVE_BYTES)} and ${MAX_KML_ENTRY_COUNT} KML files.`,
      );
    case 'tooLarge':
      return describeOversizedFile(
        failure.limitName === 'bytes'
          ? `The limit is ${MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE} MB, not counting photos.`
          : `The limit is ${formatNumber(MAX_IMPORT_ITEMS)} places.`,
      );
    case 'ambiguousColumns':
    case 'unknownFormat':
      return {
        title: 'Pinfolio can’t read this file',
        message:
          'Export your places from the other app as KML, KMZ, GPX, GeoJSON or CSV.',
      };
  }
}

/** Explains why a file has no points. */
export function describeMissingPoints(
  skippedItems: readonly SkippedItem[],
): string {
  const reasons = new Set(skippedItems.map(item => item.reason));
  if (reasons.has('linkWithoutPosition') || reasons.has('shortLink')) {
    return 'Its links hold no positions. Add a latitude and longitude to each place.';
  }
  if (reasons.has('externalLink')) {
    return 'It only links to another map. In Google My Maps, export it with “Keep data up to date” off.';
  }
  if (reasons.has('notPoint')) {
    return 'Pinfolio imports single places, but not lines, areas or tracks.';
  }
  return 'Each place needs a latitude and longitude.';
}

function describeOversizedFile(limitSentence: string): FailureText {
  return {
    title: 'This file is too large',
    message: `${limitSentence} Export it in smaller parts.`,
  };
}
