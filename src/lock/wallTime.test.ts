import { getZoneOffsetMinutes } from '../prayer/calendar';
import { createWallTimeConverter, findNextDeviceTimeMs } from './wallTime';

const getUtcOffsetMinutes = (epochMs: number) => getZoneOffsetMinutes(epochMs, 'Europe/Berlin');

test.each([
  ['before summer time starts', '2027-03-28', 90, '01:30+01:00'],
  ['in the skipped hour', '2027-03-28', 150, '03:30+02:00'],
  ['after summer time starts', '2027-03-28', 180, '03:00+02:00'],
  ['in the repeated hour', '2027-10-31', 150, '02:30+02:00'],
  ['after summer time ends', '2027-10-31', 180, '03:00+01:00'],
])('converts a wall time %s', (_name, date, minuteOfDay, expectedTime) => {
  const convertWallTime = createWallTimeConverter(date, getUtcOffsetMinutes);
  expect(convertWallTime(minuteOfDay)).toBe(Date.parse(`${date}T${expectedTime}`));
});

test('the next instant of the current minute is now', () => {
  const nowMs = Date.parse('2027-03-01T00:10:30+01:00');
  expect(findNextDeviceTimeMs(10, { nowMs, getUtcOffsetMinutes })).toBe(nowMs);
});
