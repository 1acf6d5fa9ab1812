import {waitFor} from '@testing-library/react-native';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {renderDataHook} from '../../test/renderDataHook';
import {
  failDatabaseStatements,
  listImageFiles,
  seedDeletedMapBook,
  seedMapBook,
  seedMarker,
  seedOrphanFile,
} from '../../test/seed';
import {useMapBooks} from './mapBooks';
import {useLaunchCleanup} from './useLaunchCleanup';

it('removes orphan image files', async () => {
  const services = createFakeServices();
  await seedOrphanFile(services);

  await renderDataHook(services, useLaunchCleanup);

  await waitFor(async () => expect(await listImageFiles(services)).toEqual([]));
});

it('purges expired items', async () => {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedMarker(services, mapId, {imageCount: 1});
  await seedDeletedMapBook(services, mapId);
  services.clock.setCurrentDate(new Date('2026-05-31T12:00:00Z'));

  await renderDataHook(services, useLaunchCleanup);

  await waitFor(async () => expect(await listImageFiles(services)).toEqual([]));
});

it('removes nothing until the map list has loaded', async () => {
  const services = createFakeServices();
  await seedOrphanFile(services);
  failDatabaseStatements(services, /FROM map_books/);

  const {result} = await renderDataHook(services, () => {
    useLaunchCleanup();
    return useMapBooks().status;
  });

  await waitFor(() => expect(result.current).toBe('error'));
  expect(await listImageFiles(services)).toHaveLength(1);
});
