import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {Text} from 'react-native';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {createDataProviders} from '../../test/renderDataHook';
import {
  failDatabaseStatements,
  listImageFiles,
  seedDeletedMapBook,
  seedMapBook,
  seedMarker,
  seedOrphanFile,
} from '../../test/seed';
import {useMapBooks} from './mapBooks';

function FirstMapName() {
  return <Text>{useMapBooks().data?.[0]?.name}</Text>;
}

it('shows the existing data when a failed open is retried', async () => {
  const services = createFakeServices();
  await seedMapBook(services, {name: 'Lisbon'});
  const clearFailure = failDatabaseStatements(services, /PRAGMA/);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await render(<FirstMapName />, {wrapper: createDataProviders(services)});
  const retryButton = await screen.findByRole('button', {name: 'Try again'});

  clearFailure();
  await userEvent.press(retryButton);

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

it('removes orphan image files at launch', async () => {
  const services = createFakeServices();
  await seedOrphanFile(services);

  await render(<FirstMapName />, {wrapper: createDataProviders(services)});

  await waitFor(async () => expect(await listImageFiles(services)).toEqual([]));
});

it('purges expired items at launch', async () => {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedMarker(services, mapId, {imageCount: 1});
  await seedDeletedMapBook(services, mapId);
  services.clock.setCurrentDate(new Date('2026-05-31T12:00:00Z'));

  await render(<FirstMapName />, {wrapper: createDataProviders(services)});

  await waitFor(async () => expect(await listImageFiles(services)).toEqual([]));
});
