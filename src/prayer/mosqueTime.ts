// Converts the time on a mosque's timetable to an adjustment.
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { MAX_ADJUSTMENT_MINUTES } from './adjustments';
import { prayerTimesOn } from './prayerTimes';
import type { CalendarDate, Place, Prayer } from './types';

/** The times that a prayer can take, given the adjustment limit and its neighbours. */
interface AdjustmentRange {
  earliestMs: number;
  calculatedMs: number;
  latestMs: number;
}

export function getAdjustmentRange(
  date: CalendarDate,
  place: Place,
  prayer: Prayer,
): AdjustmentRange {
  function getAdjustedMs(minutes: number): number {
    const adjustmentMinutes = { ...place.adjustmentMinutes, [prayer]: minutes };
    return prayerTimesOn(date, { ...place, adjustmentMinutes })[prayer];
  }

  return {
    earliestMs: getAdjustedMs(-MAX_ADJUSTMENT_MINUTES),
    calculatedMs: getAdjustedMs(0),
    latestMs: getAdjustedMs(MAX_ADJUSTMENT_MINUTES),
  };
}

/**
 * The adjustment that gives `utcMinuteOfDay`, which can be across midnight from the calculated
 * time. Null if that time is outside `range`.
 */
export function findAdjustmentMinutes(
  range: AdjustmentRange,
  utcMinuteOfDay: number,
): number | null {
  const differenceMinutes = utcMinuteOfDay - range.calculatedMs / millisecondsInMinute;
  const minutes = differenceMinutes - Math.round(differenceMinutes / minutesInDay) * minutesInDay;
  const timeMs = range.calculatedMs + minutes * millisecondsInMinute;
  return timeMs >= range.earliestMs && timeMs <= range.latestMs ? minutes : null;
}
