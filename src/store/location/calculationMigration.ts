// Migrates the stored calculation from format 1, in which three methods had no safety margins.
import type { PersistedState } from 'redux-persist';
import * as v from 'valibot';

import { MAX_ADJUSTMENT_MINUTES } from '../../prayer/adjustments';
import { CALCULATION_SCHEMA } from '../../prayer/schemas';
import { type Calculation, type MethodId, PRAYERS } from '../../prayer/types';

const ADDED_MARGIN_MINUTES: Partial<Record<MethodId, Calculation['adjustmentMinutes']>> = {
  Algeria: { dhuhr: 1, asr: 1, maghrib: 4, isha: 1 },
  France: { dhuhr: 5, maghrib: 3 },
  Tunisia: { dhuhr: 7, maghrib: 2 },
};

/** Subtracts each new margin from its adjustment, so a time matched to a mosque does not move. */
export function migrateCalculation(state: PersistedState): PersistedState {
  if (!v.is(v.object({ calculation: CALCULATION_SCHEMA }), state)) return state;
  const { calculation } = state;
  const marginMinutes = ADDED_MARGIN_MINUTES[calculation.method];
  if (!marginMinutes || !calculation.adjustmentMinutes) return state;

  const adjustmentMinutes = { ...calculation.adjustmentMinutes };
  for (const prayer of PRAYERS) {
    const storedMinutes = adjustmentMinutes[prayer];
    if (!storedMinutes) continue;
    const minutes = storedMinutes - (marginMinutes[prayer] ?? 0);
    adjustmentMinutes[prayer] = Math.max(minutes, -MAX_ADJUSTMENT_MINUTES);
  }
  const migratedState = { ...state, calculation: { ...calculation, adjustmentMinutes } };
  return migratedState;
}
