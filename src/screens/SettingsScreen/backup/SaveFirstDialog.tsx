import {
  createBackupFile,
  saveBackupFile,
} from '@/features/backup/createBackupFile';
import type {OperationControls} from '@/features/backup/operation';
import {deleteTemporaryPath} from '@/features/export/stagingDirectory';
import {useRefreshBackups} from '@/hooks/backups';
import type {BackupSummary} from '@/models/backup';

import {OperationDialog} from './OperationDialog';
import {useBackupDependencies} from './useBackupDependencies';

interface SaveFirstDialogProps {
  onSaved: (summary: BackupSummary) => void;
  onClose: () => void;
}

/** Exports the data that a restore is about to replace, straight to "Save as". */
export function SaveFirstDialog({onSaved, onClose}: SaveFirstDialogProps) {
  const dependencies = useBackupDependencies();
  const refreshBackups = useRefreshBackups();

  async function saveCurrentData(controls: OperationControls) {
    const file = await createBackupFile(dependencies, controls);
    try {
      controls.signal.throwIfAborted();
      if ((await saveBackupFile(dependencies, file)) === 'saved') {
        refreshBackups();
        onSaved(file);
      }
    } finally {
      await deleteTemporaryPath(dependencies.files, file.path);
    }
  }

  return (
    <OperationDialog
      title="Creating backup"
      getFailureTitle={() => 'Couldn’t save the backup'}
      runOperation={saveCurrentData}
      onClose={onClose}
    />
  );
}
