import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {SearchField} from '@/components/SearchField';
import {Sheet} from '@/components/Sheet';
import {Spinner} from '@/components/Spinner';
import {useMarkers} from '@/hooks/markers';
import type {Marker} from '@/models/marker';
import {filterMarkers} from '@/models/search';

import {OriginRow} from './OriginRow';

interface OriginSheetProps {
  destination: Marker;
  /** Null for the device's location, as in `onSelect`. */
  selectedMarker: Marker | null;
  onSelect: (marker: Marker | null) => void;
  onDismiss: () => void;
}

export function OriginSheet({
  destination,
  selectedMarker,
  onSelect,
  onDismiss,
}: OriginSheetProps) {
  const {data: markers = [], status, refetch} = useMarkers(destination.mapId);
  const [searchText, setSearchText] = useState('');
  const otherMarkers = markers.filter(({id}) => id !== destination.id);
  const matchingMarkers = filterMarkers(otherMarkers, {
    searchText,
    tagNames: [],
  });

  function getEmptyMessage(): string {
    if (status === 'error') {
      return 'Couldn’t load your markers.';
    }
    return otherMarkers.length === 0
      ? 'Add another marker to start from it.'
      : `No markers match “${searchText.trim()}”.`;
  }

  return (
    <Sheet title="Start from" onDismiss={onDismiss}>
      {otherMarkers.length > 0 && (
        <SearchField
          label="Search markers"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View role="radiogroup" aria-label="Starting point" className="-mx-5">
        <OriginRow
          marker={null}
          isSelected={selectedMarker === null}
          onSelect={onSelect}
        />
        <View className="mx-5 my-1 h-px bg-divider" />
        {matchingMarkers.map(marker => (
          <OriginRow
            key={marker.id}
            marker={marker}
            isSelected={marker.id === selectedMarker?.id}
            onSelect={onSelect}
          />
        ))}
      </View>
      {status === 'pending' && <Spinner />}
      {status !== 'pending' && matchingMarkers.length === 0 && (
        <AppText color="textSecondary" className="pb-3 text-center">
          {getEmptyMessage()}
        </AppText>
      )}
      {status === 'error' && (
        <Button
          variant="secondary"
          size="bar"
          label="Try again"
          onPress={refetch}
        />
      )}
    </Sheet>
  );
}
