// 200% text on a 360 px phone, in the states that a screen does not open in.
import type { Locator } from '@playwright/test';

import { getAzkarItems } from '../../src/azkar/items';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/ui/doubleTap';
import { createTranslator } from '../../src/i18n/translator';
import { expect, test } from './support/fixtures';
import { enableLargeText, findLargeTextErrors } from './support/largeText';

async function expectWholeWords(root: Locator): Promise<void> {
  expect.soft(await findLargeTextErrors(root)).toEqual([]);
}

test.beforeEach(({ page }) => enableLargeText(page));

for (const language of ['en', 'ru', 'ur'] as const) {
  const { t } = createTranslator(language);

  test.describe(`large text in language ${language} fits`, () => {
    test('every azkar card', async ({ page, phone }) => {
      // In a viewport this tall, the list renders all of its cards.
      await page.setViewportSize({ width: 360, height: 4000 });
      await phone.openScenario('locked', { language, path: '/azkar' });
      await phone.waitForContent();
      await expect(page.getByTestId('tap-counter')).toHaveCount(getAzkarItems('morning').length);

      await expectWholeWords(page.getByTestId('screen-Azkar'));
    });

    test("the Paywall's plans", async ({ page, phone }) => {
      await phone.openScenario('locked', { language, path: '/rules/edit' });
      await page.getByRole('button', { name: t('paywall.subscribe'), exact: true }).waitFor();

      await expectWholeWords(page.getByTestId('screen-Paywall'));
    });

    test.describe('a rule on chosen days:', () => {
      test.beforeEach(async ({ page, phone }) => {
        await phone.openScenario('premium', { language, path: '/rules' });
        await page.getByTestId('new-rule').click();
        await page
          .getByRole('radio', { name: t('rules.goals.minutes') })
          .click({ delay: DOUBLE_TAP_INTERVAL_MS });
        await page.getByRole('radio', { name: t('rules.schedules.weekdays') }).click();
        await page.getByRole('switch', { name: t('rules.fields.hasStartTime') }).click();
      });

      test('its errors in the editor', async ({ page }) => {
        await page.getByRole('button', { name: t('common.save') }).click();
        await page.getByText(t('rules.errors.days')).waitFor();

        await expectWholeWords(page.getByTestId('screen-RuleEditor'));
      });

      test('its card and its dialog after a lapse', async ({ page, phone }) => {
        const card = page.getByTestId('custom-rule');
        await page.getByLabel(t('rules.fields.minutes')).fill('10');
        await page.getByRole('checkbox').first().click();
        await page.getByRole('checkbox').last().click();
        await page.getByRole('button', { name: t('common.save') }).click();
        await expectWholeWords(card);

        await phone.setSwitches({ billing: { status: 'lapsed' } });
        await card.getByRole('img', { name: t('common.premium') }).click();
        await expectWholeWords(page.getByRole('dialog'));
      });
    });
  });
}
