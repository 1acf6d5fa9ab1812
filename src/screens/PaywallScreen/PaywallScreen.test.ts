import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  enterEmailedCode,
  openSettings,
  openSettingsSignedIn,
  requestCode,
} from '../../../test/account';
import {ACTIVE_ENTITLEMENT} from '../../../test/fakeApi/FakeEntitlements';
import {
  createErrorResponse,
  createResponse,
} from '../../../test/fakeApi/responses';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton} from '../../../test/interactions';

const PURCHASE_ROUTE = 'POST /entitlement/purchases';

async function openPaywall(services = createFakeServices()) {
  await openSettingsSignedIn(services);
  await pressButton('Upgrade');
  return services;
}

it('shows the price from the store', async () => {
  await openPaywall();

  expect(await screen.findByText('£2.99 a month')).toBeOnTheScreen();
});

it('confirms a purchase that the server has verified', async () => {
  await openPaywall();

  await pressButton('Subscribe');

  expect(await screen.findByText('You’re subscribed')).toBeOnTheScreen();
});

it('returns to the paywall after signing in', async () => {
  const {services} = await openSettings();
  await pressButton('Upgrade to Pinfolio Plus');
  await pressButton('Sign in to subscribe');

  await requestCode();
  await enterEmailedCode(services);

  expect(await screen.findByRole('button', {name: 'Subscribe'})).toBeEnabled();
});

it('shows no message after a cancelled purchase', async () => {
  const {billing} = await openPaywall();
  billing.billingOutcome = 'cancel';

  await pressButton('Subscribe');
  await screen.findByRole('button', {name: 'Subscribe', busy: false});

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it.each([
  [
    'pending',
    'Waiting for approval. Paid features unlock when it goes through.',
  ],
  ['error', 'The purchase didn’t go through.'],
] as const)('explains the store result "%s"', async (outcome, message) => {
  const {billing} = await openPaywall();
  billing.billingOutcome = outcome;

  await pressButton('Subscribe');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('unlocks an approved purchase on the next foreground', async () => {
  const {appLifecycle, billing} = await openPaywall();
  billing.billingOutcome = 'pending';
  await pressButton('Subscribe');
  await screen.findByText(/^Waiting for approval/);
  billing.billingOutcome = 'success';

  await act(() => appLifecycle.setState('active'));

  expect(await screen.findByText('You’re subscribed')).toBeOnTheScreen();
});

it('retries an unconfirmed purchase without charging again', async () => {
  const {api, billing} = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchase');
  jest.spyOn(api.routes, PURCHASE_ROUTE).mockReturnValueOnce('disconnect');
  await pressButton('Subscribe');

  await pressButton('Try again');
  await screen.findByText('You’re subscribed');

  expect(purchase).toHaveBeenCalledTimes(1);
});

it('does not charge again while the server reports the store’s purchase as expired', async () => {
  const {api, billing} = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchase');
  api.routes[PURCHASE_ROUTE] = () =>
    createResponse<'Entitlement'>({...ACTIVE_ENTITLEMENT, status: 'expired'});
  billing.purchaseToken = 'earlier-purchase';

  await pressButton('Subscribe');
  await screen.findByText(/^Your purchase went through/);

  expect(purchase).not.toHaveBeenCalled();
});

it('does not report a paid purchase as failed when its submission fails again', async () => {
  const {api, billing} = await openPaywall();
  api.routes[PURCHASE_ROUTE] = () =>
    createErrorResponse(503, 'purchases_unavailable');
  billing.purchaseToken = 'earlier-purchase';

  await pressButton('Subscribe');

  expect(
    await screen.findByText(/^Your purchase went through/),
  ).toBeOnTheScreen();
});

it('charges once for a double tap on Subscribe', async () => {
  const {billing} = await openPaywall();
  billing.billingOutcome = 'pending';
  const purchase = jest.spyOn(billing, 'purchase');
  const button = await screen.findByRole('button', {
    name: 'Subscribe',
    disabled: false,
  });

  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await screen.findByText(/^Waiting for approval/);

  expect(purchase).toHaveBeenCalledTimes(1);
});

it('keeps Subscribe busy when the paywall reopens during a purchase', async () => {
  const {billing} = await openPaywall();
  const purchase = jest
    .spyOn(billing, 'purchase')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Subscribe');
  await waitFor(() => expect(purchase).toHaveBeenCalled());

  await pressButton('Close');
  await pressButton('Upgrade');

  expect(await screen.findByRole('button', {name: 'Subscribe'})).toBeBusy();
});

it('reports a failed restore when the build has no store', async () => {
  const services = createFakeServices();
  services.billing.billingOutcome = 'unavailable';
  services.api.routes['GET /entitlement'] = () => 'disconnect';
  await openPaywall(services);

  await pressButton('Restore Purchases');

  expect(
    await screen.findByText('Restoring purchases needs connection.'),
  ).toBeOnTheScreen();
});

it('says so when the build has no store', async () => {
  const services = createFakeServices();
  services.billing.billingOutcome = 'unavailable';

  await openPaywall(services);

  expect(
    await screen.findByText('Subscriptions aren’t available yet.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
});

it('disables Subscribe while offline', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);

  await openPaywall(services);

  expect(
    await screen.findByText('Subscribing needs connection.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
});

it('restores a purchase from the store', async () => {
  const {billing} = await openPaywall();
  jest.spyOn(billing, 'currentEntitlement').mockResolvedValue(null);
  billing.purchaseToken = 'earlier-purchase';

  await pressButton('Restore Purchases');

  expect(await screen.findByText('You’re subscribed')).toBeOnTheScreen();
});

it('says so when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore Purchases');

  expect(
    await screen.findByText('No purchase found for this account.'),
  ).toBeOnTheScreen();
});

it('explains a purchase that another account owns', async () => {
  const {api, billing} = await openPaywall();
  api.entitlements.userIdsByPurchaseToken.set(
    'earlier-purchase',
    'another-user',
  );
  billing.purchaseToken = 'earlier-purchase';

  await pressButton('Restore Purchases');

  expect(
    await screen.findByText(/belongs to another Pinfolio account/),
  ).toBeOnTheScreen();
});
