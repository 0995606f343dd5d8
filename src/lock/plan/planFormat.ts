// The lock plan's wire format, which Swift and Kotlin decode from JSON.

export const LOCK_PLAN_VERSION = 1;

/**
 * Translated text for the screens and notifications that native code draws. After an app update,
 * native code reads the stored plan before JavaScript runs, so it must tolerate a missing new label.
 */
export interface ShieldLabels {
  openReader: string;
  close: string;
  intentionHeading: string;
  /** iOS before 26.5: the body of the notification that opens the reader. */
  openReaderNotification: string;
  /** Android: the foreground service's notification. */
  serviceTitle: string;
  serviceBody: string;
  /** Android: the name of the notification channel for problems that need the user. */
  alertChannel: string;
  /** Android: the notification for a service that could not be restarted. */
  stoppedTitle: string;
  stoppedBody: string;
  /** Android: on the block screen, when the system drops the activity start of a button. */
  exitFailed: string;
  /** Android: the steps and buttons of the permission guide. */
  usageAccessTitle: string;
  usageAccessBody: string;
  overlayTitle: string;
  overlayBody: string;
  popUpsTitle: string;
  popUpsBody: string;
  popUpsOption: string;
  notificationsTitle: string;
  notificationsBody: string;
  batteryTitle: string;
  batteryBody: string;
  batteryOption: string;
  autostartTitle: string;
  autostartBody: string;
  guideDoneTitle: string;
  guideDoneBody: string;
  openSettings: string;
  allow: string;
  next: string;
  skip: string;
  cancel: string;
  pickerTitle: string;
  pickerSearch: string;
  pickerEmpty: string;
  pickerDone: string;
}

/** Opaque `#rrggbb` values. */
export interface ShieldColors {
  header: string;
  sheet: string;
  card: string;
  gradientTop: string;
  gradientBottom: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
}

export interface ShieldAppearance {
  isRightToLeft: boolean;
  colors: ShieldColors;
  labels: ShieldLabels;
}

/** One prayer or rule that blocks apps, with its block screen text. */
export interface PlanReason {
  /** Index into `LockPlan.tokenSets`. */
  tokenSetIndex: number;
  /** The name of the prayer or rule. */
  title: string;
  /** What is left to read, such as "3 minutes left to read". */
  detail: string;
}

/** The half-open range [startMs, endMs) in epoch milliseconds. */
export interface PlanInterval {
  startMs: number;
  endMs: number;
  /** Index into `LockPlan.reasonLists`. */
  reasonListIndex: number;
}

/**
 * During an interval, the union of its reasons' token sets is blocked, and an app's block screen
 * names every reason that contains its token. Outside every interval nothing is blocked.
 */
export interface LockPlan {
  version: typeof LOCK_PLAN_VERSION;
  /** From this instant the plan blocks nothing. No interval ends later. */
  expiresAtMs: number;
  appearance: ShieldAppearance;
  /** The user's intention, or an empty string. */
  intention: string;
  tokens: string[];
  /** Each set is a list of indexes into `tokens`. */
  tokenSets: number[][];
  reasons: PlanReason[];
  /** Each list holds indexes into `reasons`, in display priority. */
  reasonLists: number[][];
  /** Sorted by `startMs`; intervals never overlap. */
  intervals: PlanInterval[];
}
