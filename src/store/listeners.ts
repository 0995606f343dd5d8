// Redux Toolkit's listener middleware, typed for this store.
import { addListener, type AnyListenerPredicate } from '@reduxjs/toolkit';

import type { AppDispatch, RootState } from './createAppStore';

export const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Matches each action that changes the result of any of `selectors`. */
export function matchChange(
  ...selectors: ((state: RootState) => unknown)[]
): AnyListenerPredicate<RootState> {
  return (_action, state, previousState) =>
    selectors.some((selector) => selector(previousState) !== selector(state));
}
