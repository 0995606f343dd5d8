// The simulated phone's operations, shared by the control panel and the browser tests.
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { Prayer } from '../../src/prayer/types';
import { systemLifecycle } from '../../src/services/lifecycle';
import type { Services } from '../../src/services/services';
import { applyScenario, getRealClockOptions } from '../scenarios/applyScenario';
import { parseScenarioQuery, type ScenarioQuery } from '../scenarios/scenarioOptions';
import { createHttpAudioSource, type HttpAudioSource } from '../standIns/httpAudioSource';
import type { InstalledApp } from '../standIns/installedApps';
import { createSimulatedNotifier, type SimulatedNotifier } from '../standIns/notifier';
import { createObservableState, type ObservableState } from '../standIns/observableState';
import { createStandIns, type StandIns } from '../standIns/standIns';
import { openBrowserPath } from './browserPage';
import { createDevServices } from './devServices';
import { findNextPrayerMs } from './nextPrayer';
import { createShieldDialogs, INITIAL_PHONE_STATE, type PhoneState } from './phoneState';
import { applySwitches, persistStandIns, type Switches } from './switches';
import { openUserDatabaseFile } from './userDatabaseFile';

export interface Phone extends StandIns {
  state: ObservableState<PhoneState>;
  services: Services;
  notifier: SimulatedNotifier;
  audioSource: HttpAudioSource;
  /** Launches Mawqut. With a query, that scenario first replaces all stored state. */
  startPhone(scenarioQuery: ScenarioQuery | null): Promise<void>;
  openApp(app: InstalledApp): void;
  /** Launches or resumes Mawqut, optionally at a deep link path such as `/reels`. */
  openMawqut(path?: string): void;
  showLauncher(): void;
  killMawqut(): void;
  setClock(epochMs: number): void;
  setTimeZone(timeZone: string): void;
  /** Sets the clock to the next start of `prayer`, or of any prayer. */
  jumpToPrayer(prayer?: Prayer): Promise<void>;
  setSwitches(switches: Switches): void;
}

function getServerOrigin(): string {
  return Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
}

function openDeepLink(path: string): void {
  if (Platform.OS === 'web') openBrowserPath(path);
  else void Linking.openURL(`mawqut:/${path}`);
}

export function createPhone(): Phone {
  const state = createObservableState(INITIAL_PHONE_STATE);
  const databaseFile = openUserDatabaseFile();
  const audioSource = createHttpAudioSource(getServerOrigin());
  const standIns = createStandIns(getRealClockOptions(), createShieldDialogs(state), audioSource);
  const { clock, lifecycle } = standIns;
  const notifier = createSimulatedNotifier();
  const services = createDevServices(standIns, notifier, {
    ...databaseFile,
    getConnection: () => databaseFile.getConnection().catch(haltStartup),
  });
  const storedStateLoaded = persistStandIns(standIns);
  let isHostForeground = true;

  /** Never settles, so that Mawqut does not mistake the phone's failure for a storage error. */
  function haltStartup(error: unknown): Promise<never> {
    state.updateFields({ isMawqutRunning: false, startupError: String(error) });
    return new Promise(() => {});
  }

  function updateLifecycle(): void {
    lifecycle.setForeground(isHostForeground && state.getSnapshot().foreground === 'mawqut');
  }

  /** A user changes a system setting outside Mawqut, which learns of it when it resumes. */
  function changeSystemSetting(applyChange: () => void): void {
    lifecycle.setForeground(false);
    applyChange();
    updateLifecycle();
  }

  function setClock(epochMs: number): void {
    changeSystemSetting(() => clock.setEpochMs(epochMs));
  }

  async function startPhone(scenarioQuery: ScenarioQuery | null): Promise<void> {
    state.updateFields(INITIAL_PHONE_STATE);
    try {
      await storedStateLoaded;
      if (scenarioQuery) {
        const options = parseScenarioQuery(scenarioQuery);
        await Promise.all([databaseFile.eraseFile(), services.audioStore.deleteAllPieces()]);
        await applyScenario(options, standIns, services);
      }
      state.updateFields({ isMawqutRunning: true });
    } catch (error) {
      await haltStartup(error);
    }
  }

  state.addChangeListener(updateLifecycle);
  systemLifecycle.addChangeListener((isForeground) => {
    isHostForeground = isForeground;
    updateLifecycle();
  });

  return {
    ...standIns,
    state,
    services,
    notifier,
    audioSource,
    startPhone,
    openApp: (app) => state.updateFields({ foreground: app }),
    openMawqut(path) {
      state.updateFields({ foreground: 'mawqut', isMawqutRunning: true });
      if (path) openDeepLink(path);
    },
    showLauncher: () => state.updateFields({ foreground: 'launcher' }),
    killMawqut: () =>
      state.updateFields({ foreground: 'launcher', isMawqutRunning: false, dialog: null }),
    setClock,
    setTimeZone: (timeZone) => changeSystemSetting(() => clock.setTimeZone(timeZone)),
    jumpToPrayer: async (prayer) => setClock(await findNextPrayerMs(clock.getEpochMs(), prayer)),
    setSwitches(switches) {
      const applyChange = () => applySwitches(standIns, switches);
      const { shield = {} } = switches;
      if ('permission' in shield || 'isServiceStopped' in shield) changeSystemSetting(applyChange);
      else applyChange();
    },
  };
}
