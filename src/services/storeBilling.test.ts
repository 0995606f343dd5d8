import { setImmediate as flushPromises } from 'node:timers/promises';

import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';

import {
  ACTIVE_SUBSCRIPTION,
  APPLE_PRODUCT,
  APPLE_PURCHASE,
  GOOGLE_PRODUCT,
  GOOGLE_PURCHASE,
  PRODUCT_ID,
} from '../../test/support/iapFixtures';
import {
  emitPurchase,
  failApplePurchase,
  failGooglePurchase,
  hasEventListeners,
  iapNativeModule as nativeModule,
  resetIapNativeModule,
} from '../../test/support/iapNativeModule';
import { createStoreBilling } from './storeBilling';

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const { iapNativeModule } = jest.requireActual('../../test/support/iapNativeModule');
  return {
    ...core,
    requireNativeModule: (name: string) =>
      name === 'ExpoIap' ? iapNativeModule : core.requireNativeModule(name),
  };
});

const billing = createStoreBilling(` ${PRODUCT_ID}, premium.retired,`)!;

beforeEach(resetIapNativeModule);

test.each([undefined, '', ' , '])('billing is absent when the product ids are %p', (setting) => {
  expect(createStoreBilling(setting)).toBeUndefined();
});

describe.each([
  ['ios', APPLE_PRODUCT, APPLE_PURCHASE, failApplePurchase],
  ['android', GOOGLE_PRODUCT, GOOGLE_PURCHASE, failGooglePurchase],
] as const)('on %s', (platform, product, purchase, failPurchase) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    nativeModule.fetchProducts.mockResolvedValue([product]);
  });

  test('lists the recurring price and period of the products on sale', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: PRODUCT_ID, displayPrice: '6,99 €', period: { unit: 'month', count: 3 } },
    ]);
  });

  test('reports a completed purchase', async () => {
    nativeModule.requestPurchase.mockResolvedValue(platform === 'ios' ? purchase : [purchase]);
    expect(await billing.purchaseProduct(PRODUCT_ID)).toBe('purchased');
  });

  test('a cancelled purchase is not an error', async () => {
    failPurchase(ErrorCode.UserCancelled);
    expect(await billing.purchaseProduct(PRODUCT_ID)).toBe('cancelled');
  });

  test('a settled purchase request leaves no event listener', async () => {
    failPurchase(ErrorCode.UserCancelled);
    await billing.purchaseProduct(PRODUCT_ID);
    expect(hasEventListeners()).toBe(false);
  });

  test('an already owned subscription counts as purchased', async () => {
    failPurchase(ErrorCode.AlreadyOwned);
    nativeModule.getActiveSubscriptions.mockResolvedValue([ACTIVE_SUBSCRIPTION]);
    expect(await billing.purchaseProduct(PRODUCT_ID)).toBe('purchased');
  });

  test('an already owned subscription that is not active rejects', async () => {
    failPurchase(ErrorCode.AlreadyOwned);
    await expect(billing.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({
      code: ErrorCode.AlreadyOwned,
    });
  });

  test('a network error rejects the purchase', async () => {
    failPurchase(ErrorCode.NetworkError);
    await expect(billing.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({
      code: ErrorCode.NetworkError,
    });
  });

  test('an unreachable store rejects instead of reporting no subscription', async () => {
    nativeModule.initConnection.mockResolvedValue(false);
    await expect(billing.getEntitlement()).rejects.toThrow('initConnection');
  });

  test('a restore that finds nothing reports no premium', async () => {
    expect(await billing.restorePurchases()).toMatchObject({ premium: false });
  });

  test('a restore finds an active subscription', async () => {
    nativeModule.getActiveSubscriptions.mockResolvedValue([ACTIVE_SUBSCRIPTION]);
    expect(await billing.restorePurchases()).toMatchObject({ premium: true });
  });
});

describe('App Store', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    nativeModule.fetchProducts.mockResolvedValue([APPLE_PRODUCT]);
  });

  test('a deferred payment is pending', async () => {
    failApplePurchase(ErrorCode.DeferredPayment);
    expect(await billing.purchaseProduct(PRODUCT_ID)).toBe('pending');
  });

  test('a subscription in its grace period keeps premium', async () => {
    const expiresAt = Date.UTC(2027, 3, 17);
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: expiresAt };
    nativeModule.getActiveSubscriptions.mockResolvedValue([
      { ...ACTIVE_SUBSCRIPTION, isActive: false, renewalInfoIOS },
    ]);
    expect(await billing.getEntitlement()).toEqual({ premium: true, expiresAt, status: 'active' });
  });

  test('finishes a transaction that arrives as an event', async () => {
    billing.addChangeListener(jest.fn());
    emitPurchase(APPLE_PURCHASE);
    await flushPromises();
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(APPLE_PURCHASE, false);
  });
});

describe('Google Play', () => {
  const pendingPurchase = { ...GOOGLE_PURCHASE, purchaseState: 'pending' } as const;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativeModule.fetchProducts.mockResolvedValue([GOOGLE_PRODUCT]);
  });

  test('purchases the base plan, whose price is the one shown', async () => {
    nativeModule.requestPurchase.mockResolvedValue([GOOGLE_PURCHASE]);
    await billing.purchaseProduct(PRODUCT_ID);
    expect(nativeModule.requestPurchase).toHaveBeenCalledWith(
      expect.objectContaining({
        subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base-token' }],
      }),
    );
  });

  test('reports a pending purchase', async () => {
    nativeModule.requestPurchase.mockResolvedValue([pendingPurchase]);
    expect(await billing.purchaseProduct(PRODUCT_ID)).toBe('pending');
  });

  test('does not acknowledge a pending purchase', async () => {
    billing.addChangeListener(jest.fn());
    emitPurchase(pendingPurchase);
    await flushPromises();
    expect(nativeModule.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });

  test('acknowledges a purchase that completed while the app was closed', async () => {
    nativeModule.getActiveSubscriptions.mockResolvedValue([ACTIVE_SUBSCRIPTION]);
    nativeModule.getAvailableItems.mockResolvedValue([GOOGLE_PURCHASE]);
    await billing.getEntitlement();
    expect(nativeModule.acknowledgePurchaseAndroid).toHaveBeenCalledWith('purchase-token');
  });

  test('a purchase event grants premium even when its acknowledgement fails', async () => {
    const listener = jest.fn();
    nativeModule.getActiveSubscriptions.mockResolvedValue([ACTIVE_SUBSCRIPTION]);
    nativeModule.acknowledgePurchaseAndroid.mockRejectedValue(new Error('Service unavailable'));
    billing.addChangeListener(listener);
    emitPurchase(GOOGLE_PURCHASE);
    await flushPromises();
    expect(listener).toHaveBeenCalledWith({ premium: true, expiresAt: null, status: 'active' });
  });

  test('a purchase event never reports a lapse', async () => {
    const listener = jest.fn();
    billing.addChangeListener(listener);
    emitPurchase(GOOGLE_PURCHASE);
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
