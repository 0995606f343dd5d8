// Stands in for expo-iap's native module, so that tests run the library's real JavaScript.
import { EventEmitter } from 'node:events';

import type { ErrorCode, Purchase } from 'expo-iap';

const emitter = new EventEmitter();

const DEFAULT_RESULTS = {
  initConnection: true,
  fetchProducts: [],
  requestPurchase: [],
  getActiveSubscriptions: [],
  getAvailableItems: [],
  finishTransaction: true,
  acknowledgePurchaseAndroid: { responseCode: 0 },
  syncIOS: true,
};

/** jest-expo copies a native module's methods on first use, so each mock is reset, never replaced. */
export const iapNativeModule = {
  ...Object.fromEntries(Object.keys(DEFAULT_RESULTS).map((methodName) => [methodName, jest.fn()])),
  addListener(eventName: string, listener: (payload: unknown) => void) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
};

export function resetIapNativeModule(): void {
  emitter.removeAllListeners();
  for (const [methodName, result] of Object.entries(DEFAULT_RESULTS)) {
    iapNativeModule[methodName].mockReset().mockResolvedValue(result);
  }
}

export function hasEventListeners(): boolean {
  return emitter.eventNames().length > 0;
}

export function emitPurchase(purchase: Purchase): void {
  emitter.emit('purchase-updated', purchase);
}

export function emitPurchaseError(code: ErrorCode): void {
  emitter.emit('purchase-error', { code, message: code });
}

/** On Android the request resolves to an empty list and the error arrives as an event. */
export function failGooglePurchase(code: ErrorCode): void {
  iapNativeModule.requestPurchase.mockImplementation(async () => {
    setImmediate(() => emitPurchaseError(code));
    return [];
  });
}

/** On iOS the error is serialized in the exception's message. */
export function createAppleError(code: ErrorCode): Error {
  return new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`);
}

/** On iOS the request rejects. */
export function failApplePurchase(code: ErrorCode): void {
  iapNativeModule.requestPurchase.mockRejectedValue(createAppleError(code));
}
