import {
  MAX_IMAGES_PER_MARKER,
  MAX_MAP_BOOKS,
  MAX_MARKERS_PER_MAP,
  MAX_TAGS_PER_MARKER,
} from './limits';

const MAX_COUNTS = {
  mapBooks: MAX_MAP_BOOKS,
  markers: MAX_MARKERS_PER_MAP,
  images: MAX_IMAGES_PER_MARKER,
  tags: MAX_TAGS_PER_MARKER,
};

export type LimitName = keyof typeof MAX_COUNTS;

export interface LimitUsage {
  existingCount?: number;
  addedCount: number;
  /** The name of the map, or the title of the marker, that holds the items. */
  itemName?: string;
}

export class LimitExceededError extends Error {
  readonly name = 'LimitExceededError';
  readonly limitName: LimitName;
  readonly maxCount: number;
  readonly existingCount: number;
  readonly addedCount: number;
  readonly itemName: string | null;

  constructor(
    limitName: LimitName,
    {existingCount = 0, addedCount, itemName}: LimitUsage,
  ) {
    const maxCount = MAX_COUNTS[limitName];
    super(
      `The count of ${limitName} would be ${existingCount + addedCount}; maximum is ${maxCount}`,
    );
    this.limitName = limitName;
    this.maxCount = maxCount;
    this.existingCount = existingCount;
    this.addedCount = addedCount;
    this.itemName = itemName ?? null;
  }
}

export class StorageFullError extends Error {
  readonly name = 'StorageFullError';
}

/** A StorageFullError that is detected before the write. */
export class InsufficientSpaceError extends StorageFullError {
  readonly requiredBytes: number;
  readonly freeSpaceBytes: number;

  constructor(requiredBytes: number, freeSpaceBytes: number) {
    super(`freeSpaceBytes is ${freeSpaceBytes}; minimum is ${requiredBytes}`);
    this.requiredBytes = requiredBytes;
    this.freeSpaceBytes = freeSpaceBytes;
  }
}

export class NotFoundError extends Error {
  readonly name = 'NotFoundError';
}

export function assertWithinLimit(
  limitName: LimitName,
  usage: LimitUsage,
): void {
  const {existingCount = 0, addedCount} = usage;
  if (existingCount + addedCount > MAX_COUNTS[limitName]) {
    throw new LimitExceededError(limitName, usage);
  }
}

/** POSIX, SQLite and Foundation (NSFileWriteOutOfSpaceError is code 640). */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|SQLITE_FULL|disk is full|NSCocoaErrorDomain\D*640/i;

/** Converts a native out-of-space error to StorageFullError, and returns any other unchanged. */
export function translateStorageError(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof StorageFullError) {
    return error;
  }
  const code = 'code' in error ? error.code : '';
  return STORAGE_FULL_PATTERN.test(`${code} ${error.message}`)
    ? new StorageFullError(error.message, {cause: error})
    : error;
}
