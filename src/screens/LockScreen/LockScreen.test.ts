import {act, screen} from '@testing-library/react-native';

import {enterEmailedCode, seedSession} from '../../../test/account';
import {pressButton} from '../../../test/interactions';
import {
  createLockedServices,
  enterPasscode,
  runInBackground,
} from '../../../test/lock';
import {
  queryMountedContent,
  renderLockGate,
} from '../../../test/renderLockGate';

describe('biometrics', () => {
  async function createBiometricServices(biometricsEnabled = true) {
    const services = await createLockedServices({biometricsEnabled});
    services.biometrics.enrolledKind = 'faceId';
    services.biometrics.isEnabled = true;
    return services;
  }

  it('unlock on arrival', async () => {
    await renderLockGate(await createBiometricServices());

    expect(await screen.findByText('Content')).toBeOnTheScreen();
  });

  it('do not prompt again when the failed prompt closes', async () => {
    const services = await createBiometricServices();
    services.biometrics.isRecognized = false;
    await renderLockGate(services);
    await screen.findByRole('button', {name: 'Use Face ID'});

    await runInBackground(services, 2000);

    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  it('are not used without their setting', async () => {
    const services = await createBiometricServices(false);
    await renderLockGate(services);

    await enterPasscode('0000');

    expect(services.biometrics.authenticate).not.toHaveBeenCalled();
  });

  it('do not unlock with a result that arrives after a relock', async () => {
    const services = await createBiometricServices();
    const firstPrompt = Promise.withResolvers<boolean>();
    services.biometrics.isRecognized = false;
    jest
      .mocked(services.biometrics.authenticate)
      .mockReturnValueOnce(firstPrompt.promise);
    await renderLockGate(services);
    await screen.findByRole('button', {name: 'Use Face ID'});
    await runInBackground(services, 60_000);

    await act(async () => firstPrompt.resolve(true));

    expect(queryMountedContent()).toBeNull();
  });
});

describe('recovery', () => {
  async function createLinkedServices() {
    const services = await createLockedServices();
    await seedSession(services);
    return services;
  }

  it('continues after the user has spent two minutes in the mail app', async () => {
    const services = await createLinkedServices();
    await renderLockGate(services);
    await pressButton('Forgot passcode?');
    await pressButton('Send code');
    await screen.findByText('Check your email');

    await runInBackground(services, 120_000);
    await enterEmailedCode(services);

    expect(await screen.findByText('Content')).toBeOnTheScreen();
  });

  it('names the masked account after its session has expired', async () => {
    const services = await createLinkedServices();
    services.secureStorage.items.delete('sessionToken');
    await renderLockGate(services);

    await pressButton('Forgot passcode?');

    expect(
      await screen.findByText(
        'Sign in as u•••@example.org to remove the lock. Your maps stay.',
      ),
    ).toBeOnTheScreen();
  });

  it('explains reinstalling when no account is linked', async () => {
    await renderLockGate(await createLockedServices());

    await pressButton('Forgot passcode?');

    expect(
      await screen.findByText(/^Reinstalling also removes the maps/),
    ).toBeOnTheScreen();
  });

  it('is offered while secure storage is unreadable', async () => {
    const services = await createLockedServices();
    services.secureStorage.isReadFailing = true;

    await renderLockGate(services);
    await screen.findByText('Couldn’t check your passcode');

    expect(
      screen.getByRole('button', {name: 'Forgot passcode?'}),
    ).toBeEnabled();
    expect(queryMountedContent()).toBeNull();
  });

  it('is not needed once a retry reads secure storage', async () => {
    const services = await createLockedServices();
    services.secureStorage.isReadFailing = true;
    await renderLockGate(services);
    await screen.findByText('Couldn’t check your passcode');
    services.secureStorage.isReadFailing = false;

    await pressButton('Try again');
    await enterPasscode('1234');

    expect(await screen.findByText('Content')).toBeOnTheScreen();
  });

  it('requires the linked account when the record is absent', async () => {
    const services = await createLinkedServices();
    services.secureStorage.items.clear();
    await renderLockGate(services);

    await pressButton('Sign in');
    await pressButton('Send code');
    expect(queryMountedContent()).toBeNull();
    await enterEmailedCode(services);

    expect(await screen.findByText('Content')).toBeOnTheScreen();
  });

  it('disables the lock with a notice when the record is absent and no account is linked', async () => {
    const services = await createLockedServices();
    services.secureStorage.items.clear();
    await renderLockGate(services);
    await screen.findByText('App lock is off');

    await pressButton('Continue');
    await screen.findByText('Content');
    await runInBackground(services, 120_000);

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
