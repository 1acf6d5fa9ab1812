import {screen, userEvent} from '@testing-library/react-native';

import {openSettings} from '../account';
import {createLockedServices, enterPasscode, runInBackground} from '../lock';
import {renderApp} from '../renderApp';
import {seedMapBook, seedPreferences} from '../seed';

async function enableLockAndRelock() {
  const {services} = await openSettings();
  await userEvent.press(await screen.findByRole('switch', {name: 'App lock'}));
  await enterPasscode('1234');
  await enterPasscode('1234');
  await screen.findByRole('switch', {name: 'App lock', checked: true});
  await runInBackground(services, 120_000);
  return services;
}

async function enterFiveWrongPasscodes() {
  for (const passcode of ['0001', '0002', '0003', '0004', '0005']) {
    await enterPasscode(passcode);
  }
}

it('shows the lock screen after two minutes in the background', async () => {
  await enableLockAndRelock();

  expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  expect(screen.queryByText('Settings')).not.toBeOnTheScreen();
});

it('opens the app with 1234', async () => {
  await enableLockAndRelock();

  await enterPasscode('1234');

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
});

it('opens the last map with 1234 after a cold launch', async () => {
  const services = await createLockedServices();
  const {id} = await seedMapBook(services, {name: 'Lisbon'});
  await seedPreferences(services, {lastMapId: id});
  await renderApp(services);

  await enterPasscode('1234');

  expect(await screen.findByLabelText('Search Lisbon')).toBeOnTheScreen();
});

it('disables the keypad for 30 s after five wrong passcodes', async () => {
  const {clock} = await enableLockAndRelock();

  await enterFiveWrongPasscodes();

  expect(
    screen.getByText('Too many tries. Try again in 0:30.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '1'})).toBeDisabled();
  clock.advanceTime(30_000);
  expect(
    await screen.findByRole('button', {name: '1', disabled: false}),
  ).toBeOnTheScreen();
});
