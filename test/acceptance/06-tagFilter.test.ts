import {screen} from '@testing-library/react-native';

import {pressButton, pressCheckbox} from '../interactions';
import {openMapView} from '../openScreens';

it('lists only the marker that has both selected tags', async () => {
  await openMapView([
    {title: 'Bakery', tags: ['food']},
    {title: 'Canteen', tags: ['food', 'work']},
  ]);
  await pressButton('List');

  await pressCheckbox('food');
  await pressCheckbox('work');

  expect(screen.getByRole('button', {name: 'Canteen'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Bakery'})).not.toBeOnTheScreen();
});
