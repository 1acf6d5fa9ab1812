import pLimit from 'p-limit';
import {useEffect, useRef, useState} from 'react';

import {useImageDraft} from '@/hooks/images';
import {MAX_IMAGES_PER_MARKER} from '@/models/limits';
import type {ImagePickerResult} from '@/services/ImagePickerService';
import {useServices} from '@/services/ServicesContext';

import type {MarkerFormMethods} from './useMarkerForm';

export type PickerSource = 'camera' | 'library';
export type CameraFailure = 'cameraDenied' | 'cameraUnavailable';

interface ImageImportOptions {
  form: MarkerFormMethods;
  /** Awaited before a picker opens, because the system may then kill the app. */
  storeDraft: () => Promise<void>;
  onCameraFailure: (failure: CameraFailure) => void;
}

export interface ImageImports {
  /** True until the picker has copied the selection, which continues after it closes. */
  isPicking: boolean;
  /** The number of picked images that are not yet in the form. */
  pendingCount: number;
  isActive: boolean;
  /** One error for each image that failed. */
  importErrors: unknown[];
  hasPickerFailed: boolean;
  addImages: (source: PickerSource) => Promise<void>;
  clearErrors: () => void;
  /** Resolves when nothing is pending: false if an image failed meanwhile or the editor closed. */
  waitForImports: () => Promise<boolean>;
}

/** Picks images, imports them in order and appends each to the form's `images`. */
export function useImageImports({
  form,
  storeDraft,
  onCameraFailure,
}: ImageImportOptions): ImageImports {
  const {imagePicker} = useServices();
  const {importImage} = useImageDraft();
  const [isPicking, setIsPicking] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);
  const [importErrors, setImportErrors] = useState<unknown[]>([]);
  const [hasPickerFailed, setHasPickerFailed] = useState(false);
  const [enqueueImport] = useState(() => pLimit(1));
  // A batch is one use of the picker. It resolves with true unless something failed.
  const [activeBatches] = useState(() => new Set<Promise<boolean>>());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function openPicker(source: PickerSource): Promise<ImagePickerResult> {
    const imageCount = form.getValues('images').length + pendingCount;
    return source === 'camera'
      ? imagePicker.captureWithCamera()
      : imagePicker.pickFromLibrary(MAX_IMAGES_PER_MARKER - imageCount);
  }

  async function appendImage(sourcePath: string): Promise<boolean> {
    if (!isMountedRef.current) {
      return false;
    }
    try {
      const image = await importImage(sourcePath);
      form.setValue('images', [...form.getValues('images'), image], {
        shouldDirty: true,
      });
      return true;
    } catch (error) {
      setImportErrors(errors => [...errors, error]);
      return false;
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  async function runBatch(source: PickerSource): Promise<boolean> {
    let result: ImagePickerResult;
    setIsPicking(true);
    try {
      await storeDraft();
      result = await openPicker(source);
    } catch {
      setHasPickerFailed(true);
      return false;
    } finally {
      setIsPicking(false);
    }

    if (result.status === 'cancelled') {
      return true;
    }
    if (result.status !== 'picked') {
      onCameraFailure(result.status);
      return false;
    }
    const {paths} = result;
    setPendingCount(count => count + paths.length);
    const outcomes = await enqueueImport.map(paths, appendImage);
    return outcomes.every(Boolean);
  }

  function clearErrors() {
    setImportErrors([]);
    setHasPickerFailed(false);
  }

  async function addImages(source: PickerSource) {
    clearErrors();
    const batch = runBatch(source);
    activeBatches.add(batch);
    await batch;
    activeBatches.delete(batch);
    // deleteTemporaryFiles also deletes the sources of every other batch.
    if (activeBatches.size === 0) {
      await imagePicker.deleteTemporaryFiles();
    }
  }

  async function waitForImports() {
    const outcomes: boolean[] = [];
    // A Set iterator also visits the batches that are added during the wait.
    for (const batch of activeBatches) {
      outcomes.push(await batch);
    }
    return isMountedRef.current && outcomes.every(Boolean);
  }

  return {
    isPicking,
    pendingCount,
    isActive: isPicking || pendingCount > 0,
    importErrors,
    hasPickerFailed,
    addImages,
    clearErrors,
    waitForImports,
  };
}
