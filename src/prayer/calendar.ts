// Calendar date arithmetic and conversions between dates and instants.
import { TZDateMini, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

import type { CalendarDate } from './types';

/** Noon on `date` in the device's time zone, for libraries that read a Date's local fields. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatISO(addDays(toLocalNoon(date), dayCount), { representation: 'date' });
}

/** False for another format, and for a day that its month does not have. */
export function isCalendarDate(text: string): boolean {
  return !Number.isNaN(toLocalNoon(text).getTime()) && addCalendarDays(text, 0) === text;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: CalendarDate): number {
  return toLocalNoon(date).getDay();
}

/** False for a zone that is newer than the device's time zone data. */
export function isKnownTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/** The offset of `timeZone` east of UTC at `epochMs`. */
export function getZoneOffsetMinutes(epochMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(epochMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`No UTC offset for timeZone "${timeZone}" at epochMs ${epochMs}`);
  }
  return offsetMinutes;
}

/** The date that a calendar in `timeZone` shows at `epochMs`. */
export function getCalendarDate(epochMs: number, timeZone: string): CalendarDate {
  const wallTimeMs = epochMs + getZoneOffsetMinutes(epochMs, timeZone) * millisecondsInMinute;
  return new Date(wallTimeMs).toISOString().slice(0, 10);
}

/**
 * The instant at which a clock in `timeZone` shows `minuteOfDay` on `date`. A wall time that a
 * daylight saving transition skips moves forward by the length of the gap.
 */
export function convertWallTimeToEpochMs(
  date: CalendarDate,
  minuteOfDay: number,
  timeZone: string,
): number {
  const noon = toLocalNoon(date);
  return new TZDateMini(
    noon.getFullYear(),
    noon.getMonth(),
    noon.getDate(),
    Math.floor(minuteOfDay / 60),
    minuteOfDay % 60,
    timeZone,
  ).getTime();
}
