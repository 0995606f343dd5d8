// Converts a time of day on the device's clock to an instant.
import { millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays, createWallTimeConverter, getCalendarDate } from '../../prayer/calendar';
import type { LockContext } from '../types';

/** The next instant at which the device's clock shows `minuteOfDay`, the current minute included. */
export function findNextDeviceTimeMs(minuteOfDay: number, context: LockContext): number {
  const { nowMs, getUtcOffsetMinutes } = context;
  const today = getCalendarDate(nowMs + getUtcOffsetMinutes(nowMs) * millisecondsInMinute, 'UTC');
  const todayMs = createWallTimeConverter(today, getUtcOffsetMinutes)(minuteOfDay);
  if (todayMs > nowMs - millisecondsInMinute) return Math.max(todayMs, nowMs);
  return createWallTimeConverter(addCalendarDays(today, 1), getUtcOffsetMinutes)(minuteOfDay);
}
