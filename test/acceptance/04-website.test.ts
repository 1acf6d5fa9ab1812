import {screen, userEvent} from '@testing-library/react-native';

import {longPressMap} from '../fakes/FakeMapCanvas';
import {fillField, pressButton} from '../interactions';
import {openMapView} from '../openScreens';

it('shows example.org as https://example.org and opens it in the browser', async () => {
  const {services} = await openMapView([]);
  await longPressMap({latitude: 35.5, longitude: 139.5});
  await fillField('Title', 'Kiosk');
  await fillField('Website', 'example.org');
  await pressButton('Save marker');
  await pressButton('Kiosk marker');
  await pressButton('Kiosk');

  await userEvent.press(await screen.findByText('https://example.org'));

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(
    'https://example.org/',
  );
});
