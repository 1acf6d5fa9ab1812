import pLimit from 'p-limit';

import {NotFoundError} from '@/models/errors';
import {
  LOCKOUT_DURATION_MS,
  type Lockout,
  MAX_FAILED_ATTEMPTS,
} from '@/models/lock';

import {type LockDependencies, updateLockSettings} from './lockSettings';
import {isPasscodeCorrect, readPasscodeRecord} from './passcodeRecord';

export type PasscodeResult =
  | {status: 'correct'}
  | {status: 'incorrect'; remainingAttempts: number}
  | {status: 'lockedOut'};

/** Every passcode prompt shares one verifier, and so one failure count. */
export interface PasscodeVerifier {
  getActiveLockout(): Lockout | null;
  /** Rejects, without counting an attempt, if the passcode record is absent or unreadable. */
  verifyPasscode(passcode: string): Promise<PasscodeResult>;
  /** Keeps the next launch from repeating a lockout that has run its full duration. */
  clearExpiredLockout(): Promise<void>;
  /** Clears the state in memory after recovery has cleared the stored count. */
  resetAttempts(): void;
}

export function createPasscodeVerifier(
  {clock, database, secureStorage}: Omit<LockDependencies, 'biometrics'>,
  storedFailedAttempts: number,
): PasscodeVerifier {
  const enqueue = pLimit(1);
  const launchTimeMs = clock.getMonotonicTimeMs();
  let failedAttempts = storedFailedAttempts;
  // Monotonic time is not comparable between launches, so a lockout restarts.
  let lockout =
    failedAttempts >= MAX_FAILED_ATTEMPTS
      ? createLockout('tooManyAttempts', launchTimeMs)
      : null;

  function getActiveLockout(): Lockout | null {
    return lockout && clock.getMonotonicTimeMs() < lockout.endTimeMs
      ? lockout
      : null;
  }

  /** Resolves with false if the write fails, as on a full disk. */
  async function storeFailedAttempts(count: number): Promise<boolean> {
    try {
      await updateLockSettings(database, {failedAttempts: count});
      return true;
    } catch (error) {
      console.warn(`Failed to store failedAttempts ${count}`, error);
      return false;
    }
  }

  async function verifyPasscode(passcode: string): Promise<PasscodeResult> {
    if (getActiveLockout()) {
      return {status: 'lockedOut'};
    }
    const record = await readPasscodeRecord(secureStorage);
    if (record === null) {
      throw new NotFoundError('Secure storage has no passcode record');
    }

    await clearExpiredLockout();

    // The attempt is stored as a failure first, so killing the app cannot undo it.
    const attemptNumber = failedAttempts + 1;
    if (!(await storeFailedAttempts(attemptNumber))) {
      // A relaunch resets a count that is only in memory, so each launch costs one lockout.
      lockout = createLockout('attemptNotRecorded', launchTimeMs);
      if (getActiveLockout()) {
        return {status: 'lockedOut'};
      }
    }
    failedAttempts = attemptNumber;

    if (await isPasscodeCorrect(passcode, record)) {
      failedAttempts = 0;
      await storeFailedAttempts(0);
      return {status: 'correct'};
    }
    if (failedAttempts === MAX_FAILED_ATTEMPTS) {
      lockout = createLockout('tooManyAttempts', clock.getMonotonicTimeMs());
      return {status: 'lockedOut'};
    }
    return {
      status: 'incorrect',
      remainingAttempts: MAX_FAILED_ATTEMPTS - failedAttempts,
    };
  }

  async function clearExpiredLockout(): Promise<void> {
    if (failedAttempts >= MAX_FAILED_ATTEMPTS && !getActiveLockout()) {
      failedAttempts = 0;
      await storeFailedAttempts(0);
    }
  }

  return {
    getActiveLockout,
    clearExpiredLockout: () => enqueue(clearExpiredLockout),
    verifyPasscode: passcode => enqueue(verifyPasscode, passcode),
    resetAttempts() {
      failedAttempts = 0;
      lockout = null;
    },
  };
}

function createLockout(cause: Lockout['cause'], startTimeMs: number): Lockout {
  return {cause, endTimeMs: startTimeMs + LOCKOUT_DURATION_MS};
}
