// The suggested calculation that awaits the user's choice.
import { createSelector } from '@reduxjs/toolkit';

import { getSuggestedCalculation } from '../../prayer/methods';
import type { MethodChoice } from '../../prayer/types';
import type { RootState } from '../createAppStore';

/** Null once the user has chosen, and where the country suggests nothing different. */
export const selectPendingSuggestion = createSelector(
  [(state: RootState) => state.preferences],
  ({ location, calculation, isSuggestionPending }): MethodChoice | null => {
    if (!isSuggestionPending || !location) return null;

    const suggestion = getSuggestedCalculation(location.countryCode);
    const isInUse =
      suggestion.method === calculation.method && suggestion.asrSchool === calculation.asrSchool;
    return isInUse ? null : suggestion;
  },
);
