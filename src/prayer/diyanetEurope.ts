// Diyanet's summer rule for Fajr and Isha in Europe. Its constants were fitted to the 2026 tables.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { calculateSolarTimes, type SolarTimes } from './adhanDay';
import { createBoundedCache } from './boundedCache';
import { addCalendarDays, countDaysBetween } from './calendar';
import { type CalendarDate, mapPrayers, type Place, type PrayerDay } from './types';

const MIN_LATITUDE = 44.5;
/** The rule divides the night, and further north June has almost none. */
const MAX_LATITUDE = 65;
/** The tables print sunrise this much early, as they print Maghrib late. */
const SUNRISE_MARGIN_MS = 7 * millisecondsInMinute;
/** The ratio of the method's angles. */
const FAJR_TO_ISHA_RATIO = 18 / 16;
/** How far a time moves during the transition from an estimate to the sun's own time. */
const TRANSITION_SHIFT_MS = { fajr: 20 * millisecondsInMinute, isha: -20 * millisecondsInMinute };
/** Up to `MAX_LATITUDE`, each transition ends within this many days of the solstice. */
const MAX_DISTANCE_DAYS = 128;

const TWILIGHT_PRAYERS = ['fajr', 'isha'] as const;
type TwilightPrayer = (typeof TWILIGHT_PRAYERS)[number];

/** Distances count days from 21 June, on one side of it. */
interface Transition {
  /** The outermost day with no 18° dawn, or 0 where every day has one. */
  innerDistance: number;
  /** The nearest day beyond it on which the sun's own time has moved by `TRANSITION_SHIFT_MS`. */
  outerDistance: number;
  /** The estimate at `innerDistance`, counted from 00:00 UTC of its date. */
  innerTimeOfDayMs: number;
}

interface Summer {
  /** The fraction of the night from Maghrib to Isha on a day with no dawn. */
  ishaFraction: number;
  spring: Record<TwilightPrayer, Transition>;
  autumn: Record<TwilightPrayer, Transition>;
}

const getCachedSummer = createBoundedCache<Summer>();

export function hasDiyanetSummerRule({ method, lat }: Place): boolean {
  return method === 'DiyanetEurope' && lat >= MIN_LATITUDE && lat <= MAX_LATITUDE;
}

function getNightMs({ sunrise, maghrib }: SolarTimes): number {
  return sunrise - SUNRISE_MARGIN_MS + millisecondsInDay - maghrib;
}

function estimateFromNight(
  prayer: TwilightPrayer,
  times: SolarTimes,
  ishaFraction: number,
): number {
  const ishaDelayMs = ishaFraction * getNightMs(times);
  return prayer === 'isha'
    ? times.maghrib + ishaDelayMs
    : times.sunrise - SUNRISE_MARGIN_MS - FAJR_TO_ISHA_RATIO * ishaDelayMs;
}

/** A binary search. `isReached` is false up to some distance, and true from there on. */
function findFirstDistance(minDistance: number, isReached: (distance: number) => boolean): number {
  let low = minDistance;
  let high = MAX_DISTANCE_DAYS;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function calculateSummer(solstice: CalendarDate, place: Place): Summer {
  const getCachedTimes = createBoundedCache<SolarTimes>();
  const getTimes = (dayOffset: number) =>
    getCachedTimes(String(dayOffset), () =>
      calculateSolarTimes(addCalendarDays(solstice, dayOffset), place),
    );
  const toTimeOfDayMs = (epochMs: number, dayOffset: number) =>
    epochMs - Date.parse(solstice) - dayOffset * millisecondsInDay;
  const findDawnDistance = (direction: -1 | 1) =>
    findFirstDistance(0, (distance) => !Number.isNaN(getTimes(direction * distance).fajr));

  // A third of the time from Maghrib to dawn, on the last day of spring that has a dawn.
  const lastDawnTimes = getTimes(-findDawnDistance(-1));
  const maghribToDawnMs = lastDawnTimes.fajr + millisecondsInDay - lastDawnTimes.maghrib;
  const ishaFraction = maghribToDawnMs / 3 / getNightMs(lastDawnTimes);

  function findTransition(prayer: TwilightPrayer, direction: -1 | 1): Transition {
    const innerDistance = Math.max(findDawnDistance(direction) - 1, 0);
    const innerOffset = direction * innerDistance;
    const innerEstimateMs = estimateFromNight(prayer, getTimes(innerOffset), ishaFraction);
    const innerTimeOfDayMs = toTimeOfDayMs(innerEstimateMs, innerOffset);
    const outerDistance = findFirstDistance(innerDistance + 1, (distance) => {
      const dayOffset = direction * distance;
      const shiftMs = toTimeOfDayMs(getTimes(dayOffset)[prayer], dayOffset) - innerTimeOfDayMs;
      return shiftMs / TRANSITION_SHIFT_MS[prayer] >= 1;
    });
    return { innerDistance, outerDistance, innerTimeOfDayMs };
  }

  return {
    ishaFraction,
    spring: { fajr: findTransition('fajr', -1), isha: findTransition('isha', -1) },
    autumn: { fajr: findTransition('fajr', 1), isha: findTransition('isha', 1) },
  };
}

/**
 * On days with no 18° dawn, Fajr and Isha are fractions of the night. Before and after those days,
 * each moves linearly to the sun's own time. `place` must satisfy `hasDiyanetSummerRule`.
 */
export function calculateDiyanetDay(solarDate: CalendarDate, place: Place): PrayerDay {
  const solstice = `${solarDate.slice(0, 4)}-06-21`;
  const key = [solstice, place.lat, place.lng].join();
  const summer = getCachedSummer(key, () => calculateSummer(solstice, place));
  const transitions = solarDate < solstice ? summer.spring : summer.autumn;
  const distance = Math.abs(countDaysBetween(solstice, solarDate));

  const solarTimes = calculateSolarTimes(solarDate, place);
  const times = mapPrayers((prayer) => solarTimes[prayer]);
  const isEstimated = mapPrayers(() => false);
  for (const prayer of TWILIGHT_PRAYERS) {
    const { innerDistance, outerDistance, innerTimeOfDayMs } = transitions[prayer];
    if (distance > outerDistance) continue;

    const progress = (distance - innerDistance) / (outerDistance - innerDistance);
    const estimateMs =
      distance <= innerDistance
        ? estimateFromNight(prayer, solarTimes, summer.ishaFraction)
        : Date.parse(solarDate) + innerTimeOfDayMs + progress * TRANSITION_SHIFT_MS[prayer];
    times[prayer] = Math.round(estimateMs / millisecondsInMinute) * millisecondsInMinute;
    isEstimated[prayer] = true;
  }
  return { times, isEstimated };
}
