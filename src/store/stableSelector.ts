// A selector creator for small views that are recomputed on every tick.
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from './createAppStore';

/** Returns the previous result while its content is equal, so that a tick redraws nothing else. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {
    resultEqualityCheck: (first, second) => JSON.stringify(first) === JSON.stringify(second),
  },
}).withTypes<RootState>();
