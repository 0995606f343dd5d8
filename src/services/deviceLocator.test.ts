import * as Location from 'expo-location';

import { createSystemClock } from './clock';
import { createDeviceLocator } from './deviceLocator';
import { systemLifecycle } from './lifecycle';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const deviceLocator = createDeviceLocator(createSystemClock(systemLifecycle));
const location = jest.mocked(Location);
const POSITION = { coords: { latitude: 3.1, longitude: 101.7 } } as Location.LocationObject;
const FOUND_RESULT = { outcome: 'found', coordinates: { lat: 3.1, lng: 101.7 } };

function setPermission(granted: boolean): void {
  const response = { granted } as Location.LocationPermissionResponse;
  location.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setPermission(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test('requests a low-accuracy fix', async () => {
  expect(await deviceLocator.getPosition()).toEqual(FOUND_RESULT);
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
  });
});

test('uses a recent cached position without a new fix', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await deviceLocator.getPosition()).toEqual(FOUND_RESULT);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('reports a denied permission', async () => {
  setPermission(false);
  expect(await deviceLocator.getPosition()).toEqual({ outcome: 'denied' });
});

test('reports unavailable when location services are off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await deviceLocator.getPosition()).toEqual({ outcome: 'unavailable' });
});

test('reports unavailable when no fix arrives before the timeout', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = deviceLocator.getPosition();
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ outcome: 'unavailable' });
});
