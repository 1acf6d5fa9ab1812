import type {RestoreControls} from '@/features/backup/restoreBackup';
import {useRefreshNotebook} from '@/hooks/notebook';
import {useShowToast} from '@/hooks/useShowToast';
import type {BackupSummary} from '@/models/backup';

import {RestoreSheet} from './RestoreSheet';
import {formatCounts} from './messages';
import type {PromptControls} from './useOperation';

type RunRestore = (
  controls: PromptControls,
  restore: (controls: RestoreControls) => Promise<BackupSummary>,
) => Promise<void>;

/** The steps around a restore that the file and the cloud share. */
export function useRunRestore(onCancel: () => void): RunRestore {
  const refreshNotebook = useRefreshNotebook();
  const showToast = useShowToast();

  return async (controls, restore) => {
    const {counts} = await restore({
      ...controls,
      confirmRestore: summary =>
        controls.showPrompt(onConfirm => (
          <RestoreSheet
            summary={summary}
            onConfirm={onConfirm}
            onCancel={onCancel}
          />
        )),
    });
    refreshNotebook();
    showToast(`Restored ${formatCounts(counts)}`);
  };
}
