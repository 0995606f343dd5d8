// Keeps the device's scheduled reminders equal to those of the coming blocks.
import { dequal } from 'dequal';

import { listReminders, type Reminder } from '../../lock/plan/reminders';
import { callWithTimeout } from '../../services/timeout';
import type { AppStore, RootState } from '../createAppStore';
import { selectHasReadError } from '../errors/errorsSlice';
import { addAppListener, matchChange } from '../listeners';
import { selectBlocks } from '../lock/blockSelectors';
import { selectLockData, selectLockSettings, selectLockTranslator } from '../lock/lockSelectors';
import { getLockContext } from '../lock/tick';
import { createSerialTask } from '../serialTask';
import type { StoreScope } from '../storeScope';
import { selectAreRemindersEnabled, setRemindersEnabled } from './remindersSlice';

const NOTIFIER_TIMEOUT_MS = 8000;

export function startReminderListener(store: AppStore, scope: StoreScope): void {
  const { clock, lifecycle, notifier } = scope.services;
  /** Null while unknown: at launch, and after a failed update. */
  let scheduledReminders: Reminder[] | null = null;

  async function updateReminders(): Promise<void> {
    if (selectAreRemindersEnabled(store.getState()) && !(await notifier.hasPermission())) {
      store.dispatch(setRemindersEnabled(false));
    }
    const state = store.getState();
    const data = selectLockData(state);
    const isLoading = !data && !selectHasReadError(state);
    if (isLoading || !scope.isActive()) return;

    const reminders =
      data && selectAreRemindersEnabled(state)
        ? listReminders(data, getLockContext(state, clock), selectLockTranslator(state))
        : [];
    // The last tick can be minutes old, and iOS rejects a date in the past.
    const futureReminders = reminders.filter(({ dueAtMs }) => dueAtMs > clock.getEpochMs());
    if (dequal(futureReminders, scheduledReminders)) return;
    scheduledReminders = null;
    await notifier.replaceReminders(futureReminders);
    scheduledReminders = futureReminders;
  }

  // A failed update is repeated by the next one, at the latest on leaving the app.
  const syncReminders = createSerialTask(async () => {
    await callWithTimeout(clock, NOTIFIER_TIMEOUT_MS, updateReminders);
  });

  const predicate = matchChange(
    (state: RootState) => state.lock.revision,
    (state: RootState) => selectBlocks(state).length,
    selectAreRemindersEnabled,
    selectHasReadError,
    selectLockSettings,
    selectLockTranslator,
  );
  // In the background, an update would remove a reminder that the user has yet to see.
  const effect = () => (lifecycle.isForeground() ? syncReminders() : undefined);
  store.dispatch(addAppListener({ predicate, effect }));
  lifecycle.addChangeListener(syncReminders);
}
