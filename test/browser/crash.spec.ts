// A render error in one screen.
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await phone.openScenario('locked', { path: '/settings' });
  await page.evaluate(() => {
    simulatedPhone.services.AppLabel = ({ app }) => {
      throw new TypeError(`Cannot render ${app.token}`);
    };
  });
  await page.getByTestId('open-BlockedApps').click();
  await expect(page.getByTestId('crash-screen')).toBeVisible();
});

test('a crashed screen offers a way back to Home', async ({ page }) => {
  await page.getByRole('button', { name: 'Back to Home' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByTestId('crash-screen')).toBeHidden();
});

test('a crash report holds only the screen name and the error class', async ({ page }) => {
  const crashes = await page.evaluate(() => simulatedPhone.telemetry.crashes);

  expect(crashes).toEqual([{ screenName: 'BlockedApps', errorName: 'TypeError' }]);
});
