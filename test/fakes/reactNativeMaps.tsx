import {type Ref, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import type {
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from 'react-native-maps';

/** The module that a test returns from `jest.mock('react-native-maps')`. */
export const mapsModule = {
  __esModule: true,
  default: MockMapView,
  Marker: MockMarker,
  Polyline: MockPolyline,
  PROVIDER_GOOGLE: 'google',
};

export const nativeMap = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  pointForCoordinate: jest.fn(),
};

/** Like the library's MapView, it renders no children before onMapReady. */
function MockMapView({
  ref,
  children,
  ...props
}: MapViewProps & {ref: Ref<typeof nativeMap>}) {
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => nativeMap);
  const hostProps = {
    ...props,
    onMapReady() {
      setIsReady(true);
      props.onMapReady?.();
    },
  };
  return (
    <View testID="native-map" {...hostProps}>
      {isReady && children}
    </View>
  );
}

function MockMarker(props: MapMarkerProps) {
  return <View {...props} />;
}

function MockPolyline(props: MapPolylineProps) {
  return <View testID="polyline" {...props} />;
}
