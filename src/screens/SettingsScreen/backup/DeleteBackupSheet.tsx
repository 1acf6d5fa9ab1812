import type {CloudBackup} from '@/api/backups';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {useDeleteCloudBackup} from '@/hooks/backups';
import {useCurrentDate} from '@/hooks/useCurrentDate';

import {formatBackupTime, formatCounts} from './messages';

interface DeleteBackupSheetProps {
  backup: CloudBackup;
  onClose: () => void;
}

export function DeleteBackupSheet({backup, onClose}: DeleteBackupSheetProps) {
  const deleteBackup = useDeleteCloudBackup();
  const time = formatBackupTime(backup.createdAt, useCurrentDate());

  return (
    <ConfirmSheet
      title="Delete this backup?"
      message={`The backup from ${time} (${formatCounts(backup)}) will be deleted for good. The maps on this phone stay.`}
      confirmLabel="Delete backup"
      isBusy={deleteBackup.isPending}
      errorMessage={
        deleteBackup.isError
          ? 'Couldn’t delete the backup. Check your connection and try again.'
          : undefined
      }
      onConfirm={() => deleteBackup.mutate(backup.id, {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
}
