// No screen or dialog has a serious axe-core violation or a control under 44 px.
import type { Page } from '@playwright/test';

import { findAccessibilityProblems } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getLoadedSelector, ROUTE_NAMES, SCREENS } from './support/screens';

const DIALOGS = [
  { routeName: 'Reels', openerTestId: 'surah-button' },
  { routeName: 'Reels', openerTestId: 'ayah-button' },
  { routeName: 'Reels', openerTestId: 'speed-button' },
  { routeName: 'Reels', openerTestId: 'reciter-button' },
  { routeName: 'Settings', openerTestId: 'open-languages' },
  { routeName: 'RuleEditor', openerTestId: 'surah-field' },
] as const;

async function expectAccessible(page: Page, viewName: string) {
  expect.soft(await findAccessibilityProblems(page), viewName).toEqual([]);
}

for (const language of ['en', 'ur'] as const) {
  test(`every screen is accessible in language ${language}`, async ({ page, phone }) => {
    test.slow();
    await phone.openScenario('premium', { language, historyDays: 4 });

    for (const routeName of ROUTE_NAMES) {
      await phone.openMawqut(SCREENS[routeName].path);
      await page.locator(getLoadedSelector(routeName)).first().waitFor();
      await expectAccessible(page, routeName);
    }
  });
}

test('every dialog is accessible', async ({ page, phone }) => {
  test.slow();
  await phone.openScenario('premium');

  for (const { routeName, openerTestId } of DIALOGS) {
    await phone.openMawqut(SCREENS[routeName].path);
    await page.getByTestId(`screen-${routeName}`).getByTestId(openerTestId).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page, openerTestId);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('every onboarding step is accessible', async ({ page, phone }) => {
  await phone.openScenario('fresh');
  await expectAccessible(page, 'welcome');
  await phone.continueOnboarding();
  await page.getByTestId('locate').click();
  await expect(page.getByTestId('chosen-place')).toBeVisible();

  for (const stepName of [
    'place',
    'method',
    'permission',
    'apps',
    'prayers',
    'reminders',
    'intention',
  ]) {
    await expectAccessible(page, stepName);
    await phone.continueOnboarding();
  }
  await expect(page.getByTestId('screen-Home')).toBeVisible();
});

test('the Paywall is accessible to a free user', async ({ page, phone }) => {
  await phone.openScenario('locked', { path: '/premium' });
  await expect(page.getByRole('radio').first()).toBeVisible();

  await expectAccessible(page, 'Paywall');
});

test('the permission banner is accessible', async ({ page, phone }) => {
  await phone.openScenario('friday');
  await phone.setSwitches({ shield: { permission: 'denied' } });
  await expect(page.getByTestId('banner-permission')).toBeVisible();

  await expectAccessible(page, 'Home');
});

test('the block screen is accessible', async ({ page, phone }) => {
  await phone.openScenario('locked');
  await phone.openApp();
  await expect(phone.blockScreen).toBeVisible();

  await expectAccessible(page, 'block screen');
});

test('the audit reports a small, low-contrast control', async ({ page, phone }) => {
  await phone.openScenario('fresh');
  await page.getByTestId('screen-Onboarding').evaluate((screen) => {
    const style = 'width: 40px; height: 30px; color: #ccc; background: #fff';
    screen.insertAdjacentHTML('afterbegin', `<p id="sample" role="button" style="${style}">Go</p>`);
  });

  expect(await findAccessibilityProblems(page)).toEqual([
    'color-contrast: #sample',
    '40x30 target: Go',
  ]);
});
