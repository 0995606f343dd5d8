// Finds the next prayer from stored preferences, so that it works while Mawqut is killed.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStoredState } from 'redux-persist';

import { addCalendarDays, getCalendarDate } from '../../src/prayer/calendar';
import { prayerTimesOn } from '../../src/prayer/prayerTimes';
import { type Prayer, PRAYERS } from '../../src/prayer/types';
import {
  createDefaultPreferences,
  type Preferences,
} from '../../src/store/preferences/preferencesSlice';
import { SCENARIO_PLACE } from '../scenarios/scenarios';

async function readPreferences(): Promise<Preferences> {
  const storedPreferences = await getStoredState({ key: 'preferences', storage: AsyncStorage });
  return { ...createDefaultPreferences(), ...storedPreferences };
}

/** The first start of `prayer`, or of any prayer, after `nowMs`. */
export async function findNextPrayerMs(nowMs: number, prayer?: Prayer): Promise<number> {
  const { location, calculation } = await readPreferences();
  const place = location ? { ...location, ...calculation } : SCENARIO_PLACE;
  const today = getCalendarDate(nowMs, place.timeZone);

  const startTimesMs = [-1, 0, 1].flatMap((dayOffset) => {
    const times = prayerTimesOn(addCalendarDays(today, dayOffset), place);
    return (prayer ? [prayer] : PRAYERS).map((name) => times[name]);
  });
  return Math.min(...startTimesMs.filter((startMs) => startMs > nowMs));
}
