// Creates one day's windows from the settings, and applies changed settings to a stored day.
import { addCalendarDays, convertWallTimeToEpochMs } from '../../prayer/calendar';
import { prayerTimesOn } from '../../prayer/prayerTimes';
import {
  type CalendarDate,
  mapPrayers,
  type Place,
  type Prayer,
  PRAYERS,
} from '../../prayer/types';
import type { LockDay, PrayerWindow } from '../types';
import { formatWindowId } from './windows';

export function createWindow(
  fields: Pick<PrayerWindow, 'date' | 'prayer' | 'startMs' | 'endMs' | 'isEnabled'>,
): PrayerWindow {
  const { date, prayer, startMs, endMs, isEnabled } = fields;
  return {
    id: formatWindowId(date, prayer),
    date,
    prayer,
    startMs,
    endMs,
    isEnabled,
    isPaused: false,
    hasLocked: false,
    isExcused: false,
    readMs: 0,
    metAtMs: null,
  };
}

export function createDay(date: CalendarDate, place: Place, enabledPrayers: Prayer[]): LockDay {
  const nextDate = addCalendarDays(date, 1);
  const times = prayerTimesOn(date, place);
  const endMs = prayerTimesOn(nextDate, place).fajr;
  const windows = mapPrayers((prayer) => {
    const nextPrayer = PRAYERS[PRAYERS.indexOf(prayer) + 1];
    return createWindow({
      date,
      prayer,
      startMs: times[prayer],
      endMs: nextPrayer ? times[nextPrayer] : endMs,
      isEnabled: enabledPrayers.includes(prayer),
    });
  });
  const midnightMs = convertWallTimeToEpochMs(nextDate, 0, place.timeZone);
  return { date, midnightMs, endMs, windows };
}

/** Overwrites, in each window of `day`, the fields that `getFields` returns for it. */
export function updateWindows(
  day: LockDay,
  getFields: (window: PrayerWindow) => Partial<PrayerWindow>,
): LockDay {
  const windows = mapPrayers((prayer) => ({
    ...day.windows[prayer],
    ...getFields(day.windows[prayer]),
  }));
  return { ...day, windows };
}

interface Rescheduling {
  nowMs: number;
  /** The first Fajr after `nowMs`, under the new settings. */
  nextFajrMs: number;
  /** True if the clock had already reached the day, and has since been moved back. */
  isRewound: boolean;
}

function rescheduleWindow(
  stored: PrayerWindow,
  { startMs, endMs, isEnabled }: PrayerWindow,
  { nowMs, isRewound }: Rescheduling,
): Partial<PrayerWindow> {
  // A met window must not move into the future, where an earlier unmet one would lock again.
  if (stored.metAtMs !== null) return { startMs: Math.min(startMs, stored.metAtMs), endMs };

  const hadStarted = stored.isEnabled && stored.startMs <= nowMs;
  if (startMs <= nowMs) {
    return { startMs, endMs, isEnabled: hadStarted || (isEnabled && stored.hasLocked) };
  }
  return {
    startMs,
    endMs,
    isEnabled,
    hasLocked: isEnabled && (stored.hasLocked || hadStarted),
    isExcused: stored.isExcused || (isRewound && isEnabled && !stored.isEnabled),
  };
}

/**
 * Gives `stored` the times and the enabled prayers of `generated`, and keeps its reading and its
 * pause. A prayer that moves into the past is skipped, unless it had already locked.
 */
export function rescheduleDay(
  stored: LockDay,
  generated: LockDay,
  rescheduling: Rescheduling,
): LockDay {
  // A day that is over under the new settings lasts until the next Fajr, so that its lock goes on.
  const endMs = stored.windows.isha.isPaused
    ? generated.endMs
    : Math.max(generated.endMs, rescheduling.nextFajrMs);
  return updateWindows({ ...generated, endMs, windows: stored.windows }, (window) =>
    rescheduleWindow(window, generated.windows[window.prayer], rescheduling),
  );
}
