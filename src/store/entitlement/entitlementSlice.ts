// The premium entitlement: cached in AsyncStorage, and changed only by an answer from the app store.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { Entitlement } from '../../services/billing';
import type { SliceFormat } from '../../storage/sliceFormat';

export const ENTITLEMENT_FORMAT: SliceFormat<Entitlement> = {
  fieldSchemas: {
    premium: v.boolean(),
    expiresAt: v.nullable(v.number()),
    status: v.picklist(['none', 'active', 'lapsed']),
  },
};

const initialState: Entitlement = { premium: false, expiresAt: null, status: 'none' };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /** Applies a successful store answer. A former subscriber whom it omits becomes lapsed. */
    receiveEntitlement(state, { payload }: PayloadAction<Entitlement>) {
      const hasSubscribed = state.status !== 'none' || payload.status !== 'none';
      const inactiveStatus = hasSubscribed ? 'lapsed' : 'none';
      state.premium = payload.premium;
      state.expiresAt = payload.expiresAt;
      state.status = payload.premium ? 'active' : inactiveStatus;
    },
  },
  selectors: {
    /** Ignores `expiresAt`: a subscription can renew while the device is offline. */
    selectIsPremium: (state) => state.premium,
  },
});

export const { receiveEntitlement } = entitlementSlice.actions;
export const { selectIsPremium } = entitlementSlice.selectors;
