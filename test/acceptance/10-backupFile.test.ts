import {screen} from '@testing-library/react-native';

import {openSettings} from '../account';
import {createFakeServices} from '../fakes/createFakeServices';
import {openTestDevice, readState} from '../fixtures/backup/testDevice';
import {pressButton} from '../interactions';
import {seedMapBook, seedMarker} from '../seed';

it('brings back maps, markers and images after export, deleting all maps and import', async () => {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedMarker(services, mapId, {imageCount: 2});
  await seedMarker(services, mapId, {title: 'Kiosk', imageCount: 1});
  const device = await openTestDevice(services);
  const exportedState = await readState(device);
  await openSettings(services);
  await pressButton('Export backup file');
  await pressButton('Save as…');
  await pressButton('Back');
  await pressButton('Edit Tokyo coffee');
  await pressButton('Delete map');
  await pressButton('Delete');
  await screen.findByText('No maps yet');

  services.documents.queueDocument(services.documents.savedFiles[0]);
  await pressButton('Settings');
  await pressButton('Import backup file');
  await pressButton('Replace everything');
  await screen.findByText('Restored 1 map, 2 markers, 3 photos');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: /^Tokyo coffee, 2 markers/}),
  ).toBeOnTheScreen();
  expect(await readState(device)).toEqual(exportedState);
});
