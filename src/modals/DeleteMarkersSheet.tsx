import {useDeleteMarkers} from '@/hooks/markerSelection';
import {useUndoToast} from '@/hooks/useUndoToast';
import {RETENTION_DAYS} from '@/models/deletedItem';
import {formatCount} from '@/models/formatting';
import type {Marker} from '@/models/marker';

import {SubmitSheet} from './SubmitSheet';

interface DeleteMarkersSheetProps {
  markers: Marker[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteMarkersSheet({
  markers,
  onDeleted,
  onCancel,
}: DeleteMarkersSheetProps) {
  const deleteMarkers = useDeleteMarkers();
  const {showMarkerDeletion} = useUndoToast();
  const isSingle = markers.length === 1;

  async function confirmDelete() {
    const markerIds = markers.map(({id}) => id);
    await deleteMarkers.mutateAsync(markerIds);
    showMarkerDeletion(markerIds);
    onDeleted();
  }

  return (
    <SubmitSheet
      title={formatTitle(markers)}
      message={`You can restore ${isSingle ? 'it' : 'them'} for ${RETENTION_DAYS} days.`}
      submitLabel="Delete"
      submitVariant="destructive"
      getErrorMessage={() =>
        `Couldn’t delete ${isSingle ? 'this marker' : 'these markers'}. Try again.`
      }
      onSubmit={confirmDelete}
      onClose={onCancel}
    />
  );
}

function formatTitle(markers: Marker[]): string {
  const [subject, possessive] =
    markers.length === 1
      ? [`“${markers[0]?.title}”`, 'its']
      : [formatCount(markers.length, 'marker'), 'their'];
  const imageCount = markers.reduce(
    (total, marker) => total + marker.imageCount,
    0,
  );

  return imageCount === 0
    ? `Delete ${subject}?`
    : `Delete ${subject} and ${possessive} ${formatCount(imageCount, 'photo')}?`;
}
