import type {CloudBackup} from '@/api/backups';
import {createCloudBackup} from '@/features/backup/createCloudBackup';
import {useRefreshBackups} from '@/hooks/backups';
import {useShowToast} from '@/hooks/useShowToast';
import type {NotebookCounts} from '@/models/notebookContents';

import {CountComparison} from './CountComparison';
import {NoticeSheet} from './NoticeSheet';
import {OperationDialog} from './OperationDialog';
import {
  formatCounts,
  formatOmittedImages,
  formatStoppedTitle,
} from './messages';
import {useBackupDependencies} from './useBackupDependencies';
import type {PromptControls} from './useOperation';

interface CloudBackupDialogProps {
  onClose: () => void;
}

export function CloudBackupDialog({onClose}: CloudBackupDialogProps) {
  const dependencies = useBackupDependencies();
  const refreshBackups = useRefreshBackups();
  const showToast = useShowToast();

  async function uploadBackup(controls: PromptControls) {
    function confirmSmallerBackup(
      counts: NotebookCounts,
      latestBackup: CloudBackup,
    ) {
      return controls.showPrompt(onConfirm => (
        <NoticeSheet
          tone="warning"
          title="Much less to back up"
          message="Only your latest three backups are kept. If maps are missing here, restore first."
          action={{label: 'Back up anyway', onPress: onConfirm}}
          closeLabel="Cancel"
          onClose={onClose}>
          <CountComparison
            phoneCounts={counts}
            backupCounts={latestBackup}
            backupHeading="In cloud"
          />
        </NoticeSheet>
      ));
    }

    const summary = await createCloudBackup(dependencies, {
      ...controls,
      confirmSmallerBackup,
    }).finally(() => {
      // Not awaited: after a lost connection, the refetch can take a whole timeout.
      refreshBackups();
    });
    const resultMessage = `Backed up ${formatCounts(summary.counts)}`;
    if (summary.missingImageCount === 0) {
      showToast(resultMessage);
      return;
    }
    await controls.showPrompt(() => (
      <NoticeSheet
        tone="warning"
        title="Backup finished"
        message={`${resultMessage}. ${formatOmittedImages(summary)}`}
        onClose={onClose}
      />
    ));
  }

  return (
    <OperationDialog
      title="Backing up"
      getFailureTitle={progress => formatStoppedTitle('Backup', progress)}
      runOperation={uploadBackup}
      onClose={onClose}
    />
  );
}
