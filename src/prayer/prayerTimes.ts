// The five prayer times for any date and place.
import { millisecondsInMinute } from 'date-fns/constants';

import { applyAdjustments } from './adjustments';
import { createBoundedCache } from './boundedCache';
import { addCalendarDays, countDaysBetween, getCalendarDate, isCalendarDate } from './calendar';
import { calculateCompleteDay, separateTimes } from './highLatitude';
import { isRamadan } from './ramadan';
import type { CalendarDate, Place, PrayerDay, PrayerTimes } from './types';

/** Umm al-Qura's Isha is 120 minutes after Maghrib in Ramadan, not 90 (adhan's METHODS.md). */
const RAMADAN_ISHA_DELAY_MS = 30 * millisecondsInMinute;

/** Each day is also read as a neighbour of the days around it. */
const getCachedDay = createBoundedCache<PrayerDay>();

function validateInput(date: CalendarDate, { lat, lng }: Place): void {
  if (!isCalendarDate(date)) throw new RangeError(`date "${date}" is not a valid YYYY-MM-DD date`);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!isOnEarth) throw new RangeError('place.lat or place.lng is out of range');
}

/** The day whose Dhuhr falls on `date`, before it is compared with its neighbours. */
function calculateIsolatedDay(date: CalendarDate, place: Place): PrayerDay {
  validateInput(date, place);
  let day = calculateCompleteDay(date, place);
  // Near the date line, a zone's calendar can be a day away from its longitude's solar date.
  const dhuhrDate = getCalendarDate(day.times.dhuhr, place.timeZone);
  if (dhuhrDate !== date) {
    day = calculateCompleteDay(addCalendarDays(date, countDaysBetween(dhuhrDate, date)), place);
  }
  if (place.method === 'UmmAlQura' && isRamadan(date)) day.times.isha += RAMADAN_ISHA_DELAY_MS;
  return day;
}

function getIsolatedDay(date: CalendarDate, place: Place): PrayerDay {
  const key = [date, place.lat, place.lng, place.timeZone, place.method, place.asrSchool].join();
  return getCachedDay(key, () => calculateIsolatedDay(date, place));
}

function getUnadjustedDay(date: CalendarDate, place: Place): PrayerDay {
  const day = getIsolatedDay(date, place);
  const nextDay = getIsolatedDay(addCalendarDays(date, 1), place);
  return separateTimes(day, nextDay.times.fajr);
}

/** The times of `prayerTimesOn`, and which of them are estimated. */
export function getPrayerDay(date: CalendarDate, place: Place): PrayerDay {
  const day = getUnadjustedDay(date, place);
  if (!place.adjustmentMinutes) return day;

  const previous = getUnadjustedDay(addCalendarDays(date, -1), place).times;
  const next = getUnadjustedDay(addCalendarDays(date, 1), place).times;
  const times = applyAdjustments({ previous, current: day.times, next }, place.adjustmentMinutes);
  return { ...day, times };
}

/**
 * Five times in strictly increasing order. Dhuhr falls on `date` in `place.timeZone`, and Isha is
 * before the next date's Fajr.
 */
export function prayerTimesOn(date: CalendarDate, place: Place): PrayerTimes {
  return getPrayerDay(date, place).times;
}
