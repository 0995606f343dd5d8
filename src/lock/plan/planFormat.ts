// The lock plan's wire format, which Swift and Kotlin decode from JSON.

export const LOCK_PLAN_VERSION = 1;

/** Translated text for the screens and notifications that native code draws. */
export interface ShieldLabels {
  openReader: string;
  close: string;
  intentionHeading: string;
  /** iOS before 26.5: the body of the notification that opens the reader. */
  openReaderNotification: string;
  /** Android: the foreground service's notification. */
  serviceTitle: string;
  serviceBody: string;
  /** Android: the two steps of the permission guide. */
  usageAccessTitle: string;
  usageAccessBody: string;
  overlayTitle: string;
  overlayBody: string;
  openSettings: string;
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
 * shows the first reason that contains its token. Outside every interval nothing is blocked.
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
