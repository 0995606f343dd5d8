// One day's times as adhan calculates them, and which of them its fallback rules supplied.
import {
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes as AdhanTimes,
} from 'adhan';
import { millisecondsInMinute } from 'date-fns/constants';

import { toLocalNoon } from './calendar';
import { createMethodParameters } from './methods';
import { findOutliers } from './outliers';
import {
  type CalendarDate,
  mapPrayers,
  type Place,
  type PrayerDay,
  type PrayerTimes,
} from './types';

/**
 * Beyond this latitude, the twilight-angle rule bounds Fajr and Isha. It is the threshold of adhan's
 * `HighLatitudeRule.recommended`, applied to both hemispheres.
 */
const TWILIGHT_RULE_LATITUDE = 48;
/**
 * Up to this latitude, the sun reaches every method's angles on every night: 90°, less the Earth's
 * axial tilt of 23.44°, less the largest angle, 20°.
 */
const FULL_NIGHT_LATITUDE = 46;
/**
 * From this northern latitude, the Moonsighting Committee bounds twilight to 1/7 of the night. It
 * is `HIGH_LATITUDE_THRESHOLD` in adhan's PrayerTimes.ts.
 */
const MOONSIGHTING_RULE_LATITUDE = 55;
const UNREACHABLE_ANGLE = 90;
const NO_ESTIMATES = mapPrayers(() => false);

/** Parameters with no high-latitude rule: an angle that the sun never reaches gives NaN. */
class UnboundedParameters extends CalculationParameters {
  override nightPortions(): { fajr: number; isha: number } {
    return { fajr: NaN, isha: NaN };
  }
}

export type SolarTimes = PrayerTimes & { sunrise: number };

interface ParameterPair {
  bounded: CalculationParameters;
  unbounded: UnboundedParameters;
}

/** Holds at most one entry per method, Asr school and high-latitude rule. */
const parameterCache = new Map<string, ParameterPair>();

const seventhOfNightParameters = Object.assign(
  new CalculationParameters('Other', UNREACHABLE_ANGLE, UNREACHABLE_ANGLE),
  { highLatitudeRule: HighLatitudeRule.SeventhOfTheNight },
);

function getParameters({ method, asrSchool, lat }: Place): ParameterPair {
  const hasTwilightRule = Math.abs(lat) > TWILIGHT_RULE_LATITUDE;
  const key = [method, asrSchool, hasTwilightRule].join();
  const cachedPair = parameterCache.get(key);
  if (cachedPair) return cachedPair;

  const bounded = createMethodParameters(method);
  bounded.madhab = asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  if (hasTwilightRule) bounded.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  const pair = { bounded, unbounded: Object.assign(new UnboundedParameters('Other'), bounded) };
  parameterCache.set(key, pair);
  return pair;
}

/** adhan rounds the seconds but can leave milliseconds. */
function toWholeMinutes(result: AdhanTimes): PrayerTimes {
  return mapPrayers(
    (prayer) => Math.floor(result[prayer].getTime() / millisecondsInMinute) * millisecondsInMinute,
  );
}

function recalculateTimes(result: AdhanTimes, parameters: CalculationParameters): PrayerTimes {
  return toWholeMinutes(new AdhanTimes(result.coordinates, result.date, parameters));
}

/** adhan does not report when a night fraction replaced an angle, so this compares two runs. */
function findBoundedTwilights(result: AdhanTimes, place: Place): { fajr: boolean; isha: boolean } {
  const { fajr, maghrib, isha } = toWholeMinutes(result);
  // Without a sunset, there is no night to take a fraction of.
  if (Number.isNaN(maghrib)) return { fajr: false, isha: false };

  const { method, ishaInterval } = result.calculationParameters;
  if (method === 'MoonsightingCommittee') {
    if (place.lat < MOONSIGHTING_RULE_LATITUDE) return { fajr: false, isha: false };
    const bounds = recalculateTimes(result, seventhOfNightParameters);
    return { fajr: fajr === bounds.fajr, isha: ishaInterval === 0 && isha === bounds.isha };
  }
  const unbounded = recalculateTimes(result, getParameters(place).unbounded);
  return { fajr: fajr !== unbounded.fajr, isha: isha !== unbounded.isha };
}

function runAdhan(
  solarDate: CalendarDate,
  { lat, lng }: Place,
  parameters: CalculationParameters,
): AdhanTimes {
  return new AdhanTimes(new Coordinates(lat, lng), toLocalNoon(solarDate), parameters);
}

function removeOutliers(result: AdhanTimes, isEstimated: PrayerDay['isEstimated']): PrayerTimes {
  const times = toWholeMinutes(result);
  const isOutlier = findOutliers(result, isEstimated);
  return mapPrayers((prayer) => (isOutlier[prayer] ? NaN : times[prayer]));
}

/** The times with no high-latitude rule. One that does not exist, or is an outlier, is NaN. */
export function calculateSolarTimes(solarDate: CalendarDate, place: Place): SolarTimes {
  const result = runAdhan(solarDate, place, getParameters(place).unbounded);
  return { ...removeOutliers(result, NO_ESTIMATES), sunrise: result.sunrise.getTime() };
}

/** A time that does not exist on `solarDate`, or is an outlier, is NaN. */
export function calculateAdhanDay(solarDate: CalendarDate, place: Place): PrayerDay {
  const parameters = getParameters(place).bounded;
  const result = runAdhan(solarDate, place, parameters);
  const times = toWholeMinutes(result);
  const hasTwilightRule = parameters.highLatitudeRule === HighLatitudeRule.TwilightAngle;
  if (Math.abs(place.lat) <= FULL_NIGHT_LATITUDE && !hasTwilightRule) {
    return { times, isEstimated: NO_ESTIMATES };
  }

  const { fajr, isha } = findBoundedTwilights(result, place);
  // For a method with a Maghrib angle, adhan falls back to sunset.
  const maghrib = parameters.maghribAngle > 0 && times.maghrib === result.sunset.getTime();
  const isEstimated = { ...NO_ESTIMATES, fajr, maghrib, isha };
  return { times: removeOutliers(result, isEstimated), isEstimated };
}
