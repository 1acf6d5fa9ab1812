import {screen} from '@testing-library/react-native';

import {
  enterEmailedCode,
  openSettings,
  requestCode,
} from '../../../test/account';
import {createErrorResponse} from '../../../test/fakeApi/responses';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {seedMapBook} from '../../../test/seed';

async function openSignIn(services = createFakeServices()) {
  const app = await openSettings(services);
  await pressButton('Sign in');
  return app;
}

async function completeSignIn(services = createFakeServices()) {
  const app = await openSignIn(services);
  await requestCode(' User@Example.org ');
  await enterEmailedCode(services);
  await screen.findByRole('button', {name: 'Sign out'});
  return app;
}

it('stays signed in after a restart', async () => {
  const {restartApp} = await completeSignIn();

  await restartApp();
  await pressButton('Settings');

  expect(await screen.findByText('user@example.org')).toBeOnTheScreen();
});

it('keeps the token in secure storage', async () => {
  const {services} = await completeSignIn();

  const token = await services.secureStorage.readItem('sessionToken');

  expect([...services.api.auth.userIdsByToken.keys()]).toEqual([token]);
});

it('uploads nothing but the address and the code', async () => {
  const services = createFakeServices();
  await seedMapBook(services);

  await completeSignIn(services);

  expect(
    services.api.requests.map(({body}) => body.toString()).filter(Boolean),
  ).toEqual([
    '{"email":"user@example.org"}',
    '{"email":"user@example.org","code":"481516"}',
  ]);
});

it('shows a field error for an incomplete address', async () => {
  const {services} = await openSignIn();

  await requestCode('user@example');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(services.api.requests).toEqual([]);
});

it.each([
  ['Signing in needs connection.', 'disconnect' as const],
  [
    'Enter an email address like name@example.org.',
    createErrorResponse(422, 'validation_failed'),
  ],
  [
    'Too many tries. Try again later.',
    createErrorResponse(429, 'rate_limited'),
  ],
  [
    'We couldn’t send the email. Try again in a few minutes.',
    createErrorResponse(503, 'mail_unavailable'),
  ],
  [
    'Signing in isn’t working right now. Try again in a few minutes.',
    {status: 502, body: 'Bad Gateway'},
  ],
])('reports a failed code request as "%s"', async (message, response) => {
  const {services} = await openSignIn();
  services.api.routes['POST /auth/request'] = () => response;

  await requestCode();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('reports a wrong code', async () => {
  await openSignIn();
  await requestCode();

  await fillField('6-digit code', '000000');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

it('clears a wrong code, so that the next can be pasted', async () => {
  await openSignIn();
  await requestCode();

  await fillField('6-digit code', '000000');
  await screen.findByText('That code is wrong or has expired.');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('disables Change while the code is being verified', async () => {
  const {services} = await openSignIn();
  services.api.routes['POST /auth/verify'] = () => new Promise(() => {});
  await requestCode();

  await enterEmailedCode(services);
  await screen.findByRole('button', {name: 'Sign in', busy: true});

  expect(screen.getByRole('button', {name: 'Change'})).toBeDisabled();
});

it('reports a locked address', async () => {
  const {services} = await openSignIn();
  services.api.routes['POST /auth/verify'] = () =>
    createErrorResponse(429, 'sign_in_locked');
  await requestCode();

  await enterEmailedCode(services);

  expect(
    await screen.findByText('Too many tries. Try again later.'),
  ).toBeOnTheScreen();
});

it('accepts a pasted code with spaces', async () => {
  await openSignIn();
  await requestCode();

  await fillField('6-digit code', ' 481 516 ');

  expect(
    await screen.findByRole('button', {name: 'Sign out'}),
  ).toBeOnTheScreen();
});

it('sends a new code after the countdown', async () => {
  const {services} = await openSignIn();
  await requestCode();
  await screen.findByText('You can resend the code in 0:30');
  services.clock.advanceTime(30_000);

  await pressButton('Resend code');
  await screen.findByText('You can resend the code in 0:30');

  expect(services.api.auth.codesByEmail.get('user@example.org')).toBe('481517');
});

it('keeps the sent code when Change is followed by the same address', async () => {
  const {services} = await openSignIn();
  await requestCode();
  await pressButton('Change');

  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');

  expect(services.api.requests).toHaveLength(1);
});
