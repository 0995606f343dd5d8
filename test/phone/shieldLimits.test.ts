// The system's limit on tokens, its reissued tokens and its authorization errors.
import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApps, createIosToken, createRule } from '../support/lockFixtures';
import { PREMIUM } from '../support/TestPhone';
import { getPlanTokens, pickApps, pressButton, skipOnboardingUntil } from './support/blockedApps';
import {
  getBlockScreen,
  launchOnboardedApp,
  openLink,
  pressElement,
  setAppState,
} from './support/phoneDriver';
import { reissuedTokens, shield, shieldModule } from './support/shieldModule';

const SOCIAL_CATEGORY = { token: 'category:Social', label: '' };
const [describeIos, describeAndroid] =
  Platform.OS === 'ios' ? [describe, describe.skip] : [describe.skip, describe];

async function openBlockedApps(seed = {}): Promise<void> {
  await launchOnboardedApp({ entitlement: PREMIUM, ...seed });
  await openLink('settings/apps');
}

async function reopenApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

function getBannerButton(testId: string) {
  return within(screen.getByTestId(testId)).getByRole('button');
}

describeAndroid('Android', () => {
  test.each([50, 51, 120])('accepts a pick of %i apps', async (appCount) => {
    await openBlockedApps();
    await pickApps(createApps(appCount));

    expect(getPlanTokens()).toHaveLength(appCount);
    expect(screen.queryByTestId('banner-tooManyApps')).toBeNull();
  });
});

describeIos('the limit of iOS', () => {
  test('allows 50 apps, 50 websites and a category together', async () => {
    await openBlockedApps();
    await pickApps([
      ...createApps(50),
      ...createApps(50, (index) => `website:${index}`),
      SOCIAL_CATEGORY,
    ]);

    expect(getPlanTokens()).toHaveLength(101);
  });

  test.each([
    ['51 apps', createApps(51)],
    ['120 apps', createApps(120)],
    ['50 apps beside the listed one', createApps(50, createIosToken)],
    ['51 websites', createApps(51, (index) => `website:${index}`)],
  ])('refuses %s and suggests a category', async (_name, apps) => {
    await openBlockedApps();
    await pickApps(apps);

    expect(getPlanTokens()).toEqual(['app-0']);
    expect(screen.getByTestId('toast')).toHaveTextContent(/up to 50 .* whole category/);
  });

  test('does not offer Premium for a pick that Premium cannot block', async () => {
    await openBlockedApps({ entitlement: undefined });
    await pickApps(createApps(51));

    expect(screen.queryByTestId('screen-Paywall')).toBeNull();
    expect(screen.getByTestId('toast')).toHaveTextContent(/up to 50/);
  });
});

describeIos('a stored list of 60 apps', () => {
  const apps = createApps(60, createIosToken);

  test('reaches the shield in order, and Home asks for a new pick', async () => {
    await launchOnboardedApp({ entitlement: PREMIUM, apps });

    expect(getPlanTokens()).toEqual(apps.map(({ token }) => token));
    expect(screen.getByTestId('banner-tooManyApps')).toHaveTextContent(/only your first 50 lock/);
  });

  test('is replaced by the new pick', async () => {
    await launchOnboardedApp({ entitlement: PREMIUM, apps });
    await pickApps([SOCIAL_CATEGORY], getBannerButton('banner-tooManyApps'));

    expect(getPlanTokens()).toEqual([SOCIAL_CATEGORY.token]);
    expect(screen.queryByTestId('banner-tooManyApps')).toBeNull();
  });

  test('is replaced by the apps that a free user keeps after the Paywall', async () => {
    await launchOnboardedApp({ apps });
    await pickApps(createApps(4), getBannerButton('banner-tooManyApps'));
    await pressButton('Back');
    await pressElement(screen.getByRole('checkbox', { name: 'App 2' }));
    await pressElement('keep-apps');

    expect(getPlanTokens()).toEqual(['app-2']);
  });
});

describeIos('a reissued token', () => {
  test('replaces the stored one at launch', async () => {
    reissuedTokens.set('app-0', 'reissued');
    await launchOnboardedApp({ apps: createApps(2) });

    expect(getPlanTokens()).toEqual(['reissued', 'app-1']);
  });

  test('keeps its rule when the app returns to the foreground', async () => {
    await launchOnboardedApp({
      entitlement: PREMIUM,
      rules: [createRule()],
      isCurrentPrayerMet: true,
    });
    reissuedTokens.set('app-0', 'reissued');
    await reopenApp();

    expect(getBlockScreen('reissued')).toMatch(/10 ayahs left/);
  });

  test('that cannot be refreshed stays in the list', async () => {
    shieldModule.refreshTokens.mockRejectedValue(new Error('Refresh failed.'));
    await launchOnboardedApp();

    expect(getPlanTokens()).toEqual(['app-0']);
  });
});

describeIos('an authorization error', () => {
  test.each([
    ['noPasscode', /needs a passcode .* Set one in Settings/],
    ['noAccount', /needs an iCloud account\. Sign in/],
    ['otherApp', /Another app controls Screen Time .* Turn off its access/],
    ['restricted', /A restriction .* Ask the parent/],
    ['offline', /needs a connection .* Go online/],
  ])('of the kind %s is explained in the permission step', async (failure, expectedMessage) => {
    shieldModule.requestPermission.mockResolvedValueOnce(failure);
    await skipOnboardingUntil('request-permission');
    await pressElement('request-permission');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('is explained in the apps step', async () => {
    shieldModule.requestPermission.mockResolvedValueOnce('noPasscode');
    await skipOnboardingUntil('add-apps');
    await pressElement('add-apps');

    expect(screen.getByText(/needs a passcode/)).toBeVisible();
  });

  test("is explained in Home's banner until a request succeeds", async () => {
    await launchOnboardedApp();
    shield.state.updateFields({ permission: 'denied' });
    await reopenApp();
    shieldModule.requestPermission.mockResolvedValueOnce('otherApp');

    await pressElement(getBannerButton('banner-permission'));
    expect(screen.getByTestId('banner-permission')).toHaveTextContent(/Another app/);

    await pressElement(getBannerButton('banner-permission'));
    expect(screen.queryByTestId('banner-permission')).toBeNull();
  });
});
