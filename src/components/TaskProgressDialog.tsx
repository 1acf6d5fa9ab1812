import {formatNumber} from '@/models/formatting';
import type {Progress} from '@/models/progress';

import {ProgressDialog} from './ProgressDialog';

const ITEM_LABELS = {image: 'Photo', marker: 'Marker'};

interface TaskProgressDialogProps {
  title: string;
  progress: Progress | null;
  /** Shown while `progress` is null. */
  fallbackMessage: string;
  onCancel: () => void;
}

export function TaskProgressDialog({
  title,
  progress,
  fallbackMessage,
  onCancel,
}: TaskProgressDialogProps) {
  return (
    <ProgressDialog
      title={title}
      message={progress ? formatProgress(progress) : fallbackMessage}
      fraction={
        progress ? progress.completedCount / progress.totalCount : undefined
      }
      onCancel={onCancel}
    />
  );
}

function formatProgress({
  itemKind,
  completedCount,
  totalCount,
}: Progress): string {
  const itemNumber = Math.min(completedCount + 1, totalCount);
  return `${ITEM_LABELS[itemKind]} ${formatNumber(itemNumber)} of ${formatNumber(totalCount)}`;
}
