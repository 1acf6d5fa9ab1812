import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import type {LocationResult} from '@/services/LocationService';

import {
  FakeMapCanvas,
  dragMarker,
  getMapCanvasState,
  pressMap,
} from '../../../test/fakes/FakeMapCanvas';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {
  openExistingMarkerEditor,
  openNewMarkerEditor,
  saveMarker,
} from '../../../test/markerEditor';

async function openPositionDialog(services = createFakeServices()) {
  const editor = await openExistingMarkerEditor(
    {latitude: 35.123456789, longitude: 139.5},
    services,
  );
  await pressButton('Adjust position');
  return editor;
}

it.each([
  ['a map press', pressMap],
  ['a marker drag', dragMarker],
])('saves the position of %s', async (_, moveMarker) => {
  const editor = await openPositionDialog();

  await moveMarker({latitude: -33.85, longitude: 151.21});
  await pressButton('Done');

  expect(await saveMarker(editor)).toMatchObject({
    latitude: -33.85,
    longitude: 151.21,
  });
});

it('saves typed coordinates', async () => {
  const editor = await openPositionDialog();

  await fillField('Latitude', '47,1234');
  await fillField('Longitude', '-8.5');
  await pressButton('Done');

  expect(await saveMarker(editor)).toMatchObject({
    latitude: 47.1234,
    longitude: -8.5,
  });
});

it('shows typed coordinates on the map', async () => {
  await openPositionDialog();

  await fillField('Latitude', '47');

  const {markers, handle} = await getMapCanvasState();
  expect(markers).toMatchObject([{latitude: 47, longitude: 139.5}]);
  expect(handle.panToCoordinate).toHaveBeenCalledWith({
    latitude: 47,
    longitude: 139.5,
  });
});

it('does not round an unchanged position', async () => {
  const editor = await openPositionDialog();

  await pressButton('Done');

  expect((await saveMarker(editor)).latitude).toBe(35.123456789);
});

it('keeps the previous position when a move is discarded', async () => {
  const editor = await openPositionDialog();
  await pressMap({latitude: 1, longitude: 2});

  await pressButton('Back');
  await pressButton('Discard');

  expect((await saveMarker(editor)).longitude).toBe(139.5);
});

it.each([
  ['Latitude', '91', 'Latitude must be between −90 and 90.'],
  ['Longitude', '', 'Longitude must be between −180 and 180.'],
])('rejects %s "%s"', async (label, text, expectedMessage) => {
  await openPositionDialog();

  await fillField(label, text);
  await pressButton('Done');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['ios', 'numbers-and-punctuation'],
  ['android', 'numeric'],
] as const)(
  'requests a keyboard with a minus sign on %s',
  async (platform, expectedType) => {
    await openNewMarkerEditor();
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

    await pressButton('Adjust position');
    replacedPlatform.restore();

    expect(screen.getByLabelText('Latitude')).toHaveProp(
      'keyboardType',
      expectedType,
    );
  },
);

it('saves the current location', async () => {
  const editor = await openPositionDialog();

  await pressButton('Use my location');
  await screen.findByDisplayValue('41.8827');
  await pressButton('Done');

  expect(await saveMarker(editor)).toMatchObject({
    latitude: 41.8827,
    longitude: -87.6233,
  });
});

it('ignores a location that arrives after a manual move', async () => {
  const {services} = await openPositionDialog();
  let resolveLocation: (result: LocationResult) => void;
  jest.mocked(services.location.getCurrentLocation).mockReturnValue(
    new Promise(resolve => {
      resolveLocation = resolve;
    }),
  );
  await pressButton('Use my location');
  await pressMap({latitude: 1, longitude: 2});

  await act(async () => resolveLocation(services.location.result));

  await screen.findByRole('button', {name: 'Use my location', busy: false});
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('1');
});

it.each<[LocationResult, RegExp]>([
  [{status: 'denied'}, /^Location is off for Pinfolio/],
  [{status: 'servicesDisabled'}, /^Turn on location services/],
  [{status: 'timeout'}, /^Couldn’t find your location/],
  [
    {
      status: 'found',
      coordinate: {latitude: 1, longitude: 2},
      accuracyMeters: 3000,
    },
    /^Your location is only approximate/,
  ],
])('explains the location result %j', async (result, expectedMessage) => {
  const {services} = await openPositionDialog();
  services.location.result = result;

  await pressButton('Use my location');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('explains the missing map while offline', async () => {
  const {services} = await openPositionDialog();

  await act(async () => services.connectivity.setOnline(false));

  expect(
    screen.getByText(
      'The map needs connection. You can still enter coordinates.',
    ),
  ).toBeOnTheScreen();
});

it('never mounts the map without a Maps key', async () => {
  const MapCanvas = jest.fn(FakeMapCanvas);
  const services = createFakeServices({MapCanvas});
  services.configuration.hasMapsKey = false;

  await openPositionDialog(services);

  expect(screen.getByText(/has no Google Maps key/)).toBeOnTheScreen();
  expect(MapCanvas).not.toHaveBeenCalled();
});

it('takes the position and a missing title from a pasted link', async () => {
  const editor = await openNewMarkerEditor();
  editor.services.clipboard.readText.mockResolvedValue(
    'geo:0,0?q=48.85,2.29(Old Mill)',
  );
  await pressButton('Adjust position');

  await pressButton('Paste');
  await screen.findByDisplayValue('48.85');
  await pressButton('Done');

  expect(await saveMarker(editor)).toMatchObject({
    title: 'Old Mill',
    latitude: 48.85,
    longitude: 2.29,
  });
});

it.each([
  ['https://maps.app.goo.gl/AbC123', /^Short links hold no position/],
  ['', /^There’s no position to paste/],
])(
  'explains why the clipboard text "%s" gives no position',
  async (text, expectedMessage) => {
    const {services} = await openNewMarkerEditor();
    services.clipboard.readText.mockResolvedValue(text);
    await pressButton('Adjust position');

    await pressButton('Paste');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);
