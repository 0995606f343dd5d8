// What the shield needs from the preferences: language, colours and intention.
import { createSelector } from '@reduxjs/toolkit';

import { sanitizeIntention } from '../../lock/intention';
import type { PlanPresentation } from '../../lock/plan/plan';
import { createShieldAppearance } from '../../lock/plan/shieldAppearance';
import type { RootState } from '../createAppStore';
import { selectLockTranslator } from '../lock/lockSelectors';
import { selectColors, selectTranslator } from '../preferences/preferencesSlice';

export const selectShieldAppearance = createSelector(
  [selectTranslator, selectColors],
  createShieldAppearance,
);

export const selectPlanPresentation = createSelector(
  [
    selectLockTranslator,
    selectShieldAppearance,
    (state: RootState) => state.preferences.intention?.text ?? '',
  ],
  (translator, appearance, intention): PlanPresentation => ({
    translator,
    appearance,
    intention: sanitizeIntention(intention),
  }),
);
