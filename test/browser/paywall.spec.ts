// The Paywall against each behaviour of the simulated app store.
import type { Locator } from '@playwright/test';

import type { Switches } from '../../dev/phone/switches';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

/** Opens the Paywall as a free user does, from the premium control on the Rules tab. */
async function openPaywall(phone: PhoneDriver, billing?: Switches['billing']): Promise<Locator> {
  await phone.openScenario('locked', { path: '/rules' });
  await phone.setSwitches({ billing });
  await phone.page.getByRole('button', { name: 'New rule Premium' }).click();
  return phone.page.getByTestId('screen-Paywall');
}

test('shows the prices, periods, renewal terms and legal links', async ({ phone }) => {
  const paywall = await openPaywall(phone);

  await expect(paywall.getByRole('radio', { name: '$2.99 1 month' })).toBeChecked();
  await expect(paywall.getByRole('radio', { name: '$19.99 1 year' })).toBeVisible();
  await expect(paywall).toContainText('until you cancel');
  await expect(paywall.getByRole('link')).toHaveText(['Terms of use', 'Privacy policy']);
});

test('a purchase closes the Paywall and unlocks the Rule Editor', async ({ page, phone }) => {
  const paywall = await openPaywall(phone);
  await paywall.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'New rule', exact: true }).click();

  await expect(page.getByTestId('screen-RuleEditor')).toBeVisible();
});

test('a slow store shows a waiting state until the plans arrive', async ({ page, phone }) => {
  await phone.openScenario('locked', { path: '/rules' });
  await phone.setSwitches({ billing: { mode: 'slow' } });
  await phone.setClockSpeed(0);
  await page.getByTestId('new-rule').click();
  await expect(page.getByText('Waiting for the store')).toBeVisible();

  await phone.advanceTime(10_000);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('an unreachable store offers a retry', async ({ phone }) => {
  const paywall = await openPaywall(phone, { mode: 'failing' });
  await expect(paywall.getByRole('alert')).toContainText('could not be reached');

  await phone.setSwitches({ billing: { mode: 'working' } });
  await paywall.getByRole('button', { name: 'Try again' }).click();
  await expect(paywall.getByRole('radio')).toHaveCount(2);
});

test('a refused purchase shows an error and grants nothing', async ({ page, phone }) => {
  const paywall = await openPaywall(phone);
  await expect(paywall.getByRole('radio')).toHaveCount(2);
  await phone.setSwitches({ billing: { mode: 'failing' } });
  await paywall.getByRole('button', { name: 'Subscribe' }).click();
  await expect(paywall.getByRole('alert')).toContainText('did not go through');

  await paywall.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'New rule Premium' })).toBeVisible();
});

test('a pending purchase grants premium once the store confirms it', async ({ page, phone }) => {
  const paywall = await openPaywall(phone, { mode: 'pending' });
  await paywall.getByRole('button', { name: 'Subscribe' }).click();
  await expect(paywall.getByRole('alert')).toContainText('waiting for approval');

  await phone.setSwitches({ billing: { status: 'active' } });
  await expect(page.getByRole('button', { name: 'New rule', exact: true })).toBeVisible();
});

test('a restore that finds nothing says so', async ({ page, phone }) => {
  const paywall = await openPaywall(phone);
  await paywall.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByTestId('toast')).toContainText('No active subscription');
});

test('a restore that finds a subscription grants premium', async ({ page, phone }) => {
  const paywall = await openPaywall(phone, { hasRestorablePurchase: true });
  await paywall.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('button', { name: 'New rule', exact: true })).toBeVisible();
});

test('a subscriber keeps premium after a restart with the store unreachable', async ({
  page,
  phone,
}) => {
  const paywall = await openPaywall(phone);
  await paywall.getByRole('button', { name: 'Subscribe' }).click();
  await expect(paywall).toBeHidden();
  await phone.setSwitches({ billing: { mode: 'failing' } });
  await phone.killMawqut();
  await phone.openMawqut('/rules');

  await expect(page.getByRole('button', { name: 'New rule', exact: true })).toBeVisible();
});

test('a build with no billing says that premium is unavailable', async ({ page, phone }) => {
  await phone.openScenario('locked');
  await phone.killMawqut();
  await page.evaluate(() => delete simulatedPhone.services.billing);
  await phone.openMawqut('/premium');

  const paywall = page.getByTestId('screen-Paywall');
  await expect(paywall.getByRole('alert')).toContainText('Premium is unavailable in this build.');
});
