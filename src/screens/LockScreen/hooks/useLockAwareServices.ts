import {useStore} from 'jotai';
import {useMemo} from 'react';

import {isLockedAtom} from '@/atoms/lock';
import type {Services} from '@/services/Services';
import {useServices} from '@/services/ServicesContext';

/**
 * Defers the share sheet and "Save as" until the app is unlocked. The system
 * draws them above the lock, so an export that finishes late would be exposed.
 */
export function useLockAwareServices(): Services {
  const services = useServices();
  const store = useStore();

  return useMemo(() => {
    const {documents, share} = services;
    return {
      ...services,
      documents: {
        ...documents,
        saveDocument: file =>
          waitUntilUnlocked(store).then(() => documents.saveDocument(file)),
      },
      share: {
        shareFile: file =>
          waitUntilUnlocked(store).then(() => share.shareFile(file)),
        shareText: text =>
          waitUntilUnlocked(store).then(() => share.shareText(text)),
      },
    };
  }, [services, store]);
}

function waitUntilUnlocked(store: ReturnType<typeof useStore>): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.sub(isLockedAtom, resolveIfUnlocked);
    resolveIfUnlocked();

    function resolveIfUnlocked() {
      if (!store.get(isLockedAtom)) {
        unsubscribe();
        resolve();
      }
    }
  });
}
