// The production Locator, on expo-location.
import * as Location from 'expo-location';

import type { Clock } from './clock';
import type { Locator, LocatorResult } from './locator';
import { callWithTimeout } from './timeout';

const FIX_TIMEOUT_MS = 15_000;
/** A cached position up to this age is used without waiting for a new fix. */
const MAX_CACHED_POSITION_AGE_MS = 5 * 60_000;

/** expo-location has no timeout option. */
function requestFix(clock: Clock): Promise<Location.LocationObject | null> {
  return callWithTimeout(clock, FIX_TIMEOUT_MS, () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
  );
}

async function getPosition(clock: Clock): Promise<LocatorResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { outcome: 'denied' };

    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await requestFix(clock));
    if (!position) return { outcome: 'unavailable' };

    const { latitude, longitude } = position.coords;
    return { outcome: 'found', coordinates: { lat: latitude, lng: longitude } };
  } catch {
    // expo-location rejects when the device's location services are off.
    return { outcome: 'unavailable' };
  }
}

export function createDeviceLocator(clock: Clock): Locator {
  return { getPosition: () => getPosition(clock) };
}
