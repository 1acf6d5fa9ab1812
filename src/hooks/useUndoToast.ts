import {formatCount} from '@/models/formatting';

import {useRestoreMapBook, useRestoreMarkers} from './recentlyDeleted';
import {useShowToast} from './useShowToast';

const UNDO_FAILURE_MESSAGE =
  'Couldn’t undo that. Try Recently deleted, in Settings.';

interface UndoToast {
  showMapBookDeletion: (mapId: string) => void;
  showMarkerDeletion: (markerIds: readonly string[]) => void;
}

/** Reports a deletion in a toast whose Undo restores the items. */
export function useUndoToast(): UndoToast {
  const showToast = useShowToast();
  // Unlike the callbacks of mutate, mutateAsync also settles after an unmount.
  const {mutateAsync: restoreMapBook} = useRestoreMapBook();
  const {mutateAsync: restoreMarkers} = useRestoreMarkers();

  function showDeletion(subject: string, restoreItems: () => Promise<void>) {
    showToast(`${subject} deleted`, {
      label: 'Undo',
      onPress: () =>
        restoreItems().then(
          () => showToast(`${subject} restored`),
          () => showToast(UNDO_FAILURE_MESSAGE),
        ),
    });
  }

  return {
    showMapBookDeletion: mapId =>
      showDeletion('Map', () => restoreMapBook(mapId)),
    showMarkerDeletion: markerIds =>
      showDeletion(
        markerIds.length === 1
          ? 'Marker'
          : formatCount(markerIds.length, 'marker'),
        () => restoreMarkers({markerIds}),
      ),
  };
}
