import {screen} from '@testing-library/react-native';

import {longPressMap} from '../fakes/FakeMapCanvas';
import {fillField, pressButton} from '../interactions';
import {openMapView} from '../openScreens';
import {readMarkers} from '../seed';

it('shows a field error for the phone "abc" and saves nothing', async () => {
  const {services, mapId} = await openMapView([]);
  await longPressMap({latitude: 35.5, longitude: 139.5});
  await fillField('Title', 'Kiosk');
  await fillField('Phone', 'abc');

  await pressButton('Save marker');

  expect(
    await screen.findByText('Use only digits, spaces and + - ( ).'),
  ).toBeOnTheScreen();
  expect(await readMarkers(services, mapId)).toEqual([]);
});
