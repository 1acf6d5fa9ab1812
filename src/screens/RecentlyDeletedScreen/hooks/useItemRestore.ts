import {useState} from 'react';

import {useRestoreMapBook, useRestoreMarkers} from '@/hooks/recentlyDeleted';
import {useShowToast} from '@/hooks/useShowToast';
import type {DeletedItem} from '@/models/deletedItem';
import {getWriteErrorMessage} from '@/models/writeErrorMessage';

interface ItemRestore {
  pendingItemId: string | null;
  errorMessage: string | null;
  /** A marker returns to its original map. */
  restoreItem: (item: DeletedItem) => Promise<void>;
  clearError: () => void;
}

export function useItemRestore(): ItemRestore {
  const restoreMapBook = useRestoreMapBook();
  const restoreMarkers = useRestoreMarkers();
  const showToast = useShowToast();
  const [pendingItemId, setPendingItemId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function restoreItem(item: DeletedItem) {
    setErrorMessage(null);
    setPendingItemId(item.id);
    try {
      if (item.kind === 'mapBook') {
        await restoreMapBook.mutateAsync(item.id);
        showToast('Map restored');
      } else {
        await restoreMarkers.mutateAsync({markerIds: [item.id]});
        showToast(`Restored to “${item.mapName}”`);
      }
    } catch (error) {
      setErrorMessage(getWriteErrorMessage(error));
    } finally {
      setPendingItemId(null);
    }
  }

  return {
    pendingItemId,
    errorMessage,
    restoreItem,
    clearError: () => setErrorMessage(null),
  };
}
