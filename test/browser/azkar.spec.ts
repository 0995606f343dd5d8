// The azkar lists and their tap counters.
import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function getCounter(page: Page): Locator {
  return page.getByTestId('azkar-ikhlas').getByTestId('tap-counter');
}

for (const [now, expectedList] of [
  ['2027-01-13T13:00:00Z', 'Morning'],
  ['2027-01-13T15:00:00Z', 'Evening'],
  ['2027-01-14T02:00:00Z', 'Evening'],
] as const) {
  test(`opens the ${expectedList} list at ${now}`, async ({ page, phone }) => {
    await phone.openScenario('locked', { path: '/azkar', now });

    await expect(page.getByRole('tab', { selected: true })).toHaveText(expectedList);
  });
}

test.describe('the morning list', () => {
  test.beforeEach(({ phone }) => phone.openScenario('locked', { path: '/azkar' }));

  test('a Quranic item shows the bundled translation', async ({ page }) => {
    await expect(page.getByTestId('azkar-ikhlas')).toContainText('He neither begets nor is born');
  });

  test('a supplication shows its source and labels its meaning approximate', async ({ page }) => {
    const card = page.getByTestId('azkar-morningDominion');

    await expect(card).toContainText('Approximate meaning');
    await expect(card).toContainText('Hisn al-Muslim 77 · Muslim 2723');
  });

  test('the counter stops at the repeat count', async ({ page }) => {
    for (let tapIndex = 0; tapIndex < 4; tapIndex++) await getCounter(page).click();

    await expect(getCounter(page)).toContainText('3 of 3');
    await expect(page.getByText('1 of 13 completed today')).toBeVisible();
  });

  test('a miscount at 37 of 100 can be taken back', async ({ page }) => {
    const card = page.getByTestId('azkar-praise');
    await card.getByTestId('tap-counter').click({ clickCount: 37 });

    await card.getByRole('button', { name: 'Take one back' }).click();

    await expect(card.getByTestId('tap-counter')).toContainText('36 of 100');
  });

  test('the evening list has its own tally', async ({ page }) => {
    await getCounter(page).click();
    await page.getByRole('tab', { name: 'Evening' }).click();

    await expect(getCounter(page)).toContainText('0 of 3');
  });

  test('a tally survives a restart', async ({ page, phone }) => {
    await getCounter(page).click();
    await phone.killMawqut();
    await phone.openMawqut('/azkar');

    await expect(getCounter(page)).toContainText('1 of 3');
  });

  test('a tally resets at Fajr, not at midnight', async ({ page, phone }) => {
    await getCounter(page).click();
    await phone.setClock('2027-01-14T01:00:00Z');
    await page.getByRole('tab', { name: 'Morning' }).click();
    await expect(getCounter(page)).toContainText('1 of 3');

    await phone.jumpToPrayer('fajr');
    await expect(getCounter(page)).toContainText('0 of 3');
  });

  test('azkar time does not count as reading', async ({ page, phone }) => {
    for (let minute = 0; minute < 2; minute++) {
      await getCounter(page).click();
      await phone.advanceTime(60_000);
    }
    await phone.openApp();

    await expect(phone.blockScreen).toContainText('5 minutes');
  });
});
