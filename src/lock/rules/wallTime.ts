// Converts between instants and the device's own clock and calendar.
import { millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays, createWallTimeConverter, getCalendarDate } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import type { LockContext } from '../types';

/** The date that the device shows at `epochMs`. */
export function getDeviceDate(
  epochMs: number,
  device: Pick<LockContext, 'getUtcOffsetMinutes'>,
): CalendarDate {
  return getCalendarDate(
    epochMs + device.getUtcOffsetMinutes(epochMs) * millisecondsInMinute,
    'UTC',
  );
}

/** The next instant at which the device's clock shows `minuteOfDay`, the current minute included. */
export function findNextDeviceTimeMs(minuteOfDay: number, context: LockContext): number {
  const { nowMs, getUtcOffsetMinutes } = context;
  const today = getDeviceDate(nowMs, context);
  const todayMs = createWallTimeConverter(today, getUtcOffsetMinutes)(minuteOfDay);
  if (todayMs > nowMs - millisecondsInMinute) return Math.max(todayMs, nowMs);
  return createWallTimeConverter(addCalendarDays(today, 1), getUtcOffsetMinutes)(minuteOfDay);
}
