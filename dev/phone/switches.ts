// Reads, writes and persists the state of all stand-ins together.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { INITIAL_AUDIO_HOST_STATE } from '../standIns/audioHost';
import { INITIAL_BILLING_STATE } from '../standIns/billing';
import { INITIAL_DISK_STATE } from '../standIns/disk';
import { INITIAL_LOCATOR_STATE } from '../standIns/locator';
import { INITIAL_SHIELD_STATE } from '../standIns/shield';
import type { StandIns } from '../standIns/standIns';

export const INITIAL_SWITCHES = {
  shield: INITIAL_SHIELD_STATE,
  billing: INITIAL_BILLING_STATE,
  audioHost: INITIAL_AUDIO_HOST_STATE,
  locator: INITIAL_LOCATOR_STATE,
  disk: INITIAL_DISK_STATE,
};

type SwitchGroup = keyof typeof INITIAL_SWITCHES;

export type Switches = { [Group in SwitchGroup]?: Partial<(typeof INITIAL_SWITCHES)[Group]> };

const SWITCH_GROUPS = Object.keys(INITIAL_SWITCHES) as SwitchGroup[];

export function applySwitches(standIns: StandIns, switches: Switches): void {
  for (const group of SWITCH_GROUPS) {
    const fields: object | undefined = switches[group];
    if (fields) standIns[group].state.updateFields(fields);
  }
}

/** Loads each stand-in's stored state, then saves every change, so that it survives a reload. */
export async function persistStandIns(standIns: StandIns): Promise<void> {
  for (const name of ['clock', ...SWITCH_GROUPS] as const) {
    const { state } = standIns[name];
    const storageKey = `standIn:${name}`;
    const storedJson = await AsyncStorage.getItem(storageKey);
    if (storedJson) state.updateFields(JSON.parse(storedJson));
    state.addChangeListener(() => {
      void AsyncStorage.setItem(storageKey, JSON.stringify(state.getSnapshot()));
    });
  }
}
