// Moving through the feed, and how its cards lay out.
import type { Page } from '@playwright/test';

import { createTranslator } from '../../src/i18n/translator';
import { type FeedDriver, getBox, openFeed } from './support/FeedDriver';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

test.use({ hasTouch: true });

async function expectCurrentCard(feed: FeedDriver, ayahKey: string): Promise<void> {
  await expect(feed.getCard(ayahKey)).toBeInViewport({ ratio: 0.99 });
  await expect(feed.getCard(ayahKey)).not.toHaveAttribute('aria-hidden', 'true');
}

async function reloadWithPreferences(phone: PhoneDriver, changes: object): Promise<void> {
  await phone.page.addInitScript((values) => {
    const storedFields = JSON.parse(localStorage.getItem('persist:preferences') ?? '{}');
    for (const [name, value] of Object.entries(values)) storedFields[name] = JSON.stringify(value);
    localStorage.setItem('persist:preferences', JSON.stringify(storedFields));
  }, changes);
  await phone.reloadPage();
}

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

test('each of ten swipes is one card', async ({ phone }) => {
  const feed = await openFeed(phone, '78:1');

  for (let ayah = 2; ayah <= 11; ayah += 1) {
    await feed.swipeList('next');
    await expectCurrentCard(feed, `78:${ayah}`);
  }
});

test('a swipe moves the audio', async ({ phone }) => {
  const feed = await openFeed(phone, '73:20');
  await feed.playButton.click();
  await feed.swipeList('previous');

  await expect(feed.getHighlightedWord('73:19')).toBeInViewport();
});

test('auto-advance waits for a finger to lift', async ({ phone }) => {
  const feed = await openFeed(phone, '73:19');
  await feed.playButton.click();
  await feed.pressFinger();

  await expect(feed.getWord('73:20:2')).toHaveAttribute('data-testid', /^lit-/);
  await expect(feed.getCard('73:19')).toBeInViewport({ ratio: 0.99 });

  await feed.liftFinger();
  await expectCurrentCard(feed, '73:20');
});

test('the feed reopens at 36:1, then jumps to 2:282', async ({ phone, page }) => {
  const feed = await openFeed(phone, '36:1');
  await phone.openTab('Home');
  await phone.reloadPage();
  await phone.openTab('Reels');
  await expectCurrentCard(feed, '36:1');

  await page.getByTestId('surah-button').click();
  await (await feed.findPickerItem('surah-2', 'up')).click();
  await page.getByTestId('ayah-button').click();
  await (await feed.findPickerItem('ayah-282', 'down')).click();

  await expectCurrentCard(feed, '2:282');
  await expect(feed.getWord('2:282:1')).toBeInViewport();
});

test('a resize keeps the card', async ({ phone, page }) => {
  const feed = await openFeed(phone, '100:5');
  await page.setViewportSize({ width: 360, height: 640 });
  await expect.poll(async () => (await feed.list.boundingBox())?.height).toBeLessThan(450);

  await expectCurrentCard(feed, '100:5');
});

test('a link to an ayah that does not exist says so', async ({ phone, page }) => {
  await phone.openScenario('locked', { path: '/reels/2/999' });

  await expect(page.getByTestId('toast')).toHaveText('That ayah doesn’t exist.');
  await expect(page.getByTestId('word-1:1:1')).toBeInViewport();
});

test('the basmala stands above ayah 1 and is not one of its words', async ({ phone, page }) => {
  const feed = await openFeed(phone, '2:1');
  const basmalaBox = await getBox(page.getByTestId('basmala-2'));
  const wordBox = await getBox(feed.getWord('2:1:1'));

  expect(basmalaBox.y + basmalaBox.height).toBeLessThanOrEqual(wordBox.y);
  await expect(feed.getCard('2:1').getByTestId(/^word-/)).toHaveCount(1);
});

test('At-Tawbah has no basmala', async ({ phone }) => {
  const feed = await openFeed(phone, '9:1');

  await expect(feed.getCard('9:1').getByTestId(/^basmala-/)).toHaveCount(0);
});

for (const language of ['en', 'ur'] as const) {
  test(`words run right to left in language ${language}`, async ({ phone }) => {
    const feed = await openFeed(phone, '112:2', { language });
    const firstBox = await getBox(feed.getWord('112:2:1'));
    const secondBox = await getBox(feed.getWord('112:2:2'));

    expect(firstBox.x).toBeGreaterThan(secondBox.x);
  });
}

test('a language with no bundled translation shows English under a label', async ({ phone }) => {
  test.skip(Boolean(process.env.MEDIA_DIR), 'MEDIA_DIR can supply the Italian translation.');
  const feed = await openFeed(phone, '112:1', { language: 'it' });

  await expect(feed.getCard('112:1')).toContainText(
    createTranslator('it').t('reader.fallbackTranslation'),
  );
  await expect(feed.getCard('112:1')).toContainText('Saheeh International');
});

test('the transliteration can be hidden', async ({ phone }) => {
  const feed = await openFeed(phone, '112:1');
  await expect(feed.getCard('112:1')).toContainText('qul');

  await reloadWithPreferences(phone, { showTransliteration: false });
  await expect(feed.getCard('112:1')).not.toContainText('qul');
});

test.describe('2:282 at 320x568 and the largest text size', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  async function openLongestAyah(phone: PhoneDriver): Promise<FeedDriver> {
    const feed = await openFeed(phone, '2:282', { reciter: 'test-fast' });
    await reloadWithPreferences(phone, { textSize: 48 });
    await expect(feed.getWord('2:282:1')).toHaveCSS('font-size', '48px');
    return feed;
  }

  test('no ink is clipped', async ({ phone, page }) => {
    await openLongestAyah(phone);

    expect(await findClippedWords(page)).toEqual([]);
  });

  test('the card scrolls to keep the highlighted word in view', async ({ phone, page }) => {
    const feed = await openLongestAyah(phone);
    await expect(feed.getWord('2:282:10')).not.toBeInViewport();
    await feed.playButton.click();

    await expect(page.getByTestId(/^lit-word-2:282:\d\d$/)).toBeInViewport({ ratio: 0.99 });
  });

  test('a swipe scrolls the card, and turns it only at its end', async ({ phone }) => {
    const feed = await openLongestAyah(phone);
    await feed.swipeList('next');
    await expect(feed.getWord('2:282:1')).not.toBeInViewport();
    await expectCurrentCard(feed, '2:282');

    const scrollView = feed.getCard('2:282').locator('> div');
    await expect(async () => {
      await scrollView.evaluate((element) => (element.scrollTop = element.scrollHeight));
      await expect(scrollView.getByText(/^Translation: /)).toBeInViewport({ timeout: 500 });
    }).toPass();
    await feed.swipeList('next');
    await expectCurrentCard(feed, '2:283');
  });
});
