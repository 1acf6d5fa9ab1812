import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {type Ref, createRef, useImperativeHandle, useState} from 'react';
import {Platform, View, useColorScheme} from 'react-native';
import type {
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from 'react-native-maps';

import type {
  MapCanvasHandle,
  MapCanvasMarker,
  MapCanvasProps,
} from '@/services/MapCanvas';

import {GoogleMapCanvas} from './GoogleMapCanvas';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: MockMapView,
  Marker: MockMarker,
  Polyline: MockPolyline,
  PROVIDER_GOOGLE: 'google',
}));

const nativeMap = {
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

const COORDINATE = {latitude: 41.88, longitude: -87.63};
const REGION = {
  latitude: 0,
  longitude: 10,
  latitudeDelta: 1,
  longitudeDelta: 45,
};
const MARKER: MapCanvasMarker = {
  ...COORDINATE,
  id: 'cafe',
  title: 'Cafe',
  iconId: 'coffee',
  iconColour: '#0E64D3',
};
const DEFAULT_PROPS: MapCanvasProps = {
  initialRegion: REGION,
  markers: [MARKER],
  renderMarker: () => <View />,
};

function fireLayout(testId: string, size: number) {
  return fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: size, height: size}},
  });
}

function getMapProps() {
  return screen.getByTestId('native-map').props;
}

function fireMapReady() {
  return act(() => getMapProps().onMapReady());
}

async function renderCanvas(props: Partial<MapCanvasProps> = {}) {
  const ref = createRef<MapCanvasHandle>();
  await render(<GoogleMapCanvas ref={ref} {...DEFAULT_PROPS} {...props} />);
  await fireLayout('map-canvas', 320);
  return ref;
}

async function renderReadyCanvas(props?: Partial<MapCanvasProps>) {
  const ref = await renderCanvas(props);
  await fireMapReady();
  return ref;
}

function rerenderCanvas(props?: Partial<MapCanvasProps>) {
  return screen.rerender(<GoogleMapCanvas {...DEFAULT_PROPS} {...props} />);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('camera', () => {
  it('mounts no native map while the canvas has a zero size', async () => {
    await render(<GoogleMapCanvas {...DEFAULT_PROPS} />);

    await fireLayout('map-canvas', 0);

    expect(screen.queryByTestId('native-map')).toBeNull();
  });

  it('fits initialRegion inside the padding', async () => {
    await renderReadyCanvas({
      padding: {top: 0, right: 64, bottom: 0, left: 64},
    });

    expect(nativeMap.setCamera).toHaveBeenCalledWith({
      center: {latitude: 0, longitude: 10},
      zoom: 2,
      heading: 0,
      pitch: 0,
    });
  });

  it('keeps the camera when onMapReady repeats', async () => {
    await renderReadyCanvas();

    await fireMapReady();

    expect(nativeMap.setCamera).toHaveBeenCalledTimes(1);
  });

  it('defers showRegion until onMapReady', async () => {
    const ref = await renderCanvas();

    ref.current?.showRegion(REGION);
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
    await fireMapReady();

    expect(nativeMap.animateCamera).toHaveBeenCalledWith(
      expect.objectContaining({zoom: 3}),
      {duration: 300},
    );
  });

  it('pans without changing the zoom', async () => {
    const ref = await renderReadyCanvas();

    ref.current?.panToCoordinate(MARKER);

    expect(nativeMap.animateCamera).toHaveBeenCalledWith(
      {center: COORDINATE},
      {duration: 300},
    );
  });

  it('restarts an unfinished animation after a padding change', async () => {
    const ref = await renderReadyCanvas();
    ref.current?.panToCoordinate(COORDINATE);

    await rerenderCanvas({padding: {top: 0, right: 0, bottom: 100, left: 0}});
    await act(() => jest.runOnlyPendingTimers());

    expect(nativeMap.animateCamera).toHaveBeenCalledTimes(2);
  });

  it('restarts an unfinished animation when onMapReady repeats', async () => {
    const ref = await renderReadyCanvas();
    ref.current?.panToCoordinate(COORDINATE);

    await fireMapReady();

    expect(nativeMap.animateCamera).toHaveBeenCalledTimes(2);
  });

  it('does not restart a finished animation', async () => {
    const ref = await renderReadyCanvas();
    ref.current?.panToCoordinate(COORDINATE);
    getMapProps().onRegionChangeComplete();

    await fireMapReady();

    expect(nativeMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('reports a coordinate under the padding as not visible', async () => {
    const ref = await renderReadyCanvas({
      padding: {top: 0, right: 0, bottom: 100, left: 0},
    });
    nativeMap.pointForCoordinate.mockResolvedValue({x: 160, y: 250});

    await expect(ref.current?.isCoordinateVisible(COORDINATE)).resolves.toBe(
      false,
    );
  });
});

describe('map', () => {
  it.each([
    ['press', 'onPress'],
    ['poiClick', 'onPress'],
    ['longPress', 'onLongPress'],
  ])('passes the coordinate of %s to %s', async (eventName, propName) => {
    const handler = jest.fn();
    await renderReadyCanvas({[propName]: handler});

    await fireEvent(screen.getByTestId('native-map'), eventName, {
      nativeEvent: {coordinate: COORDINATE},
    });

    expect(handler).toHaveBeenCalledWith(COORDINATE);
  });

  it('takes no touches when static', async () => {
    await renderReadyCanvas({isStatic: true});

    expect(screen.getByTestId('map-canvas')).toHaveProp(
      'pointerEvents',
      'none',
    );
  });

  it('applies the dark map colors when the color scheme changes', async () => {
    await renderReadyCanvas();

    jest.mocked(useColorScheme).mockReturnValueOnce('dark');
    await rerenderCanvas();

    expect(getMapProps().customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: '#0F2238'}],
    });
  });
});

describe('markers', () => {
  it('re-renders two of 100 markers when the selection moves', async () => {
    const markers = Array.from({length: 100}, (_, index) => ({
      ...MARKER,
      id: String(index),
    }));
    const renderMarker = jest.fn(DEFAULT_PROPS.renderMarker);
    const createProps = (selectedMarkerId: string) => ({
      markers: [...markers],
      renderMarker,
      selectedMarkerId,
      onMarkerPress: jest.fn(),
    });
    await renderReadyCanvas(createProps('3'));
    renderMarker.mockClear();

    await rerenderCanvas(createProps('70'));

    expect(renderMarker.mock.calls).toEqual([
      [markers[3], false],
      [markers[70], true],
    ]);
  });

  it.each([
    ['cafe', {anchor: {x: 0.5, y: 1}, zIndex: 1}],
    [null, {anchor: {x: 0.5, y: 0.5}, zIndex: 0}],
  ])('with selectedMarkerId %s sets %j', async (selectedMarkerId, expected) => {
    await renderReadyCanvas({selectedMarkerId});

    expect(screen.getByLabelText('Cafe').props).toMatchObject(expected);
  });

  it('passes the marker id to the latest onMarkerPress', async () => {
    const onMarkerPress = jest.fn();
    await renderReadyCanvas({onMarkerPress: jest.fn()});
    await rerenderCanvas({onMarkerPress});

    await fireEvent.press(screen.getByLabelText('Cafe'));

    expect(onMarkerPress).toHaveBeenCalledWith('cafe');
  });

  it('passes the coordinate at the end of a drag', async () => {
    const onMarkerDragEnd = jest.fn();
    await renderReadyCanvas({onMarkerDragEnd});

    await fireEvent(screen.getByLabelText('Cafe'), 'dragEnd', {
      nativeEvent: {coordinate: {latitude: 1, longitude: 2}},
    });

    expect(onMarkerDragEnd).toHaveBeenCalledWith({latitude: 1, longitude: 2});
  });

  it.each([
    ['ios', false],
    ['android', true],
  ] as const)(
    'on %s sets tracksViewChanges to %s 500 ms after layout',
    async (os, expected) => {
      jest.replaceProperty(Platform, 'OS', os);
      await renderReadyCanvas();

      await fireLayout('marker-content', 44);
      await act(() => jest.advanceTimersByTime(500));

      expect(screen.getByLabelText('Cafe')).toHaveProp(
        'tracksViewChanges',
        expected,
      );
    },
  );

  it('rasterizes a marker again when its color changes', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await renderReadyCanvas();
    await fireLayout('marker-content', 44);
    await act(() => jest.advanceTimersByTime(500));

    await rerenderCanvas({markers: [{...MARKER, iconColour: '#C70A21'}]});

    expect(screen.getByLabelText('Cafe')).toHaveProp('tracksViewChanges', true);
  });
});

it('draws a route as a line above a wider casing', async () => {
  const coordinates = [COORDINATE, {latitude: 41.9, longitude: -87.6}];

  await renderReadyCanvas({routeCoordinates: coordinates});

  expect(
    screen.getAllByTestId('polyline').map(line => line.props),
  ).toMatchObject([
    {coordinates, strokeWidth: 10, zIndex: 0},
    {coordinates, strokeWidth: 6, zIndex: 1},
  ]);
});

it('keeps street names on the satellite map type', async () => {
  await renderCanvas({mapType: 'satellite'});

  expect(screen.getByTestId('native-map')).toHaveProp('mapType', 'hybrid');
});
