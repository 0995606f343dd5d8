// The interface to the app store's subscription billing.

export interface Entitlement {
  premium: boolean;
  /** Epoch milliseconds, or null where the store reports no expiry. */
  expiresAt: number | null;
  status: 'none' | 'active' | 'lapsed';
}

export interface Product {
  id: string;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  /** The store's page on which a subscriber changes or cancels the subscription. */
  readonly managementUrl: string;
  getEntitlement(): Promise<Entitlement>;
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<Entitlement>;
  /** Returns a function that removes `listener`. */
  addChangeListener(listener: (entitlement: Entitlement) => void): () => void;
}
