// Finds adhan's outliers. Its one-step correction diverges when the sun barely reaches an angle.
import type { Coordinates, PrayerTimes as AdhanTimes } from 'adhan';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Prayer } from './types';

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);
const RADIANS_PER_DEGREE = Math.PI / 180;
/** 34′ of refraction and the sun's radius of 16′, as in adhan's SolarTime.ts. */
const SUNSET_ALTITUDE = -50 / 60;
/** In degrees. Covers rounding to a minute, and the declination that adhan fixes per day for Asr. */
const MAX_ALTITUDE_ERROR = 0.5;

const sin = (degrees: number) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);
const asin = (sine: number) => Math.asin(sine) / RADIANS_PER_DEGREE;
const atan2 = (y: number, x: number) => Math.atan2(y, x) / RADIANS_PER_DEGREE;

/**
 * Degrees above the horizon. The solar coordinates are the Astronomical Almanac's low-precision
 * formulas, and the sidereal time is the linear part of adhan's `Astronomical.meanSiderealTime`.
 */
function getSunAltitude(epochMs: number, { latitude, longitude }: Coordinates): number {
  const days = (epochMs - J2000_EPOCH_MS) / millisecondsInDay;
  const meanAnomaly = 357.528 + 0.9856003 * days;
  const meanLongitude = 280.46 + 0.9856474 * days;
  const eclipticLongitude = meanLongitude + 1.915 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly);
  const obliquity = 23.439 - 4e-7 * days;
  const rightAscension = atan2(cos(obliquity) * sin(eclipticLongitude), cos(eclipticLongitude));
  const declination = asin(sin(obliquity) * sin(eclipticLongitude));
  const siderealTime = 280.46061837 + 360.98564736629 * days;
  const hourAngle = siderealTime + longitude - rightAscension;
  return asin(sin(latitude) * sin(declination) + cos(latitude) * cos(declination) * cos(hourAngle));
}

/** True for each time of `result` at which the sun is not where that prayer's definition puts it. */
export function findOutliers(
  result: AdhanTimes,
  isEstimated: Record<Prayer, boolean>,
): Record<Prayer, boolean> {
  const { coordinates, calculationParameters: parameters } = result;

  function missesAltitude(prayer: Prayer, expectedAltitude: number): boolean {
    const marginMinutes = parameters.adjustments[prayer] + parameters.methodAdjustments[prayer];
    const eventMs = result[prayer].getTime() - marginMinutes * millisecondsInMinute;
    return Math.abs(getSunAltitude(eventMs, coordinates) - expectedAltitude) > MAX_ALTITUDE_ERROR;
  }

  const noonAltitude = getSunAltitude(result.dhuhr.getTime(), coordinates);
  const asrShadowLength =
    cos(noonAltitude) / sin(noonAltitude) + (parameters.madhab === 'hanafi' ? 2 : 1);
  const isSeasonal = parameters.method === 'MoonsightingCommittee';
  const hasFajrAngle = !isSeasonal && !isEstimated.fajr;
  const hasMaghribAngle = parameters.maghribAngle > 0 && !isEstimated.maghrib;
  const hasIshaAngle = !isSeasonal && !isEstimated.isha && parameters.ishaInterval === 0;
  const maghrib = missesAltitude(
    'maghrib',
    hasMaghribAngle ? -parameters.maghribAngle : SUNSET_ALTITUDE,
  );

  return {
    fajr: hasFajrAngle && missesAltitude('fajr', -parameters.fajrAngle),
    dhuhr: false,
    // adhan also returns an Asr during the polar night, when there is no shadow to measure.
    asr: noonAltitude <= 0 || missesAltitude('asr', atan2(1, asrShadowLength)),
    maghrib,
    // Without an angle, Isha is an offset from sunset.
    isha: hasIshaAngle ? missesAltitude('isha', -parameters.ishaAngle) : maghrib,
  };
}
