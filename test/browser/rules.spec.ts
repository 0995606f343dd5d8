// The Rules tab: the Friday rule and custom rules, from saving to meeting them.
import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';
import { fillAyahRule, submitRuleForm } from './support/ruleEditor';

/** Longer than the time on screen that any of the ayahs 2:1 to 2:10 needs to count as read. */
const AYAH_READING_MS = 8000;

function getRuleState(page: Page, ruleTestId: 'friday-rule' | 'custom-rule'): Locator {
  return page.getByTestId(ruleTestId).getByTestId('rule-state');
}

async function openReader(page: Page, ruleTestId: 'friday-rule' | 'custom-rule'): Promise<void> {
  await page.getByTestId(ruleTestId).getByRole('button', { name: 'Read', exact: true }).click();
}

async function readFirstAyahs(phone: PhoneDriver, ayahCount: number): Promise<void> {
  await openReader(phone.page, 'custom-rule');
  for (let ayah = 1; ayah <= ayahCount; ayah++) {
    await expect(phone.page.getByTestId(`word-2:${ayah}:1`)).toBeInViewport();
    await phone.advanceTime(AYAH_READING_MS);
    if (ayah < ayahCount) await phone.page.getByTestId('next-ayah').click();
  }
  await phone.openTab('Rules');
}

test('Acceptance 8: Friday Al-Kahf rule', async ({ page, phone }) => {
  await phone.openScenario('friday', { path: '/rules' });

  await expect(getRuleState(page, 'friday-rule')).toHaveText('Armed');
  await expect(page.getByTestId('friday-rule')).toContainText('0 of 110 ayahs');
});

test('switching the Al-Kahf rule off releases the apps', async ({ page, phone }) => {
  const fridayMorning = '2027-01-15T10:00:00Z';
  await phone.openScenario('beforeDhuhr', { path: '/rules', now: fridayMorning });
  await phone.openApp();
  await expect(phone.blockScreen).toContainText('Al-Kahf');

  await phone.openMawqut();
  await page.getByRole('switch', { name: 'Friday Al-Kahf' }).click();
  await phone.openApp();
  await expect(phone.openedApp).toBeVisible();
});

test('the Al-Kahf rule is only scheduled on a Wednesday', async ({ page, phone }) => {
  await phone.openScenario('locked', { path: '/rules' });

  await expect(getRuleState(page, 'friday-rule')).toHaveText('Scheduled');
});

test.describe('with a rule of 10 ayahs of surah 2', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.openScenario('premium', { path: '/rules' });
    await page.getByTestId('new-rule').click();
    await fillAyahRule(page, '10');
    await submitRuleForm(page);
    await expect(getRuleState(page, 'custom-rule')).toHaveText('Armed');
  });

  test('Acceptance 7: Ayah-count custom rule', async ({ page, phone }) => {
    await readFirstAyahs(phone, 10);

    await expect(getRuleState(page, 'custom-rule')).toHaveText('Goal met');
  });

  test('the rule opens the reader at its first unread ayah', async ({ page, phone }) => {
    await readFirstAyahs(phone, 2);
    await expect(page.getByTestId('custom-rule')).toContainText('2 of 10 ayahs');
    await openReader(page, 'custom-rule');

    await expect(page.getByTestId('word-2:3:1')).toBeInViewport();
  });

  test('a lapse pauses the rule until renewal', async ({ page, phone }) => {
    await phone.setSwitches({ billing: { status: 'lapsed' } });
    await expect(getRuleState(page, 'custom-rule')).toHaveText('Paused');

    await phone.setSwitches({ billing: { status: 'active' } });
    await expect(getRuleState(page, 'custom-rule')).toHaveText('Armed');
  });

  test('an edit replaces the rule', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit rule' }).click();
    await page.getByLabel('Number of ayahs').fill('20');
    await submitRuleForm(page);

    await expect(page.getByTestId('custom-rule')).toContainText('0 of 20 ayahs');
  });

  test('deleting the rule removes it after a confirmation', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit rule' }).click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByTestId('new-rule')).toBeVisible();
    await expect(page.getByTestId('custom-rule')).toHaveCount(0);
  });
});

test('a revoked permission is reported above the rules', async ({ page, phone }) => {
  await phone.openScenario('friday', { path: '/rules' });

  await phone.setSwitches({ shield: { permission: 'denied' } });

  await expect(page.getByTestId('screen-Rules').getByTestId('banner-permission')).toBeVisible();
});

test('an unmet Isha is still marked as locked after midnight', async ({ page, phone }) => {
  await phone.openScenario('locked', { path: '/rules' });

  await phone.setClock('2027-01-14T01:00:00Z');

  await expect(page.getByRole('img', { name: 'Isha: Locked' })).toBeVisible();
});

test.describe('"Open reader" on the block screen', () => {
  test('launches a killed app at the surah of the rule', async ({ page, phone }) => {
    await phone.openScenario('beforeDhuhr', { now: '2027-01-15T10:00:00Z' });
    await phone.openApp();
    await expect(phone.blockScreen).toContainText('Al-Kahf');
    await phone.killMawqut();

    await phone.openApp();
    await page.getByTestId('open-reader').click();

    await expect(page.getByTestId('word-18:1:1')).toBeInViewport();
  });

  test('prefers a surah rule to an earlier minutes rule', async ({ page, phone }) => {
    await phone.openScenario('beforeDhuhr', { path: '/rules', now: '2027-01-13T10:00:00Z' });
    await phone.setSwitches({ billing: { status: 'active' } });
    await page.getByTestId('new-rule').click();
    await page.getByRole('radio', { name: 'Minutes' }).click();
    await page.getByLabel('Number of minutes').fill('8');
    await page.getByRole('checkbox', { name: 'Glimpse' }).click();
    await submitRuleForm(page);
    await page.getByTestId('new-rule').click();
    await fillAyahRule(page, '10');
    await submitRuleForm(page);

    await phone.openApp();
    await page.getByTestId('open-reader').click();

    await expect(page.getByTestId('word-2:1:1')).toBeInViewport();
  });
});
