// Wall-clock time, monotonic time and timers.
import { getCalendars } from 'expo-localization';

import { getZoneOffsetMinutes } from '../prayer/calendar';
import type { Lifecycle } from './lifecycle';

export interface Clock {
  /** Wall-clock time, which the user can move either way. */
  getEpochMs(): number;
  /** Milliseconds from an arbitrary origin, unaffected by wall-clock changes. */
  getMonotonicMs(): number;
  /** The device's IANA time zone id. */
  getTimeZone(): string;
  /** The device's offset east of UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function startSystemTimer(callback: () => void, delayMs: number): () => void {
  const timerId = setTimeout(callback, delayMs);
  return () => clearTimeout(timerId);
}

export function createSystemClock(lifecycle: Lifecycle): Clock {
  // Reading the zone is a synchronous native call, so it is repeated only on a lifecycle change.
  let timeZone = getDeviceTimeZone();
  lifecycle.addChangeListener(() => {
    timeZone = getDeviceTimeZone();
  });

  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getTimeZone: () => timeZone,
    // Hermes caches Date's offset, so getTimezoneOffset() is stale after the device changes zone.
    getUtcOffsetMinutes: (epochMs) => getZoneOffsetMinutes(epochMs, timeZone),
    startTimer: startSystemTimer,
  };
}
