import {screen} from '@testing-library/react-native';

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
