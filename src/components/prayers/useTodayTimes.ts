// Today's prayer times under the current settings.
import { getPrayerDay } from '../../prayer/prayerTimes';
import type { Calculation, PrayerDay } from '../../prayer/types';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/lock/prayerSelectors';
import { selectPlace } from '../../store/preferences/preferencesSlice';

/** `changes` previews settings that are not saved. Null when no location is set. */
export function useTodayTimes(changes?: Partial<Calculation> | null): PrayerDay | null {
  const place = useAppSelector(selectPlace);
  const today = useAppSelector(selectToday);
  return place && getPrayerDay(today, { ...place, ...changes });
}
