import {ConfirmSheet} from '@/components/ConfirmSheet';
import {useDeleteMarker} from '@/hooks/markers';
import {useShowToast} from '@/hooks/useShowToast';
import {formatCount} from '@/models/formatting';
import type {Marker} from '@/models/marker';

interface DeleteMarkerSheetProps {
  marker: Marker;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteMarkerSheet({
  marker,
  onDeleted,
  onCancel,
}: DeleteMarkerSheetProps) {
  const deleteMarker = useDeleteMarker();
  const showToast = useShowToast();
  const imagesText =
    marker.imageCount > 0
      ? ` and its ${formatCount(marker.imageCount, 'photo')}`
      : '';

  function confirmDelete() {
    deleteMarker.mutate(marker.id, {
      onSuccess: () => {
        showToast('Marker deleted');
        onDeleted();
      },
    });
  }

  return (
    <ConfirmSheet
      title={`Delete “${marker.title}”${imagesText}?`}
      message="This can’t be undone."
      confirmLabel="Delete"
      isBusy={deleteMarker.isPending}
      errorMessage={
        deleteMarker.isError
          ? 'Couldn’t delete this marker. Try again.'
          : undefined
      }
      onConfirm={confirmDelete}
      onCancel={onCancel}
    />
  );
}
