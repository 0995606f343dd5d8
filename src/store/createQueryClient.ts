// The cache of asynchronous reads: bundled content, stored history, saved audio and store plans.
import { notifyManager, QueryClient } from '@tanstack/react-query';

/** Bounds the memory of pages and ayahs that are no longer on screen. */
const GARBAGE_COLLECTION_DELAY_MS = 60_000;

// The default scheduler is a timer, which delays each result by a frame on a phone.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses a query while the device is offline, a local one too.
        networkMode: 'always',
        // Bundled content never changes. A query on anything else sets its own `staleTime`.
        staleTime: Infinity,
        gcTime: GARBAGE_COLLECTION_DELAY_MS,
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
