import type {MapBookFields} from '@/models/mapBookForm';
import type {MarkerFields} from '@/models/markerForm';

import type {FieldName} from './fieldNames';

export type ImportFormat = 'kml' | 'gpx' | 'geojson' | 'csv';

/** A change that made a marker or a map valid. */
export type Adjustment =
  | {kind: 'titleGenerated'}
  | {kind: 'truncated'; field: 'title' | 'note' | 'tags' | 'name' | 'purpose'}
  /** An invalid phone or website, tags past the limit, or the URLs of remote images. */
  | {kind: 'movedToNote'; field: 'phone' | 'website' | 'tags' | 'images'}
  /** Images past the limit, embedded as data, or outside the archive. */
  | {kind: 'imagesDropped'; count: number};

export interface ImportedMarker extends Omit<MarkerFields, 'images'> {
  /** Archive entries in display order. The caller checks that they exist. */
  imagePaths: string[];
  adjustments: Adjustment[];
}

export interface ImportedMap extends MapBookFields {
  /** Never empty. May exceed MAX_MARKERS_PER_MAP, so that the caller can offer a split. */
  markers: ImportedMarker[];
  adjustments: Adjustment[];
}

export type SkipReason =
  | 'noPosition'
  /** Out of range or not a number. */
  | 'invalidPosition'
  | 'shortLink'
  | 'linkWithoutPosition'
  /** A line, polygon, track or route. */
  | 'notPoint'
  | 'imageOverlay'
  /** A NetworkLink to a URL or to a path outside the archive. */
  | 'externalLink'
  /** An archive entry that is linked but absent, or that cannot be parsed. */
  | 'unreadableEntry'
  /** A CSV row longer than its header, usually from an unquoted delimiter. */
  | 'extraCells'
  /** A last CSV row that sums the coordinates above it. */
  | 'totalRow';

export interface SkippedItem {
  reason: SkipReason;
  title: string | null;
  /** For CSV: the row as a spreadsheet numbers it. */
  rowNumber: number | null;
}

export interface ColumnChoice {
  /** Whether the first of `previewRows` holds column names. */
  hasHeader: boolean;
  /** One entry per column. A null column is appended to the note. */
  fields: (FieldName | null)[];
}

export interface ColumnPreview {
  /** The first three rows of the table, padded to equal length. */
  previewRows: string[][];
  /** The user's earlier choice, or else the detected one. */
  suggestedChoice: ColumnChoice;
}

interface FileContents {
  format: ImportFormat;
  skippedItems: SkippedItem[];
  /** Archive entries that a KML file links to. Links can form a cycle. */
  linkedPaths: string[];
  /** Present for a CSV in which some columns could hold positions. */
  columnPreview?: ColumnPreview;
}

export type ImportFailure =
  | ({kind: 'ambiguousColumns'} & ColumnPreview)
  | {kind: 'unknownFormat'}
  | {
      kind: 'malformed';
      format: ImportFormat;
      /** The line in XML, or the row in CSV. */
      lineNumber: number | null;
    }
  | {kind: 'tooLarge'; limitName: 'bytes' | 'items'};

export type ImportFileResult =
  | ({kind: 'parsed'; maps: ImportedMap[]} & FileContents)
  | ({kind: 'noPoints'} & FileContents)
  /** A zip file, such as a KMZ. The caller extracts it and parses its KML entry. */
  | {kind: 'archive'}
  | ImportFailure;
