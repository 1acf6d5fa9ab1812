import {ConfirmSheet} from '@/components/ConfirmSheet';
import {
  usePurgeAllDeletedItems,
  usePurgeDeletedItem,
} from '@/hooks/recentlyDeleted';
import type {DeletedItem} from '@/models/deletedItem';
import {getWriteErrorMessage} from '@/models/writeErrorMessage';

import {getItemName, getPurgeWarning} from '../messages';

interface PurgeItemSheetProps {
  item: DeletedItem;
  onClose: () => void;
}

export function PurgeItemSheet({item, onClose}: PurgeItemSheetProps) {
  const {mutate: purgeItem, isPending, error} = usePurgeDeletedItem();

  return (
    <ConfirmSheet
      title={`Delete “${getItemName(item)}” for good?`}
      message={getPurgeWarning([item])}
      confirmLabel="Delete now"
      isBusy={isPending}
      errorMessage={error ? getWriteErrorMessage(error) : undefined}
      onConfirm={() => purgeItem(item.id, {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
}

interface PurgeAllSheetProps {
  items: DeletedItem[];
  onClose: () => void;
}

export function PurgeAllSheet({items, onClose}: PurgeAllSheetProps) {
  const {mutate: purgeAllItems, isPending, error} = usePurgeAllDeletedItems();

  return (
    <ConfirmSheet
      title="Delete everything here for good?"
      message={getPurgeWarning(items)}
      confirmLabel="Delete all"
      isBusy={isPending}
      errorMessage={error ? getWriteErrorMessage(error) : undefined}
      onConfirm={() => purgeAllItems(undefined, {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
}
