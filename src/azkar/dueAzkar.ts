// Which azkar list is due, and which day its tallies belong to.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getCalendarDate } from '../prayer/calendar';
import type { CalendarDate } from '../prayer/types';
import type { AzkarPeriod } from './items';

/** Without a location, these hours of the device's clock replace Fajr and Asr. */
const MORNING_START_HOUR = 4;
const EVENING_START_HOUR = 15;

export interface DueAzkar {
  period: AzkarPeriod;
  /** The day starts with the morning list, so the evening tallies last past midnight. */
  date: CalendarDate;
}

/** `prayerDay` runs from the last Fajr to the next, and is null when there is no location. */
export function getDueAzkar(
  nowMs: number,
  prayerDay: { date: CalendarDate; times: { asr: number } } | null,
  utcOffsetMinutes: number,
): DueAzkar {
  if (prayerDay) {
    return { period: nowMs < prayerDay.times.asr ? 'morning' : 'evening', date: prayerDay.date };
  }
  const wallTimeMs = nowMs + utcOffsetMinutes * millisecondsInMinute;
  const hour = new Date(wallTimeMs).getUTCHours();
  return {
    period: hour >= MORNING_START_HOUR && hour < EVENING_START_HOUR ? 'morning' : 'evening',
    date: getCalendarDate(wallTimeMs - MORNING_START_HOUR * millisecondsInHour, 'UTC'),
  };
}
