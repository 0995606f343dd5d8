// Generates the coming days' prayer windows on each new date and after each change.
import { dequal } from 'dequal';

import { addCalendarDays, countDaysBetween, getCalendarDate } from '../../prayer/calendar';
import type { CalendarDate, Place } from '../../prayer/types';
import { updateSummary } from '../records';
import type { LockContext, LockData, LockDay, LockSettings } from '../types';
import { activateLocking } from './activation';
import { trackClockJump } from './clockJump';
import { createDay, rescheduleDay, updateWindows } from './lockDay';
import { findPresentDay } from './windows';

/** Windows exist from yesterday until this many days after today, or after the end of a pause. */
export const SCHEDULED_DAY_COUNT = 30;
export const MAX_PAUSE_DAY_COUNT = 40;
/** Two time zones are at most 26 hours apart. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

function createSettingsKey({ place, enabledPrayers }: LockSettings): string | null {
  return place && JSON.stringify({ place, enabledPrayers });
}

export function getLastScheduledDate(days: LockDay[], today: CalendarDate): CalendarDate {
  const maxPausedDate = addCalendarDays(today, MAX_PAUSE_DAY_COUNT);
  const lastPausedDay = days.findLast(
    ({ date, windows }) => windows.isha.isPaused && date >= today && date <= maxPausedDate,
  );
  const firstLockedDate = lastPausedDay ? addCalendarDays(lastPausedDay.date, 1) : today;
  return addCalendarDays(firstLockedDate, SCHEDULED_DAY_COUNT);
}

/** The dates from `yesterday` to `lastDate`, and the stored ones that travel can make overlap them. */
function listAffectedDates(
  days: LockDay[],
  yesterday: CalendarDate,
  lastDate: CalendarDate,
  nowMs: number,
): CalendarDate[] {
  const maxDate = addCalendarDays(lastDate, MAX_ZONE_DIFFERENCE_DAYS);
  const runningDay = days.find(({ date, endMs }) => date < yesterday && endMs > nowMs);
  const laterDay = days.findLast(({ date }) => date > lastDate && date <= maxDate);
  const firstDate = runningDay?.date ?? yesterday;
  const length = countDaysBetween(firstDate, laterDay?.date ?? lastDate) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(firstDate, index));
}

/**
 * Returns the days with the current settings applied through `lastDate`. A day that is over under
 * both its stored and its new times is history, and an unchanged day keeps its reference.
 */
export function generateDays(
  { days, summary }: LockData,
  context: LockContext & { place: Place },
  lastDate: CalendarDate,
): LockDay[] {
  const { place, enabledPrayers, nowMs } = context;
  const yesterday = addCalendarDays(getCalendarDate(nowMs, place.timeZone), -1);
  const generatedDays = listAffectedDates(days, yesterday, lastDate, nowMs).map((date) =>
    createDay(date, place, enabledPrayers),
  );

  const haveSettingsChanged = createSettingsKey(context) !== summary.settingsKey;
  const nextFajrMs = findPresentDay(generatedDays, nowMs)?.endMs ?? nowMs;
  const isPauseRunning = findPresentDay(days, nowMs)?.windows.isha.isPaused;
  const latestClockMs = Math.max(summary.scheduledAtMs ?? 0, summary.clockJump?.fromMs ?? 0);

  function mergeDay(generated: LockDay, stored: LockDay | undefined): LockDay {
    if (!stored) {
      return updateWindows(generated, ({ startMs }) =>
        haveSettingsChanged && startMs <= nowMs ? { isEnabled: false } : {},
      );
    }
    if (stored.endMs <= nowMs && generated.endMs <= nowMs) return stored;

    const isRewound =
      nowMs < latestClockMs && stored.date <= getCalendarDate(latestClockMs, place.timeZone);
    // Travel west can reopen the day before a running pause, which then includes it.
    const joinsPause = isPauseRunning && stored.endMs <= nowMs;
    const previous = joinsPause ? updateWindows(stored, () => ({ isPaused: true })) : stored;
    const day = rescheduleDay(previous, generated, { nowMs, nextFajrMs, isRewound });
    return dequal(day, stored) ? stored : day;
  }

  const daysByDate = new Map(days.map((day) => [day.date, day]));
  for (const day of generatedDays)
    daysByDate.set(day.date, mergeDay(day, daysByDate.get(day.date)));
  return [...daysByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/**
 * Generates the windows again after a change of settings or date, and after the clock has moved
 * back. Returns `data` itself if it is current.
 */
export function updateSchedule(data: LockData, context: LockContext): LockData {
  const { place, nowMs } = context;
  const { summary } = data;
  const settingsKey = createSettingsKey(context);
  const haveSettingsChanged = settingsKey !== summary.settingsKey;
  if (!place) return haveSettingsChanged ? updateSummary(data, { settingsKey }) : data;

  const today = getCalendarDate(nowMs, place.timeZone);
  const isScheduledToday =
    summary.scheduledAtMs !== null &&
    summary.scheduledAtMs <= nowMs &&
    getCalendarDate(summary.scheduledAtMs, place.timeZone) === today;
  if (isScheduledToday && !haveSettingsChanged) return data;

  const activeData = summary.settingsKey === null ? activateLocking(data, nowMs) : data;
  const lastDate = getLastScheduledDate(data.days, today);
  const days = generateDays(activeData, { ...context, place }, lastDate);
  return updateSummary(
    { ...activeData, days },
    { settingsKey, scheduledAtMs: nowMs, clockJump: trackClockJump(summary, nowMs) },
  );
}
