import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {
  useClearMarkerDraft,
  useMarkerDraft,
  useSaveMarkerDraft,
} from '@/hooks/markerDraft';
import {useShowToast} from '@/hooks/useShowToast';
import type {MarkerDraftTarget} from '@/models/markerDraft';
import {useServices} from '@/services/ServicesContext';

import type {MarkerFormMethods} from './useMarkerForm';

interface DraftPersistence {
  /** Never rejects, because the editor also works without a stored draft. */
  storeDraft: () => Promise<void>;
  /** Deletes the stored draft and stores no other. */
  closeDraft: () => void;
}

/** Keeps the form's values across the death of the process, and loads those of an earlier one. */
export function useDraftPersistence(
  form: MarkerFormMethods,
  target: MarkerDraftTarget,
): DraftPersistence {
  const {appLifecycle} = useServices();
  const showToast = useShowToast();
  const {data: storedDraft} = useMarkerDraft();
  const {mutateAsync: saveMarkerDraft} = useSaveMarkerDraft();
  const {mutateAsync: clearMarkerDraft} = useClearMarkerDraft();
  const [recoveredValues] = useState(
    storedDraft && getTargetId(storedDraft.target) === getTargetId(target)
      ? storedDraft.values
      : null,
  );
  const statusRef = useRef<'absent' | 'stored' | 'closed'>(
    recoveredValues === null ? 'absent' : 'stored',
  );
  const {
    getValues,
    reset,
    subscribe,
    formState: {isDirty},
  } = form;

  async function storeDraft() {
    if (statusRef.current !== 'closed') {
      statusRef.current = 'stored';
      await saveMarkerDraft({target, values: getValues()}).catch(logFailure);
    }
  }

  // Not an unmount cleanup: Android also unmounts the app when it destroys the activity behind the camera.
  function closeDraft() {
    if (statusRef.current === 'stored') {
      clearMarkerDraft().catch(logFailure);
    }
    statusRef.current = 'closed';
  }

  const storeChanges = useEffectEvent(() => {
    if (isDirty || statusRef.current === 'stored') {
      storeDraft();
    }
  });

  useEffect(() => {
    if (recoveredValues !== null) {
      reset(recoveredValues, {keepDefaultValues: true});
      showToast('Your unsaved changes are still here');
    }
  }, [recoveredValues, reset, showToast]);

  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'background') {
          storeChanges();
        }
      }),
    [appLifecycle],
  );

  // An import can finish while the app is already in the background.
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({name}) => {
          if (name === 'images') {
            storeChanges();
          }
        },
      }),
    [subscribe],
  );

  return {storeDraft, closeDraft};
}

function getTargetId(target: MarkerDraftTarget): string {
  return 'markerId' in target ? target.markerId : target.mapId;
}

function logFailure(error: unknown): void {
  console.warn('Failed to write the marker draft', error);
}
