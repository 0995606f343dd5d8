// Every screen in every language on a 320 px phone, and the choice of language.
import type { Locator } from '@playwright/test';

import type { MessageKey } from '../../src/i18n/catalogs';
import { type Language, LANGUAGE_CODES } from '../../src/i18n/languages';
import { createTranslator } from '../../src/i18n/translator';
import type { RouteParams } from '../../src/navigation/routes';
import { openFeed } from './support/FeedDriver';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';
import { getLoadedSelector, ROUTE_NAMES, SCREENS } from './support/screens';
import { findUntranslatedTexts, inspectScreenText } from './support/screenText';

/** Dhuhr and the Friday rule are both under way in London. */
const FRIDAY_NOON = '2027-01-15T12:30:00Z';

/** The dev content has no Italian Quran translation, so these screens show the English one. */
const ROUTES_WITH_TRANSLATION = ['Reels', 'Settings', 'Azkar'];

/** The test ids of the controls that open a screen's dialogs. */
const DIALOG_OPENERS: Partial<Record<keyof RouteParams, string[]>> = {
  Reels: ['surah-button', 'ayah-button', 'speed-button'],
  Mushaf: ['jump-button'],
  Settings: ['open-languages'],
};

async function checkText(root: Locator, viewName: string, language: Language): Promise<void> {
  await expect(root).toBeVisible();
  await root.evaluate(() => document.fonts.ready.then(() => undefined));
  const { texts, layoutErrors } = await root.evaluate(inspectScreenText);

  expect(texts, `texts of ${viewName}`).not.toEqual([]);
  expect.soft(layoutErrors, `layout of ${viewName}`).toEqual([]);
  if (language === 'it' && ROUTES_WITH_TRANSLATION.includes(viewName)) return;
  expect.soft(findUntranslatedTexts(texts, language), `English in ${viewName}`).toEqual([]);
}

async function checkOnboarding(phone: PhoneDriver, language: Language): Promise<void> {
  const { page } = phone;
  const { t } = createTranslator(language);
  const screen = page.getByTestId('screen-Onboarding');

  async function checkStep(titleKey: MessageKey): Promise<void> {
    await expect(screen.getByRole('heading').first()).toHaveText(t(titleKey));
    await checkText(screen, titleKey, language);
  }

  await checkStep('common.appName');
  await phone.continueOnboarding();
  await checkStep('setup.place.title');
  await page.getByTestId('locate').click();
  await expect(page.getByTestId('chosen-place')).toBeVisible();
  await checkStep('setup.place.title');
  await phone.continueOnboarding();
  await checkStep('setup.method.title');
  await phone.continueOnboarding();
  await checkStep('setup.permission.title');
  await page.getByTestId('request-permission').click();
  await phone.answerPermissionPrompt('allow');
  await page.getByTestId('add-apps').click();
  await phone.pickApps([0]);
  await expect(page.getByTestId('blocked-app')).toBeVisible();
  await checkStep('setup.apps.title');
  await phone.continueOnboarding();
  await checkStep('setup.prayers.title');
  await phone.continueOnboarding();
  await checkStep('reminders.title');
  await phone.continueOnboarding();
  await checkStep('setup.intention.title');
  await page.getByTestId('intention-input').fill(t('setup.welcome.tagline'));
  await phone.continueOnboarding();
}

async function checkRoute(
  phone: PhoneDriver,
  routeName: keyof RouteParams,
  language: Language,
): Promise<void> {
  const { page } = phone;
  await phone.openMawqut(SCREENS[routeName].path);
  await page.locator(getLoadedSelector(routeName)).first().waitFor();
  await checkText(page.getByTestId(`screen-${routeName}`), routeName, language);

  const dialog = page.getByRole('dialog');
  for (const openerTestId of DIALOG_OPENERS[routeName] ?? []) {
    await page.getByTestId(`screen-${routeName}`).getByTestId(openerTestId).click();
    await expect(dialog).toBeVisible();
    await expect(dialog.getByRole('progressbar')).toBeHidden();
    await checkText(dialog, `the ${openerTestId} dialog`, language);
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }
}

test.use({ viewport: { width: 320, height: 568 } });

for (const language of LANGUAGE_CODES) {
  test.describe(`on a phone set to ${language}`, () => {
    test.use({ locale: language });

    test('every screen is in that language and its text fits', async ({ page, phone }) => {
      const { t } = createTranslator(language);
      await phone.openScenario('fresh', { now: FRIDAY_NOON });
      await checkOnboarding(phone, language);

      await checkText(page.getByTestId('screen-Home'), 'Home before the first lock', language);
      await checkText(page.getByRole('tablist'), 'the tab bar', language);
      await page.getByTestId('read-now').click();
      await phone.openApp();
      await checkText(phone.blockScreen, 'the block screen', language);

      for (const routeName of ROUTE_NAMES.filter((name) => name !== 'RuleEditor')) {
        await checkRoute(phone, routeName, language);
      }

      // The rule editor needs Premium.
      await phone.openMawqut(SCREENS.Paywall.path);
      await page.getByRole('button', { name: t('paywall.subscribe'), exact: true }).click();
      await expect(page.getByTestId('toast')).toHaveText(t('paywall.active'));
      await checkRoute(phone, 'RuleEditor', language);
    });
  });
}

for (const [locale, language] of [
  ['pt-BR', 'pt'],
  ['ja-JP', 'en'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale });

    test(`the app starts in ${language}`, async ({ page, phone }) => {
      await phone.openScenario('fresh');
      await expect(page.getByTestId(`language-${language}`)).toBeChecked();
    });
  });
}

test.describe('switching to Urdu', () => {
  const { t } = createTranslator('ur');

  async function switchToUrdu(phone: PhoneDriver): Promise<void> {
    await phone.openTab('Settings');
    await phone.page.getByTestId('open-languages').click();
    await phone.page.getByTestId('language-ur').click();
    await phone.openTab('Reels');
  }

  test('keeps the time already read', async ({ phone }) => {
    const feed = await openFeed(phone, '112:2');
    // One minute counts before the idle timeout.
    await phone.advanceTime(90_000);
    await feed.readingStatus.click();
    await expect(feed.readingStatus).toHaveText(/^(4:00|3:\d\d) left$/);

    await switchToUrdu(phone);
    await expect(feed.readingStatus).toHaveText(
      new RegExp(t('reader.status.timeLeft', { time: '3:\\d\\d' })),
    );
  });

  test('keeps the reading position', async ({ page, phone }) => {
    const feed = await openFeed(phone, '112:2');
    await page.getByTestId('next-ayah').click();
    await expect(feed.getWord('112:3:1')).toBeInViewport();

    await switchToUrdu(phone);
    await expect(page.getByTestId('ayah-button')).toContainText(t('reader.ayah', { ayah: 3 }));
    await expect(feed.getWord('112:3:1')).toBeInViewport();
  });
});

test('the layout check reports clipped, broken and overflowing text', async ({ page }) => {
  await page.setContent(`
    <p style="width: 20px; overflow: hidden; text-overflow: ellipsis">Clipped</p>
    <p style="width: 20px; overflow-wrap: break-word">Broken</p>
    <div style="height: 5px"><p>Overflowing</p></div>
    <p style="width: min-content">Wrapped between words</p>`);

  const { layoutErrors } = await page.locator('body').evaluate(inspectScreenText);
  expect(layoutErrors).toEqual([
    '"Clipped" is wider than its container',
    '"Broken" breaks inside a word',
    '"Overflowing" is taller than its container',
  ]);
});

test('the language check reports English and missing messages', () => {
  const untranslatedTexts = ['Next lock: Asr at 14:02', '[missing "de.home.streak" translation]'];
  const texts = [...untranslatedTexts, 'Jetzt lesen', 'Mawqut Premium', 'London'];
  expect(findUntranslatedTexts(texts, 'de')).toEqual(untranslatedTexts);
});
