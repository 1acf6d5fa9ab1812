import {screen} from '@testing-library/react-native';

import {
  enterEmailedCode,
  openSettings,
  requestCode,
  seedEntitledSession,
} from '../account';
import {installFakeBackups} from '../fakeApi/FakeBackups';
import {createFakeServices} from '../fakes/createFakeServices';
import {pressButton} from '../interactions';
import {seedMapBook, seedMarker} from '../seed';

it('activates the entitlement and restores the maps after signing in on a second phone', async () => {
  const firstServices = createFakeServices();
  installFakeBackups(firstServices.api);
  await seedEntitledSession(firstServices);
  await seedMarker(firstServices, (await seedMapBook(firstServices)).id, {
    imageCount: 2,
  });
  await openSettings(firstServices);
  await pressButton('Back up now');
  await screen.findByText(/^Last backup just now/);
  await screen.unmount();

  const secondServices = createFakeServices({api: firstServices.api});
  await openSettings(secondServices);
  await pressButton('Sign in');
  await requestCode();
  await enterEmailedCode(secondServices);
  await screen.findByText(/^1 map, 1 marker, 2 photos/);
  await pressButton('Restore my maps');
  await screen.findByText('Restored 1 map, 1 marker, 2 photos');

  expect(await screen.findAllByText(/Active until/)).not.toHaveLength(0);
  await pressButton('Back');
  expect(
    await screen.findByRole('button', {name: /^Tokyo coffee, 1 marker/}),
  ).toBeOnTheScreen();
});
