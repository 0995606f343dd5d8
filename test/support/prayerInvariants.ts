// The properties that prayer times hold on every date, at every place.
import { addCalendarDays, getCalendarDate } from '../../src/prayer/calendar';
import { prayerTimesOn } from '../../src/prayer/prayerTimes';
import { type CalendarDate, type Place, PRAYERS } from '../../src/prayer/types';

/** Describes each violation on `dayCount` consecutive dates. */
export function findViolations(place: Place, firstDate: CalendarDate, dayCount: number): string[] {
  const minGapMs = (place.adjustmentMinutes ? 1 : 15) * 60_000;
  const violations: string[] = [];
  let date = firstDate;
  let times = prayerTimesOn(date, place);

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const nextDate = addCalendarDays(date, 1);
    const nextTimes = prayerTimesOn(nextDate, place);
    PRAYERS.forEach((prayer, index) => {
      const nextPrayer = PRAYERS[index + 1];
      const nextMs = nextPrayer ? times[nextPrayer] : nextTimes.fajr;
      if (times[prayer] % 60_000 !== 0) violations.push(`${date}: ${prayer} is not a whole minute`);
      if (nextMs - times[prayer] < minGapMs) violations.push(`${date}: ${prayer} is too late`);
    });
    if (getCalendarDate(times.dhuhr, place.timeZone) !== date) {
      violations.push(`${date}: dhuhr is on another date`);
    }
    date = nextDate;
    times = nextTimes;
  }
  return violations.map((violation) => `${violation} at ${JSON.stringify(place)}`);
}
