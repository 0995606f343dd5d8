// Which azkar list is due, and which day its tallies belong to.
import type { AzkarPeriod } from '../../azkar/items';
import type { CalendarDate } from '../../prayer/types';
import type { RootState } from '../createAppStore';
import { selectNowMs } from '../lock/lockSlice';
import { selectCurrentPrayerDay, selectToday } from '../lock/prayerSelectors';

/** Morning from Fajr to Asr and evening until the next Fajr. Morning when there is no location. */
export function selectAzkarPeriod(state: RootState): AzkarPeriod {
  const prayerDay = selectCurrentPrayerDay(state);
  return prayerDay && selectNowMs(state) >= prayerDay.times.asr ? 'evening' : 'morning';
}

/** The day starts at Fajr, so the evening tallies last past midnight. */
export function selectAzkarDate(state: RootState): CalendarDate {
  return selectCurrentPrayerDay(state)?.date ?? selectToday(state);
}
