/** 10,000 points with short notes are about 3 MB of KML. */
export const MAX_IMPORT_FILE_BYTES = 25_000_000;

/** Markers and skipped items together: five times what the app can hold. */
export const MAX_IMPORT_ITEMS = 50_000;
