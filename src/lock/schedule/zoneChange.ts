// Detects that the device's UTC offset and the place's have come to differ, as after a flight.
import { getZoneOffsetMinutes } from '../../prayer/calendar';
import { updateSummary } from '../records';
import type { LockContext, LockData } from '../types';

function getOffsetDifference({ place, nowMs, getUtcOffsetMinutes }: LockContext): number {
  return place ? getUtcOffsetMinutes(nowMs) - getZoneOffsetMinutes(nowMs, place.timeZone) : 0;
}

export function hasZoneChanged({ summary }: LockData, context: LockContext): boolean {
  return getOffsetDifference(context) !== summary.acceptedOffsetMinutes;
}

/** Makes the current difference the accepted one. Returns `data` itself if it already is. */
export function acceptOffsetDifference(data: LockData, context: LockContext): LockData {
  const offsetTimeZone = context.place?.timeZone ?? null;
  if (offsetTimeZone === data.summary.offsetTimeZone && !hasZoneChanged(data, context)) return data;
  const acceptedOffsetMinutes = getOffsetDifference(context);
  return updateSummary(data, { offsetTimeZone, acceptedOffsetMinutes });
}

/**
 * Accepts equal offsets, and a difference that exists when the place is chosen: the user picked a
 * distant city, or the device's time zone data is out of date.
 */
export function updateAcceptedOffset(data: LockData, context: LockContext): LockData {
  const isNewZone = context.place?.timeZone !== data.summary.offsetTimeZone;
  const isAccepted = isNewZone || getOffsetDifference(context) === 0;
  return isAccepted ? acceptOffsetDifference(data, context) : data;
}
