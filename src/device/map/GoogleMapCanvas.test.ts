import {fireEvent, screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';

import {
  COORDINATE,
  getMapProps,
  renderCanvas,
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

  expect(screen.getByTestId('map-canvas')).toHaveProp('pointerEvents', 'none');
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
