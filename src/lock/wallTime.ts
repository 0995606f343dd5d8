// Converts a time of day, on the device's clock or the place's, to an instant.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays, getCalendarDate } from '../prayer/calendar';
import type { CalendarDate } from '../prayer/types';
import type { LockContext } from './types';

/**
 * Returns a function from a minute of `date` to epoch milliseconds. A wall time that a daylight
 * saving transition repeats gives its first instant, and one that it skips moves forward.
 */
export function createWallTimeConverter(
  date: CalendarDate,
  getUtcOffsetMinutes: (epochMs: number) => number,
): (minuteOfDay: number) => number {
  const utcMidnightMs = Date.parse(date);
  const earlierOffset = getUtcOffsetMinutes(utcMidnightMs - millisecondsInDay);
  const laterOffset = getUtcOffsetMinutes(utcMidnightMs + 2 * millisecondsInDay);

  return (minuteOfDay) => {
    const byEarlierOffsetMs = utcMidnightMs + (minuteOfDay - earlierOffset) * millisecondsInMinute;
    const byLaterOffsetMs = utcMidnightMs + (minuteOfDay - laterOffset) * millisecondsInMinute;
    const isAfterTransition =
      earlierOffset !== laterOffset &&
      getUtcOffsetMinutes(Math.min(byEarlierOffsetMs, byLaterOffsetMs)) === laterOffset;
    return isAfterTransition ? byLaterOffsetMs : byEarlierOffsetMs;
  };
}

/** The next instant at which the device's clock shows `minuteOfDay`, the current minute included. */
export function findNextDeviceTimeMs(minuteOfDay: number, context: LockContext): number {
  const { nowMs, getUtcOffsetMinutes } = context;
  const today = getCalendarDate(nowMs + getUtcOffsetMinutes(nowMs) * millisecondsInMinute, 'UTC');
  const todayMs = createWallTimeConverter(today, getUtcOffsetMinutes)(minuteOfDay);
  if (todayMs > nowMs - millisecondsInMinute) return Math.max(todayMs, nowMs);
  return createWallTimeConverter(addCalendarDays(today, 1), getUtcOffsetMinutes)(minuteOfDay);
}
