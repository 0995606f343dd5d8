// expo-location on a phone in Cairo whose user grants the permission.
import { CAIRO } from '../../support/lockFixtures';

export async function requestForegroundPermissionsAsync() {
  return { granted: true };
}

export async function getLastKnownPositionAsync() {
  return { coords: { latitude: CAIRO.lat, longitude: CAIRO.lng } };
}
