// Store records, typed by expo-iap, in the shapes that its native modules produce.
import type {
  ActiveSubscription,
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';

export const PRODUCT_ID = 'premium.quarterly';

const PRODUCT_FIELDS = {
  id: PRODUCT_ID,
  type: 'subs',
  title: 'Premium',
  description: 'Unlimited apps and custom rules',
  currency: 'EUR',
} as const;

export const APPLE_PRODUCT: ProductSubscriptionIOS = {
  ...PRODUCT_FIELDS,
  platform: 'ios',
  displayPrice: '6,99 €',
  displayNameIOS: 'Premium',
  introductoryPricePaymentModeIOS: 'empty',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
  typeIOS: 'auto-renewable-subscription',
  subscriptionPeriodNumberIOS: '3',
  subscriptionPeriodUnitIOS: 'month',
};

const RECURRING_PHASE: PricingPhaseAndroid = {
  billingCycleCount: 0,
  billingPeriod: 'P3M',
  formattedPrice: '6,99 €',
  priceAmountMicros: '6990000',
  priceCurrencyCode: 'EUR',
  recurrenceMode: 1,
};

const TRIAL_PHASE: PricingPhaseAndroid = {
  billingCycleCount: 1,
  billingPeriod: 'P1W',
  formattedPrice: 'Free',
  priceAmountMicros: '0',
  priceCurrencyCode: 'EUR',
  recurrenceMode: 2,
};

function createOffer(id: string, pricingPhaseList: PricingPhaseAndroid[]): SubscriptionOffer {
  return {
    id,
    type: 'introductory',
    displayPrice: pricingPhaseList[0]?.formattedPrice ?? '',
    price: Number(pricingPhaseList[0]?.priceAmountMicros) / 1_000_000,
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

export const GOOGLE_PRODUCT: ProductSubscriptionAndroid = {
  ...PRODUCT_FIELDS,
  platform: 'android',
  displayPrice: 'Free',
  nameAndroid: 'Premium',
  subscriptionOffers: [
    createOffer('trial', [TRIAL_PHASE, RECURRING_PHASE]),
    createOffer('base', [RECURRING_PHASE]),
  ],
};

const TRANSACTION_FIELDS = {
  productId: PRODUCT_ID,
  transactionId: 'transaction-1',
  transactionDate: Date.UTC(2027, 0, 1),
};

const PURCHASE_FIELDS = {
  ...TRANSACTION_FIELDS,
  id: 'transaction-1',
  purchaseState: 'purchased',
  isAutoRenewing: true,
  quantity: 1,
} as const;

export const APPLE_PURCHASE: PurchaseIOS = { ...PURCHASE_FIELDS, store: 'apple' };

export const GOOGLE_PURCHASE: PurchaseAndroid = {
  ...PURCHASE_FIELDS,
  store: 'google',
  purchaseToken: 'purchase-token',
  isAcknowledgedAndroid: false,
};

export const ACTIVE_SUBSCRIPTION: ActiveSubscription = { ...TRANSACTION_FIELDS, isActive: true };
