// Connects the entitlement to the Billing service. A failure or a timeout keeps the cached value.
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Billing, Entitlement, Product, PurchaseOutcome } from '../../services/billing';
import type { Services } from '../../services/services';
import { callWithTimeout } from '../../services/timeout';
import { receiveEntitlement, selectIsPremium } from './entitlementSlice';

export const QUERY_TIMEOUT_MS = 20_000;
/** A restore can show the system's sign-in prompt. */
export const RESTORE_TIMEOUT_MS = 120_000;
/** A purchase can include adding a payment method. A later result reaches the change listener. */
export const PURCHASE_TIMEOUT_MS = 300_000;

type BillingServices = Pick<Services, 'billing' | 'clock' | 'lifecycle'>;
type BillingThunk<Result> = ThunkAction<
  Result,
  { entitlement: Entitlement },
  BillingServices,
  UnknownAction
>;

/** After `timedOut` the purchase can still complete. */
export type PurchaseResult = PurchaseOutcome | 'failed' | 'timedOut';
export type RestoreResult = 'restored' | 'notFound' | 'failed';

/** Resolves to null when billing is absent, `sendRequest` rejects or `timeoutMs` elapses. */
function callBilling<Result>(
  { billing, clock }: BillingServices,
  timeoutMs: number,
  sendRequest: (billing: Billing) => Promise<Result>,
): Promise<Result | null> {
  if (!billing) return Promise.resolve(null);
  return callWithTimeout(clock, timeoutMs, () => sendRequest(billing));
}

function refreshEntitlement(): BillingThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const entitlementBefore = getState().entitlement;
    const entitlement = await callBilling(services, QUERY_TIMEOUT_MS, (billing) =>
      billing.getEntitlement(),
    );
    // A purchase that completed during the request is newer than this answer.
    const isStale = getState().entitlement !== entitlementBefore;
    if (entitlement && !isStale) dispatch(receiveEntitlement(entitlement));
  };
}

/**
 * Refreshes the entitlement now, on each foreground and on each store event. Dispatch it after the
 * cache has been rehydrated. Returns a function that stops it.
 */
export function startEntitlementSync(): BillingThunk<() => void> {
  return (dispatch, _getState, { billing, lifecycle }) => {
    const removeBillingListener = billing?.addChangeListener((entitlement) =>
      dispatch(receiveEntitlement(entitlement)),
    );
    const removeLifecycleListener = lifecycle.addChangeListener((isForeground) => {
      if (isForeground) void dispatch(refreshEntitlement());
    });
    void dispatch(refreshEntitlement());

    return () => {
      removeBillingListener?.();
      removeLifecycleListener();
    };
  };
}

/** Resolves to null when the store gives no answer. */
export function loadProducts(): BillingThunk<Promise<Product[] | null>> {
  return (_dispatch, _getState, services) =>
    callBilling(services, QUERY_TIMEOUT_MS, (billing) => billing.getProducts());
}

export function purchasePremium(productId: string): BillingThunk<Promise<PurchaseResult>> {
  return async (dispatch, getState, services) => {
    const outcome = await callBilling(services, PURCHASE_TIMEOUT_MS, (billing) =>
      billing.purchaseProduct(productId).catch(() => 'failed' as const),
    );
    if (outcome === 'purchased' && !selectIsPremium(getState())) {
      // The user has paid, so premium does not wait for a second request, which can fail.
      dispatch(receiveEntitlement({ premium: true, expiresAt: null, status: 'active' }));
    }
    return outcome ?? 'timedOut';
  };
}

export function restorePremium(): BillingThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, services) => {
    const entitlement = await callBilling(services, RESTORE_TIMEOUT_MS, (billing) =>
      billing.restorePurchases(),
    );
    if (!entitlement) return 'failed';
    if (!entitlement.premium) return 'notFound';
    dispatch(receiveEntitlement(entitlement));
    return 'restored';
  };
}
