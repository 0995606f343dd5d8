// Cards whose text is taller than the screen.
import type { Page } from '@playwright/test';

import { type FeedDriver, getBox, openFeed, reloadWithPreferences } from './support/FeedDriver';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

/** By text size. The text shrinks on a screen this narrow. */
const FONT_SIZES = { 32: '28px', 48: '43px' };

/** Returns the test ids of the words whose ink leaves their own box or the screen's width. */
function findClippedWords(page: Page): Promise<unknown[]> {
  return page.getByTestId(/^word-/).evaluateAll((elements) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.textAlign = 'center';
    const isClipped = (element: Element) => {
      const { fontSize, fontFamily } = getComputedStyle(element);
      context.font = `${fontSize} ${fontFamily}`;
      const ink = context.measureText(element.textContent);
      const box = element.getBoundingClientRect();
      const baseline = (box.height + ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent) / 2;
      return (
        Math.max(ink.actualBoundingBoxLeft, ink.actualBoundingBoxRight) > box.width / 2 ||
        ink.actualBoundingBoxAscent > baseline ||
        ink.actualBoundingBoxDescent > box.height - baseline ||
        box.left < 0 ||
        box.right > innerWidth
      );
    };
    return elements.filter(isClipped).map((element) => element.dataset.testid);
  });
}

function getPane(feed: FeedDriver, name: 'arabic' | 'translation') {
  return feed.getCard('2:282').getByTestId(`${name}-pane`);
}

async function openLongestAyah(phone: PhoneDriver, textSize = 32): Promise<FeedDriver> {
  const feed = await openFeed(phone, '2:282', { reciter: 'test-fast' });
  await reloadWithPreferences(phone, { textSize });
  await expect(feed.getWord('2:282:1')).toHaveCSS('font-size', FONT_SIZES[textSize]);
  return feed;
}

test('no ink is clipped at the largest text size', async ({ phone, page }) => {
  await openLongestAyah(phone, 48);

  expect(await findClippedWords(page)).toEqual([]);
});

for (const textSize of [32, 48]) {
  test(`at size ${textSize}, the recited word, its sound and the translation are all in view`, async ({
    phone,
    page,
  }) => {
    const feed = await openLongestAyah(phone, textSize);
    await expect(feed.getWord('2:282:20')).not.toBeInViewport();
    await feed.playButton.click();
    await page.getByTestId(/^lit-word-2:282:[2-9]\d$/).waitFor();
    await feed.playButton.click();

    await expect(feed.highlightedWords).toBeInViewport({ ratio: 0.99 });
    const testId = await feed.highlightedWords.getAttribute('data-testid');
    await expect(page.getByTestId(testId.replace('lit-word', 'transliteration'))).toBeInViewport();
    await expect(getPane(feed, 'translation')).toBeInViewport({ ratio: 0.99 });
  });
}

test('the Arabic pane ends at the bottom of its third line', async ({ phone }) => {
  const feed = await openLongestAyah(phone);

  const paneBox = await getBox(getPane(feed, 'arabic'));
  const wordBox = await getBox(feed.getWord('2:282:1'));

  expect(paneBox.height).toBe(3 * wordBox.height);
});

test("a line of translation is in view on each of Al-Baqarah's first 100 cards", async ({
  phone,
  page,
}) => {
  await openFeed(phone, '2:1');

  const failingAyahs = await page.evaluate(async () => {
    const findElement = (...testIds: string[]) =>
      document.querySelector(testIds.map((testId) => `[data-testid="${testId}"]`).join(' '));
    const ayahs: number[] = [];
    for (let ayah = 1; ayah <= 100; ayah += 1) {
      const cardId = `card-2:${ayah}`;
      do await new Promise(requestAnimationFrame);
      while (!findElement(cardId, 'translation'));
      const text = findElement(cardId, 'translation');
      const lineBottom =
        text.getBoundingClientRect().top + parseFloat(getComputedStyle(text).lineHeight);
      if (lineBottom > findElement(cardId).getBoundingClientRect().bottom) ayahs.push(ayah);
      findElement('next-ayah').click();
    }
    return ayahs;
  });

  expect(failingAyahs).toEqual([]);
});

for (const paneName of ['arabic', 'translation'] as const) {
  test(`playback does not undo a scroll of the ${paneName} pane`, async ({ phone, page }) => {
    const feed = await openLongestAyah(phone);
    const pane = getPane(feed, paneName);
    await feed.playButton.click();
    await page.getByTestId(/^lit-word-2:282:([2-9]|\d\d)$/).waitFor();

    const offset = await pane.evaluate((element) => {
      element.scrollTop = element.scrollHeight;
      return element.scrollTop;
    });
    await page.getByTestId(/^lit-word-2:282:[4-9]\d$/).waitFor();

    await expect(pane).toHaveJSProperty('scrollTop', offset);
  });
}

test('a swipe scrolls a pane, and turns the card only at its end', async ({ phone }) => {
  const feed = await openLongestAyah(phone);
  const pane = getPane(feed, 'arabic');
  await feed.swipeList('next', pane);
  await expect(feed.getWord('2:282:1')).not.toBeInViewport();
  await feed.expectCurrentCard('2:282');

  await expect(async () => {
    await pane.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(feed.getWord('2:282:128')).toBeInViewport({ timeout: 500 });
  }).toPass();
  // Chromium gives a swipe to the pane while the previous swipe's fling is still running.
  await expect(async () => {
    await feed.swipeList('next', pane);
    await expect(feed.getCard('2:283')).toBeInViewport({ ratio: 0.5, timeout: 5000 });
  }).toPass();
  await feed.expectCurrentCard('2:283');
});

test('"Previous ayah" opens a long card at its top', async ({ phone, page }) => {
  const feed = await openLongestAyah(phone);
  await feed.getWord('2:282:128').scrollIntoViewIfNeeded();
  await page.getByTestId('next-ayah').click();
  await feed.expectCurrentCard('2:283');

  await page.getByTestId('previous-ayah').click();

  await feed.expectCurrentCard('2:282');
  await expect(feed.getWord('2:282:1')).toBeInViewport();
});
