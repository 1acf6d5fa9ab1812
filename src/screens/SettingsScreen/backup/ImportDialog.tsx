import {restoreBackupFile} from '@/features/backup/restoreBackupFile';
import {deleteTemporaryPath} from '@/features/export/stagingDirectory';

import {OperationDialog} from './OperationDialog';
import {useBackupDependencies} from './useBackupDependencies';
import type {PromptControls} from './useOperation';
import {useRunRestore} from './useRunRestore';

interface ImportDialogProps {
  onClose: () => void;
}

export function ImportDialog({onClose}: ImportDialogProps) {
  const dependencies = useBackupDependencies();
  const runRestore = useRunRestore(onClose);

  async function importBackup(controls: PromptControls) {
    const document = await dependencies.documents.pickDocument();
    if (document === null) {
      return;
    }
    try {
      await runRestore(controls, restoreControls =>
        restoreBackupFile(dependencies, document.path, restoreControls),
      );
    } finally {
      await deleteTemporaryPath(dependencies.files, document.path);
    }
  }

  return (
    <OperationDialog
      title="Importing backup"
      getFailureTitle={() => 'Couldn’t import this file'}
      restartLabel="Choose another file"
      runOperation={importBackup}
      onClose={onClose}
    />
  );
}
