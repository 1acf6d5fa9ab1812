import {useState} from 'react';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useRecentlyDeleted} from '@/hooks/recentlyDeleted';
import type {DeletedItem, DeletedMarker} from '@/models/deletedItem';
import type {RouteProps} from '@/routes/routes';

import {PurgeAllSheet, PurgeItemSheet} from './components/PurgeSheets';
import {RestoreMarkerSheet} from './components/RestoreMarkerSheet';
import {useItemRestore} from './hooks/useItemRestore';
import {ItemsSection} from './sections/ItemsSection';

type OpenSheet =
  | {kind: 'restoreMarker'; marker: DeletedMarker}
  | {kind: 'purgeItem'; item: DeletedItem}
  | {kind: 'purgeAll'};

export function RecentlyDeletedScreen({
  navigation,
}: RouteProps<'RecentlyDeleted'>) {
  const {data: items = []} = useRecentlyDeleted();
  const {pendingItemId, errorMessage, restoreItem, clearError} =
    useItemRestore();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  function startRestore(item: DeletedItem) {
    if (item.kind === 'marker' && item.mapStatus !== 'available') {
      setSheet({kind: 'restoreMarker', marker: item});
    } else {
      restoreItem(item);
    }
  }

  return (
    <Screen
      overlay={
        <>
          {sheet?.kind === 'restoreMarker' && (
            <RestoreMarkerSheet marker={sheet.marker} onClose={closeSheet} />
          )}
          {sheet?.kind === 'purgeItem' && (
            <PurgeItemSheet item={sheet.item} onClose={closeSheet} />
          )}
          {sheet?.kind === 'purgeAll' && (
            <PurgeAllSheet items={items} onClose={closeSheet} />
          )}
        </>
      }>
      <TopBar
        dismissKind="back"
        title="Recently deleted"
        onDismiss={navigation.goBack}>
        {items.length > 0 && (
          <Button
            variant="destructiveText"
            size="compact"
            label="Delete all"
            onPress={() => setSheet({kind: 'purgeAll'})}
            className="mr-1"
          />
        )}
      </TopBar>
      {errorMessage !== null && (
        <Banner
          tone="error"
          message={errorMessage}
          onDismiss={clearError}
          className="mx-5 mb-2"
        />
      )}
      <ItemsSection
        restoringItemId={pendingItemId}
        onRestore={startRestore}
        onPurge={item => setSheet({kind: 'purgeItem', item})}
      />
    </Screen>
  );
}
