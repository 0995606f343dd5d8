import { getCalendars } from 'expo-localization';

import { systemClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const JANUARY_MS = Date.UTC(2027, 0, 15);
const JULY_MS = Date.UTC(2027, 6, 15);

function setDeviceTimeZone(timeZone: string): void {
  const calendar = { timeZone, calendar: null, uses24hourClock: null, firstWeekday: null };
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

test('the UTC offset follows a change of the device time zone', () => {
  setDeviceTimeZone('America/New_York');
  expect(systemClock.getUtcOffsetMinutes(JANUARY_MS)).toBe(-300);

  setDeviceTimeZone('Asia/Kolkata');
  expect(systemClock.getUtcOffsetMinutes(JANUARY_MS)).toBe(330);
});

test('the UTC offset includes daylight saving time at epochMs', () => {
  setDeviceTimeZone('America/New_York');
  expect(systemClock.getUtcOffsetMinutes(JULY_MS)).toBe(-240);
});
