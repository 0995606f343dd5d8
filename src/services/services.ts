// Everything that an entry point injects into the app.
import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';

import type { Database } from '../sqlite/database';
import type { AudioHost } from './audioHost';
import type { AudioPlayer } from './audioPlayer';
import type { AudioStore } from './audioStore';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Lifecycle } from './lifecycle';
import type { Locator } from './locator';
import type { Notifier } from './notifier';
import type { PickedApp, Shield } from './shield';
import type { Telemetry } from './telemetry';
import type { UserDatabaseFile } from './userDatabaseFile';

export interface AppLabelProps {
  app: PickedApp;
  textColor: string;
}

export interface TimeInputProps {
  label: string;
  /** Minutes after midnight, from 0 to 1439. */
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export interface Services extends UserDatabaseFile {
  clock: Clock;
  lifecycle: Lifecycle;
  shield: Shield;
  locator: Locator;
  notifier: Notifier;
  /** Absent in a build with no product ids. */
  billing?: Billing;
  /** Absent in a build with no audio host URL. */
  audioHost?: AudioHost;
  audioStore: AudioStore;
  audioPlayer: AudioPlayer;
  telemetry?: Telemetry;
  preferenceStorage: Storage;
  /** Opens the bundled read-only content on the first call, then returns the same connection. */
  getContentDatabase: () => Promise<Database>;
  /** The same for the translations' notes. */
  getNotesDatabase: () => Promise<Database>;
  /** Draws a blocked app's icon and name. */
  AppLabel: ComponentType<AppLabelProps>;
  TimeInput: ComponentType<TimeInputProps>;
}
