import {act, screen, waitFor} from '@testing-library/react-native';

import {
  openSettings,
  seedEntitledSession,
  seedSession,
} from '../../../../test/account';
import {ACTIVE_ENTITLEMENT} from '../../../../test/fakeApi/FakeEntitlements';
import {createErrorResponse} from '../../../../test/fakeApi/responses';
import {createFakeServices} from '../../../../test/fakes/createFakeServices';
import {pressButton} from '../../../../test/interactions';

it('syncs an entitlement from another phone at launch', async () => {
  const services = createFakeServices();
  const userId = await seedSession(services);
  services.api.entitlements.entitlementsByUserId.set(
    userId,
    ACTIVE_ENTITLEMENT,
  );

  await openSettings(services);

  expect(await screen.findByText('Active until 31 May')).toBeOnTheScreen();
});

it('syncs an expired entitlement on foreground', async () => {
  const services = createFakeServices();
  const userId = await seedEntitledSession(services);
  await openSettings(services);
  services.api.entitlements.entitlementsByUserId.set(userId, {
    ...ACTIVE_ENTITLEMENT,
    status: 'expired',
  });

  await act(() => services.appLifecycle.setState('active'));

  expect(
    await screen.findByText('Your plan has ended. Your maps are safe.'),
  ).toBeOnTheScreen();
});

it.each([
  ['2026-06-03T12:00:00Z', 'Connect by 7 Jun to keep paid features'],
  ['2026-06-08T12:00:00Z', 'Your plan has ended. Your maps are safe.'],
])('offline at %s, shows "%s"', async (currentTime, expected) => {
  const services = createFakeServices();
  await seedEntitledSession(services);
  services.connectivity.setOnline(false);
  services.clock.setCurrentDate(new Date(currentTime));

  await openSettings(services);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the last status after a server error', async () => {
  const services = createFakeServices();
  await seedEntitledSession(services);
  const failingRoute = jest.fn(() =>
    createErrorResponse(503, 'service_unavailable'),
  );
  services.api.routes['GET /entitlement'] = failingRoute;

  await openSettings(services);
  await waitFor(() => expect(failingRoute).toHaveBeenCalled());

  expect(await screen.findByText('Active until 31 May')).toBeOnTheScreen();
});

it('clears the entitlement on sign-out', async () => {
  const services = createFakeServices();
  await seedEntitledSession(services);
  await openSettings(services);

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByText('Not subscribed')).toBeOnTheScreen();
});

it('reports an ended session after a 401 at launch', async () => {
  const services = createFakeServices();
  await seedEntitledSession(services);
  services.api.auth.userIdsByToken.clear();

  await openSettings(services);

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

it('asks for a sign-in when the session has expired during the grace period', async () => {
  const services = createFakeServices();
  await seedEntitledSession(services);
  services.api.auth.userIdsByToken.clear();
  services.clock.setCurrentDate(new Date('2026-06-03T12:00:00Z'));

  await openSettings(services);

  expect(
    await screen.findByText('Sign in by 7 Jun to keep paid features'),
  ).toBeOnTheScreen();
});

it('explains why Restore Purchases opens sign-in', async () => {
  await openSettings();

  await pressButton('Restore Purchases');
  await screen.findByLabelText('Email');

  expect(
    screen.getByText('Sign in to restore your purchases'),
  ).toBeOnTheScreen();
});
