import {useDeleteMapBook, useMapBookImageCount} from '@/hooks/mapBooks';
import {useUndoToast} from '@/hooks/useUndoToast';
import type {MapBookSummary} from '@/models/mapBook';

import {SubmitSheet} from '../SubmitSheet';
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

  async function confirmDelete() {
    await deleteMapBook.mutateAsync(mapBook.id);
    showMapBookDeletion(mapBook.id);
    onDeleted();
  }

  return (
    <SubmitSheet
      title={`Delete “${mapBook.name}”?`}
      message={getDeleteWarning(mapBook.markerCount, imageCount)}
      submitLabel="Delete"
      submitVariant="destructive"
      getErrorMessage={() => 'Couldn’t delete this map. Try again.'}
      onSubmit={confirmDelete}
      onClose={onCancel}
    />
  );
}
