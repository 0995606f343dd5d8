import { setImmediate as flushPromises } from 'node:timers/promises';

import { configureStore } from '@reduxjs/toolkit';

import { createSimulatedBilling } from '../../../dev/standIns/billing';
import { createSimulatedClock } from '../../../dev/standIns/clock';
import { createSimulatedLifecycle } from '../../../dev/standIns/lifecycle';
import type { Entitlement } from '../../services/billing';
import { entitlementSlice } from './entitlementSlice';
import {
  loadProducts,
  PURCHASE_TIMEOUT_MS,
  purchasePremium,
  QUERY_TIMEOUT_MS,
  RESTORE_TIMEOUT_MS,
  restorePremium,
  startEntitlementSync,
} from './entitlementThunks';

const FREE: Entitlement = { premium: false, expiresAt: null, status: 'none' };
const ACTIVE: Entitlement = { premium: true, expiresAt: Date.UTC(2026, 0, 1), status: 'active' };

/** The simulated app store starts with no subscription. */
function createFixture(cachedEntitlement: Entitlement) {
  const clock = createSimulatedClock({ epochMs: Date.UTC(2027, 0, 4), timeZone: 'UTC', speed: 0 });
  const services = {
    clock,
    billing: createSimulatedBilling(clock),
    lifecycle: createSimulatedLifecycle(),
  };
  const { dispatch, getState } = configureStore({
    reducer: { entitlement: entitlementSlice.reducer },
    preloadedState: { entitlement: cachedEntitlement },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  return { ...services, dispatch, getStatus: () => getState().entitlement.status };
}

describe('sync', () => {
  test('lapses a subscriber whom the store no longer lists', async () => {
    const { dispatch, getStatus } = createFixture(ACTIVE);
    dispatch(startEntitlementSync());
    await flushPromises();
    expect(getStatus()).toBe('lapsed');
  });

  test('does not lapse a user who never subscribed', async () => {
    const { dispatch, getStatus } = createFixture(FREE);
    dispatch(startEntitlementSync());
    await flushPromises();
    expect(getStatus()).toBe('none');
  });

  test('keeps premium past its cached expiry while the store is unreachable', async () => {
    const { billing, dispatch, getStatus } = createFixture(ACTIVE);
    billing.state.updateFields({ mode: 'failing' });
    dispatch(startEntitlementSync());
    await flushPromises();
    expect(getStatus()).toBe('active');
  });

  test('asks the store again on foreground', async () => {
    const { billing, lifecycle, dispatch, getStatus } = createFixture(FREE);
    billing.state.updateFields({ status: 'active', mode: 'failing' });
    dispatch(startEntitlementSync());
    lifecycle.setForeground(false);
    billing.state.updateFields({ mode: 'working' });
    lifecycle.setForeground(true);
    await flushPromises();
    expect(getStatus()).toBe('active');
  });

  test('ignores an answer that was requested before a purchase', async () => {
    const { billing, clock, dispatch, getStatus } = createFixture(FREE);
    billing.getEntitlement = () =>
      new Promise((resolve) => clock.startTimer(() => resolve(FREE), 1000));
    dispatch(startEntitlementSync());
    await dispatch(purchasePremium('monthly'));
    await clock.advanceTimeAsync(1000);
    await flushPromises();
    expect(getStatus()).toBe('active');
  });

  test('ignores store events after it is stopped', async () => {
    const { billing, dispatch, getStatus } = createFixture(FREE);
    const stopSync = dispatch(startEntitlementSync());
    await flushPromises();
    stopSync();
    billing.state.updateFields({ status: 'active' });
    expect(getStatus()).toBe('none');
  });
});

test.each([
  ['working', 'purchased', 'active'],
  ['pending', 'pending', 'none'],
  ['cancelled', 'cancelled', 'none'],
  ['failing', 'failed', 'none'],
] as const)(
  'a purchase in %s mode returns %s and leaves status %s',
  async (mode, expectedResult, expectedStatus) => {
    const { billing, dispatch, getStatus } = createFixture(FREE);
    billing.state.updateFields({ mode });
    expect(await dispatch(purchasePremium('monthly'))).toBe(expectedResult);
    expect(getStatus()).toBe(expectedStatus);
  },
);

test.each([FREE, ACTIVE])('a restore that finds nothing leaves status $status', async (cached) => {
  const { dispatch, getStatus } = createFixture(cached);
  expect(await dispatch(restorePremium())).toBe('notFound');
  expect(getStatus()).toBe(cached.status);
});

describe('a store that never answers', () => {
  const createPendingPromise = () => new Promise<never>(() => {});

  test('times out the product list', async () => {
    const { billing, clock, dispatch } = createFixture(FREE);
    billing.getProducts = createPendingPromise;
    const products = dispatch(loadProducts());
    clock.advanceTime(QUERY_TIMEOUT_MS);
    expect(await products).toBeNull();
  });

  test('times out a purchase', async () => {
    const { billing, clock, dispatch } = createFixture(FREE);
    billing.purchaseProduct = createPendingPromise;
    const result = dispatch(purchasePremium('monthly'));
    clock.advanceTime(PURCHASE_TIMEOUT_MS);
    expect(await result).toBe('timedOut');
  });

  test('times out a restore', async () => {
    const { billing, clock, dispatch } = createFixture(FREE);
    billing.restorePurchases = createPendingPromise;
    const result = dispatch(restorePremium());
    clock.advanceTime(RESTORE_TIMEOUT_MS);
    expect(await result).toBe('failed');
  });
});
