export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = 30_000;
const RELOCK_AFTER_MS = 60_000;

export interface LockSettings {
  enabled: boolean;
  biometricsEnabled: boolean;
  /** Since the last correct passcode or the last lockout. */
  failedAttempts: number;
}

export interface Lockout {
  cause: 'tooManyAttempts' | 'attemptNotRecorded';
  /** On the monotonic clock. */
  endTimeMs: number;
}

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** Uses both clocks, because the user can change wall time and monotonic time may pause during sleep. */
export function isRelockDue(
  backgroundTime: ClockReading,
  foregroundTime: ClockReading,
): boolean {
  const wallDurationMs = foregroundTime.wallTimeMs - backgroundTime.wallTimeMs;
  const monotonicDurationMs =
    foregroundTime.monotonicTimeMs - backgroundTime.monotonicTimeMs;
  return (
    wallDurationMs < 0 ||
    Math.max(wallDurationMs, monotonicDurationMs) >= RELOCK_AFTER_MS
  );
}

/** Hides the local part after its first character, and the length of that part. */
export function maskEmail(email: string): string {
  const [firstCharacter] = email;
  return `${firstCharacter}•••${email.slice(email.lastIndexOf('@'))}`;
}
