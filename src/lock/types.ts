// The stored facts of the lock. Every state that a screen or the plan shows is derived from them.
import type { CalendarDate, Place, Prayer } from '../prayer/types';
import type { AyahKey } from '../quran/ayah';

export interface BlockedApp {
  id: string;
  /** Opaque system handle. */
  token: string;
  /** Empty on iOS, where only the system can draw an app's name. */
  label: string;
  addedAtMs: number;
}

export interface PrayerWindow {
  /** Formatted `date:prayer`. */
  id: string;
  date: CalendarDate;
  prayer: Prayer;
  startMs: number;
  /** The start of the next prayer. An unmet lock can last longer: see `getPrayerLocks`. */
  endMs: number;
  /** False for a skipped window, which locks nothing and does not count toward the streak. */
  isEnabled: boolean;
  /** True inside a pause. The paused windows of a day always begin with its Fajr. */
  isPaused: boolean;
  /** True if it had locked before a change moved its start into the future. */
  hasLocked: boolean;
  /** True if it can't be missed: it was skipped until the user started it or the clock moved back. */
  isExcused: boolean;
  readMs: number;
  metAtMs: number | null;
}

/** One date's windows, from its Fajr to the next. */
export interface LockDay {
  date: CalendarDate;
  /** The midnight that ends `date`. */
  midnightMs: number;
  /** The next Fajr, or a later one after travel east: see `rescheduleDay`. */
  endMs: number;
  windows: Record<Prayer, PrayerWindow>;
}

export type RuleGoal =
  | { type: 'surah'; surah: number }
  | { type: 'ayahs'; surah: number; ayahCount: number }
  | { type: 'minutes'; minutes: number };

export interface RuleDraft {
  goal: RuleGoal;
  /** Ids of blocked apps. Empty for a system rule, which covers every blocked app. */
  appIds: string[];
  schedule: 'once' | 'daily' | 'weekdays';
  /** For the `weekdays` schedule: 0 is Sunday and 6 is Saturday. */
  days: number[];
  /** Minutes after midnight on the device's clock. Null means Fajr, or at once for `once`. */
  startMinute: number | null;
}

export interface Rule extends RuleDraft {
  id: string;
  /** True only for the Friday Al-Kahf rule. */
  isSystem: boolean;
}

/** One arming of a rule, and the progress made since. */
export interface RuleOccurrence {
  id: string;
  ruleId: string;
  /** Null for a `once` rule. */
  date: CalendarDate | null;
  startMs: number;
  /** Null for a `once` rule, which stays armed until it is met. */
  endMs: number | null;
  readMs: number;
  /** The distinct ayah numbers read in the goal's surah. */
  ayahs: number[];
  metAtMs: number | null;
}

export type ReadingMode = 'reels' | 'mushaf';

export interface ReadingSession {
  id: string;
  /** Null for reading outside every prayer lock. */
  windowId: string | null;
  mode: ReadingMode;
  startedAtMs: number;
  readMs: number;
  ayahsRead: AyahKey[];
}

export interface Streak {
  current: number;
  best: number;
  lastDoneDate: CalendarDate | null;
}

export type BadgeCode = 'streak3' | 'streak7' | 'streak30' | 'streak100' | 'firstKahf' | 'tenRules';

export interface EarnedBadge {
  id: BadgeCode;
  earnedAtMs: number;
}

/** Two consecutive readings of the clock that are days apart. Either one can be wrong. */
export interface ClockJump {
  fromMs: number;
  toMs: number;
}

export interface LockSummary {
  /** Identifies the settings that the windows were generated from. Null while locking is off. */
  settingsKey: string | null;
  /** When the windows were last generated. */
  scheduledAtMs: number | null;
  /** Null once the clock has been corrected or is trusted. */
  clockJump: ClockJump | null;
  /** When the first windows were generated. */
  activatedAtMs: number | null;
  /** When locking was activated again over existing windows, as after restoring a backup. */
  restoredAtMs: number | null;
  /** When the user last ended or undid a running pause. */
  pauseEndedAtMs: number | null;
  /** By ayah number, when it was last read, over the latest 24 hours in which Al-Kahf was read. */
  kahfReadTimesMs: Record<number, number>;
  /** Earlier days are archived: stored, but not held in `LockData.days`. */
  archivedBeforeDate: CalendarDate;
  /** The streak over the archived days. It is a cache, recomputable from their windows. */
  archivedStreak: Streak;
  /** How many times a custom rule has been met. */
  metRuleCount: number;
  /** True after a revoked permission has invalidated the apps' tokens. */
  areTokensVoided: boolean;
  /** The place's time zone when `acceptedOffsetMinutes` was recorded. */
  offsetTimeZone: string | null;
  /** The device's UTC offset minus the place's that needs no location prompt. */
  acceptedOffsetMinutes: number;
}

/** The records held in memory. Their number does not depend on the length of the history. */
export interface LockData {
  apps: BlockedApp[];
  /** Sorted by date, from `summary.archivedBeforeDate` on. */
  days: LockDay[];
  /** Custom rules. */
  rules: Rule[];
  /** The occurrences that have armed, and the single occurrence of each `once` rule. */
  occurrences: RuleOccurrence[];
  /** The recent sessions that started since the app was launched. */
  sessions: ReadingSession[];
  badges: EarnedBadge[];
  summary: LockSummary;
}

export interface LockSettings {
  /** Null disables locking. */
  place: Place | null;
  enabledPrayers: Prayer[];
  isFridayRuleEnabled: boolean;
  isPremium: boolean;
}

/** Every input that is not stored in `LockData`. */
export interface LockContext extends LockSettings {
  nowMs: number;
  /** The device's offset east of UTC at `epochMs`. */
  getUtcOffsetMinutes: (epochMs: number) => number;
}
