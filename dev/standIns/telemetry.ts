// Telemetry that sends nothing and keeps its reports in memory.
import type { CrashReport, Telemetry, TelemetryFlag } from '../../src/services/telemetry';

export interface SimulatedTelemetry extends Telemetry {
  flags: TelemetryFlag[];
  crashes: CrashReport[];
}

export function createSimulatedTelemetry(): SimulatedTelemetry {
  const flags: TelemetryFlag[] = [];
  const crashes: CrashReport[] = [];

  return {
    flags,
    crashes,
    recordFlag: (flag) => flags.push(flag),
    recordCrash: (report) => crashes.push(report),
  };
}
