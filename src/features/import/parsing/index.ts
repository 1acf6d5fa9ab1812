export {partitionDuplicates} from './duplicates';
export {type FieldName, countAxisFields} from './fieldNames';
export {MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ITEMS} from './importLimits';
export type {
  Adjustment,
  ColumnChoice,
  ColumnPreview,
  ImportFailure,
  ImportFileResult,
  ImportedMap,
  ImportedMarker,
  SkipReason,
  SkippedItem,
} from './importResult';
export {type ParseOptions, parseImportFile} from './parseImportFile';
export {ZIP_SIGNATURE, hasZipSignature} from './zipSignature';
