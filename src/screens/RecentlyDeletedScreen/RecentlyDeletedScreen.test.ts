import {screen, waitFor} from '@testing-library/react-native';

import {
  type FakeServices,
  createFakeServices,
} from '../../../test/fakes/createFakeServices';
import {
  doublePressButton,
  pressButton,
  pressRadio,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  failDatabaseStatements,
  listImageFiles,
  readMarkers,
  seedDeletedMapBook,
  seedDeletedMarkers,
  seedMapBook,
  seedMapBooks,
  seedMarker,
  seedMarkers,
} from '../../../test/seed';

const DAY_MS = 86_400_000;
const EMPTY_TITLE = 'Nothing deleted in the last 30 days';

/** Deletes the marker "Kiosk", with two images, from the map "Tokyo coffee". */
async function seedDeletedKiosk() {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  const marker = await seedMarker(services, mapId, {
    title: 'Kiosk',
    imageCount: 2,
  });
  await seedDeletedMarkers(services, [marker.id]);
  return {services, mapId};
}

async function openRecentlyDeleted(services: FakeServices) {
  await renderApp(services);
  await pressButton('Settings');
  await pressButton('Recently deleted');
}

it('lists a marker with its origin and remaining days', async () => {
  const {services} = await seedDeletedKiosk();
  services.clock.advanceTime(3 * DAY_MS);

  await openRecentlyDeleted(services);

  expect(await screen.findByText('From Tokyo coffee')).toBeOnTheScreen();
  expect(screen.getByText('27 days left')).toBeOnTheScreen();
});

it('omits an item after 30 days', async () => {
  const {services} = await seedDeletedKiosk();
  services.clock.advanceTime(30 * DAY_MS);

  await openRecentlyDeleted(services);

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

it('restores a marker with its images to its map', async () => {
  const {services, mapId} = await seedDeletedKiosk();
  await openRecentlyDeleted(services);

  await pressButton('Restore Kiosk');

  await screen.findByText(EMPTY_TITLE);
  expect(await readMarkers(services, mapId)).toMatchObject([
    {title: 'Kiosk', imageCount: 2},
  ]);
});

it('reports no error after a double tap of Restore', async () => {
  const {services} = await seedDeletedKiosk();
  await openRecentlyDeleted(services);

  await doublePressButton('Restore Kiosk');

  await screen.findByText(EMPTY_TITLE);
  expect(screen.queryByText(/no longer exists/)).not.toBeOnTheScreen();
});

it('restores a map with its markers', async () => {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedMarkers(services, mapId, 3);
  await seedDeletedMapBook(services, mapId);
  await openRecentlyDeleted(services);

  await pressButton('Restore Tokyo coffee');

  await screen.findByText('Map restored');
  expect(await readMarkers(services, mapId)).toHaveLength(3);
});

it('says what to do when the original map is full', async () => {
  const {services, mapId} = await seedDeletedKiosk();
  await seedMarkers(services, mapId, 100);
  await openRecentlyDeleted(services);

  await pressButton('Restore Kiosk');

  expect(
    await screen.findByText(
      /^“Tokyo coffee” has 100 markers.*choose another map/,
    ),
  ).toBeOnTheScreen();
});

it('restores a marker into another map when the original map is deleted', async () => {
  const {services, mapId} = await seedDeletedKiosk();
  await seedDeletedMapBook(services, mapId);
  const {id: otherMapId} = await seedMapBook(services, {name: 'Lisbon'});
  await openRecentlyDeleted(services);
  await pressButton('Restore Kiosk');
  await pressRadio('Lisbon');

  await pressButton('Restore');

  await screen.findByText('Restored to “Lisbon”');
  expect(await readMarkers(services, otherMapId)).toMatchObject([
    {title: 'Kiosk'},
  ]);
});

it('refuses to restore a map beyond the limit of 100', async () => {
  const {services, mapId} = await seedDeletedKiosk();
  await seedDeletedMapBook(services, mapId);
  await seedMapBooks(services, 100);
  await openRecentlyDeleted(services);

  await pressButton('Restore Tokyo coffee');

  expect(
    await screen.findByText(/^You have 100 maps.*delete one first/),
  ).toBeOnTheScreen();
});

it.each([
  ['Delete Kiosk now', 'Delete now'],
  ['Delete all', 'Delete all'],
])(
  'removes the item and its image files on %s',
  async (buttonLabel, confirmLabel) => {
    const {services} = await seedDeletedKiosk();
    await openRecentlyDeleted(services);
    await pressButton(buttonLabel);
    await screen.findByText(/^1 marker and 2 photos will be removed/);

    await pressButton(confirmLabel);

    await screen.findByText(EMPTY_TITLE);
    await waitFor(async () =>
      expect(await listImageFiles(services)).toEqual([]),
    );
  },
);

it('loads the items on Try again after a read failure', async () => {
  const {services} = await seedDeletedKiosk();
  const restoreDatabase = failDatabaseStatements(services, /AS mapStatus/);
  await openRecentlyDeleted(services);
  await screen.findByText('Couldn’t load this list');
  restoreDatabase();

  await pressButton('Try again');

  expect(await screen.findByText('Kiosk')).toBeOnTheScreen();
});
