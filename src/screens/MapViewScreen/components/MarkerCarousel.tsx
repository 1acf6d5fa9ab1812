import {
  type ComponentRef,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';

import {useDistanceFormatter} from '@/hooks/useDistanceFormatter';
import type {Marker} from '@/models/marker';

import {MarkerCard} from './MarkerCard';

/** Leaves the edges of the neighboring cards in view. */
const SIDE_INSET = 20;

/** A card counts as selected once a swipe has come to rest on it. */
const SELECTED_CARD_VIEWABILITY = {
  itemVisiblePercentThreshold: 80,
  minimumViewTime: 120,
};

interface MarkerCarouselProps {
  markers: Marker[];
  selectedMarker: Marker;
  onSelect: (markerId: string) => void;
}

export function MarkerCarousel({
  markers,
  selectedMarker,
  onSelect,
}: MarkerCarouselProps) {
  const formatDistanceTo = useDistanceFormatter();
  const itemWidth = useWindowDimensions().width - 2 * SIDE_INSET;
  const selectedIndex = markers.indexOf(selectedMarker);
  const [initialIndex] = useState(selectedIndex);
  const listRef = useRef<ComponentRef<typeof FlatList<Marker>>>(null);
  const visibleIndexRef = useRef(selectedIndex);

  useEffect(() => {
    if (visibleIndexRef.current !== selectedIndex) {
      visibleIndexRef.current = selectedIndex;
      listRef.current?.scrollToIndex({index: selectedIndex, animated: false});
    }
  }, [selectedIndex]);

  const selectVisibleMarker = useCallback(
    ({
      viewableItems: [visibleItem],
    }: {
      viewableItems: {key: string; index?: number | null}[];
    }) => {
      if (typeof visibleItem?.index === 'number') {
        visibleIndexRef.current = visibleItem.index;
        onSelect(visibleItem.key);
      }
    },
    [onSelect],
  );

  return (
    <FlatList
      ref={listRef}
      aria-label="Marker cards"
      horizontal
      data={markers}
      keyExtractor={marker => marker.id}
      renderItem={({item: marker}) => (
        <MarkerCard
          marker={marker}
          distanceText={formatDistanceTo(marker)}
          width={itemWidth}
        />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: itemWidth,
        offset: index * itemWidth,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={itemWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      viewabilityConfig={SELECTED_CARD_VIEWABILITY}
      onViewableItemsChanged={selectVisibleMarker}
      className="-mb-2.5"
      contentContainerStyle={{paddingHorizontal: SIDE_INSET}}
    />
  );
}
