// A selector creator for small views that are recomputed on every tick.
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from './createAppStore';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares plain objects, arrays and primitives. */
function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isObject(first) || !isObject(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isDeepEqual(first[key], second[key]))
  );
}

/** Returns the previous result while its content is equal, so that a tick redraws nothing else. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isDeepEqual },
}).withTypes<RootState>();
