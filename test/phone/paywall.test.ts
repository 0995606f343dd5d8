// The Paywall on storeBilling.ts and expo-iap, against each answer of the platform's app store.
import { screen, within } from '@testing-library/react-native';
import { ErrorCode } from 'expo-iap';
import { Linking, Platform } from 'react-native';

import { PURCHASE_TIMEOUT_MS } from '../../src/store/entitlement/entitlementThunks';
import { iapNativeModule } from '../support/iapNativeModule';
import { createIapStore } from '../support/iapStore';
import { createRule } from '../support/lockFixtures';
import { PREMIUM } from '../support/TestPhone';
import {
  launchOnboardedApp,
  openLink,
  performAction,
  pressBack,
  pressElement,
  setAppState,
} from './support/phoneDriver';

const ACTIVE_MESSAGE = 'Premium is active. Thank you.';
const FAILED_MESSAGE = 'The purchase did not go through. Nothing has changed.';

let store: ReturnType<typeof createIapStore>;

const getButton = (name: string) => screen.getByRole('button', { name });
const getPaywall = () => within(screen.getByTestId('screen-Paywall'));
const getToast = () => screen.queryByTestId('toast');

async function getSubscriptionCard() {
  await openLink('settings');
  return screen.getByTestId('subscription-card');
}

async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

beforeEach(() => {
  store = createIapStore();
});

describe('a free user on the Paywall', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await pressElement('tab-Rules');
    await pressElement('new-rule');
  });

  test('is told why it opened', () => {
    expect(screen.getByTestId('paywall-reason')).toHaveTextContent(/rules of your own/);
  });

  test('is promised no more apps than the platform can block', () => {
    const expectedPromise = Platform.select({
      ios: 'Block up to 50 apps, or whole categories',
      android: 'Block as many apps as you like',
    });
    expect(screen.getByText(expectedPromise)).toBeOnTheScreen();
  });

  test("sees the store's recurring price and period", () => {
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/6,99 €3 months/);
  });

  test.each(['premium', 'premium?reason=unknown'])(
    'sees no reason after the link %s',
    async (path) => {
      await pressBack();
      await openLink(path);

      expect(getPaywall().queryByTestId('paywall-reason')).toBeNull();
    },
  );

  test('restores a subscription', async () => {
    store.setSubscribed(true);
    await pressElement(getButton('Restore purchases'));

    expect(await getSubscriptionCard()).toHaveTextContent(/Active/);
  });

  test('is told when there is nothing to restore', async () => {
    await pressElement(getButton('Restore purchases'));

    expect(getToast()).toHaveTextContent(/No active subscription/);
  });

  test('finds a slow restore still waiting in Settings', async () => {
    iapNativeModule.getActiveSubscriptions.mockReturnValue(new Promise(() => {}));
    await pressElement(getButton('Restore purchases'));

    expect(await getSubscriptionCard()).toHaveTextContent(/Waiting for the store/);
  });

  describe('who pressed Subscribe', () => {
    beforeEach(() => pressElement(getButton('Subscribe')));

    test('returns to the previous screen as a subscriber', async () => {
      await performAction(store.completePurchase);
      await pressElement('new-rule');

      expect(screen.getByTestId('screen-RuleEditor')).toBeOnTheScreen();
    });

    test('has the completed purchase finished with the store', async () => {
      await performAction(store.completePurchase);

      expect(store.isPurchaseFinished()).toBe(true);
    });

    test('can subscribe again after cancelling, and gets no message', async () => {
      await performAction(() => store.failPurchase(ErrorCode.UserCancelled));

      expect(getButton('Subscribe')).toBeEnabled();
      expect(screen.queryAllByText(FAILED_MESSAGE)).toEqual([]);
    });

    test('is told of a refusal once', async () => {
      await performAction(() => store.failPurchase(ErrorCode.NetworkError));

      expect(screen.getAllByText(FAILED_MESSAGE)).toHaveLength(1);
    });

    test('stays free while the purchase is pending', async () => {
      await performAction(store.deferPurchase);

      expect(getPaywall().getByText(/waiting for approval/)).toBeOnTheScreen();
      expect(await getSubscriptionCard()).toHaveTextContent(/Free plan/);
    });

    test('learns on another screen that a pending purchase was approved', async () => {
      await performAction(store.deferPurchase);
      await pressBack();
      await performAction(store.completePurchase);

      expect(getToast()).toHaveTextContent(ACTIVE_MESSAGE);
    });

    test('is still waiting after leaving and returning', async () => {
      await pressBack();
      await pressElement('new-rule');

      expect(getButton('Waiting for the store…')).toBeDisabled();
    });

    test('learns of a late purchase on another screen', async () => {
      await pressBack();
      await performAction(store.completePurchase);

      expect(getToast()).toHaveTextContent(ACTIVE_MESSAGE);
    });

    test('learns of a late refusal on another screen', async () => {
      await pressBack();
      await performAction(() => store.failPurchase(ErrorCode.NetworkError));

      expect(getToast()).toHaveTextContent(FAILED_MESSAGE);
    });

    test('finds a late refusal on returning to the Paywall', async () => {
      await pressBack();
      await performAction(() => store.failPurchase(ErrorCode.NetworkError));
      await pressElement('new-rule');

      expect(getPaywall().getByText(FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test('is told after the timeout that the store has not answered', async () => {
      await performAction(() => jest.advanceTimersByTime(PURCHASE_TIMEOUT_MS));

      expect(getPaywall().getByText(/hasn't answered yet/)).toBeOnTheScreen();
    });

    test('gets premium from an answer after the timeout', async () => {
      await performAction(() => jest.advanceTimersByTime(PURCHASE_TIMEOUT_MS));
      await performAction(store.completePurchase);

      expect(await getSubscriptionCard()).toHaveTextContent(/Active/);
    });
  });
});

describe('a subscriber', () => {
  beforeEach(() => launchOnboardedApp({ entitlement: PREMIUM, rules: [createRule()] }));

  test("opens the store's subscription page from Settings", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await pressElement('tab-Settings');
    await pressElement(getButton('Manage or cancel'));

    expect(openUrl).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });

  test('can subscribe again after the subscription expires', async () => {
    await openLink('premium');
    store.setSubscribed(false);
    await returnToForeground();

    expect(getButton('Subscribe')).toBeEnabled();
  });

  test('has custom rules paused by the expiry', async () => {
    await pressElement('tab-Rules');
    store.setSubscribed(false);
    await returnToForeground();

    expect(screen.getByTestId('custom-rule')).toHaveTextContent(/Paused/);
  });

  test('keeps premium while the store is unreachable', async () => {
    iapNativeModule.getActiveSubscriptions.mockRejectedValue(new Error('Network error'));
    await returnToForeground();

    expect(await getSubscriptionCard()).toHaveTextContent(/Active/);
  });
});
