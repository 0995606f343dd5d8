// Home's banners: permission, travel, and storage and shield errors.
import en from '../../src/i18n/locales/en.json';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.openScenario('locked');
  await phone.openApp();
  await expect(phone.blockScreen).toBeVisible();
  await phone.openMawqut();
});

test('a revoked permission shows the banner and marks the lock ineffective', async ({
  page,
  phone,
}) => {
  await phone.setSwitches({ shield: { permission: 'denied' } });

  await expect(page.getByTestId('banner-permission')).toBeVisible();
  await expect(page.getByTestId('prayer-dhuhr')).toContainText('Not read yet, apps open');
});

test("the permission banner's button restores the lock", async ({ page, phone }) => {
  await phone.setSwitches({ shield: { permission: 'denied' } });
  await page.getByTestId('banner-permission').getByRole('button').click();
  await phone.answerPermissionPrompt('allow');

  await expect(page.getByTestId('banner-permission')).toBeHidden();
  await phone.openApp();
  await expect(phone.blockScreen).toBeVisible();
});

test('where revocation invalidates the tokens, the apps can be picked again', async ({
  page,
  phone,
}) => {
  await page.evaluate(() => {
    Object.assign(simulatedPhone.shield, { revocationInvalidatesTokens: true });
  });
  await phone.setSwitches({ shield: { permission: 'denied' } });
  await page.getByTestId('banner-permission').getByRole('button').click();
  await phone.answerPermissionPrompt('allow');
  await page.getByTestId('banner-pickAgain').getByRole('button').click();
  await phone.pickApps([1]);

  await expect(page.getByTestId('banner-pickAgain')).toBeHidden();
  await phone.openApp(1);
  await expect(phone.blockScreen).toBeVisible();
});

test('a stopped service is reported and restarted', async ({ page, phone }) => {
  await phone.setSwitches({ shield: { isServiceStopped: true } });

  await expect(page.getByTestId('banner-serviceRestarted')).toBeVisible();
  await phone.openApp();
  await expect(phone.blockScreen).toBeVisible();
});

test('a changed UTC offset offers to update the location', async ({ page, phone }) => {
  await phone.setTimeZone('Asia/Riyadh');
  await phone.setSwitches({ locator: { coordinates: { lat: 24.69, lng: 46.72 } } });
  await page.getByRole('button', { name: 'Update location' }).click();
  await page.getByTestId('locate').click();
  await expect(page.getByTestId('chosen-place')).toContainText('Riyadh');
  await phone.app.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('screen-Home')).toContainText('Riyadh');
  await expect(page.getByTestId('banner-zoneChanged')).toHaveCount(0);
});

test('keeping the location dismisses the time zone banner', async ({ page, phone }) => {
  await phone.setTimeZone('Asia/Riyadh');
  await page.getByRole('button', { name: 'Keep London' }).click();
  await expect(page.getByTestId('banner-zoneChanged')).toBeHidden();
});

for (const [mode, error] of [
  ['writeFailing', 'writeFailed'],
  ['full', 'diskFull'],
] as const) {
  test(`the ${error} error is shown until a retry succeeds`, async ({ page, phone }) => {
    const banner = page.getByTestId(`banner-${error}`);
    await phone.setClockSpeed(0);
    await phone.setSwitches({ disk: { mode } });
    await phone.setClock('2027-01-14T09:00:00Z');
    await expect(banner).toContainText(en.lock.errors[error]);

    await phone.setSwitches({ disk: { mode: 'working' } });
    await banner.getByRole('button').click();
    await expect(banner).toBeHidden();
  });
}

for (const [mode, error] of [
  ['unreadable', 'dataUnreadable'],
  ['newerVersion', 'dataTooNew'],
] as const) {
  test(`the ${error} error is shown and frees the apps`, async ({ page, phone }) => {
    await phone.killMawqut();
    await phone.setSwitches({ disk: { mode } });
    await phone.openMawqut();

    await expect(page.getByTestId(`banner-${error}`)).toContainText(en.lock.errors[error]);
    await phone.openApp();
    await expect(phone.openedApp).toBeVisible();
  });
}

for (const mode of ['rejecting', 'hanging'] as const) {
  test(`a ${mode} shield is reported`, async ({ page, phone }) => {
    await phone.setSwitches({ shield: { mode } });
    await phone.jumpToPrayer('asr');

    await expect(async () => {
      await phone.advanceTime(10_000);
      expect(await page.getByTestId('banner-shieldFailed').isVisible()).toBe(true);
    }).toPass();
  });
}
