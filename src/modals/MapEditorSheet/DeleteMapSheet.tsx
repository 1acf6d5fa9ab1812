import {ConfirmSheet} from '@/components/ConfirmSheet';
import {useDeleteMapBook, useMapBookImageCount} from '@/hooks/mapBooks';
import {useUndoToast} from '@/hooks/useUndoToast';
import type {MapBookSummary} from '@/models/mapBook';

import {getDeleteWarning} from './messages';

interface DeleteMapSheetProps {
  mapBook: MapBookSummary;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteMapSheet({
  mapBook,
  onDeleted,
  onCancel,
}: DeleteMapSheetProps) {
  const {data: imageCount = 0} = useMapBookImageCount(mapBook.id);
  const deleteMapBook = useDeleteMapBook();
  const {showMapBookDeletion} = useUndoToast();

  function confirmDelete() {
    deleteMapBook.mutate(mapBook.id, {
      onSuccess: () => {
        showMapBookDeletion(mapBook.id);
        onDeleted();
      },
    });
  }

  return (
    <ConfirmSheet
      title={`Delete “${mapBook.name}”?`}
      message={getDeleteWarning(mapBook.markerCount, imageCount)}
      confirmLabel="Delete"
      isBusy={deleteMapBook.isPending}
      errorMessage={
        deleteMapBook.isError
          ? 'Couldn’t delete this map. Try again.'
          : undefined
      }
      onConfirm={confirmDelete}
      onCancel={onCancel}
    />
  );
}
