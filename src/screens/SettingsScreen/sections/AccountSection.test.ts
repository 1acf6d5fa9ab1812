import {screen, waitFor} from '@testing-library/react-native';

import {openSettingsSignedIn} from '../../../../test/account';
import {pressButton} from '../../../../test/interactions';
import {readMapBooks, seedMapBook} from '../../../../test/seed';

/** The row, then the button of the same name in its sheet. */
async function pressAndConfirm(label: string) {
  await pressButton(label);
  await pressButton(label);
}

it('revokes the token on sign-out', async () => {
  const {services} = await openSettingsSignedIn();

  await pressAndConfirm('Sign out');

  await waitFor(() => expect(services.api.auth.userIdsByToken.size).toBe(0));
});

it('signs out on the phone while the server does not answer', async () => {
  const {services} = await openSettingsSignedIn();
  const revocation = Promise.withResolvers<{status: number}>();
  services.api.routes['POST /auth/sign-out'] = () => revocation.promise;

  await pressAndConfirm('Sign out');
  await screen.findByText('Not signed in');

  expect(await services.secureStorage.readItem('sessionToken')).toBeNull();
  revocation.resolve({status: 204});
});

it('signs out when secure storage cannot delete the token', async () => {
  const {services} = await openSettingsSignedIn();
  jest.spyOn(console, 'warn').mockImplementation();
  services.secureStorage.isWriteFailing = true;

  await pressAndConfirm('Sign out');

  expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
});

it('ignores Cancel once the deletion request has been sent', async () => {
  const {services} = await openSettingsSignedIn();
  const deletion = Promise.withResolvers<{status: number}>();
  services.api.routes['DELETE /account'] = () => deletion.promise;
  await pressAndConfirm('Delete account');
  await screen.findByRole('button', {name: 'Delete account', busy: true});

  await pressButton('Cancel');
  deletion.resolve({status: 204});

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
});

it('deletes the account on the server', async () => {
  const {services} = await openSettingsSignedIn();

  await pressAndConfirm('Delete account');
  await screen.findByText('Not signed in');

  expect(services.api.auth.userIdsByEmail.size).toBe(0);
});

it.each(['Sign out', 'Delete account'])(
  'keeps the maps after "%s"',
  async label => {
    const {services} = await openSettingsSignedIn();
    await seedMapBook(services);

    await pressAndConfirm(label);
    await screen.findByText('Not signed in');

    expect(await readMapBooks(services)).toHaveLength(1);
  },
);

it('stays signed in when the deletion cannot reach the server', async () => {
  const {services} = await openSettingsSignedIn();
  services.api.routes['DELETE /account'] = () => 'disconnect';

  await pressAndConfirm('Delete account');
  await screen.findByText('Deleting your account needs connection.');

  expect(await services.secureStorage.readItem('sessionToken')).not.toBeNull();
});

it('leads to sign-in with the linked address after a 401', async () => {
  const {services} = await openSettingsSignedIn();
  await pressButton('Delete account');
  services.api.auth.userIdsByToken.clear();

  await pressButton('Delete account');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(
    'user@example.org',
  );
});
