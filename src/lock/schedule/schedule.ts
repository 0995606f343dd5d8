// Generates the next 30 days of prayer windows, and regenerates them when the settings change.
import { addCalendarDays, convertWallTimeToEpochMs, getCalendarDate } from '../../prayer/calendar';
import { prayerTimesOn } from '../../prayer/prayerTimes';
import {
  type CalendarDate,
  mapPrayers,
  type Place,
  type Prayer,
  PRAYERS,
} from '../../prayer/types';
import { updateSummary } from '../records';
import { containsInstant } from '../timeRange';
import type { LockContext, LockData, LockDay, LockSettings, PrayerWindow } from '../types';
import { formatWindowId, listWindows } from './windows';

/** Windows exist from yesterday until this many days after today. */
export const SCHEDULED_DAY_COUNT = 30;

interface Generation {
  place: Place;
  enabledPrayers: Prayer[];
  /** A window that starts at or before this instant is generated as skipped. */
  skipUntilMs: number;
}

function createSettingsKey({ place, enabledPrayers }: LockSettings): string | null {
  if (!place) return null;
  const { lat, lng, timeZone, method, asrSchool } = place;
  const adjustments = PRAYERS.map((prayer) => place.adjustmentMinutes?.[prayer] ?? 0);
  return [lat, lng, timeZone, method, asrSchool, adjustments, enabledPrayers].join('|');
}

function createDay(date: CalendarDate, generation: Generation): LockDay {
  const { place, enabledPrayers, skipUntilMs } = generation;
  const nextDate = addCalendarDays(date, 1);
  const times = prayerTimesOn(date, place);
  const endMs = prayerTimesOn(nextDate, place).fajr;
  const windows = mapPrayers((prayer): PrayerWindow => {
    const nextPrayer = PRAYERS[PRAYERS.indexOf(prayer) + 1];
    return {
      id: formatWindowId(date, prayer),
      date,
      prayer,
      startMs: times[prayer],
      endMs: nextPrayer ? times[nextPrayer] : endMs,
      isEnabled: enabledPrayers.includes(prayer) && times[prayer] > skipUntilMs,
      readMs: 0,
      metAtMs: null,
    };
  });
  const midnightMs = convertWallTimeToEpochMs(nextDate, 0, place.timeZone);
  return { date, midnightMs, endMs, windows };
}

/** Returns `days` itself when no date is missing. */
function addMissingDays(days: LockDay[], today: CalendarDate, generation: Generation): LockDay[] {
  const firstDate = addCalendarDays(today, -1);
  const lastDate = addCalendarDays(today, SCHEDULED_DAY_COUNT);
  const expectedCount = SCHEDULED_DAY_COUNT + 2;
  const storedDates = days
    .map(({ date }) => date)
    .filter((date) => date >= firstDate && date <= lastDate);
  if (storedDates.length === expectedCount) return days;

  const missingDays = Array.from({ length: expectedCount }, (_, index) => index)
    .map((index) => addCalendarDays(firstDate, index))
    .filter((date) => !storedDates.includes(date))
    .map((date) => createDay(date, generation));
  return [...days, ...missingDays].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** A window that has locked is never regenerated. It can be in the future after a clock change. */
function hasLocked(window: PrayerWindow, nowMs: number): boolean {
  return window.isEnabled && (window.startMs <= nowMs || window.readMs > 0);
}

function regenerateDays(days: LockDay[], today: CalendarDate, generation: Generation): LockDay[] {
  const nowMs = generation.skipUntilMs;
  const upcomingWindows = [-1, 0, 1, 2]
    .flatMap((offset) => listWindows(createDay(addCalendarDays(today, offset), generation)))
    .filter(({ startMs }) => startMs > nowMs);
  const nextPrayerMs = upcomingWindows[0]?.startMs ?? nowMs;
  const nextFajrMs = upcomingWindows.find(({ prayer }) => prayer === 'fajr')?.startMs ?? nowMs;

  return days.map((day) => {
    const lockedWindows = listWindows(day).filter((window) => hasLocked(window, nowMs));
    if (lockedWindows.length === 0) return createDay(day.date, generation);
    // A later date that holds reading is history too: the clock has been moved back.
    const isAheadOfClock =
      day.date > today && lockedWindows.every(({ startMs }) => startMs > nowMs);
    if (day.endMs <= nowMs || isAheadOfClock) return day;

    const newDay = createDay(day.date, generation);
    return {
      date: day.date,
      midnightMs: day.midnightMs <= nowMs ? day.midnightMs : newDay.midnightMs,
      // After travel east, the date can be over at the new place while its lock is still running.
      endMs: Math.max(newDay.endMs, nextFajrMs),
      windows: mapPrayers((prayer) => {
        const window = day.windows[prayer];
        if (!lockedWindows.includes(window)) return newDay.windows[prayer];
        return containsInstant(window, nowMs) ? { ...window, endMs: nextPrayerMs } : window;
      }),
    };
  });
}

function skipFutureWindows(day: LockDay, nowMs: number): LockDay {
  const windows = mapPrayers((prayer) => ({
    ...day.windows[prayer],
    isEnabled: hasLocked(day.windows[prayer], nowMs),
  }));
  return { ...day, windows };
}

/**
 * Brings the windows up to date. Neither onboarding nor a settings change starts a lock: a prayer
 * that has already begun under the new settings is skipped. Returns `data` itself if it is current.
 */
export function updateSchedule(data: LockData, context: LockContext): LockData {
  const { place, enabledPrayers, nowMs } = context;
  const settingsKey = createSettingsKey(context);
  const haveSettingsChanged = settingsKey !== data.summary.settingsKey;

  if (!place) {
    if (!haveSettingsChanged) return data;
    const days = data.days.map((day) => skipFutureWindows(day, nowMs));
    return updateSummary({ ...data, days }, { settingsKey });
  }

  const today = getCalendarDate(nowMs, place.timeZone);
  if (!haveSettingsChanged) {
    const generation = { place, enabledPrayers, skipUntilMs: -Infinity };
    const days = addMissingDays(data.days, today, generation);
    return days === data.days ? data : { ...data, days };
  }

  const generation = { place, enabledPrayers, skipUntilMs: nowMs };
  const days = addMissingDays(regenerateDays(data.days, today, generation), today, generation);
  const activatedAtMs = data.summary.activatedAtMs ?? nowMs;
  return updateSummary({ ...data, days }, { settingsKey, activatedAtMs });
}
