// Puts the stand-ins and the app's storage into a scenario's state.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { KEY_PREFIX } from 'redux-persist';

import { prayerTimesOn } from '../../src/prayer/prayerTimes';
import type { Services } from '../../src/services/services';
import {
  createDefaultPreferences,
  type Preferences,
} from '../../src/store/preferences/preferencesSlice';
import { applySwitches, INITIAL_SWITCHES } from '../phone/switches';
import { seedStoredState, writeSlice } from '../seedStoredState';
import type { ClockOptions, SimulatedClock } from '../standIns/clock';
import { INSTALLED_APPS } from '../standIns/installedApps';
import type { StandIns } from '../standIns/standIns';
import type { ScenarioOptions } from './scenarioOptions';
import {
  SCENARIO_CALCULATION,
  SCENARIO_INTENTION,
  SCENARIO_LOCATION,
  SCENARIO_PLACE,
  SCENARIOS,
} from './scenarios';

export function getRealClockOptions(): ClockOptions {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { epochMs: Date.now(), timeZone, speed: 1 };
}

function resetClock(clock: SimulatedClock, { epochMs, timeZone, speed }: ClockOptions): void {
  clock.setSpeed(speed);
  clock.setTimeZone(timeZone);
  clock.setEpochMs(epochMs);
}

function createPreferences({ language, color, reciter }: ScenarioOptions): Preferences {
  const defaults = createDefaultPreferences();
  return {
    ...defaults,
    language: language ?? defaults.language,
    seedColor: color ?? defaults.seedColor,
    reciterId: reciter ?? defaults.reciterId,
  };
}

/** The app must not be running, and its database must be empty. */
export async function applyScenario(
  options: ScenarioOptions,
  standIns: StandIns,
  services: Services,
): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(storageKeys.filter((key) => key.startsWith(KEY_PREFIX)));
  applySwitches(standIns, INITIAL_SWITCHES);

  const scenario = SCENARIOS[options.scenario];
  if (!scenario) {
    await writeSlice(services, 'preferences', createPreferences(options));
    resetClock(standIns.clock, { ...getRealClockOptions(), epochMs: options.now ?? Date.now() });
    return;
  }

  const prayerStartMs = prayerTimesOn(scenario.date, SCENARIO_PLACE)[scenario.prayer];
  const epochMs = options.now ?? prayerStartMs + scenario.offsetMinutes * millisecondsInMinute;
  resetClock(standIns.clock, { epochMs, timeZone: SCENARIO_LOCATION.timeZone, speed: 1 });
  applySwitches(standIns, {
    shield: { permission: 'granted' },
    billing: { status: scenario.entitlementStatus },
  });
  await seedStoredState(services, {
    preferences: {
      ...createPreferences(options),
      location: SCENARIO_LOCATION,
      calculation: SCENARIO_CALCULATION,
      intention: { text: SCENARIO_INTENTION, updatedAtMs: epochMs },
    },
    entitlement: await standIns.billing.getEntitlement(),
    apps: INSTALLED_APPS.slice(0, options.appCount ?? scenario.appCount),
    isCurrentPrayerMet: scenario.isCurrentPrayerMet,
    doneDayCount: options.historyDays ?? scenario.historyDays,
  });
}
