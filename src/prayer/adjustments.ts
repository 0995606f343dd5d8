// Applies the user's per-prayer offsets without reordering the prayers.
import { millisecondsInMinute } from 'date-fns/constants';

import { type Prayer, PRAYERS, type PrayerTimes } from './types';

export const MAX_ADJUSTMENT_MINUTES = 60;

const PRAYERS_REVERSED = [...PRAYERS].reverse();

/**
 * Returns the current day's times with `adjustmentMinutes` applied. A time stops one minute short
 * of its adjusted neighbour, which can belong to the previous or next day.
 */
export function applyAdjustments(
  days: { previous: PrayerTimes; current: PrayerTimes; next: PrayerTimes },
  adjustmentMinutes: Partial<Record<Prayer, number>>,
): PrayerTimes {
  const previous = { ...days.previous };
  const current = { ...days.current };
  const next = { ...days.next };
  const getOffsetMs = (prayer: Prayer) => (adjustmentMinutes[prayer] ?? 0) * millisecondsInMinute;

  let earliestMs = -Infinity;
  for (const times of [previous, current, next]) {
    for (const prayer of PRAYERS) {
      const offsetMs = getOffsetMs(prayer);
      if (offsetMs < 0) times[prayer] = Math.max(times[prayer] + offsetMs, earliestMs);
      earliestMs = times[prayer] + millisecondsInMinute;
    }
  }

  let latestMs = Infinity;
  for (const times of [next, current]) {
    for (const prayer of PRAYERS_REVERSED) {
      const offsetMs = getOffsetMs(prayer);
      if (offsetMs > 0) times[prayer] = Math.min(times[prayer] + offsetMs, latestMs);
      latestMs = times[prayer] - millisecondsInMinute;
    }
  }
  return current;
}
