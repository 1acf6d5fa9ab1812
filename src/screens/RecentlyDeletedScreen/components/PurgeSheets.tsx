import {
  usePurgeAllDeletedItems,
  usePurgeDeletedItem,
} from '@/hooks/recentlyDeleted';
import {SubmitSheet} from '@/modals/SubmitSheet';
import type {DeletedItem} from '@/models/deletedItem';

import {getItemName, getPurgeWarning} from '../messages';

interface PurgeItemSheetProps {
  item: DeletedItem;
  onClose: () => void;
}

export function PurgeItemSheet({item, onClose}: PurgeItemSheetProps) {
  const purgeItem = usePurgeDeletedItem();

  return (
    <SubmitSheet
      title={`Delete “${getItemName(item)}” for good?`}
      message={getPurgeWarning([item])}
      submitLabel="Delete now"
      submitVariant="destructive"
      onSubmit={() => purgeItem.mutateAsync(item.id).then(onClose)}
      onClose={onClose}
    />
  );
}

interface PurgeAllSheetProps {
  items: DeletedItem[];
  onClose: () => void;
}

export function PurgeAllSheet({items, onClose}: PurgeAllSheetProps) {
  const purgeAllItems = usePurgeAllDeletedItems();

  return (
    <SubmitSheet
      title="Delete everything here for good?"
      message={getPurgeWarning(items)}
      submitLabel="Delete all"
      submitVariant="destructive"
      onSubmit={() => purgeAllItems.mutateAsync().then(onClose)}
      onClose={onClose}
    />
  );
}
