// The content build proves that every word shapes in one font file. The screens must use that file.
import type { Locator } from '@playwright/test';

import { readPackageFile } from '../../content/packageData';
import { QURAN_FONT_PATH } from '../../content/quran/wordShaper';
import { formatAyahMedallion } from '../../src/quran/ayahText';
import { expect, test } from './support/fixtures';

/** The fonts that supplied the element's glyphs, including any fallback font. */
async function getRenderedFontNames(element: Locator): Promise<string[]> {
  const page = element.page();
  await element.evaluate((node) => node.setAttribute('data-inspected', ''));
  const session = await page.context().newCDPSession(page);
  await session.send('DOM.enable');
  await session.send('CSS.enable');
  const { root } = await session.send('DOM.getDocument');
  const selector = '[data-inspected]';
  const { nodeId } = await session.send('DOM.querySelector', { nodeId: root.nodeId, selector });
  const { fonts } = await session.send('CSS.getPlatformFontsForNode', { nodeId });
  return fonts.map((font) => font.familyName);
}

test('the app loads the font file that the build shapes with', async ({ page, phone }) => {
  const fontResponse = page.waitForResponse(/uthmanic-hafs/);

  await phone.openScenario('locked', { path: '/reels/105/5' });

  const fontBytes = await (await fontResponse).body();
  expect(fontBytes.equals(readPackageFile(QURAN_FONT_PATH))).toBe(true);
});

const MEDALLION_SELECTOR = `text=${formatAyahMedallion(255)}`;

for (const [name, path, selector] of [
  ['the small meem of 105:5 in the feed', '/reels/105/5', 'data-testid=word-105:5:3'],
  ['the small meem of 67:30 in the Mushaf', '/mushaf/564', 'data-testid=word-67:30:10'],
  ['the number of 2:255 in the Mushaf', '/mushaf/42', MEDALLION_SELECTOR],
  ['2:255 and its number in Azkar', '/azkar', MEDALLION_SELECTOR],
]) {
  test(`the Quran font alone draws ${name}`, async ({ phone }) => {
    await phone.openScenario('locked', { path });
    const element = phone.app.locator(selector);

    await expect.poll(() => getRenderedFontNames(element)).toEqual(['KFGQPC HAFS Uthmanic Script']);
  });
}
