import {P, match} from 'ts-pattern';

import {ApiError, ConnectionError} from '@/api/errors';
import {
  MAX_DATA_SIZE_BYTES,
  MAX_IMAGE_SIZE_BYTES,
} from '@/features/backup/backupFormat';
import {MAX_CLOUD_IMAGE_COUNT} from '@/features/backup/createCloudBackup';
import {
  type BackupProblem,
  EmptyBackupError,
  InvalidBackupError,
} from '@/features/backup/errors';
import {
  InsufficientSpaceError,
  LimitExceededError,
  StorageFullError,
  translateStorageError,
} from '@/models/errors';
import {formatFileSize} from '@/models/fileSize';
import {formatCount, formatNumber} from '@/models/formatting';
import {truncateText} from '@/models/text';

const MAX_QUOTED_LENGTH = 100;
const ITEM_NOUNS = {mapBook: 'map', marker: 'marker', image: 'photo'};
const LIMIT_NOUNS = {
  mapBooks: 'map',
  markers: 'marker',
  images: 'photo',
  tags: 'tag',
};
const FIELD_LABELS: Record<string, string> = {
  '': 'entry',
  id: 'ID',
  mapId: 'map ID',
  phone: 'phone number',
  tags: 'tag',
  images: 'photo',
  createdAt: 'date',
  updatedAt: 'date',
};

export function getFailureMessage(error: unknown): string {
  return `${describeError(error)} Nothing was changed.`;
}

/** True if the same backup would be refused again. */
export function isValidationError(error: unknown): boolean {
  return (
    error instanceof InvalidBackupError ||
    error instanceof LimitExceededError ||
    error instanceof EmptyBackupError
  );
}

function describeError(error: unknown): string {
  return match(translateStorageError(error))
    .with(P.instanceOf(InvalidBackupError), ({problem}) =>
      describeProblem(problem),
    )
    .with(P.instanceOf(LimitExceededError), describeLimit)
    .with(
      P.instanceOf(InsufficientSpaceError),
      ({requiredBytes, freeSpaceBytes}) =>
        `This phone needs another ${formatFileSize(requiredBytes - freeSpaceBytes)} of free space.`,
    )
    .with(P.instanceOf(StorageFullError), () => 'This phone’s storage is full.')
    .with(
      P.instanceOf(EmptyBackupError),
      () => 'There are no maps to back up yet.',
    )
    .with(
      P.instanceOf(ConnectionError),
      () => 'The connection was lost. Retry carries on from where it stopped.',
    )
    .with(P.instanceOf(ApiError), describeApiError)
    .otherwise(() => 'Pinfolio couldn’t read or write a file on this phone.');
}

function describeLimit({
  limitName,
  itemName,
  addedCount,
  maxCount,
}: LimitExceededError): string {
  const subject = itemName === null ? 'This backup' : quoteText(itemName);
  return `${subject} has ${formatCount(addedCount, LIMIT_NOUNS[limitName])}; the limit is ${maxCount}.`;
}

function describeProblem(problem: BackupProblem): string {
  switch (problem.kind) {
    case 'unreadableArchive':
      return 'This file isn’t a complete zip file. If it is a backup, copy or download it again.';
    case 'foreignArchive':
      return 'This zip file isn’t a Pinfolio backup.';
    case 'multipleBackups':
      return 'This zip file holds more than one backup. Zip just the one you want.';
    case 'unsafePath':
      return `This file contains an unsafe path, ${quoteText(problem.path)}.`;
    case 'fileTooLarge':
      return `A file in this backup is ${formatFileSize(problem.sizeBytes)}; the limit is ${formatFileSize(problem.maxSizeBytes)}.`;
    case 'unreadableData':
      return 'The list of maps in this backup (data.json) is damaged.';
    case 'newerVersion':
      return 'This backup was made by a newer version of Pinfolio. Update the app to restore it.';
    case 'invalidField': {
      const {itemKind, itemIndex, itemName, field} = problem;
      const name =
        itemName === null
          ? `at position ${formatNumber(itemIndex + 1)}`
          : quoteText(itemName);
      return `The ${ITEM_NOUNS[itemKind]} ${name} has an invalid ${FIELD_LABELS[field] ?? field}.`;
    }
    case 'duplicateId': {
      const subject =
        problem.itemKind === 'image'
          ? 'A photo of'
          : `The ${ITEM_NOUNS[problem.itemKind]}`;
      return `${subject} ${quoteText(problem.itemName)} has the same ID as another item in this backup.`;
    }
    case 'brokenReference':
      return `The marker ${quoteText(problem.itemName)} belongs to a map that isn’t in this backup.`;
  }
}

function describeApiError({code, status}: ApiError): string {
  switch (code) {
    case 'entitlement_required':
      return 'New cloud backups need an active Plus plan. You can still restore your earlier ones.';
    case 'quota_exceeded':
      return 'Your cloud storage is full. Delete an older backup under Restore to make room.';
    case 'too_many_images':
      return `A cloud backup holds up to ${formatCount(MAX_CLOUD_IMAGE_COUNT, 'photo')}. Export a backup file instead.`;
    case 'image_too_large':
      return `A photo is over the limit of ${formatFileSize(MAX_IMAGE_SIZE_BYTES)}.`;
    case 'data_too_large':
      return `Your notes are over the limit of ${formatFileSize(MAX_DATA_SIZE_BYTES)}.`;
    default:
      return status === 404
        ? 'This backup is no longer in the cloud.'
        : 'Cloud backup isn’t available right now. Try again in a few minutes.';
  }
}

function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}
