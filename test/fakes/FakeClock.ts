import type {ClockService} from '@/services/ClockService';

/** Starts at 2026-05-01T12:00:00Z and moves only when a test moves it. */
export interface FakeClock extends ClockService {
  setCurrentDate(date: Date): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let timeMs = Date.parse('2026-05-01T12:00:00Z');
  return {
    getCurrentDate: () => new Date(timeMs),
    setCurrentDate(date) {
      timeMs = date.getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
