import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {openMarkerDetail} from '../../../test/openScreens';

it('lists only the installed map apps', async () => {
  const {services} = await openMarkerDetail();
  services.externalLinks.canOpenUrl.mockImplementation(async url =>
    url.startsWith('waze:'),
  );

  await pressButton('Open in…');

  expect(await screen.findByRole('button', {name: 'Waze'})).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Google Maps'}),
  ).not.toBeOnTheScreen();
});

it('opens the chosen map app at the marker', async () => {
  const {services} = await openMarkerDetail();
  await pressButton('Open in…');

  await pressButton('Google Maps');

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(
    'comgooglemaps://?q=35.68124,139.76713',
  );
});

it('uses the system chooser where there is one', async () => {
  const {services} = await openMarkerDetail();
  services.externalLinks.hasSystemMapChooser = true;

  await pressButton('Open in…');

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(
    'geo:0,0?q=35.68124,139.76713(Corner%20Roastery)',
  );
});

it('offers the browser when the system has no map app', async () => {
  const {services} = await openMarkerDetail();
  services.externalLinks.hasSystemMapChooser = true;
  services.externalLinks.openUrl.mockRejectedValueOnce(
    new Error('No handler for geo:'),
  );

  await pressButton('Open in…');

  expect(
    await screen.findByRole('button', {name: 'Open in browser'}),
  ).toBeOnTheScreen();
});
