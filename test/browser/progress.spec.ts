// The Progress screen. The scenario has four done days before Wednesday 13 January 2027.
import { expect, test } from './support/fixtures';

test.describe('with a streak of four days', () => {
  test.beforeEach(({ phone }) => phone.openScenario('streak', { path: '/progress' }));

  test('the calendar marks the done days', async ({ page }) => {
    await expect(page.getByRole('img', { name: /: Done$/ })).toHaveText(['9', '10', '11', '12']);
  });

  test('only the three-day badge of the six is earned', async ({ page }) => {
    await expect(page.getByTestId('badge-streak3')).toContainText('2027');
    await expect(page.getByTestId(/^badge-/).filter({ hasText: 'Not yet' })).toHaveCount(5);
  });

  test('the calendar marks missed days, including those with the app closed', async ({
    page,
    phone,
  }) => {
    await phone.killMawqut();
    await phone.setClock('2027-01-15T07:00:00Z');
    await phone.openMawqut('/progress');

    await expect(page.getByTestId('day-2027-01-13')).toContainText('1 of 5');
    await expect(page.getByRole('img', { name: /: Incomplete$/ })).toHaveText(['14']);
  });

  test('a missed day resets the current streak and keeps the best', async ({ page, phone }) => {
    await expect(page.getByTestId('current-streak')).toHaveText('4 days');
    await phone.jumpToPrayer('fajr');

    await expect(page.getByTestId('current-streak')).toHaveText('0 days');
    await expect(page.getByTestId('best-streak')).toHaveText('4 days');
  });
});

test('the calendar loads an earlier month', async ({ page, phone }) => {
  await phone.openScenario('streak', { path: '/progress', historyDays: 14 });
  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await expect(page.getByRole('img', { name: /: Done$/ })).toHaveText(['30', '31']);
});
