import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {enableLock, updateLockSettings} from '@/features/lock/lockSettings';
import type {LockSettings} from '@/models/lock';

import {
  type FakeServices,
  createFakeServices,
} from './fakes/createFakeServices';
import {pressButton} from './interactions';
import {runWithNotebook} from './seed';

/** A phone whose lock is enabled with the passcode 1234. */
export async function createLockedServices(
  settings: Partial<LockSettings> = {},
): Promise<FakeServices> {
  const services = createFakeServices();
  await runWithNotebook(services, async ({database}) => {
    await enableLock({...services, database}, '1234');
    await updateLockSettings(database, settings);
  });
  return services;
}

/** Resolves when the check has finished. */
export async function enterPasscode(passcode: string): Promise<void> {
  for (const name of passcode) {
    await fireEvent.press(
      await screen.findByRole('button', {name, disabled: false}),
    );
  }
  await pressButton('Confirm');
  await waitFor(() =>
    expect(screen.queryByLabelText('Checking')).not.toBeOnTheScreen(),
  );
}

export async function runInBackground(
  {appLifecycle, clock}: FakeServices,
  durationMs: number,
): Promise<void> {
  await act(() => appLifecycle.setState('background'));
  clock.advanceTime(durationMs);
  await act(() => appLifecycle.setState('active'));
}
