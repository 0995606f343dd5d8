// A selector creator for small views that are recomputed on every tick.
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { dequal } from 'dequal';

import type { RootState } from './createAppStore';

/** Returns the previous result while its content is equal, so that a tick redraws nothing else. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: dequal },
}).withTypes<RootState>();
