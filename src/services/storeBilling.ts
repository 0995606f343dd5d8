// The production Billing service: StoreKit and Google Play Billing through expo-iap.
import {
  ErrorCode,
  type ExpoPurchaseError,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, Entitlement, PurchaseOutcome } from './billing';
import { fetchPlans } from './storePlans';

const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

/** Runs before each request. `initConnection` reuses a live connection and replaces a dropped one. */
async function connectToStore(): Promise<void> {
  const isConnected = await initConnection();
  if (!isConnected) throw new Error('initConnection returned false.');
}

/** Google refunds a purchase that is not acknowledged within three days. */
async function finishPurchase(purchase: Purchase): Promise<void> {
  if (purchase.purchaseState !== 'purchased') return;
  await finishTransaction({ purchase, isConsumable: false });
}

/** Google Play sends no event for a purchase that completed while the app was closed. */
async function finishUnacknowledgedPurchases(): Promise<void> {
  for (const purchase of await getAvailablePurchases()) {
    const isUnacknowledged =
      'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
    if (isUnacknowledged) await finishPurchase(purchase);
  }
}

/**
 * Any listed subscription grants premium, including a plan that is no longer sold. `isActive` is
 * ignored because iOS reports false during a billing grace period.
 */
async function getEntitlement(): Promise<Entitlement> {
  await connectToStore();
  const [subscription] = await getActiveSubscriptions();
  if (!subscription) return { premium: false, expiresAt: null, status: 'none' };

  // A failed acknowledgement must not withhold premium. The next call retries it.
  await finishUnacknowledgedPurchases().catch(() => undefined);
  const expiresAt =
    subscription.renewalInfoIOS?.gracePeriodExpirationDate ??
    subscription.expirationDateIOS ??
    null;
  return { premium: true, expiresAt, status: 'active' };
}

/**
 * Settles on the first result from either channel. Android reports errors only as events, and iOS
 * sends no event for a transaction that it has delivered before.
 */
function requestSubscription(sku: string, offerToken: string | null): Promise<Purchase> {
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const eventSubscriptions: { remove: () => void }[] = [];

  return new Promise<Purchase>((resolve, reject) => {
    const receivePurchase = (purchase: Purchase | null) => {
      if (purchase?.productId === sku) resolve(purchase);
    };
    eventSubscriptions.push(
      purchaseUpdatedListener(receivePurchase),
      purchaseErrorListener(reject),
    );
    requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    }).then((result) => [result].flat().forEach(receivePurchase), reject);
  }).finally(() => eventSubscriptions.forEach((subscription) => subscription.remove()));
}

async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
  await connectToStore();
  const [plan] = await fetchPlans([productId]);
  if (!plan) throw new Error(`The store has no subscription with productId "${productId}".`);

  try {
    const purchase = await requestSubscription(productId, plan.offerToken);
    return purchase.purchaseState === 'purchased' ? 'purchased' : 'pending';
  } catch (error) {
    const { code } = error as ExpoPurchaseError;
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
    if (code === ErrorCode.AlreadyOwned && (await getEntitlement()).premium) return 'purchased';
    throw error;
  }
}

function addChangeListener(listener: (entitlement: Entitlement) => void): () => void {
  const subscription = purchaseUpdatedListener(async (purchase) => {
    // After a failure the store redelivers the purchase, and the next foreground reads it.
    await finishPurchase(purchase).catch(() => undefined);
    const entitlement = await getEntitlement().catch(() => null);
    // The subscription list can lag behind a purchase event, so an event never lapses a user.
    if (entitlement?.premium) listener(entitlement);
  });
  return () => subscription.remove();
}

/** Returns undefined when `productIdList`, a comma-separated setting, names no product. */
export function createStoreBilling(productIdList: string | undefined): Billing | undefined {
  const productIds = (productIdList ?? '')
    .split(',')
    .map((productId) => productId.trim())
    .filter((productId) => productId !== '');
  if (productIds.length === 0) return undefined;

  return {
    managementUrl: Platform.OS === 'ios' ? APP_STORE_MANAGEMENT_URL : GOOGLE_PLAY_MANAGEMENT_URL,
    getEntitlement,
    purchaseProduct,
    addChangeListener,
    async getProducts() {
      await connectToStore();
      const plans = await fetchPlans(productIds);
      return plans.map((plan) => plan.product);
    },
    async restorePurchases() {
      await connectToStore();
      await restorePurchases();
      return getEntitlement();
    },
  };
}
