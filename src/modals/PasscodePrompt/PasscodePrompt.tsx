import type {ReactNode} from 'react';

import {ErrorPanel} from '@/components/ErrorPanel';
import {PanelLayout} from '@/components/PanelLayout';
import {PasscodePad} from '@/components/PasscodePad';

import {usePasscodeCheck} from './usePasscodeCheck';

interface PasscodePromptProps {
  title?: string;
  /** Why the passcode is needed, where that is not evident. */
  reason?: string;
  isBusy?: boolean;
  footer?: ReactNode;
  onVerified: () => void;
  onClose?: () => void;
}

/** Fills the screen and asks for the current passcode. */
export function PasscodePrompt({
  title = 'Enter passcode',
  reason,
  isBusy,
  footer,
  onVerified,
  onClose,
}: PasscodePromptProps) {
  const check = usePasscodeCheck();

  async function submitPasscode(passcode: string) {
    const isCorrect = await check.checkPasscode(passcode);
    if (isCorrect) {
      onVerified();
    }
    return isCorrect;
  }

  if (check.hasStorageError) {
    return (
      <PanelLayout footer={footer} onClose={onClose}>
        <ErrorPanel
          title="Couldn’t check your passcode"
          onRetry={check.retryStorageRead}
        />
      </PanelLayout>
    );
  }
  return (
    <PasscodePad
      title={title}
      message={check.errorMessage ?? (reason ? {text: reason} : undefined)}
      isBusy={isBusy}
      isDisabled={check.isLockedOut}
      footer={footer}
      onSubmit={submitPasscode}
      onClose={onClose}
    />
  );
}
