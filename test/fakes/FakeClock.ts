import type {ClockService} from '@/services/ClockService';

/** Starts at 2026-05-01T12:00:00Z and moves only when a test moves it. */
export interface FakeClock extends ClockService {
  /** Changes wall time only, as the user does in the system settings. */
  setCurrentDate(date: Date): void;
  /** Advances wall time and monotonic time. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let wallTimeMs = Date.parse('2026-05-01T12:00:00Z');
  let monotonicTimeMs = 0;
  return {
    getCurrentDate: () => new Date(wallTimeMs),
    getMonotonicTimeMs: () => monotonicTimeMs,
    setCurrentDate(date) {
      wallTimeMs = date.getTime();
    },
    advanceTime(durationMs) {
      wallTimeMs += durationMs;
      monotonicTimeMs += durationMs;
    },
  };
}
