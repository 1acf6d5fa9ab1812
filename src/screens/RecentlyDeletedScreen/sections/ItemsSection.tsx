import {FlashList} from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {ErrorPanel} from '@/components/ErrorPanel';
import {IconDisc} from '@/components/IconDisc';
import {ListRowsSkeleton} from '@/components/ListRowsSkeleton';
import {StatusPanel} from '@/components/StatusPanel';
import {useRecentlyDeleted} from '@/hooks/recentlyDeleted';
import {useCurrentDate} from '@/hooks/useCurrentDate';
import {type DeletedItem, RETENTION_DAYS} from '@/models/deletedItem';

import {DeletedItemRow} from '../components/DeletedItemRow';

interface ItemsSectionProps {
  restoringItemId: string | null;
  onRestore: (item: DeletedItem) => void;
  onPurge: (item: DeletedItem) => void;
}

export function ItemsSection({
  restoringItemId,
  onRestore,
  onPurge,
}: ItemsSectionProps) {
  const insets = useSafeAreaInsets();
  const currentDate = useCurrentDate();
  const {data: items, isPending, isError, refetch} = useRecentlyDeleted();

  if (isPending) {
    return <ListRowsSkeleton />;
  }
  if (isError) {
    return <ErrorPanel title="Couldn’t load this list" onRetry={refetch} />;
  }
  if (items.length === 0) {
    return (
      <StatusPanel
        illustration={<IconDisc glyph={Trash} />}
        title={`Nothing deleted in the last ${RETENTION_DAYS} days`}
        message="Maps and markers you delete wait here, in case you change your mind."
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <DeletedItemRow
          item={item}
          currentDate={currentDate}
          isRestoring={item.id === restoringItemId}
          onRestore={() => onRestore(item)}
          onPurge={() => onPurge(item)}
        />
      )}
      ListHeaderComponent={
        <AppText variant="footnote" color="textSecondary" className="px-5 py-2">
          Maps and markers stay here with their photos for {RETENTION_DAYS}{' '}
          days. After that they’re gone for good.
        </AppText>
      }
      contentContainerStyle={{paddingBottom: insets.bottom + 16}}
    />
  );
}
