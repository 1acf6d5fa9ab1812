import type {CloudBackup} from '@/api/backups';
import {restoreCloudBackup} from '@/features/backup/restoreCloudBackup';

import {OperationDialog} from './OperationDialog';
import {formatStoppedTitle} from './messages';
import {useBackupDependencies} from './useBackupDependencies';
import {useRunRestore} from './useRunRestore';

interface CloudRestoreDialogProps {
  /** The user has already confirmed its counts. */
  backup: CloudBackup;
  onClose: () => void;
}

export function CloudRestoreDialog({backup, onClose}: CloudRestoreDialogProps) {
  const dependencies = useBackupDependencies();
  const runRestore = useRunRestore(onClose);

  return (
    <OperationDialog
      title="Restoring"
      getFailureTitle={progress => formatStoppedTitle('Restore', progress)}
      runOperation={controls =>
        runRestore(controls, restoreControls =>
          restoreCloudBackup(dependencies, backup, restoreControls),
        )
      }
      onClose={onClose}
    />
  );
}
