import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {View} from 'react-native';

import {GoogleMapCanvas} from '@/device/map/GoogleMapCanvas';
import type {
  MapCanvasHandle,
  MapCanvasMarker,
  MapCanvasProps,
} from '@/services/MapCanvas';

export const COORDINATE = {latitude: 41.88, longitude: -87.63};
export const REGION = {
  latitude: 0,
  longitude: 10,
  latitudeDelta: 1,
  longitudeDelta: 45,
};
export const MARKER: MapCanvasMarker = {
  ...COORDINATE,
  id: 'cafe',
  title: 'Cafe',
  iconId: 'coffee',
  iconColour: '#0E64D3',
};
export const DEFAULT_PROPS: MapCanvasProps = {
  initialRegion: REGION,
  markers: [MARKER],
  renderMarker: () => <View />,
};

export function fireLayout(testId: string, size: number) {
  return fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: size, height: size}},
  });
}

export function getMapProps() {
  return screen.getByTestId('native-map').props;
}

export function fireMapReady() {
  return act(() => getMapProps().onMapReady());
}

export async function renderCanvas(props: Partial<MapCanvasProps> = {}) {
  const ref = createRef<MapCanvasHandle>();
  await render(<GoogleMapCanvas ref={ref} {...DEFAULT_PROPS} {...props} />);
  await fireLayout('map-canvas', 320);
  return ref;
}

export async function renderReadyCanvas(props?: Partial<MapCanvasProps>) {
  const ref = await renderCanvas(props);
  await fireMapReady();
  return ref;
}

export function rerenderCanvas(props?: Partial<MapCanvasProps>) {
  return screen.rerender(<GoogleMapCanvas {...DEFAULT_PROPS} {...props} />);
}
