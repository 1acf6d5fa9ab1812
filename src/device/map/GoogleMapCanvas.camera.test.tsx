import {act, render, screen} from '@testing-library/react-native';

import {nativeMap} from '../../../test/fakes/reactNativeMaps';
import {
  COORDINATE,
  DEFAULT_PROPS,
  MARKER,
  REGION,
  fireLayout,
  fireMapReady,
  getMapProps,
  renderCanvas,
  renderReadyCanvas,
  rerenderCanvas,
} from '../../../test/googleMapCanvas';
import {GoogleMapCanvas} from './GoogleMapCanvas';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../../../test/fakes/reactNativeMaps').mapsModule,
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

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
