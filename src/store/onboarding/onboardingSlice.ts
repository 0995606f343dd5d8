// The progress through onboarding, persisted in AsyncStorage so that it survives a kill.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { SliceFormat } from '../../storage/sliceFormat';

export const ONBOARDING_STEPS = [
  'welcome',
  'place',
  'method',
  'permission',
  'apps',
  'prayers',
  'reminders',
  'intention',
] as const;

interface OnboardingState {
  /** The step on screen. */
  step: (typeof ONBOARDING_STEPS)[number];
  /** The unsaved intention as typed. Null until the user types. */
  intentionInput: string | null;
}

export const ONBOARDING_FORMAT: SliceFormat<OnboardingState> = {
  fieldSchemas: { step: v.picklist(ONBOARDING_STEPS), intentionInput: v.nullable(v.string()) },
};

const initialState: OnboardingState = { step: 'welcome', intentionInput: null };

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    updateOnboarding(state, action: PayloadAction<Partial<OnboardingState>>) {
      Object.assign(state, action.payload);
    },
    resetOnboarding: () => initialState,
  },
});

export const { updateOnboarding, resetOnboarding } = onboardingSlice.actions;
