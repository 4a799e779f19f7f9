import type { Clock } from '@/services/interfaces';

export interface FakeClock extends Clock {
  /** Advances both the date and the uptime. */
  advanceTime(durationMs: number): void;
  /** Sets the date alone, as the user can in the system settings. */
  setCurrentDate(date: Date): void;
}

export function createFakeClock(initialDate = new Date('2027-01-10T13:32:00Z')): FakeClock {
  let timeMs = initialDate.getTime();
  let uptimeMs = 0;

  return {
    getCurrentDate: () => new Date(timeMs),
    getUptimeMs: () => uptimeMs,
    advanceTime(durationMs) {
      timeMs += durationMs;
      uptimeMs += durationMs;
    },
    setCurrentDate(date) {
      timeMs = date.getTime();
    },
  };
}
