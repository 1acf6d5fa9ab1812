import SearchX from 'lucide-react-native/icons/search-x';

import {ErrorPanel} from '@/components/ErrorPanel';
import {IconDisc} from '@/components/IconDisc';
import {MapTileFan} from '@/components/MapTileFan';
import {StatusPanel} from '@/components/StatusPanel';
import {useMapBooks} from '@/hooks/mapBooks';
import {MAX_MAP_BOOKS} from '@/models/limits';
import type {MapBookSummary} from '@/models/mapBook';
import {matchesSearchText} from '@/models/search';

import {MapCardList} from '../components/MapCardList';
import {MapCardsSkeleton} from '../components/MapCardsSkeleton';
import {NewMapButton} from '../components/NewMapButton';

interface MapsSectionProps {
  searchText: string;
  onClearSearch: () => void;
  onCreateMap: () => void;
  onEditMap: (mapBook: MapBookSummary) => void;
  onOpenMap: (mapId: string) => void;
}

export function MapsSection({
  searchText,
  onClearSearch,
  onCreateMap,
  onEditMap,
  onOpenMap,
}: MapsSectionProps) {
  const {data: mapBooks, isPending, isError, refetch} = useMapBooks();

  if (isPending) {
    return <MapCardsSkeleton />;
  }
  if (isError) {
    return <ErrorPanel title="Couldn’t load your maps" onRetry={refetch} />;
  }
  if (mapBooks.length === 0) {
    return (
      <StatusPanel
        illustration={<MapTileFan />}
        title="No maps yet"
        message="Make one for a trip, favourite cafés or anything else."
        action={{label: 'Create a map', onPress: onCreateMap}}
      />
    );
  }

  const matchingMapBooks = mapBooks.filter(({name}) =>
    matchesSearchText(name, searchText),
  );
  return (
    <>
      {matchingMapBooks.length === 0 ? (
        <StatusPanel
          illustration={<IconDisc glyph={SearchX} />}
          title={`No maps match “${searchText.trim()}”`}
          message="Check the spelling, or try part of the name."
          action={{label: 'Clear search', onPress: onClearSearch}}
        />
      ) : (
        <MapCardList
          mapBooks={matchingMapBooks}
          totalMapCount={mapBooks.length}
          onEditMap={onEditMap}
          onOpenMap={onOpenMap}
        />
      )}
      <NewMapButton
        isDisabled={mapBooks.length >= MAX_MAP_BOOKS}
        onPress={onCreateMap}
      />
    </>
  );
}
