import {useRestoreMarkers} from '@/hooks/recentlyDeleted';
import {useShowToast} from '@/hooks/useShowToast';
import {MapPickerSheet} from '@/modals/MapPickerSheet';
import type {DeletedMarker} from '@/models/deletedItem';
import type {MapBook} from '@/models/mapBook';

import {getUnavailableMapMessage} from '../messages';

interface RestoreMarkerSheetProps {
  marker: DeletedMarker;
  onClose: () => void;
}

/** Restores a marker whose original map is full or deleted into another map. */
export function RestoreMarkerSheet({marker, onClose}: RestoreMarkerSheetProps) {
  const restoreMarkers = useRestoreMarkers();
  const showToast = useShowToast();

  async function restoreMarker(mapBook: MapBook) {
    await restoreMarkers.mutateAsync({
      markerIds: [marker.id],
      mapId: mapBook.id,
    });
    showToast(`Restored to “${mapBook.name}”`);
    onClose();
  }

  return (
    <MapPickerSheet
      title={`Restore “${marker.title}”`}
      message={getUnavailableMapMessage(marker)}
      submitLabel="Restore"
      excludedMapId={marker.mapId}
      onSubmit={restoreMarker}
      onClose={onClose}
    />
  );
}
