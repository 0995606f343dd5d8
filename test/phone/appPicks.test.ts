// A pick over the free limit: subscribing completes it, and otherwise the user reduces it.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createIapStore } from '../support/iapStore';
import { createApps } from '../support/lockFixtures';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';
import {
  countListedApps,
  getPlanTokens,
  pickApps,
  pressButton,
  skipOnboardingUntil,
} from './support/blockedApps';
import { launchOnboardedApp, openLink, performAction, pressElement } from './support/phoneDriver';
import { userDatabases } from './support/sqliteModule';

const isIos = Platform.OS === 'ios';
const SOCIAL_CATEGORY = { token: 'category:Social', label: '' };

let store: ReturnType<typeof createIapStore>;

async function subscribeToPremium(): Promise<void> {
  await pressButton('Subscribe');
  await performAction(store.completePurchase);
}

async function checkApps(...names: string[]): Promise<void> {
  for (const name of names) await pressElement(screen.getByRole('checkbox', { name }));
}

beforeEach(() => {
  store = createIapStore();
});

describe('with one app blocked,', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await openLink('settings/apps');
  });

  describe('a pick of three more', () => {
    beforeEach(() => pickApps(createApps(4).slice(1)));

    test('opens only the Paywall, which says why', () => {
      expect(screen.getByTestId('paywall-reason')).toHaveTextContent(/up to 3 apps/);
      expect(screen.queryByTestId('keep-apps')).toBeNull();
      expect(getPlanTokens()).toEqual(['app-0']);
    });

    test('is completed by subscribing', async () => {
      await subscribeToPremium();

      expect(countListedApps()).toBe(4);
      expect(getPlanTokens()).toEqual(['app-0', 'app-1', 'app-2', 'app-3']);
    });

    test('is completed by a purchase that succeeds after the user has left', async () => {
      await pressButton('Subscribe');
      await pressButton('Back');
      await openLink('rules');
      await performAction(store.completePurchase);

      expect(getPlanTokens()).toHaveLength(4);
    });

    test('can be reduced to the apps that the user keeps', async () => {
      await pressButton('Back');
      await checkApps('App 1', 'App 3');
      await pressElement('keep-apps');

      expect(getPlanTokens()).toEqual(['app-0', 'app-1', 'app-3']);
      expect(screen.queryByTestId('keep-apps')).toBeNull();
    });

    test('cannot be kept beyond the free limit', async () => {
      await pressButton('Back');
      await checkApps('App 1', 'App 3');

      expect(screen.getByRole('checkbox', { name: 'App 2' })).toBeDisabled();
    });

    test('that was cancelled is not completed by a later subscription', async () => {
      await pressButton('Back');
      await pressButton('Cancel');
      await openLink('premium');
      await subscribeToPremium();

      expect(getPlanTokens()).toEqual(['app-0']);
    });
  });

  (isIos ? describe : describe.skip)('a category', () => {
    test('opens the Paywall, which says why', async () => {
      await pickApps([SOCIAL_CATEGORY]);

      expect(screen.getByTestId('paywall-reason')).toHaveTextContent(/whole category/);
    });

    test('is blocked as a category after subscribing', async () => {
      await pickApps([SOCIAL_CATEGORY]);
      await subscribeToPremium();

      expect(getPlanTokens()).toContain(SOCIAL_CATEGORY.token);
    });

    test('can be reduced to one of its apps', async () => {
      await pickApps([SOCIAL_CATEGORY]);
      await pressButton('Back');
      await checkApps('Chirp');
      await pressElement('keep-apps');

      expect(getPlanTokens()).toEqual(['app-0', 'token-1']);
    });

    test('with over 50 apps is added without them after subscribing, with a notice', async () => {
      await pickApps([SOCIAL_CATEGORY, ...createApps(120)]);
      await subscribeToPremium();

      expect(getPlanTokens()).toEqual(['app-0', SOCIAL_CATEGORY.token]);
      expect(screen.getByText(/Your categories were added/)).toBeVisible();
    });
  });
});

test('in onboarding, the picker waits for the stored list, so that no pick is lost', async () => {
  let finishOpening;
  userDatabases.set('mawqut.db', new Promise((resolve) => (finishOpening = resolve)));
  await skipOnboardingUntil('add-apps');
  expect(screen.getByTestId('add-apps')).toBeDisabled();

  await performAction(() => finishOpening(openSqlJsDatabase()));
  expect(screen.getByTestId('add-apps')).toBeEnabled();
});

describe('in onboarding, a pick of four apps', () => {
  beforeEach(async () => {
    await skipOnboardingUntil('add-apps');
    await pickApps(createApps(4));
  });

  test('is completed by subscribing', async () => {
    await subscribeToPremium();

    expect(countListedApps()).toBe(4);
  });

  test('can be reduced to three', async () => {
    await pressButton('Back');
    await checkApps('App 0', 'App 2', 'App 3');
    await pressElement('keep-apps');

    expect(countListedApps()).toBe(3);
    expect(screen.queryByRole('button', { name: 'Remove App 1' })).toBeNull();
  });
});
