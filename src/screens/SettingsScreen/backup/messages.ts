import dayjs from 'dayjs';

import type {BackupProgress, BackupStep} from '@/features/backup/operation';
import type {BackupRecord, BackupSummary} from '@/models/backup';
import {formatFileSize} from '@/models/fileSize';
import {
  formatCount,
  formatDate,
  formatNumber,
  formatRelativeTime,
  preventLineBreaks,
} from '@/models/formatting';
import type {NotebookCounts} from '@/models/notebookContents';

const STEP_MESSAGES: Record<BackupStep, string> = {
  reading: 'Reading maps…',
  checking: 'Checking photos…',
  copying: 'Copying photos…',
  archiving: 'Packing the file…',
  extracting: 'Unpacking photos…',
  uploading: 'Uploading maps…',
  downloading: 'Downloading maps…',
  replacing: 'Replacing your maps…',
};

export function formatProgress(progress: BackupProgress): string {
  if (progress.images === undefined) {
    return STEP_MESSAGES[progress.step];
  }
  const prefix = progress.step === 'checking' ? 'Checking photo' : 'Photo';
  return `${prefix} ${formatImagePosition(progress.images)}`;
}

/** For example "Backup stopped at photo 31 of 48". */
export function formatStoppedTitle(
  subject: string,
  {images}: BackupProgress,
): string {
  return images === undefined || images.completedCount === images.totalCount
    ? `${subject} stopped`
    : `${subject} stopped at photo ${preventLineBreaks(formatImagePosition(images))}`;
}

export function formatCounts({
  mapCount,
  markerCount,
  imageCount,
}: NotebookCounts): string {
  return [
    formatCount(mapCount, 'map'),
    formatCount(markerCount, 'marker'),
    formatCount(imageCount, 'photo'),
  ]
    .map(preventLineBreaks)
    .join(', ');
}

/** For example "9 Feb at 16:05". */
export function formatBackupTime(timestamp: string, currentDate: Date): string {
  return `${formatDate(timestamp, currentDate)} at ${dayjs(timestamp).format('HH:mm')}`;
}

export function formatLastBackup(
  {createdAt, sizeBytes}: Pick<BackupRecord, 'createdAt' | 'sizeBytes'>,
  currentDate: Date,
): string {
  return `Last backup ${formatRelativeTime(createdAt, currentDate)} · ${formatFileSize(sizeBytes)}`;
}

export function formatOmittedImages({
  missingImageCount,
}: BackupSummary): string {
  return `Left out ${formatCount(missingImageCount, 'photo')} that this phone can’t open. Everything else is in the backup.`;
}

export function formatSavedMessage(summary: BackupSummary): string {
  return summary.missingImageCount === 0
    ? 'A backup of this phone is saved.'
    : `Saved. ${formatOmittedImages(summary)}`;
}

export function formatMissingImages({
  missingImageCount,
}: BackupSummary): string {
  const verb = missingImageCount === 1 ? 'is' : 'are';
  return `${formatCount(missingImageCount, 'photo')} in this backup ${verb} missing or damaged. Everything else can be restored.`;
}

function formatImagePosition({
  completedCount,
  totalCount,
}: NonNullable<BackupProgress['images']>): string {
  return `${formatNumber(Math.min(completedCount + 1, totalCount))} of ${formatNumber(totalCount)}`;
}
