import {act, screen} from '@testing-library/react-native';

import {createCloudBackup} from '@/features/backup/createCloudBackup';

import {
  enterEmailedCode,
  openSettings,
  openSettingsSignedIn,
  requestCode,
  seedEntitledSession,
} from '../../../../test/account';
import {
  disconnectRoute,
  installFakeBackups,
} from '../../../../test/fakeApi/FakeBackups';
import {createErrorResponse} from '../../../../test/fakeApi/responses';
import {
  type FakeServices,
  createFakeServices,
} from '../../../../test/fakes/createFakeServices';
import {
  createControls,
  openFixtureDevice,
} from '../../../../test/fixtures/backup/testDevice';
import {pressButton} from '../../../../test/interactions';
import {seedMapBook, seedMarker} from '../../../../test/seed';

const IMAGE_UPLOAD_ROUTE = 'PUT /backups/*/images/*';

async function openEntitledSettings() {
  const services = createFakeServices();
  installFakeBackups(services.api);
  await seedEntitledSession(services);
  await seedMarker(services, (await seedMapBook(services)).id, {imageCount: 6});
  return openSettings(services);
}

/** An empty, signed-out device whose user has backed up the fixture from another. */
async function createServicesWithBackup() {
  const source = await openFixtureDevice();
  installFakeBackups(source.services.api);
  await seedEntitledSession(source.services);
  await createCloudBackup(source, createControls());
  source.services.api.requests.length = 0;
  return createFakeServices({api: source.services.api});
}

function listBackupWrites({api}: FakeServices) {
  return api.requests.filter(({operation}) =>
    /^(POST|PUT) \/backups/.test(operation),
  );
}

it('opens the paywall without an entitlement', async () => {
  await openSettings();

  await pressButton('Back up now');

  expect(await screen.findByText('Take your maps anywhere')).toBeOnTheScreen();
});

it('opens sign-in for Restore when signed out', async () => {
  await openSettings();

  await pressButton('Restore');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('shows when the last backup was made', async () => {
  await openEntitledSettings();
  await screen.findByText('No cloud backup yet');

  await pressButton('Back up now');

  expect(await screen.findByText(/^Last backup just now · /)).toBeOnTheScreen();
});

it('names the image at which the upload stopped, and finishes on Retry', async () => {
  const {services} = await openEntitledSettings();
  const reconnect = disconnectRoute(services.api, IMAGE_UPLOAD_ROUTE, 2);
  await pressButton('Back up now');
  await screen.findByText('Backup stopped at photo 3 of 6');
  reconnect();

  await pressButton('Retry');

  expect(
    await screen.findByText('Backed up 1 map, 1 marker, 6 photos'),
  ).toBeOnTheScreen();
});

it('offers Retry after a restart', async () => {
  const {services, restartApp} = await openEntitledSettings();
  const reconnect = disconnectRoute(services.api, IMAGE_UPLOAD_ROUTE, 2);
  await pressButton('Back up now');
  await screen.findByText(/^Backup stopped/);
  reconnect();

  await restartApp();
  await pressButton('Settings');
  await pressButton('Retry');

  expect(
    await screen.findByText('Backed up 1 map, 1 marker, 6 photos'),
  ).toBeOnTheScreen();
});

it('closes the progress dialog on Cancel', async () => {
  const {services} = await openEntitledSettings();
  services.api.routes[IMAGE_UPLOAD_ROUTE] = () => new Promise(() => undefined);
  await pressButton('Back up now');
  await screen.findByText('Photo 1 of 6');

  await pressButton('Cancel');

  expect(await screen.findByText('No cloud backup yet')).toBeOnTheScreen();
  expect(screen.queryByText('Backing up')).toBeNull();
});

it('asks the user to keep the app open during an upload', async () => {
  const {services} = await openEntitledSettings();
  services.api.routes[IMAGE_UPLOAD_ROUTE] = () => new Promise(() => undefined);

  await pressButton('Back up now');
  await screen.findByText('Photo 1 of 6');

  expect(screen.getByText(/^Keep Pinfolio open/)).toBeOnTheScreen();
});

it('opens sign-in when an upload gets a 401', async () => {
  const {services} = await openEntitledSettings();
  services.api.routes[IMAGE_UPLOAD_ROUTE] = () =>
    createErrorResponse(401, 'unauthorized');

  await pressButton('Back up now');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('asks before a backup that is much smaller than the latest', async () => {
  const services = await createServicesWithBackup();
  await seedEntitledSession(services);
  await seedMapBook(services);
  await openSettings(services);

  await pressButton('Back up now');
  await screen.findByLabelText('Markers: 0 on this phone, 3 in the backup');

  expect(listBackupWrites(services)).toEqual([]);
  await pressButton('Back up anyway');
  expect(await screen.findByText('2 backups in the cloud')).toBeOnTheScreen();
});

it('restores after the entitlement has expired', async () => {
  const services = await createServicesWithBackup();
  services.api.entitlements.entitlementsByUserId.clear();
  await openSettingsSignedIn(services);
  await screen.findByText('1 backup in the cloud');

  await pressButton('Restore');
  await pressButton(/^Restore backup from/);
  await pressButton('Replace everything');

  expect(
    await screen.findByText('Restored 2 maps, 3 markers, 3 photos'),
  ).toBeOnTheScreen();
});

it('deletes a backup', async () => {
  await openSettingsSignedIn(await createServicesWithBackup());
  await screen.findByText('1 backup in the cloud');

  await pressButton('Restore');
  await pressButton(/^Delete backup from/);
  await pressButton('Delete backup');

  expect(
    await screen.findByRole('heading', {name: 'No cloud backup yet'}),
  ).toBeOnTheScreen();
});

it('neither offers a restore nor uploads after signing in on a phone with maps', async () => {
  const services = await createServicesWithBackup();
  await seedMapBook(services);
  await openSettings(services);

  await pressButton('Sign in');
  await requestCode();
  await enterEmailedCode(services);
  await screen.findByText('1 backup in the cloud');

  expect(screen.queryByText('Restore your latest backup?')).toBeNull();
  expect(listBackupWrites(services)).toEqual([]);
});

it('compares the counts when maps are imported while the restore offer is open', async () => {
  const services = await createServicesWithBackup();
  await openSettings(services);
  await pressButton('Sign in');
  await requestCode();
  await enterEmailedCode(services);
  await screen.findByText('Restore your latest backup?');

  await act(() =>
    services.documents.receiveDocument({
      fileName: 'Porto.gpx',
      content:
        '<gpx><wpt lat="41.1" lon="-8.6"><name>Bridge</name></wpt></gpx>',
    }),
  );
  await pressButton('Import');
  await screen.findByRole('button', {name: 'Add at my location'});
  await pressButton('Back');

  expect(
    await screen.findByLabelText('Maps: 1 on this phone, 2 in the backup'),
  ).toBeOnTheScreen();
});
