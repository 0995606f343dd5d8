// Calendar date arithmetic and conversions between dates and instants.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createBoundedCache } from './boundedCache';
import type { CalendarDate } from './types';

/** Each Intl query is a call into the platform, and every tick needs several offsets. */
const getCachedOffset = createBoundedCache<number>();

/** Noon on `date` in the device's time zone, for libraries that read a Date's local fields. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

function formatUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** A date parses as midnight in UTC, where every day has the same length. */
export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** False for another format, and for a day that its month does not have. */
export function isCalendarDate(text: string): boolean {
  return !Number.isNaN(Date.parse(text)) && addCalendarDays(text, 0) === text;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** False for a zone that is newer than the device's time zone data. */
export function isKnownTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/**
 * `tzOffset` needs no Intl polyfill here: Hermes in React Native 0.86 implements the `longOffset`
 * time zone name on both platforms.
 */
function queryOffsetMinutes(epochMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(epochMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at epochMs ${epochMs}`);
  }
  return offsetMinutes;
}

/** The offset at the start of UTC day `dayIndex`, counted from the epoch. */
function getDayOffsetMinutes(dayIndex: number, timeZone: string): number {
  const key = `${dayIndex} ${timeZone}`;
  return getCachedOffset(key, () => queryOffsetMinutes(dayIndex * millisecondsInDay, timeZone));
}

/** The offset of `timeZone` east of UTC at `epochMs`. */
export function getZoneOffsetMinutes(epochMs: number, timeZone: string): number {
  const dayIndex = Math.floor(epochMs / millisecondsInDay);
  const offsetMinutes = getDayOffsetMinutes(dayIndex, timeZone);
  const hasTransition = offsetMinutes !== getDayOffsetMinutes(dayIndex + 1, timeZone);
  return hasTransition ? queryOffsetMinutes(epochMs, timeZone) : offsetMinutes;
}

/** The date that a calendar in `timeZone` shows at `epochMs`. */
export function getCalendarDate(epochMs: number, timeZone: string): CalendarDate {
  const wallTimeMs = epochMs + getZoneOffsetMinutes(epochMs, timeZone) * millisecondsInMinute;
  return formatUtcDate(wallTimeMs);
}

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

/** The instant at which a clock in `timeZone` shows `minuteOfDay` on `date`. */
export function convertWallTimeToEpochMs(
  date: CalendarDate,
  minuteOfDay: number,
  timeZone: string,
): number {
  const getOffsetMinutes = (epochMs: number) => getZoneOffsetMinutes(epochMs, timeZone);
  return createWallTimeConverter(date, getOffsetMinutes)(minuteOfDay);
}
