import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MapGrid} from '@/components/MapGrid';
import {Screen} from '@/components/Screen';
import {MapAppSheet, useMapAppChooser} from '@/modals/MapAppSheet';
import type {Marker} from '@/models/marker';
import {useServices} from '@/services/ServicesContext';

import {BottomPanel} from './components/BottomPanel';
import {OriginSheet} from './components/OriginSheet';
import {RouteSketch} from './components/RouteSketch';
import {useDrivingRoute} from './hooks/useDrivingRoute';
import {useRouteOrigin} from './hooks/useRouteOrigin';
import {EndpointsSection} from './sections/EndpointsSection';
import {MapSection} from './sections/MapSection';
import {ResultSection} from './sections/ResultSection';

interface RouteContentProps {
  destination: Marker;
}

export function RouteContent({destination}: RouteContentProps) {
  const {hasMapsKey} = useServices().configuration;
  const insets = useSafeAreaInsets();
  const origin = useRouteOrigin();
  const {state, retryRoute} = useDrivingRoute(origin, destination);
  const {openInMapApp, sheetProps} = useMapAppChooser();
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const routeCoordinates =
    state.status === 'ready' ? state.route.coordinates : undefined;

  function selectOrigin(marker: Marker | null) {
    setIsChoosingOrigin(false);
    origin.selectOrigin(marker);
  }

  return (
    <Screen
      overlay={
        <>
          {sheetProps && <MapAppSheet {...sheetProps} />}
          {isChoosingOrigin && (
            <OriginSheet
              destination={destination}
              selectedMarker={origin.marker}
              onSelect={selectOrigin}
              onDismiss={() => setIsChoosingOrigin(false)}
            />
          )}
        </>
      }>
      {hasMapsKey ? (
        <MapSection
          origin={origin}
          destination={destination}
          routeCoordinates={routeCoordinates}
          topPadding={headerHeight}
          bottomPadding={panelHeight}
        />
      ) : (
        <MapGrid />
      )}
      <View
        pointerEvents="box-none"
        style={{paddingTop: insets.top}}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
        <EndpointsSection
          originMarker={origin.marker}
          destination={destination}
          onChooseOrigin={() => setIsChoosingOrigin(true)}
        />
      </View>
      <View className="pointer-events-none flex-1 items-center justify-center overflow-hidden">
        {!hasMapsKey && routeCoordinates && (
          <RouteSketch
            coordinates={routeCoordinates}
            originMarker={origin.marker}
            destination={destination}
          />
        )}
      </View>
      <BottomPanel onHeightChange={setPanelHeight}>
        <ResultSection
          state={state}
          onRetry={retryRoute}
          onChooseOrigin={() => setIsChoosingOrigin(true)}
          onOpenInMapApp={() => openInMapApp(destination)}
        />
      </BottomPanel>
    </Screen>
  );
}
