import pLimit from 'p-limit';

import {saveBackupRow} from '@/database/backupRepository';
import type {Notebook} from '@/features/notebook/notebook';
import type {BackupRecord} from '@/models/backup';
import type {FileService} from '@/services/FileService';

const MAX_CONCURRENT_IMAGES = 4;

export interface BackupStorage {
  notebook: Notebook;
  files: FileService;
}

export type BackupStep =
  | 'reading'
  | 'checking'
  | 'copying'
  | 'archiving'
  | 'extracting'
  | 'uploading'
  | 'downloading'
  | 'replacing';

export interface BackupProgress {
  /** `signal` has no effect from `replacing` on. */
  step: BackupStep;
  images?: {completedCount: number; totalCount: number};
}

export interface OperationControls {
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}

interface ImageStep extends OperationControls {
  step: BackupStep;
  /** Includes images that need no work, which count as completed. */
  totalCount?: number;
}

/**
 * Runs `processImage` on a few images at a time. After a failure it starts no
 * more, and waits for the running ones, so the caller can delete their files.
 */
export async function processImages<Image>(
  images: readonly Image[],
  {step, totalCount = images.length, signal, onProgress}: ImageStep,
  processImage: (image: Image) => Promise<void>,
): Promise<void> {
  if (images.length === 0) {
    return;
  }
  const errors: unknown[] = [];
  let completedCount = totalCount - images.length;
  onProgress({step, images: {completedCount, totalCount}});
  await pLimit(MAX_CONCURRENT_IMAGES).map(images, async image => {
    if (errors.length > 0) {
      return;
    }
    try {
      signal.throwIfAborted();
      await processImage(image);
      completedCount += 1;
      onProgress({step, images: {completedCount, totalCount}});
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Never rejects: a phone whose storage is full must still be able to back up. */
export function recordBackup(
  {database, getTimestamp}: Notebook,
  record: Omit<BackupRecord, 'createdAt'>,
): Promise<void> {
  return database
    .runTransaction(transaction =>
      saveBackupRow(transaction, {...record, createdAt: getTimestamp()}),
    )
    .catch(error => console.warn('Failed to save the BackupRecord', error));
}
