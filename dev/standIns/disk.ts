// Injects storage errors into a real database, with SQLite's own error messages.
import type { Database, SqlValue } from '../../src/sqlite/database';
import { createObservableState, type ObservableState } from './observableState';

interface DiskState {
  /** No mode alters stored data, so `working` restores everything. */
  mode: 'working' | 'writeFailing' | 'full' | 'unreadable' | 'newerVersion';
}

export interface SimulatedDisk {
  state: ObservableState<DiskState>;
  wrapDatabase(database: Database): Database;
}

export const INITIAL_DISK_STATE: DiskState = { mode: 'working' };

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\b/i;
const VERSION_QUERY_PATTERN = /^\s*PRAGMA user_version\s*;?\s*$/i;
const NEWER_VERSION_QUERY = 'SELECT 9999 AS user_version';

export function createSimulatedDisk(): SimulatedDisk {
  const state = createObservableState(INITIAL_DISK_STATE);

  /** Throws the current mode's error, or returns the statement to run in place of `sql`. */
  function applyError(sql: string): string {
    const { mode } = state.getSnapshot();
    if (mode === 'working') return sql;
    if (mode === 'unreadable') throw new Error('Error code 26: file is not a database');
    if (mode === 'newerVersion') return VERSION_QUERY_PATTERN.test(sql) ? NEWER_VERSION_QUERY : sql;
    if (!WRITE_STATEMENT_PATTERN.test(sql)) return sql;
    throw new Error(
      mode === 'full' ? 'Error code 13: database or disk is full' : 'Error code 10: disk I/O error',
    );
  }

  return {
    state,
    wrapDatabase: (database) => ({
      execAsync: async (sql) => database.execAsync(applyError(sql)),
      runAsync: async (sql, parameters) => database.runAsync(applyError(sql), parameters),
      getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
        database.getAllAsync<Row>(applyError(sql), parameters),
      getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
        database.getFirstAsync<Row>(applyError(sql), parameters),
      closeAsync: () => database.closeAsync(),
    }),
  };
}
