import {DeletedPanel} from '@/components/DeletedPanel';
import {ErrorPanel} from '@/components/ErrorPanel';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useMapBook} from '@/hooks/mapBooks';
import {useMarkers} from '@/hooks/markers';
import type {RouteProps} from '@/routes/routes';

import {MapViewContent} from './MapViewContent';

export function MapViewScreen({navigation, route}: RouteProps<'MapView'>) {
  const {mapId} = route.params;
  const mapBookQuery = useMapBook(mapId);
  const markersQuery = useMarkers(mapId);
  const mapBook = mapBookQuery.data;

  function retryQueries() {
    mapBookQuery.refetch();
    markersQuery.refetch();
  }

  if (mapBookQuery.isError || markersQuery.isError) {
    return (
      <Screen>
        <TopBar dismissKind="back" onDismiss={navigation.goBack} />
        <ErrorPanel title="Couldn’t load this map" onRetry={retryQueries} />
      </Screen>
    );
  }
  if (mapBook === null) {
    return (
      <Screen>
        <TopBar dismissKind="back" onDismiss={navigation.goBack} />
        <DeletedPanel
          title="This map was deleted"
          action={{label: 'Back to my maps', onPress: navigation.popToTop}}
        />
      </Screen>
    );
  }
  return (
    <MapViewContent
      mapId={mapId}
      mapBook={mapBook}
      markers={markersQuery.data}
    />
  );
}
