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
import {
  type CalendarDate,
  mapPrayers,
  type Place,
  type PrayerDay,
  type PrayerTimes,
} from './types';

/** Beyond this latitude, the twilight-angle rule bounds Fajr and Isha. */
const TWILIGHT_RULE_LATITUDE = 48;
/** Up to this latitude, the sun reaches every method's angles on every night. */
const FULL_NIGHT_LATITUDE = 46;
/** From this northern latitude, the Moonsighting Committee bounds twilight to 1/7 of the night. */
const MOONSIGHTING_RULE_LATITUDE = 55;
const UNREACHABLE_ANGLE = 90;

/** Parameters with no high-latitude rule: an angle that the sun never reaches gives NaN. */
class UnboundedParameters extends CalculationParameters {
  override nightPortions(): { fajr: number; isha: number } {
    return { fajr: NaN, isha: NaN };
  }
}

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

function runAdhan(solarDate: CalendarDate, place: Place): AdhanTimes {
  const coordinates = new Coordinates(place.lat, place.lng);
  return new AdhanTimes(coordinates, toLocalNoon(solarDate), getParameters(place).bounded);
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
  const isMoonsighting = place.method === 'MoonsightingCommittee';
  const canBeBounded = isMoonsighting
    ? place.lat >= MOONSIGHTING_RULE_LATITUDE
    : Math.abs(place.lat) > FULL_NIGHT_LATITUDE;
  if (!canBeBounded) return { fajr: false, isha: false };

  const { fajr, isha } = toWholeMinutes(result);
  if (isMoonsighting) {
    const bounds = recalculateTimes(result, seventhOfNightParameters);
    return { fajr: fajr === bounds.fajr, isha: isha === bounds.isha };
  }
  const unbounded = recalculateTimes(result, getParameters(place).unbounded);
  return { fajr: fajr !== unbounded.fajr, isha: isha !== unbounded.isha };
}

/** A time that does not exist on `solarDate` is NaN. */
export function calculateAdhanTimes(solarDate: CalendarDate, place: Place): PrayerTimes {
  return toWholeMinutes(runAdhan(solarDate, place));
}

/** `calculateAdhanTimes`, with each fallback of adhan's marked as estimated. */
export function calculateAdhanDay(solarDate: CalendarDate, place: Place): PrayerDay {
  const result = runAdhan(solarDate, place);
  const { fajr, isha } = findBoundedTwilights(result, place);
  // For a method with a Maghrib angle, adhan falls back to sunset.
  const maghrib =
    result.calculationParameters.maghribAngle > 0 &&
    result.maghrib.getTime() === result.sunset.getTime();
  return {
    times: toWholeMinutes(result),
    isEstimated: { fajr, dhuhr: false, asr: false, maghrib, isha },
  };
}
