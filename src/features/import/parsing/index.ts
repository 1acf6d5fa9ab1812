export {partitionDuplicates} from './duplicates';
export type {FieldName} from './fieldNames';
export {MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ITEMS} from './importLimits';
export type {
  Adjustment,
  ColumnChoice,
  ImportFailure,
  ImportFileResult,
  ImportFormat,
  ImportedMap,
  ImportedMarker,
  SkipReason,
  SkippedItem,
} from './importResult';
export {parseImportFile} from './parseImportFile';
export {ZIP_SIGNATURE, hasZipSignature} from './zipSignature';
