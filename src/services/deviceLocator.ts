// The production Locator, on expo-location.
import * as Location from 'expo-location';

import type { Locator, LocatorResult } from './locator';

const FIX_TIMEOUT_MS = 15_000;
/** A cached position up to this age is used without waiting for a new fix. */
const MAX_CACHED_POSITION_AGE_MS = 5 * 60_000;

/** Resolves to null after `FIX_TIMEOUT_MS`: expo-location has no timeout option. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timerId));
  });
}

async function getPosition(): Promise<LocatorResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { outcome: 'denied' };

    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await requestFix());
    if (!position) return { outcome: 'unavailable' };

    const { latitude, longitude } = position.coords;
    return { outcome: 'found', coordinates: { lat: latitude, lng: longitude } };
  } catch {
    // expo-location rejects when the device's location services are off.
    return { outcome: 'unavailable' };
  }
}

export const deviceLocator: Locator = { getPosition };
