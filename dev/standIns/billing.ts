// An app store whose entitlement and failures are set by switches.
import { millisecondsInDay } from 'date-fns/constants';

import type { Billing, Entitlement, Product } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import { waitForDelay } from './clock';
import { addFieldListener, createObservableState, type ObservableState } from './observableState';

interface BillingState {
  /** A change notifies the app's listeners. */
  status: Entitlement['status'];
  /** `slow` and `failing` affect every call; `pending` and `cancelled` are purchase outcomes. */
  mode: 'working' | 'slow' | 'failing' | 'pending' | 'cancelled';
  /** Whether `restorePurchases` finds a subscription bought on another device. */
  hasRestorablePurchase: boolean;
}

export interface SimulatedBilling extends Billing {
  state: ObservableState<BillingState>;
}

export const INITIAL_BILLING_STATE: BillingState = {
  status: 'none',
  mode: 'working',
  hasRestorablePurchase: false,
};

const SLOW_RESPONSE_MS = 8000;
const SUBSCRIPTION_PERIOD_MS = 30 * millisecondsInDay;

const PRODUCTS: Product[] = [
  { id: 'test.premium.monthly', displayPrice: '$2.99', period: { unit: 'month', count: 1 } },
  { id: 'test.premium.yearly', displayPrice: '$19.99', period: { unit: 'year', count: 1 } },
];

export function createSimulatedBilling(clock: Clock): SimulatedBilling {
  const state = createObservableState(INITIAL_BILLING_STATE);

  function createEntitlement(): Entitlement {
    const { status } = state.getSnapshot();
    const expiresAt = {
      none: null,
      active: clock.getEpochMs() + SUBSCRIPTION_PERIOD_MS,
      lapsed: clock.getEpochMs() - millisecondsInDay,
    }[status];
    return { premium: status === 'active', expiresAt, status };
  }

  async function waitForStore(): Promise<void> {
    const { mode } = state.getSnapshot();
    if (mode === 'failing') throw new Error('The simulated store is unreachable.');
    if (mode === 'slow') await waitForDelay(clock, SLOW_RESPONSE_MS);
  }

  return {
    state,
    managementUrl: 'https://example.com/subscriptions',
    getEntitlement: () => waitForStore().then(createEntitlement),
    getProducts: () => waitForStore().then(() => PRODUCTS),
    async purchaseProduct() {
      await waitForStore();
      const { mode } = state.getSnapshot();
      if (mode === 'pending' || mode === 'cancelled') return mode;
      state.updateFields({ status: 'active' });
      return 'purchased';
    },
    async restorePurchases() {
      await waitForStore();
      if (state.getSnapshot().hasRestorablePurchase) state.updateFields({ status: 'active' });
      return createEntitlement();
    },
    addChangeListener: (listener) =>
      addFieldListener(state, 'status', () => listener(createEntitlement())),
  };
}
