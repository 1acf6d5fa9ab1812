import {usePreferences, useUpdatePreferences} from '@/hooks/preferences';
import {useShowToast} from '@/hooks/useShowToast';
import type {Preferences} from '@/models/preferences';
import {getWriteErrorMessage} from '@/models/writeErrorMessage';

type ViewPreferences = Pick<Preferences, 'markerSort' | 'mapType'>;

interface ViewPreferencesState extends ViewPreferences {
  savePreferences: (changes: Partial<ViewPreferences>) => void;
}

export function useViewPreferences(): ViewPreferencesState {
  const {data: preferences} = usePreferences();
  const {mutate: updatePreferences} = useUpdatePreferences();
  const showToast = useShowToast();

  return {
    markerSort: preferences?.markerSort ?? 'newest',
    mapType: preferences?.mapType ?? 'standard',
    savePreferences: changes =>
      updatePreferences(changes, {
        onError: error => showToast(getWriteErrorMessage(error)),
      }),
  };
}
