// The app store behind expo-iap's native module. A test answers its purchase sheet, as late as it likes.
import { randomUUID } from 'node:crypto';

import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';

import {
  ACTIVE_SUBSCRIPTION,
  APPLE_PRODUCT,
  APPLE_PURCHASE,
  GOOGLE_PRODUCT,
  GOOGLE_PURCHASE,
} from './iapFixtures';
import {
  createAppleError,
  emitPurchase,
  emitPurchaseError,
  iapNativeModule,
} from './iapNativeModule';

/** Puts one plan on sale in the store of the current platform. */
export function createIapStore() {
  const isApple = Platform.OS === 'ios';
  let settleRequest: { resolve: (result: unknown) => void; reject: (error: Error) => void };

  iapNativeModule.fetchProducts.mockResolvedValue([isApple ? APPLE_PRODUCT : GOOGLE_PRODUCT]);
  iapNativeModule.requestPurchase.mockImplementation(
    () => new Promise((resolve, reject) => (settleRequest = { resolve, reject })),
  );

  function setSubscribed(isSubscribed: boolean): void {
    iapNativeModule.getActiveSubscriptions.mockResolvedValue(
      isSubscribed ? [ACTIVE_SUBSCRIPTION] : [],
    );
  }

  function failPurchase(code: ErrorCode): void {
    emitPurchaseError(code);
    if (isApple) settleRequest.reject(createAppleError(code));
    else settleRequest.resolve([]);
  }

  function deliverPurchase(fields): void {
    // On iOS, expo-iap drops the event of a transaction id that it has seen in an earlier test.
    const id = randomUUID();
    const purchase = { ...fields, id, transactionId: id };
    emitPurchase(purchase);
    settleRequest.resolve(isApple ? purchase : [purchase]);
  }

  return {
    setSubscribed,
    failPurchase,
    completePurchase(): void {
      setSubscribed(true);
      deliverPurchase(isApple ? APPLE_PURCHASE : GOOGLE_PURCHASE);
    },
    /** Ask to Buy on the App Store, or a slow payment method on Google Play. */
    deferPurchase(): void {
      if (isApple) failPurchase(ErrorCode.DeferredPayment);
      else deliverPurchase({ ...GOOGLE_PURCHASE, purchaseState: 'pending' });
    },
    isPurchaseFinished(): boolean {
      const { finishTransaction, acknowledgePurchaseAndroid } = iapNativeModule;
      return (isApple ? finishTransaction : acknowledgePurchaseAndroid).mock.calls.length > 0;
    },
  };
}
