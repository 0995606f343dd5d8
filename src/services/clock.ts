// Wall-clock time, monotonic time and timers.
import { getCalendars } from 'expo-localization';

import { getZoneOffsetMinutes } from '../prayer/calendar';

export interface Clock {
  /** Wall-clock time, which the user can move either way. */
  getEpochMs(): number;
  /** Milliseconds from an arbitrary origin, unaffected by wall-clock changes. */
  getMonotonicMs(): number;
  /** The device's offset east of UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  // Hermes caches Date's offset, so getTimezoneOffset() is stale after the device changes zone.
  getUtcOffsetMinutes: (epochMs) => getZoneOffsetMinutes(epochMs, getDeviceTimeZone()),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
