import {useState} from 'react';

import {DeletedPanel} from '@/components/DeletedPanel';
import {ErrorPanel} from '@/components/ErrorPanel';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useMapBook} from '@/hooks/mapBooks';
import {useMarkers} from '@/hooks/markers';
import {EditMapSheet} from '@/modals/MapEditorSheet';
import type {RouteProps} from '@/routes/routes';

import {MapViewContent} from './MapViewContent';

export function MapViewScreen({navigation, route}: RouteProps<'MapView'>) {
  const {mapId} = route.params;
  const mapBookQuery = useMapBook(mapId);
  const markersQuery = useMarkers(mapId);
  const [isEditingMap, setIsEditingMap] = useState(false);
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
    <Screen
      className="bg-mapLand"
      overlay={
        isEditingMap &&
        mapBook && (
          <EditMapSheet
            mapBook={mapBook}
            onDeleted={navigation.popToTop}
            onClose={() => setIsEditingMap(false)}
          />
        )
      }>
      <MapViewContent
        mapBook={mapBook}
        markers={markersQuery.data}
        onAddMarker={coordinate =>
          navigation.navigate('MarkerEditor', {mapId, coordinate})
        }
        onEditMap={() => setIsEditingMap(true)}
      />
    </Screen>
  );
}
