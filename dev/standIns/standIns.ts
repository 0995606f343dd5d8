// Creates one of each stand-in, sharing one clock. Uses no React or Expo API, so Jest can run it.
import type { AudioHost } from '../../src/services/audioHost';
import { createSimulatedAudioHost, type SimulatedAudioHost } from './audioHost';
import { createSimulatedBilling, type SimulatedBilling } from './billing';
import { type ClockOptions, createSimulatedClock, type SimulatedClock } from './clock';
import { createSimulatedDisk, type SimulatedDisk } from './disk';
import { createSimulatedLifecycle, type SimulatedLifecycle } from './lifecycle';
import { createSimulatedLocator, type SimulatedLocator } from './locator';
import { createSimulatedShield, type ShieldDialogs, type SimulatedShield } from './shield';
import { createSimulatedTelemetry, type SimulatedTelemetry } from './telemetry';

export interface StandIns {
  clock: SimulatedClock;
  lifecycle: SimulatedLifecycle;
  shield: SimulatedShield;
  billing: SimulatedBilling;
  audioHost: SimulatedAudioHost;
  locator: SimulatedLocator;
  telemetry: SimulatedTelemetry;
  disk: SimulatedDisk;
}

export function createStandIns(
  clockOptions: ClockOptions,
  shieldDialogs: ShieldDialogs,
  audioSource: AudioHost,
): StandIns {
  const clock = createSimulatedClock(clockOptions);

  return {
    clock,
    lifecycle: createSimulatedLifecycle(),
    shield: createSimulatedShield(clock, shieldDialogs),
    billing: createSimulatedBilling(clock),
    audioHost: createSimulatedAudioHost(clock, audioSource),
    locator: createSimulatedLocator(),
    telemetry: createSimulatedTelemetry(),
    disk: createSimulatedDisk(),
  };
}
