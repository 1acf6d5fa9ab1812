import {LimitExceededError, NotFoundError, StorageFullError} from './errors';
import {MAX_MARKERS_PER_MAP} from './limits';

export const STORAGE_FULL_MESSAGE =
  'Your phone’s storage is full. Free up some space and try again.';
export const MAP_FULL_MESSAGE = `This map has ${MAX_MARKERS_PER_MAP} markers, the most it can hold.`;

/** The user's message for a failed transaction on existing maps or markers. */
export function getWriteErrorMessage(error: unknown): string {
  if (error instanceof LimitExceededError) {
    return `${describeLimit(error)} Nothing was changed.`;
  }
  if (error instanceof StorageFullError) {
    return STORAGE_FULL_MESSAGE;
  }
  if (error instanceof NotFoundError) {
    return 'That map or marker no longer exists. Nothing was changed.';
  }
  return 'That didn’t work, and nothing was changed. Try again.';
}

function describeLimit({
  limitName,
  maxCount,
  existingCount,
  addedCount,
  itemName,
}: LimitExceededError): string {
  switch (limitName) {
    case 'mapBooks':
      return `You have ${maxCount} maps, the most you can keep, so delete one first.`;
    case 'markers':
      return `“${itemName}” has ${existingCount} of ${maxCount} markers, so there’s no room for ${addedCount} more.`;
    case 'tags':
      return `“${itemName}” already has ${maxCount} tags, the most a marker can have.`;
    case 'images':
      return `A marker can have up to ${maxCount} photos.`;
  }
}
