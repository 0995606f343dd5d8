// Reads the subscription plans from the App Store or Google Play.
import {
  fetchProducts,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from 'expo-iap';

import type { Product } from './billing';

/** Google Play's `ProductDetails.RecurrenceMode.INFINITE_RECURRING`. */
const INFINITE_RECURRING = 1;
const UNITS_BY_DESIGNATOR: Record<string, Product['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

interface StorePlan {
  product: Product;
  /** Google Play needs it to start a purchase. Null on iOS. */
  offerToken: string | null;
}

/** Parses a single-unit ISO 8601 duration such as "P3M". */
function parseBillingPeriod(duration: string): Product['period'] | null {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = UNITS_BY_DESIGNATOR[designator];
  return unit ? { unit, count: Number(count) } : null;
}

function parseApplePlan(subscription: ProductSubscriptionIOS): StorePlan | null {
  const { id, displayPrice, subscriptionPeriodUnitIOS: unit } = subscription;
  if (!unit || unit === 'empty') return null;
  const period = { unit, count: Number(subscription.subscriptionPeriodNumberIOS) };
  return { product: { id, displayPrice, period }, offerToken: null };
}

/** Uses the auto-renewing base plan: a trial or introductory offer starts with a finite phase. */
function parseGooglePlan({ id, subscriptionOffers }: ProductSubscriptionAndroid): StorePlan | null {
  for (const offer of subscriptionOffers) {
    const firstPhase = offer.pricingPhasesAndroid?.pricingPhaseList[0];
    if (firstPhase?.recurrenceMode !== INFINITE_RECURRING) continue;
    const period = parseBillingPeriod(firstPhase.billingPeriod);
    if (period && offer.offerTokenAndroid) {
      const product = { id, displayPrice: firstPhase.formattedPrice, period };
      return { product, offerToken: offer.offerTokenAndroid };
    }
  }
  return null;
}

/** Returns the plans in the order of `productIds`, omitting any that the store does not sell. */
export async function fetchPlans(productIds: string[]): Promise<StorePlan[]> {
  const storeProducts = (await fetchProducts({ skus: productIds, type: 'subs' })) ?? [];
  return productIds
    .map((productId) => storeProducts.find(({ id }) => id === productId))
    .filter((storeProduct) => storeProduct?.type === 'subs')
    .map((subscription) =>
      subscription.platform === 'ios'
        ? parseApplePlan(subscription)
        : parseGooglePlan(subscription),
    )
    .filter((plan) => plan !== null);
}
