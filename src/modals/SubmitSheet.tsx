import {type ReactNode, useState} from 'react';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {DiscardChangesSheet} from '@/components/DiscardChangesSheet';
import {Sheet} from '@/components/Sheet';
import {useSingleFlight} from '@/hooks/useSingleFlight';
import {getWriteErrorMessage} from '@/models/writeErrorMessage';

interface SubmitSheetProps {
  title: string;
  titleAccessory?: ReactNode;
  /** Precedes `children`. */
  message?: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'destructive';
  isSubmitDisabled?: boolean;
  /** Makes the sheet ask before it closes. */
  hasUnsavedInput?: boolean;
  /** Converts a rejection of `onSubmit` to the text of the error banner. */
  getErrorMessage?: (error: unknown) => string;
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** A sheet with Cancel and a submit button. It stays open while `onSubmit` is pending. */
export function SubmitSheet({
  message,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  hasUnsavedInput = false,
  getErrorMessage = getWriteErrorMessage,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: SubmitSheetProps) {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitSheet = useSingleFlight(async () => {
    setErrorMessage(null);
    setIsSubmitting(true);
    try {
      await onSubmit();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSubmitting(false);
    }
  });

  function requestClose() {
    if (isSubmitting) {
      return;
    }
    if (hasUnsavedInput) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      {...sheetProps}
      onDismiss={requestClose}
      footer={
        <>
          {errorMessage !== null && (
            <Banner tone="error" message={errorMessage} />
          )}
          <ButtonPair
            secondary={
              <Button
                variant="secondary"
                label="Cancel"
                onPress={requestClose}
              />
            }
            primary={
              <Button
                variant={submitVariant}
                label={submitLabel}
                isBusy={isSubmitting}
                isDisabled={isSubmitDisabled}
                onPress={submitSheet}
              />
            }
          />
        </>
      }>
      {message !== undefined && (
        <AppText color="textSecondary">{message}</AppText>
      )}
      {children}
    </Sheet>
  );
}
