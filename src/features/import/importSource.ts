import type {
  ColumnPreview,
  ImportFailure,
  ImportedMap,
  SkippedItem,
} from './parsing';

/** The expanded size of a full map whose 10,000 images have 1 MB each is below this. */
export const MAX_ARCHIVE_BYTES = 10 * 1024 ** 3;

/** Five times the maps that the app can hold. Each extraction scans the whole listing. */
export const MAX_KML_ENTRY_COUNT = 500;

export interface ImportContents {
  /** Empty if the file has no points. Each `imagePaths` item is an entry of the archive. */
  maps: ImportedMap[];
  skippedItems: SkippedItem[];
  /** Present for a CSV in which some columns could hold positions. */
  columnPreview?: ColumnPreview;
}

export type SourceFailure =
  | ImportFailure
  | {kind: 'archiveTooLarge'}
  | {kind: 'damagedArchive'}
  | {kind: 'archiveWithoutKml'}
  | {kind: 'backup'};

export type ImportSource =
  ({kind: 'contents'} & ImportContents) | SourceFailure;
