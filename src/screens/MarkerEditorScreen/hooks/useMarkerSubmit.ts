import {useState} from 'react';
import type {FieldErrors} from 'react-hook-form';

import {useSingleFlight} from '@/hooks/useSingleFlight';
import type {MarkerFields} from '@/models/markerForm';

import type {MarkerFormMethods} from './useMarkerForm';

interface MarkerSubmitOptions {
  form: MarkerFormMethods;
  waitForImports: () => Promise<boolean>;
  onSave: (fields: MarkerFields) => Promise<unknown>;
  onInvalid: (fieldNames: string[]) => void;
}

export interface MarkerSubmission {
  isSubmitting: boolean;
  isSaved: boolean;
  /** The rejection of the latest `onSave` call, or null. */
  saveError: unknown;
  submitForm: () => Promise<void>;
  clearSaveError: () => void;
}

/** Validates, waits for pending images and saves. */
export function useMarkerSubmit({
  form,
  waitForImports,
  onSave,
  onInvalid,
}: MarkerSubmitOptions): MarkerSubmission {
  const [isSaved, setIsSaved] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  function reportFieldErrors(errors: FieldErrors) {
    onInvalid(Object.keys(errors));
  }

  async function saveFields(fields: MarkerFields) {
    await onSave(fields);
    setIsSaved(true);
  }

  async function saveAfterImports() {
    if (await waitForImports()) {
      // Imports and typing change the values during the wait, so they are read again.
      await form.handleSubmit(saveFields, reportFieldErrors)();
    } else {
      onInvalid(['images']);
    }
  }

  const submitForm = useSingleFlight(async () => {
    setSaveError(null);
    try {
      await form.handleSubmit(saveAfterImports, reportFieldErrors)();
    } catch (error) {
      setSaveError(error);
    }
  });

  return {
    isSubmitting: form.formState.isSubmitting,
    isSaved,
    saveError,
    submitForm,
    clearSaveError: () => setSaveError(null),
  };
}
