// Changes to the list of blocked apps that the user does not start.
import { replaceTokens } from '../../lock/apps';
import type { AppStore, AppThunk } from '../createAppStore';
import { selectIsPremium } from '../entitlement/entitlementSlice';
import { addAppListener, matchChange } from '../listeners';
import { selectLockData } from '../lock/lockSelectors';
import { runTick } from '../lock/tick';
import type { StoreScope } from '../storeScope';
import { completePendingPick } from './blockedAppThunks';

/** Stores the tokens that iOS has reissued. The next foreground repeats a failed refresh. */
function refreshTokens(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { shield }) => {
    const tokens = selectLockData(getState())?.apps.map(({ token }) => token) ?? [];
    const currentTokens = await shield.refreshTokens?.(tokens).catch(() => undefined);
    if (!currentTokens) return;
    dispatch(runTick({ editData: (data) => replaceTokens(data, tokens, currentTokens) }));
  };
}

export function startBlockedAppsListener(store: AppStore, scope: StoreScope): void {
  store.dispatch(
    addAppListener({
      predicate: matchChange(selectIsPremium),
      effect: () => store.dispatch(completePendingPick()),
    }),
  );
  store.dispatch(
    addAppListener({
      predicate: matchChange((state) => selectLockData(state) !== null),
      effect: () => store.dispatch(refreshTokens()),
    }),
  );
  scope.services.lifecycle.addChangeListener((isForeground) => {
    if (isForeground) void store.dispatch(refreshTokens());
  });
}
