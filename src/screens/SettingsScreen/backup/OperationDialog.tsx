import {hasErrorCode} from '@/api/errors';
import {ProgressDialog} from '@/components/ProgressDialog';
import type {BackupProgress} from '@/features/backup/operation';

import {NoticeSheet} from './NoticeSheet';
import {SignInRedirect} from './SignInRedirect';
import {getFailureMessage, isValidationError} from './failureMessages';
import {formatProgress} from './messages';
import {type PromptControls, useOperation} from './useOperation';

interface OperationDialogProps {
  title: string;
  getFailureTitle: (progress: BackupProgress) => string;
  /** Offers another attempt after a validation error, which Retry alone cannot fix. */
  restartLabel?: string;
  runOperation: (controls: PromptControls) => Promise<void>;
  onClose: () => void;
}

/** Runs a backup or restore while mounted, and shows its progress, prompts and failure. */
export function OperationDialog({
  title,
  getFailureTitle,
  restartLabel,
  runOperation,
  onClose,
}: OperationDialogProps) {
  const {state, retryOperation} = useOperation(async controls => {
    await runOperation(controls);
    // After a cancel, onClose would close whichever overlay is open by then.
    if (!controls.signal.aborted) {
      onClose();
    }
  });

  if (state.status === 'prompting') {
    return state.prompt;
  }
  if (state.status === 'running') {
    const {step, images} = state.progress;
    return (
      <ProgressDialog
        title={title}
        message={formatProgress(state.progress)}
        fraction={images && images.completedCount / images.totalCount}
        hint="Keep Pinfolio open and the screen on."
        onCancel={step === 'replacing' ? undefined : onClose}
      />
    );
  }
  if (hasErrorCode(state.error, 'unauthorized')) {
    return <SignInRedirect onClose={onClose} />;
  }
  const retryLabel = isValidationError(state.error) ? restartLabel : 'Retry';
  return (
    <NoticeSheet
      tone="error"
      title={getFailureTitle(state.progress)}
      message={getFailureMessage(state.error)}
      action={
        retryLabel === undefined
          ? undefined
          : {label: retryLabel, onPress: retryOperation}
      }
      onClose={onClose}
    />
  );
}
