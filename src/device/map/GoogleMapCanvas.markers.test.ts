import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {
  DEFAULT_PROPS,
  MARKER,
  fireLayout,
  renderReadyCanvas,
  rerenderCanvas,
} from '../../../test/googleMapCanvas';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('../../../test/fakes/reactNativeMaps').mapsModule,
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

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
