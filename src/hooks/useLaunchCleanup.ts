import {useEffect} from 'react';

import {cleanUpNotebook} from '@/features/notebook/cleanUpNotebook';

import {useNotebook} from './DatabaseProvider';
import {useMapBooks} from './mapBooks';

/** Starts after the map list has loaded, because both use one database queue. */
export function useLaunchCleanup(): void {
  const notebook = useNotebook();
  const isMapListLoaded = useMapBooks().data !== undefined;

  useEffect(() => {
    if (isMapListLoaded) {
      cleanUpNotebook(notebook);
    }
  }, [isMapListLoaded, notebook]);
}
