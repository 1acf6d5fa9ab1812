import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {FloatingButtonSpacer} from '@/components/FloatingButtonSpacer';
import {useCurrentDate} from '@/hooks/useCurrentDate';
import {MAP_LIMIT_MESSAGE} from '@/modals/MapEditorSheet';
import {MAX_MAP_BOOKS} from '@/models/limits';
import type {MapBookSummary} from '@/models/mapBook';

import {MapCard} from './MapCard';

interface MapCardListProps {
  mapBooks: MapBookSummary[];
  onEditMap: (mapBook: MapBookSummary) => void;
  onOpenMap: (mapId: string) => void;
}

export function MapCardList({
  mapBooks,
  onEditMap,
  onOpenMap,
}: MapCardListProps) {
  const currentDate = useCurrentDate();

  return (
    <FlashList
      data={mapBooks}
      keyExtractor={mapBook => mapBook.id}
      renderItem={({item: mapBook}) => (
        <MapCard
          mapBook={mapBook}
          currentDate={currentDate}
          onEdit={() => onEditMap(mapBook)}
          onOpen={() => onOpenMap(mapBook.id)}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 px-5 pb-3 pt-4">
          <AppText variant="caption" color="textSecondary">
            {mapBooks.length} of {MAX_MAP_BOOKS} maps
          </AppText>
          {mapBooks.length >= MAX_MAP_BOOKS && (
            <Banner tone="warning" message={MAP_LIMIT_MESSAGE} />
          )}
        </View>
      }
      ListFooterComponent={FloatingButtonSpacer}
      // Otherwise a map that moves to the top is inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
