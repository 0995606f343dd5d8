// Loads the lock data from SQLite and saves each change. Reads and writes never overlap.
import { archiveHistory, prependArchive } from '../../lock/schedule/archive';
import type { LockData, ReadingSession } from '../../lock/types';
import { loadLockData } from '../../storage/loadLockData';
import { migrateDatabase } from '../../storage/migrations';
import { saveLockData, saveSessions } from '../../storage/saveLockData';
import { classifyReadError, classifyWriteError } from '../../storage/storageErrors';
import type { AppStore, RootState } from '../createAppStore';
import { finishRecovery, recordError, selectRetryCount } from '../errors/errorsSlice';
import { addAppListener, matchChange } from '../listeners';
import { selectNeedsArchivedDays } from '../lock/lockSelectors';
import { applyArchive, receiveLockData } from '../lock/lockSlice';
import { createSerialTask } from '../serialTask';
import type { StoreScope } from '../storeScope';

/** With a reading sample of at most 2 s, a killed process loses less than 5 s. */
const PROGRESS_SAVE_DELAY_MS = 2500;
const RETRY_DELAY_MS = 15_000;

/** Returns a function that loads missing data and saves pending changes. It never rejects. */
export function startDatabaseListener(store: AppStore, scope: StoreScope): () => Promise<void> {
  const { clock, lifecycle, openUserDatabase } = scope.services;
  /** What the database contains, apart from the sessions. */
  let savedData: LockData | null = null;
  let savedSessions: ReadingSession[] = [];
  /** True from the replacement of a damaged file until `savedData` has been read from it. */
  let isReplaced = false;
  let cancelTimer: (() => void) | null = null;

  async function loadData(): Promise<void> {
    const { nowMs } = store.getState().lock;
    const database = await openUserDatabase();
    await migrateDatabase(database);
    const loaded = await loadLockData(database, nowMs);
    if (!scope.isActive()) return;
    const currentData = savedData && store.getState().lock.data;
    savedData = savedData ? prependArchive(savedData, loaded) : loaded;
    store.dispatch(receiveLockData(currentData ? prependArchive(currentData, loaded) : loaded));
  }

  async function saveData(): Promise<void> {
    const { data, nowMs } = store.getState().lock;
    if (!savedData || !data || (data === savedData && !isReplaced)) return;
    const database = await openUserDatabase();
    if (isReplaced) {
      savedData = await loadLockData(database, nowMs);
      isReplaced = false;
    }
    await saveLockData(database, savedData, data);
    savedData = data;
    try {
      await saveSessions(database, savedSessions, data.sessions);
      savedSessions = data.sessions;
    } catch {
      // No screen shows the sessions, so this is no error for the user. The next save retries.
    }
  }

  function archiveSavedData(): void {
    const { data, nowMs } = store.getState().lock;
    if (!data || data !== savedData) return;
    savedData = archiveHistory(data, nowMs);
    if (savedData !== data) store.dispatch(applyArchive(savedData));
  }

  const syncDatabase = createSerialTask(async () => {
    cancelTimer?.();
    cancelTimer = null;
    try {
      while (scope.isActive() && (!savedData || selectNeedsArchivedDays(store.getState()))) {
        await loadData();
      }
    } catch (error) {
      store.dispatch(recordError('database', classifyReadError(error)));
      return;
    }
    try {
      if (scope.isActive()) await saveData();
      archiveSavedData();
      store.dispatch(recordError('database', null));
    } catch (error) {
      store.dispatch(recordError('database', classifyWriteError(error)));
      scheduleSync(RETRY_DELAY_MS);
    }
  });

  function scheduleSync(delayMs: number): void {
    cancelTimer ??= clock.startTimer(syncDatabase, delayMs);
  }

  function markReplaced(): void {
    isReplaced = true;
  }

  store.dispatch(addAppListener({ actionCreator: finishRecovery, effect: markReplaced }));
  const selectRevision = (state: RootState) => state.lock.revision;
  const selectData = (state: RootState) => state.lock.data;
  store.dispatch(
    addAppListener({
      predicate: matchChange(selectData),
      effect: () => scheduleSync(PROGRESS_SAVE_DELAY_MS),
    }),
  );
  store.dispatch(
    addAppListener({
      predicate: matchChange(selectRevision, selectRetryCount),
      effect: syncDatabase,
    }),
  );
  lifecycle.addChangeListener(syncDatabase);
  void syncDatabase();
  return syncDatabase;
}
