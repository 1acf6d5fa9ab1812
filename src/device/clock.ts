import type {ClockService} from '@/services/ClockService';

export function createClockService(): ClockService {
  return {
    getCurrentDate: () => new Date(),
    getMonotonicTimeMs: () => performance.now(),
  };
}
