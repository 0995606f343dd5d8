// Stands in for expo-iap's native module, so that tests run the library's real JavaScript.
import { EventEmitter } from 'node:events';

import type { ActiveSubscription, ErrorCode, ProductSubscription, Purchase } from 'expo-iap';

const emitter = new EventEmitter();

function createMethods() {
  return {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async (): Promise<ProductSubscription[]> => []),
    requestPurchase: jest.fn(async (): Promise<Purchase | Purchase[]> => []),
    getActiveSubscriptions: jest.fn(async (): Promise<ActiveSubscription[]> => []),
    getAvailableItems: jest.fn(async (): Promise<Purchase[]> => []),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(async () => ({ responseCode: 0 })),
    syncIOS: jest.fn(async () => true),
  };
}

export const iapNativeModule = {
  ...createMethods(),
  addListener(eventName: string, listener: (payload: unknown) => void) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
};

export function resetIapNativeModule(): void {
  emitter.removeAllListeners();
  Object.assign(iapNativeModule, createMethods());
}

export function hasEventListeners(): boolean {
  return emitter.eventNames().length > 0;
}

export function emitPurchase(purchase: Purchase): void {
  emitter.emit('purchase-updated', purchase);
}

/** On Android the request resolves to an empty list and the error arrives as an event. */
export function failGooglePurchase(code: ErrorCode): void {
  iapNativeModule.requestPurchase.mockImplementation(async () => {
    setImmediate(() => emitter.emit('purchase-error', { code, message: code }));
    return [];
  });
}

/** On iOS the request rejects, with the error serialized in the exception's message. */
export function failApplePurchase(code: ErrorCode): void {
  const message = `OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`;
  iapNativeModule.requestPurchase.mockRejectedValue(new Error(message));
}
