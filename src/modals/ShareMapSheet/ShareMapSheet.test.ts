import {screen, waitFor} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';

async function openShareSheet(markers = [{imageCount: 1}]) {
  const {services} = await openMapView(markers);
  await pressButton('Edit map');
  await pressButton('Share map');
  return services;
}

it.each([
  ['KMZ with photos', 'Tokyo coffee.kmz', 'application/vnd.google-earth.kmz'],
  ['GPX without photos', 'Tokyo coffee.gpx', 'application/gpx+xml'],
])('shares %s', async (label, fileName, mimeType) => {
  const {share} = await openShareSheet();

  await pressButton(label);

  await waitFor(() =>
    expect(share.sharedFiles).toMatchObject([{fileName, mimeType}]),
  );
});

it('reports images that were left out', async () => {
  const {files} = await openShareSheet();
  await files.deletePath(`${files.documentDirectory}/images`);

  await pressButton('KMZ with photos');

  expect(
    await screen.findByText('Left out 1 unavailable photo'),
  ).toBeOnTheScreen();
});

it('says when storage is too low', async () => {
  const {files} = await openShareSheet();
  jest.spyOn(files, 'getFreeSpaceBytes').mockResolvedValue(0);

  await pressButton('KMZ with photos');

  expect(await screen.findByText(/isn’t enough storage/)).toBeOnTheScreen();
});

it('has nothing to share for an empty map', async () => {
  await openShareSheet([]);

  expect(screen.getByText(/nothing to share yet/)).toBeOnTheScreen();
});
