// Completes and orders a day on which the sun does not supply five separate times.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { calculateAdhanDay } from './adhanDay';
import { calculateDiyanetDay, hasDiyanetSummerRule } from './diyanetEurope';
import {
  type CalendarDate,
  mapPrayers,
  type Place,
  type Prayer,
  type PrayerDay,
  PRAYERS,
  type PrayerTimes,
} from './types';

/** Mawqut's own bound, not an authority's. Times are closer only in or near the polar circles. */
const MIN_GAP_MS = 15 * millisecondsInMinute;
/** In degrees. The step of Aqrab al-Bilad in adhan's PolarCircleResolution.ts. */
const LATITUDE_STEP = 0.5;
/** Half a day, plus room for a night fraction or a fixed Isha interval. */
const MAX_DISTANCE_FROM_DHUHR_MS = 14 * millisecondsInHour;

/** False for NaN, and for a time that is out of order, or too near or too far from Dhuhr. */
function isUsableTime(times: PrayerTimes, prayer: Prayer): boolean {
  if (prayer === 'dhuhr') return true;
  if (prayer === 'asr' && times.asr >= times.maghrib) return false;
  const distanceMs = prayer === 'fajr' ? times.dhuhr - times.fajr : times[prayer] - times.dhuhr;
  return distanceMs >= MIN_GAP_MS && distanceMs <= MAX_DISTANCE_FROM_DHUHR_MS;
}

function isCompleteDay(times: PrayerTimes): boolean {
  return PRAYERS.every((prayer) => isUsableTime(times, prayer));
}

/** The times at the nearest latitude toward the equator that has all five. */
function findNearestCompleteTimes(solarDate: CalendarDate, place: Place): PrayerTimes {
  for (let degrees = Math.abs(place.lat) - LATITUDE_STEP; degrees > 0; degrees -= LATITUDE_STEP) {
    const lat = Math.sign(place.lat) * degrees;
    const { times } = calculateAdhanDay(solarDate, { ...place, lat });
    if (isCompleteDay(times)) return times;
  }
  return calculateAdhanDay(solarDate, { ...place, lat: 0 }).times;
}

/** Five valid times. Only those missing at the place come from another latitude. */
export function calculateCompleteDay(solarDate: CalendarDate, place: Place): PrayerDay {
  const localDay = hasDiyanetSummerRule(place)
    ? calculateDiyanetDay(solarDate, place)
    : calculateAdhanDay(solarDate, place);
  if (isCompleteDay(localDay.times)) return localDay;

  const nearestTimes = findNearestCompleteTimes(solarDate, place);
  const isMissing = mapPrayers((prayer) => !isUsableTime(localDay.times, prayer));
  return {
    times: mapPrayers((prayer) => (isMissing[prayer] ? nearestTimes : localDay.times)[prayer]),
    isEstimated: mapPrayers((prayer) => isMissing[prayer] || localDay.isEstimated[prayer]),
  };
}

function fitBetween(timeMs: number, previousMs: number, nextMs: number): number {
  return Math.min(Math.max(timeMs, previousMs + MIN_GAP_MS), nextMs - MIN_GAP_MS);
}

/**
 * Keeps consecutive times, and `nextFajrMs`, at least 15 minutes apart. Maghrib ends the fast, so
 * Asr and Isha move first, and Maghrib moves only to leave room for them.
 */
export function separateTimes({ times, isEstimated }: PrayerDay, nextFajrMs: number): PrayerDay {
  const maghrib = fitBetween(times.maghrib, times.dhuhr + MIN_GAP_MS, nextFajrMs - MIN_GAP_MS);
  const asr = fitBetween(times.asr, times.dhuhr, maghrib);
  const isha = fitBetween(times.isha, maghrib, nextFajrMs);
  const separated = { ...times, asr, maghrib, isha };
  return {
    times: separated,
    isEstimated: mapPrayers((prayer) => isEstimated[prayer] || separated[prayer] !== times[prayer]),
  };
}
