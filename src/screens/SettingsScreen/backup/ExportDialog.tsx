import {createBackupFile} from '@/features/backup/createBackupFile';
import {deleteTemporaryPath} from '@/features/export/stagingDirectory';

import {BackupReadySheet} from './BackupReadySheet';
import {OperationDialog} from './OperationDialog';
import {useBackupDependencies} from './useBackupDependencies';
import type {PromptControls} from './useOperation';

interface ExportDialogProps {
  onClose: () => void;
}

export function ExportDialog({onClose}: ExportDialogProps) {
  const dependencies = useBackupDependencies();

  async function exportBackup(controls: PromptControls) {
    const file = await createBackupFile(dependencies, controls);
    let isShared = false;
    function shareFile() {
      isShared = true;
      return dependencies.share.shareFile(file);
    }
    try {
      await controls.showPrompt(() => (
        <BackupReadySheet file={file} onShare={shareFile} onClose={onClose} />
      ));
    } finally {
      // The receiving app may read a shared file later, so it stays until the next launch.
      if (!isShared) {
        await deleteTemporaryPath(dependencies.files, file.path);
      }
    }
  }

  return (
    <OperationDialog
      title="Creating backup"
      getFailureTitle={() => 'Couldn’t create the backup'}
      runOperation={exportBackup}
      onClose={onClose}
    />
  );
}
