import {getLockSettings} from '@/database/lockSettingsRepository';

import {openTestNotebook} from '../../../test/openTestNotebook';
import {simulateFullDatabase} from '../../../test/seed';
import {enableLock} from './lockSettings';
import * as passcodeRecord from './passcodeRecord';
import {createPasscodeVerifier} from './passcodeVerifier';

afterEach(() => jest.restoreAllMocks());

async function createVerifier(failedAttempts = 0) {
  const {services, database} = await openTestNotebook();
  const dependencies = {...services, database};
  await enableLock(dependencies, '1234');
  const readFailedAttempts = async () =>
    (await getLockSettings(database)).failedAttempts;
  return {
    services,
    verifier: createPasscodeVerifier(dependencies, failedAttempts),
    readFailedAttempts,
    relaunchVerifier: async () =>
      createPasscodeVerifier(dependencies, await readFailedAttempts()),
  };
}

it.each(['0000', '12340', '01234'])(
  'rejects the passcode %s',
  async passcode => {
    const {verifier} = await createVerifier();

    expect(await verifier.verifyPasscode(passcode)).toEqual({
      status: 'incorrect',
      remainingAttempts: 4,
    });
  },
);

it('stores the attempt before comparing the passcode', async () => {
  const {verifier, readFailedAttempts} = await createVerifier();
  jest
    .spyOn(passcodeRecord, 'isPasscodeCorrect')
    .mockRejectedValue(new Error('Process killed'));

  await expect(verifier.verifyPasscode('1234')).rejects.toThrow(
    'Process killed',
  );

  expect(await readFailedAttempts()).toBe(1);
});

it('clears the count when the fifth attempt is correct', async () => {
  const {verifier, readFailedAttempts} = await createVerifier(4);

  expect(await verifier.verifyPasscode('1234')).toEqual({status: 'correct'});
  expect(await readFailedAttempts()).toBe(0);
});

it('keeps the count over a relaunch', async () => {
  const {verifier, relaunchVerifier} = await createVerifier();
  await verifier.verifyPasscode('0000');

  const relaunched = await relaunchVerifier();

  expect(await relaunched.verifyPasscode('0000')).toEqual({
    status: 'incorrect',
    remainingAttempts: 3,
  });
});

it('refuses a correct attempt that is concurrent with the fifth failure', async () => {
  const {verifier} = await createVerifier(4);

  const results = await Promise.all(
    ['0000', '1234'].map(verifier.verifyPasscode),
  );

  expect(results).toEqual([{status: 'lockedOut'}, {status: 'lockedOut'}]);
});

it.each([
  [29_999, {status: 'lockedOut'}],
  [30_000, {status: 'incorrect', remainingAttempts: 4}],
])(
  'answers %i ms after the fifth failure with %j',
  async (durationMs, expected) => {
    const {services, verifier} = await createVerifier(4);
    await verifier.verifyPasscode('0000');

    services.clock.advanceTime(durationMs);

    expect(await verifier.verifyPasscode('0000')).toEqual(expected);
  },
);

it('keeps the lockout when wall time moves forward', async () => {
  const {services, verifier} = await createVerifier(5);

  services.clock.setCurrentDate(new Date('2030-01-01'));

  expect(await verifier.verifyPasscode('1234')).toEqual({status: 'lockedOut'});
});

it('restarts the lockout after a relaunch', async () => {
  const {services, verifier, relaunchVerifier} = await createVerifier(4);
  await verifier.verifyPasscode('0000');
  services.clock.advanceTime(20_000);

  const relaunched = await relaunchVerifier();

  expect(relaunched.getActiveLockout()).toEqual({
    cause: 'tooManyAttempts',
    endTimeMs: 50_000,
  });
});

it.each([
  [29_999, 5],
  [30_000, 0],
])(
  'clearExpiredLockout after %i ms leaves failedAttempts at %i',
  async (durationMs, expected) => {
    const {services, verifier, readFailedAttempts} = await createVerifier(4);
    await verifier.verifyPasscode('0000');
    services.clock.advanceTime(durationMs);

    await verifier.clearExpiredLockout();

    expect(await readFailedAttempts()).toBe(expected);
  },
);

it('counts no attempt while secure storage is unreadable', async () => {
  const {services, verifier, readFailedAttempts} = await createVerifier();
  services.secureStorage.isReadFailing = true;

  await expect(verifier.verifyPasscode('1234')).rejects.toThrow();

  expect(await readFailedAttempts()).toBe(0);
});

describe('on a full disk', () => {
  async function createVerifierOnFullDisk(uptimeMs: number) {
    jest.spyOn(console, 'warn').mockImplementation();
    const {services, verifier} = await createVerifier();
    simulateFullDatabase(services);
    services.clock.advanceTime(uptimeMs);
    return verifier;
  }

  it.each([
    [29_999, 'lockedOut'],
    [30_000, 'correct'],
  ])(
    'answers the correct passcode %i ms after launch with %s',
    async (uptimeMs, status) => {
      const verifier = await createVerifierOnFullDisk(uptimeMs);

      expect(await verifier.verifyPasscode('1234')).toEqual({status});
    },
  );

  it('starts a lockout after five failures', async () => {
    const verifier = await createVerifierOnFullDisk(30_000);

    await Promise.all(Array(5).fill('0000').map(verifier.verifyPasscode));

    expect(verifier.getActiveLockout()).toEqual({
      cause: 'tooManyAttempts',
      endTimeMs: 60_000,
    });
  });
});
