// Settings and its sub-screens.
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/ui/doubleTap';
import { createTranslator } from '../../src/i18n/translator';
import { expect, test } from './support/fixtures';

test.describe('blocked apps', () => {
  test('Acceptance 1: Free app-limit paywall', async ({ page, phone }) => {
    await phone.openScenario('beforeDhuhr', { path: '/settings/apps', appCount: 0 });
    await page.getByTestId('add-apps').click();
    await phone.pickApps([0, 1, 2]);
    await expect(page.getByTestId('add-apps').getByLabel('Premium')).toBeVisible();

    await page.getByTestId('add-apps').click();
    await page.getByTestId('screen-Paywall').getByRole('button', { name: 'Back' }).click();
    await expect(page.getByTestId('blocked-app')).toHaveCount(3);
  });

  test('Acceptance 9: Lapsed subscription', async ({ page, phone }) => {
    await phone.openScenario('lapsed', { path: '/settings/apps' });
    await expect(page.getByTestId('blocked-app')).toHaveCount(6);

    await page.getByRole('button', { name: 'Remove Glimpse' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(page.getByTestId('blocked-app')).toHaveCount(5);

    await page.getByTestId('add-apps').click();
    await page.getByTestId('screen-Paywall').getByRole('button', { name: 'Back' }).click();
    await expect(page.getByTestId('blocked-app')).toHaveCount(5);
  });

  test('removing a locked app frees it after a confirmation', async ({ page, phone }) => {
    await phone.openScenario('locked', { path: '/settings/apps' });
    await page.getByRole('button', { name: 'Remove Glimpse' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();

    await phone.openApp();
    await expect(phone.openedApp).toBeVisible();
  });
});

test.describe('prayers and location', () => {
  test('the last enabled prayer cannot be turned off', async ({ page, phone }) => {
    await phone.openScenario('locked', { path: '/settings/prayers' });
    for (const name of ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha']) {
      await page.getByRole('switch', { name: new RegExp(`^${name}`) }).click();
    }

    await expect(page.getByTestId('toast')).toHaveText('Keep at least one prayer on.');
    await expect(page.getByRole('switch', { name: 'Isha' })).toBeChecked();
  });

  test('an adjustment moves the next lock at once', async ({ page, phone }) => {
    await phone.openScenario('beforeDhuhr', { path: '/settings/location' });
    await phone.setClockSpeed(0);
    await page.getByRole('button', { name: 'Increase: Dhuhr' }).click();
    await expect(page.getByTestId('adjustment-dhuhr')).toContainText('12:11');

    await phone.openApp();
    await phone.setClock('2027-01-13T12:10:59Z');
    await expect(phone.openedApp).toBeVisible();
    await phone.setClock('2027-01-13T12:11:00Z');
    await expect(phone.blockScreen).toContainText('Dhuhr');
  });

  test('Home labels only the estimated times of a polar city', async ({ page, phone }) => {
    await phone.openScenario('locked', { path: '/settings/location' });
    await page.getByTestId('open-city-search').click();
    await page.getByTestId('city-search').fill('tromso');
    await page.getByTestId('city-result').first().click();
    await phone.app.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByTestId('prayer-maghrib')).toContainText('Estimated');
    await expect(page.getByTestId('prayer-fajr')).not.toContainText('Estimated');
  });
});

test.describe('intention', () => {
  test.beforeEach(({ phone }) => phone.openScenario('locked', { path: '/settings/intention' }));

  test('a saved intention appears on the block screen as typed', async ({ page, phone }) => {
    await page.getByTestId('intention-input').fill('<b>%{count}</b> نيتي');
    await page.getByRole('button', { name: 'Save' }).click();

    await phone.openApp();
    await expect(phone.blockScreen).toContainText('<b>%{count}</b> نيتي');
  });

  for (const [name, text, expectedError] of [
    ['blank', '  ', 'Write a few words first.'],
    ['too long', 'a'.repeat(281), 'Shorten this to 280 characters. It has 281.'],
  ] as const) {
    test(`text that is ${name} is rejected and kept`, async ({ page }) => {
      await page.getByTestId('intention-input').fill(text);
      await page.getByRole('button', { name: 'Save' }).click();

      await expect(page.getByRole('alert')).toHaveText(expectedError);
      await expect(page.getByTestId('intention-input')).toHaveValue(text);
    });
  }

  test('going back with unsaved text asks first', async ({ page, phone }) => {
    await page.getByTestId('intention-input').fill('A draft');
    await phone.app.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Cancel' }).click();

    await expect(page.getByTestId('intention-input')).toHaveValue('A draft');
  });

  test('unsaved text survives navigation that bypasses the back button', async ({
    page,
    phone,
  }) => {
    await phone.openMawqut('/settings');
    await page.getByTestId('open-Intention').click();
    await page.getByTestId('intention-input').fill('A draft');
    await page.goBack();
    await page.getByTestId('open-Intention').click({ delay: DOUBLE_TAP_INTERVAL_MS });

    await expect(page.getByTestId('intention-input')).toHaveValue('A draft');
  });
});

test.describe('the Settings tab', () => {
  test.beforeEach(({ phone }) => phone.openScenario('locked', { path: '/settings' }));

  test('Acceptance 10: Language switch', async ({ page, phone }) => {
    await page.getByTestId('open-languages').click();
    await page.getByTestId('language-ur').click();

    const homeTab = page.getByTestId('tab-Home');
    await expect(homeTab).toContainText(createTranslator('ur').t('common.tabs.home'));
    const homeBox = await homeTab.boundingBox();
    const settingsBox = await page.getByTestId('tab-Settings').boundingBox();
    expect(homeBox!.x).toBeGreaterThan(settingsBox!.x);

    await phone.openTab('Reels');
    await expect(page.getByTestId('translation').first()).toHaveText(/\p{Script=Arabic}/u);
  });

  test('the preview follows the text size', async ({ page }) => {
    await page.getByRole('button', { name: 'Increase: Text size' }).click();
    await expect(page.getByTestId('ayah-preview-arabic')).toHaveCSS('font-size', '36px');
  });

  test('the preview follows the transliteration switch', async ({ page }) => {
    await expect(page.getByTestId('ayah-preview-transliteration')).toBeVisible();
    await page.getByRole('switch', { name: 'Transliteration' }).click();
    await expect(page.getByTestId('ayah-preview-transliteration')).toBeHidden();
  });

  test('a chosen colour survives a restart', async ({ page, phone }) => {
    await page.getByRole('radio', { name: 'Purple' }).click();
    await phone.reloadPage();
    await expect(page.getByTestId('screen-Settings')).toHaveCSS(
      'background-color',
      'rgb(124, 63, 126)',
    );
  });

  test('restoring a purchase updates the subscription status', async ({ page, phone }) => {
    await expect(page.getByTestId('open-Paywall')).toContainText('Free plan');
    await phone.setSwitches({ billing: { hasRestorablePurchase: true } });
    await page.getByRole('button', { name: 'Restore purchases' }).click();
    await expect(page.getByTestId('open-Paywall')).toContainText('Active');
  });
});

test('external navigation closes an open picker', async ({ page, phone }) => {
  await phone.openScenario('locked');
  await phone.openTab('Settings');
  await phone.app.getByRole('button', { name: 'Language' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});
