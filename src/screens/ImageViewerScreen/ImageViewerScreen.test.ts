import {screen, waitFor} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {openMarkerDetail} from '../../../test/openScreens';

it('opens at the tapped image', async () => {
  await openMarkerDetail({imageCount: 3});

  await pressButton('Photo 2 of 3');

  expect(
    await screen.findByRole('heading', {name: '2 of 3'}),
  ).toBeOnTheScreen();
});

it('returns to the marker on Close', async () => {
  await openMarkerDetail({imageCount: 1});
  await pressButton('Photo');

  await pressButton('Close');

  expect(
    screen.getByRole('heading', {name: 'Corner Roastery'}),
  ).toBeOnTheScreen();
});

it('shares the visible image under the title of its marker', async () => {
  const {services} = await openMarkerDetail({imageCount: 3});
  await pressButton('Photo 2 of 3');

  await pressButton('Share photo');

  await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));
  const [{fileName, content}] = services.share.sharedFiles;
  expect(fileName).toBe('Corner Roastery.jpg');
  expect(JSON.parse(content.toString()).label).toBe('image 2');
});

it('reports an image that cannot be shared', async () => {
  const {services} = await openMarkerDetail({imageCount: 1});
  await pressButton('Photo');
  await services.files.deletePath(`${services.files.documentDirectory}/images`);

  await pressButton('Share photo');

  expect(
    await screen.findByText('Couldn’t share this photo'),
  ).toBeOnTheScreen();
});
