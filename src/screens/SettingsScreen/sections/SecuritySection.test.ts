import {screen, userEvent} from '@testing-library/react-native';

import {
  enterEmailedCode,
  openSettings,
  seedSession,
} from '../../../../test/account';
import type {FakeServices} from '../../../../test/fakes/createFakeServices';
import {pressButton} from '../../../../test/interactions';
import {
  createLockedServices,
  enterPasscode,
  runInBackground,
} from '../../../../test/lock';
import {renderApp} from '../../../../test/renderApp';

async function pressSwitch(name: string) {
  await userEvent.press(await screen.findByRole('switch', {name}));
}

async function unlockAndOpenSettings(services?: FakeServices) {
  const app = await renderApp(services ?? (await createLockedServices()));
  await enterPasscode('1234');
  await pressButton('Settings');
  return app;
}

async function openChangePasscodeSignedIn() {
  const services = await createLockedServices();
  await seedSession(services);
  await unlockAndOpenSettings(services);
  await pressButton('Change passcode');
  return services;
}

async function completeRecovery(services: FakeServices) {
  await pressButton('Forgot passcode?');
  await pressButton('Send code');
  await enterEmailedCode(services);
}

it('returns to the choice when the passcodes differ', async () => {
  await openSettings();
  await pressSwitch('App lock');

  await enterPasscode('1234');
  await enterPasscode('12345');

  expect(screen.getByText('Choose a passcode')).toBeOnTheScreen();
  expect(
    screen.getByText('The passcodes didn’t match. Try again.'),
  ).toBeOnTheScreen();
});

it('reports a passcode that cannot be saved', async () => {
  const {services} = await openSettings();
  await pressSwitch('App lock');
  services.secureStorage.isWriteFailing = true;

  await enterPasscode('1234');
  await enterPasscode('1234');

  expect(
    await screen.findByText('Couldn’t save your passcode. Try again.'),
  ).toBeOnTheScreen();
});

it('offers sign-in while a signed-out user chooses a passcode', async () => {
  await openSettings();
  await pressSwitch('App lock');
  await screen.findByText(/only reinstalling helps/);

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('unlocks with the changed passcode', async () => {
  const {restartApp} = await unlockAndOpenSettings();
  await pressButton('Change passcode');
  await enterPasscode('1234');
  await enterPasscode('987654');
  await enterPasscode('987654');
  await screen.findByText('Passcode changed');
  await restartApp();

  await enterPasscode('987654');

  expect(await screen.findByText('No maps yet')).toBeOnTheScreen();
});

it('disables the lock with the passcode', async () => {
  await unlockAndOpenSettings();

  await pressSwitch('App lock');
  await enterPasscode('1234');

  expect(
    await screen.findByRole('switch', {name: 'App lock'}),
  ).not.toBeChecked();
});

it('disables the lock with an emailed code from Change passcode', async () => {
  const services = await openChangePasscodeSignedIn();

  await completeRecovery(services);

  expect(
    await screen.findByRole('switch', {name: 'App lock'}),
  ).not.toBeChecked();
});

it('closes Change passcode after a recovery on the lock screen above it', async () => {
  const services = await openChangePasscodeSignedIn();
  await runInBackground(services, 120_000);

  await completeRecovery(services);

  expect(
    await screen.findByRole('switch', {name: 'App lock'}),
  ).not.toBeChecked();
});

it('shares the failure count between changing and disabling', async () => {
  await unlockAndOpenSettings();
  await pressButton('Change passcode');
  await enterPasscode('0000');
  await pressButton('Close');

  await pressSwitch('App lock');
  await enterPasscode('0000');

  expect(screen.getByText('Wrong passcode. 3 tries left.')).toBeOnTheScreen();
});

it('has no biometrics row when none are enrolled', async () => {
  await unlockAndOpenSettings();
  await screen.findByText('Change passcode');

  expect(screen.queryByText(/^Unlock with/)).not.toBeOnTheScreen();
});

it('enables biometrics only after the passcode', async () => {
  const services = await createLockedServices();
  services.biometrics.enrolledKind = 'fingerprint';
  await unlockAndOpenSettings(services);
  await pressSwitch('Unlock with fingerprint');
  expect(services.biometrics.enable).not.toHaveBeenCalled();

  await enterPasscode('1234');

  expect(
    await screen.findByRole('switch', {name: 'Unlock with fingerprint'}),
  ).toBeChecked();
});

it('shows the sign-in form only after the passcode', async () => {
  await unlockAndOpenSettings();
  await pressButton('Sign in with email');
  await enterPasscode('0000');
  expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen();

  await enterPasscode('1234');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it.each(['Sign out', 'Delete account'])(
  'warns that "%s" ends passcode recovery',
  async label => {
    const services = await createLockedServices();
    await seedSession(services);
    await unlockAndOpenSettings(services);

    await pressButton(label);

    expect(
      await screen.findByText(/a forgotten passcode means reinstalling/),
    ).toBeOnTheScreen();
  },
);
