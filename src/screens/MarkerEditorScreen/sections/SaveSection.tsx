import {Banner} from '@/components/Banner';
import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {
  LimitExceededError,
  NotFoundError,
  StorageFullError,
} from '@/models/errors';
import {MAX_IMAGES_PER_MARKER} from '@/models/limits';
import {MAP_FULL_MESSAGE} from '@/models/writeErrorMessage';

import type {MarkerSubmission} from '../hooks/useMarkerSubmit';

interface SaveSectionProps {
  submission: MarkerSubmission;
  notFoundMessage: string;
}

export function SaveSection({submission, notFoundMessage}: SaveSectionProps) {
  const {isSubmitting, isSaved, saveError, submitForm, clearSaveError} =
    submission;

  return (
    <BottomBar>
      {saveError !== null && (
        <Banner
          tone="error"
          message={getSaveErrorMessage(saveError, notFoundMessage)}
          onDismiss={clearSaveError}
        />
      )}
      <Button
        label="Save marker"
        isBusy={isSubmitting || isSaved}
        onPress={submitForm}
      />
    </BottomBar>
  );
}

function getSaveErrorMessage(error: unknown, notFoundMessage: string): string {
  if (error instanceof NotFoundError) {
    return notFoundMessage;
  }
  if (error instanceof StorageFullError) {
    return 'Your phone’s storage is full. Free up some space, then save again.';
  }
  if (error instanceof LimitExceededError) {
    return error.limitName === 'images'
      ? `A marker can hold ${MAX_IMAGES_PER_MARKER} photos. Remove some, then save again.`
      : MAP_FULL_MESSAGE;
  }
  return 'Couldn’t save this marker. Your changes are still here, so try again.';
}
