// The great-circle distance between two positions.
import type { Coordinates } from '../prayer/types';

const EARTH_MEAN_RADIUS_KM = 6371;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_MEAN_RADIUS_KM * RADIANS_PER_DEGREE;

/** The haversine formula. */
export function getDistanceKm(first: Coordinates, second: Coordinates): number {
  const getHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale =
    Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine =
    getHaversine(second.lat - first.lat) + longitudeScale * getHaversine(second.lng - first.lng);
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.min(Math.sqrt(haversine), 1));
}
