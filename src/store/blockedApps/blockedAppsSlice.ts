// The unfinished steps of granting the permission and picking apps. The list itself is lock data.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionFailure } from '../../services/shield';
import type { AppPick } from './appPick';

interface BlockedAppsState {
  /** Why the last permission request failed. Null if it reached the user. */
  permissionFailure: PermissionFailure | null;
  /** A pick over the free limit, which waits for a subscription or for the user to reduce it. */
  pendingPick: AppPick | null;
  /** True from completing a pending pick with only its categories until the user has been told. */
  hasOmittedApps: boolean;
}

const initialState: BlockedAppsState = {
  permissionFailure: null,
  pendingPick: null,
  hasOmittedApps: false,
};

export const blockedAppsSlice = createSlice({
  name: 'blockedApps',
  initialState,
  reducers: {
    setPermissionFailure(state, action: PayloadAction<PermissionFailure | null>) {
      state.permissionFailure = action.payload;
    },
    setPendingPick(state, action: PayloadAction<AppPick | null>) {
      state.pendingPick = action.payload;
    },
    setHasOmittedApps(state, action: PayloadAction<boolean>) {
      state.hasOmittedApps = action.payload;
    },
  },
  selectors: {
    selectPermissionFailure: (state) => state.permissionFailure,
    selectPendingPick: (state) => state.pendingPick,
    selectHasOmittedApps: (state) => state.hasOmittedApps,
  },
});

export const { setPermissionFailure, setPendingPick, setHasOmittedApps } = blockedAppsSlice.actions;
export const { selectPermissionFailure, selectPendingPick, selectHasOmittedApps } =
  blockedAppsSlice.selectors;
