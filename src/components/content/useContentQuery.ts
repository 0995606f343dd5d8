// Runs a query on the bundled content and reports its state.
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { type ContentQuery, getQueryEntry, type QueryState } from '../../quran/queryCache';
import { useServices } from '../../services/ServicesContext';

interface ContentQueryResult<Data> extends QueryState<Data> {
  isLoading: boolean;
  retryQuery: () => void;
}

/** Calls `query(database, ...args)`. A cached result is returned in the first render. */
export function useContentQuery<Args extends unknown[], Data>(
  query: ContentQuery<Args, Data>,
  ...args: Args
): ContentQueryResult<Data> {
  const { getContentDatabase } = useServices();
  const entry = getQueryEntry(query, args);
  const { data, hasFailed } = useSyncExternalStore(entry.addListener, entry.getState);

  const startQuery = useCallback(() => {
    void entry.loadData(getContentDatabase);
  }, [entry, getContentDatabase]);
  useEffect(startQuery, [startQuery]);

  return { data, hasFailed, isLoading: data === undefined && !hasFailed, retryQuery: startQuery };
}
