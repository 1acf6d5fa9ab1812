import {
  MAX_IMAGES_PER_MARKER,
  MAX_MAP_BOOKS,
  MAX_MARKERS_PER_MAP,
} from './limits';

const MAX_COUNTS = {
  mapBooks: MAX_MAP_BOOKS,
  markers: MAX_MARKERS_PER_MAP,
  images: MAX_IMAGES_PER_MARKER,
};

export type LimitName = keyof typeof MAX_COUNTS;

export class LimitExceededError extends Error {
  readonly name = 'LimitExceededError';
  readonly limitName: LimitName;

  constructor(limitName: LimitName) {
    super(`The maximum count of ${limitName} is ${MAX_COUNTS[limitName]}`);
    this.limitName = limitName;
  }
}

export class StorageFullError extends Error {
  readonly name = 'StorageFullError';
}

export class NotFoundError extends Error {
  readonly name = 'NotFoundError';
}

/** `count` is the number of items that would exist after the write. */
export function assertWithinLimit(limitName: LimitName, count: number): void {
  if (count > MAX_COUNTS[limitName]) {
    throw new LimitExceededError(limitName);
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
