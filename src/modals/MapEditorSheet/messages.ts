import {RETENTION_DAYS} from '@/models/deletedItem';
import {LimitExceededError, StorageFullError} from '@/models/errors';
import {formatCount} from '@/models/formatting';
import {MAX_MAP_BOOKS} from '@/models/limits';
import {STORAGE_FULL_MESSAGE} from '@/models/writeErrorMessage';

export const MAP_LIMIT_MESSAGE = `You have ${MAX_MAP_BOOKS} maps, the most you can keep. Delete one to add another.`;

export function getSaveErrorMessage(error: unknown): string {
  if (error instanceof LimitExceededError) {
    return MAP_LIMIT_MESSAGE;
  }
  if (error instanceof StorageFullError) {
    return STORAGE_FULL_MESSAGE;
  }
  return 'Couldn’t save this map. Try again.';
}

export function getDeleteWarning(
  markerCount: number,
  imageCount: number,
): string {
  const consequence = `You can restore it for ${RETENTION_DAYS} days.`;
  if (markerCount === 0) {
    return consequence;
  }
  const markers = formatCount(markerCount, 'marker');
  const contents =
    imageCount === 0
      ? markers
      : `${markers} and ${formatCount(imageCount, 'photo')}`;
  return `Its ${contents} will be deleted too. ${consequence}`;
}
