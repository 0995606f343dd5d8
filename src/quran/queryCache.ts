// A bounded cache of content query results. The content is read-only, so no result goes stale.
import type { Database } from '../sqlite/database';

const MAX_ENTRIES_PER_QUERY = 24;

/** A module-level function whose arguments are JSON-serialisable. */
export type ContentQuery<Args extends unknown[], Data> = (
  database: Database,
  ...args: Args
) => Promise<Data>;

export interface QueryState<Data> {
  /** Undefined while loading and after a failure. */
  data: Data | undefined;
  hasFailed: boolean;
}

export interface QueryEntry<Data> {
  getState: () => QueryState<Data>;
  addListener: (listener: () => void) => () => void;
  hasListeners: () => boolean;
  /** Runs the query unless it is running or has succeeded. Never rejects. */
  loadData: (getDatabase: () => Promise<Database>) => Promise<void>;
}

const entriesByQuery = new WeakMap<object, Map<string, QueryEntry<unknown>>>();

function createEntry<Data>(runQuery: (database: Database) => Promise<Data>): QueryEntry<Data> {
  const listeners = new Set<() => void>();
  let state: QueryState<Data> = { data: undefined, hasFailed: false };
  let hasStarted = false;

  function setState(nextState: QueryState<Data>): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    hasListeners: () => listeners.size > 0,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async loadData(getDatabase) {
      if (hasStarted) return;
      hasStarted = true;
      if (state.hasFailed) setState({ data: undefined, hasFailed: false });
      try {
        setState({ data: await runQuery(await getDatabase()), hasFailed: false });
      } catch {
        hasStarted = false;
        setState({ data: undefined, hasFailed: true });
      }
    },
  };
}

/** Evicts the oldest entries that no component is showing. */
function evictEntries(entries: Map<string, QueryEntry<unknown>>): void {
  for (const [key, entry] of entries) {
    if (entries.size < MAX_ENTRIES_PER_QUERY) return;
    if (!entry.hasListeners()) entries.delete(key);
  }
}

/** Returns the same entry for the same `query` and equal `args` until it is evicted. */
export function getQueryEntry<Args extends unknown[], Data>(
  query: ContentQuery<Args, Data>,
  args: Args,
): QueryEntry<Data> {
  const entries = entriesByQuery.get(query) ?? new Map<string, QueryEntry<unknown>>();
  entriesByQuery.set(query, entries);

  const key = JSON.stringify(args);
  if (!entries.has(key)) {
    evictEntries(entries);
    entries.set(
      key,
      createEntry((database) => query(database, ...args)),
    );
  }
  return entries.get(key) as QueryEntry<Data>;
}
