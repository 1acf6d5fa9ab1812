import {ErrorPanel} from '@/components/ErrorPanel';
import {MapTileFan} from '@/components/MapTileFan';
import {StatusPanel} from '@/components/StatusPanel';
import {usePickImportFile} from '@/hooks/importDocuments';
import {useMapBooks} from '@/hooks/mapBooks';
import {MAX_MAP_BOOKS} from '@/models/limits';
import type {MapBookSummary} from '@/models/mapBook';

import {MapCardList} from '../components/MapCardList';
import {MapCardsSkeleton} from '../components/MapCardsSkeleton';
import {NewMapButton} from '../components/NewMapButton';

interface MapsSectionProps {
  onCreateMap: () => void;
  onEditMap: (mapBook: MapBookSummary) => void;
  onOpenMap: (mapId: string) => void;
}

export function MapsSection({
  onCreateMap,
  onEditMap,
  onOpenMap,
}: MapsSectionProps) {
  const {data: mapBooks, isPending, isError, refetch} = useMapBooks();
  const pickImportFile = usePickImportFile();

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
        secondaryAction={{
          label: 'Import from another app',
          onPress: pickImportFile,
        }}
      />
    );
  }
  return (
    <>
      <MapCardList
        mapBooks={mapBooks}
        onEditMap={onEditMap}
        onOpenMap={onOpenMap}
      />
      <NewMapButton
        isDisabled={mapBooks.length >= MAX_MAP_BOOKS}
        onPress={onCreateMap}
      />
    </>
  );
}
