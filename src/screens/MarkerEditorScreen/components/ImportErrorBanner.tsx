import {Banner} from '@/components/Banner';
import {StorageFullError} from '@/models/errors';
import {formatCount} from '@/models/formatting';

import type {ImageImports} from '../hooks/useImageImports';

interface ImportErrorBannerProps {
  imports: ImageImports;
}

export function ImportErrorBanner({imports}: ImportErrorBannerProps) {
  const message = getImportErrorMessage(imports);

  return message === null ? null : (
    <Banner tone="error" message={message} onDismiss={imports.clearErrors} />
  );
}

function getImportErrorMessage({
  importErrors,
  hasPickerFailed,
}: ImageImports): string | null {
  if (importErrors.length === 0) {
    return hasPickerFailed ? 'Couldn’t get your photos. Try again.' : null;
  }
  const summary = `${formatCount(importErrors.length, 'photo')} couldn’t be added.`;
  return importErrors.some(error => error instanceof StorageFullError)
    ? `${summary} Your phone’s storage is full.`
    : summary;
}
