import { getZoneOffsetMinutes } from '../../prayer/calendar';
import { findNextDeviceTimeMs } from './wallTime';

const getUtcOffsetMinutes = (epochMs: number) => getZoneOffsetMinutes(epochMs, 'Europe/Berlin');

test('the next instant of the current minute is now', () => {
  const nowMs = Date.parse('2027-03-01T00:10:30+01:00');
  expect(findNextDeviceTimeMs(10, { nowMs, getUtcOffsetMinutes })).toBe(nowMs);
});
