// Anonymous flags and crash reports. No field is free text, so none can carry personal data.

export type TelemetryFlag =
  'writeFailed' | 'diskFull' | 'databaseUnreadable' | 'databaseTooNew' | 'shieldFailed';

export interface CrashReport {
  /** The route name, or "App" outside the navigator. */
  screenName: string;
  /** The error's class. Its message is omitted because it can quote user data. */
  errorName: string;
}

export interface Telemetry {
  recordFlag(flag: TelemetryFlag): void;
  recordCrash(report: CrashReport): void;
}
