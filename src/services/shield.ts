// The interface to the platform's app blocker.
import type { LockPlan, ShieldAppearance } from '../lock/plan/planFormat';

export type ShieldPermission = 'granted' | 'denied' | 'undetermined';

/** Why iOS could not ask for the permission. */
export type PermissionFailure = 'noPasscode' | 'noAccount' | 'otherApp' | 'restricted' | 'offline';

export interface ShieldStatus {
  permission: ShieldPermission;
  /** Android: a plan exists, and its service is or was found stopped since the last plan. */
  isServiceStopped: boolean;
}

export interface PickedApp {
  /** Opaque system handle of an app, a website or a category: see `getTokenKind`. */
  token: string;
  /** Empty on iOS, where only the system can draw a name. */
  label: string;
}

export interface AppSelection {
  apps: PickedApp[];
}

/** For the iOS picker. Android's has no categories and no limit. */
export interface PickerOptions {
  /** Whether a picked category also yields the apps and websites that it now contains. */
  expandsCategories: boolean;
  reloadLabel: string;
  /** Shown while the selection exceeds `Shield.maxTokensPerKind`. */
  limitMessage: string;
}

export interface Shield {
  /** True on iOS: after a revoked permission the user must pick their apps again. */
  readonly revocationInvalidatesTokens: boolean;
  /** How many apps, websites and categories can each be blocked. Null if there is no limit. */
  readonly maxTokensPerKind: number | null;
  requestPermission(appearance: ShieldAppearance): Promise<ShieldPermission | PermissionFailure>;
  /** Opens the picker with nothing selected. Resolves to null when the user cancels. */
  pickApps(appearance: ShieldAppearance, options: PickerOptions): Promise<AppSelection | null>;
  /**
   * Blocks exactly `tokens` now, until the stored plan's next boundary or `schedulePlan`.
   * Rejects without an unexpired plan.
   */
  applyTokens(tokens: string[]): Promise<void>;
  /** Unblocks every app and deletes the stored plan. */
  clearBlocks(): Promise<void>;
  getStatus(): Promise<ShieldStatus>;
  /** Stores `plan` atomically, applies its current interval and restarts a stopped service. */
  schedulePlan(plan: LockPlan): Promise<void>;
  /**
   * Present on Android. Opens the guide to the settings that keep the service running:
   * notifications, battery use and the maker's own pages. Resolves when the guide closes.
   */
  openBackgroundGuide?(appearance: ShieldAppearance): Promise<void>;
  /** Present on iOS, which reissues tokens. Resolves to each token's current value, in order. */
  refreshTokens?(tokens: string[]): Promise<string[]>;
  /**
   * Present on iOS, where "Open reader" launches the app without the mawqut://reels link.
   * Calls `onRequest` in place of that link. Returns a function that unsubscribes.
   */
  subscribeToReaderRequests?(onRequest: () => void): () => void;
}
