import {useEffect} from 'react';

import {deleteExportedFiles} from '@/features/export/exportFiles';
import {useEntitlement} from '@/hooks/entitlement';
import {useIncomingDocuments} from '@/hooks/importDocuments';
import {useAccountSync} from '@/hooks/useAccountSync';
import {useLaunchCleanup} from '@/hooks/useLaunchCleanup';
import {useServices} from '@/services/ServicesContext';

/** Work that belongs to no screen. As its own component, it re-renders no screen. */
export function BackgroundTasks() {
  const {files} = useServices();
  useAccountSync();
  useIncomingDocuments();
  useLaunchCleanup();
  // Loads the entitlement ahead of Settings, so that a subscriber never sees "Free plan" first.
  useEntitlement();

  useEffect(() => {
    deleteExportedFiles(files).catch(error =>
      console.warn('Failed to delete exported files', error),
    );
  }, [files]);

  return null;
}
