import type {NotebookCounts} from './notebookContents';

export type BackupKind = 'localFile' | 'cloud';

/** This phone's latest attempt of one kind. The server lists the completed cloud backups. */
export interface BackupRecord {
  kind: BackupKind;
  /** Stays `uploading` if the app is killed during the upload. */
  status: 'uploading' | 'done' | 'failed';
  createdAt: string;
  sizeBytes: number;
}

export interface BackupSummary {
  /** Excludes the missing images. */
  counts: NotebookCounts;
  /** Image records whose file is absent or damaged. */
  missingImageCount: number;
}

const MUCH_SMALLER_RATIO = 0.5;

export function isMuchSmaller(
  counts: NotebookCounts,
  previousCounts: NotebookCounts,
): boolean {
  return (['mapCount', 'markerCount', 'imageCount'] as const).some(
    key => counts[key] < previousCounts[key] * MUCH_SMALLER_RATIO,
  );
}
