import { getCalendars } from 'expo-localization';

import { createSimulatedLifecycle } from '../../dev/standIns/lifecycle';
import { createSystemClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const JANUARY_MS = Date.UTC(2027, 0, 15);
const JULY_MS = Date.UTC(2027, 6, 15);

function setDeviceTimeZone(timeZone: string): void {
  const calendar = { timeZone, calendar: null, uses24hourClock: null, firstWeekday: null };
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

test('the UTC offset follows a time zone that changed in the background', () => {
  const lifecycle = createSimulatedLifecycle();
  setDeviceTimeZone('America/New_York');
  const clock = createSystemClock(lifecycle);

  lifecycle.setForeground(false);
  setDeviceTimeZone('Asia/Kolkata');
  lifecycle.setForeground(true);

  expect(clock.getUtcOffsetMinutes(JANUARY_MS)).toBe(330);
});

test('the UTC offset includes daylight saving time at epochMs', () => {
  setDeviceTimeZone('America/New_York');
  const clock = createSystemClock(createSimulatedLifecycle());
  expect([JANUARY_MS, JULY_MS].map(clock.getUtcOffsetMinutes)).toEqual([-300, -240]);
});
