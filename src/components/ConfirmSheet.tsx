import type {ReactNode} from 'react';

import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {ButtonPair} from './ButtonPair';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Follows the message. */
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  // Closing would suggest that the running action was cancelled.
  function requestCancel() {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <Sheet
      title={title}
      onDismiss={requestCancel}
      footer={
        <ButtonPair
          secondary={
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={requestCancel}
            />
          }
          primary={
            <Button
              variant="destructive"
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          }
        />
      }>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {errorMessage !== undefined && (
        <Banner tone="error" message={errorMessage} />
      )}
    </Sheet>
  );
}
