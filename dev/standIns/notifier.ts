// A notifier that keeps its reminders in memory, for tests and the control panel to read and tap.
import type { Reminder } from '../../src/lock/plan/reminders';
import type { Notifier } from '../../src/services/notifier';
import { addFieldListener, createObservableState, type ObservableState } from './observableState';

interface NotifierState {
  /** The answer to each permission request. */
  isPermitted: boolean;
  /** The schedule last received. */
  reminders: Reminder[];
  /** Incrementing it taps a reminder. */
  tapCount: number;
}

export interface SimulatedNotifier extends Notifier {
  state: ObservableState<NotifierState>;
}

export function createSimulatedNotifier(): SimulatedNotifier {
  const state = createObservableState<NotifierState>({
    isPermitted: true,
    reminders: [],
    tapCount: 0,
  });
  const hasPermission = async () => state.getSnapshot().isPermitted;

  return {
    state,
    hasPermission,
    requestPermission: hasPermission,
    openSettings: async () => state.updateFields({ isPermitted: true }),
    replaceReminders: async (reminders) => state.updateFields({ reminders }),
    addTapListener: (listener) => addFieldListener(state, 'tapCount', listener),
  };
}
