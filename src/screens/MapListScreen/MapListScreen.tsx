import {useState} from 'react';
import {Keyboard, View} from 'react-native';

import {LightStatusBar} from '@/components/LightStatusBar';
import {Screen} from '@/components/Screen';
import {EditMapSheet, NewMapSheet} from '@/modals/MapEditorSheet';
import type {MapBookSummary} from '@/models/mapBook';
import type {RouteProps} from '@/routes/routes';

import {HeaderSection} from './sections/HeaderSection';
import {MapsSection} from './sections/MapsSection';
import {SearchResultsSection} from './sections/SearchResultsSection';

type OpenSheet = {kind: 'new'} | {kind: 'edit'; mapBook: MapBookSummary};

export function MapListScreen({navigation}: RouteProps<'MapList'>) {
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  function openMap(mapId: string) {
    Keyboard.dismiss();
    closeSheet();
    navigation.navigate('MapView', {mapId});
  }

  function openNewMap(mapId: string) {
    setSearchText('');
    openMap(mapId);
  }

  return (
    <Screen
      className="bg-homeHeader"
      overlay={
        <>
          {sheet?.kind === 'new' && (
            <NewMapSheet onCreated={openNewMap} onClose={closeSheet} />
          )}
          {sheet?.kind === 'edit' && (
            <EditMapSheet
              mapBook={sheet.mapBook}
              onDeleted={closeSheet}
              onClose={closeSheet}
            />
          )}
        </>
      }>
      <LightStatusBar />
      <HeaderSection
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-background">
        {searchText.trim() === '' ? (
          <MapsSection
            onCreateMap={() => setSheet({kind: 'new'})}
            onEditMap={mapBook => setSheet({kind: 'edit', mapBook})}
            onOpenMap={openMap}
          />
        ) : (
          <SearchResultsSection
            searchText={searchText}
            onClearSearch={() => setSearchText('')}
            onOpenMap={openMap}
          />
        )}
      </View>
    </Screen>
  );
}
