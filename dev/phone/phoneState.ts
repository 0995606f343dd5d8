// What the simulated phone's screen shows.
import type { ShieldAppearance } from '../../src/lock/plan/planFormat';
import type { AppSelection } from '../../src/services/shield';
import type { InstalledApp } from '../standIns/installedApps';
import type { ObservableState } from '../standIns/observableState';
import type { ShieldDialogs } from '../standIns/shield';

type SystemDialog =
  | { type: 'permission'; onAnswer: (isGranted: boolean) => void }
  | {
      type: 'appPicker';
      appearance: ShieldAppearance;
      onAnswer: (selection: AppSelection | null) => void;
    };

export interface PhoneState {
  /** False before the first launch and after a kill. */
  isMawqutRunning: boolean;
  /** What the user is looking at. */
  foreground: 'mawqut' | 'launcher' | InstalledApp;
  /** Drawn over the foreground. */
  dialog: SystemDialog | null;
  /** Why the phone could not start, such as an invalid scenario parameter. */
  startupError: string | null;
}

export const INITIAL_PHONE_STATE: PhoneState = {
  isMawqutRunning: false,
  foreground: 'mawqut',
  dialog: null,
  startupError: null,
};

export function isMawqutCovered({ foreground, dialog, startupError }: PhoneState): boolean {
  return foreground !== 'mawqut' || dialog !== null || startupError !== null;
}

export function createShieldDialogs(state: ObservableState<PhoneState>): ShieldDialogs {
  function showDialog<Answer>(
    createDialog: (onAnswer: (answer: Answer) => void) => SystemDialog,
  ): Promise<Answer> {
    return new Promise<Answer>((resolve) => {
      state.updateFields({ dialog: createDialog(resolve) });
    }).finally(() => state.updateFields({ dialog: null }));
  }

  return {
    showPermissionPrompt: () => showDialog((onAnswer) => ({ type: 'permission', onAnswer })),
    showAppPicker: (appearance) =>
      showDialog((onAnswer) => ({ type: 'appPicker', appearance, onAnswer })),
  };
}
