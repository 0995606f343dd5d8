// Moving through the feed, and how its cards lay out.
import { createTranslator } from '../../src/i18n/translator';
import { getBox, openFeed, reloadWithPreferences } from './support/FeedDriver';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test('each of ten swipes is one card', async ({ phone }) => {
  const feed = await openFeed(phone, '78:1');

  for (let ayah = 2; ayah <= 11; ayah += 1) {
    await feed.swipeList('next');
    await feed.expectCurrentCard(`78:${ayah}`);
  }
});

test('a swipe moves the audio', async ({ phone }) => {
  const feed = await openFeed(phone, '73:20');
  await feed.playButton.click();
  await feed.swipeList('previous');

  await expect(feed.getHighlightedWord('73:19')).toBeInViewport();
});

test('a swipe back from 97:3 during playback stays at 97:2', async ({ phone, page }) => {
  const feed = await openFeed(phone, '97:3');
  await feed.playButton.click();
  await expect(feed.getHighlightedWord('97:3')).toBeVisible();
  const labels = await page.getByTestId('ayah-button').evaluateHandle((button) => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(/\d+/.exec(button.textContent)[0]));
    observer.observe(button, { subtree: true, childList: true, characterData: true });
    return texts;
  });

  await feed.swipeList('previous');
  await expect(feed.getHighlightedWord('97:4')).toBeInViewport();

  expect((await labels.jsonValue()).slice(0, 3)).toEqual(['2', '3', '4']);
});

test('no frame is blank when the list is remounted near the edge of its range', async ({
  phone,
  page,
}) => {
  const feed = await openFeed(phone, '78:1');
  for (let ayah = 2; ayah <= 20; ayah += 1) {
    await feed.list.evaluate((list) => (list.scrollTop += list.clientHeight));
    await feed.expectCurrentCard(`78:${ayah}`);
  }

  const wordTops = await page.evaluate(async () => {
    const findElement = (testId: string) => document.querySelector(`[data-testid="${testId}"]`);
    const firstList = findElement('feed');
    const tops = new Set<number | undefined>();
    while (!findElement('word-78:21:1')) await new Promise(requestAnimationFrame);
    firstList.scrollTop += firstList.clientHeight;
    for (let laterFrameCount = 0; laterFrameCount < 20;) {
      await new Promise(requestAnimationFrame);
      tops.add(findElement('word-78:21:1')?.getBoundingClientRect().top);
      if (!firstList.isConnected) laterFrameCount += 1;
    }
    return [...tops];
  });

  expect(wordTops).toEqual([expect.any(Number)]);
});

test('auto-advance waits for a finger to lift', async ({ phone }) => {
  const feed = await openFeed(phone, '73:19');
  await feed.playButton.click();
  await feed.pressFinger();

  await expect(feed.getWord('73:20:2')).toHaveAttribute('data-testid', /^lit-/);
  await expect(feed.getCard('73:19')).toBeInViewport({ ratio: 0.99 });

  await feed.liftFinger();
  await feed.expectCurrentCard('73:20');
});

test('the feed reopens at 36:1, then jumps to 2:282', async ({ phone, page }) => {
  const feed = await openFeed(phone, '36:1');
  await phone.openTab('Home');
  await phone.reloadPage();
  await phone.openTab('Reels');
  await feed.expectCurrentCard('36:1');

  await page.getByTestId('surah-button').click();
  await (await feed.findPickerItem('surah-2', 'up')).click();
  await page.getByTestId('ayah-button').click();
  await (await feed.findPickerItem('ayah-282', 'down')).click();

  await feed.expectCurrentCard('2:282');
  await expect(feed.getWord('2:282:1')).toBeInViewport();
});

test('a link into the open feed offers the way back', async ({ phone, page }) => {
  const feed = await openFeed(phone, '2:38');
  await phone.advanceTime(10_000);
  await phone.openMawqut('/reels/67/1');

  await page.getByRole('button', { name: 'Back to Al-Baqarah 38' }).click();

  await feed.expectCurrentCard('2:38');
});

test('a resize keeps the card', async ({ phone, page }) => {
  const feed = await openFeed(phone, '100:5');
  await page.setViewportSize({ width: 360, height: 640 });
  await expect.poll(async () => (await feed.list.boundingBox())?.height).toBeLessThan(450);

  await feed.expectCurrentCard('100:5');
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

for (const language of ['en', 'ur'] as const) {
  test(`the transliteration runs left to right in language ${language}`, async ({
    phone,
    page,
  }) => {
    await openFeed(phone, '112:2', { language });
    await reloadWithPreferences(phone, { showTransliteration: true });
    const firstBox = await getBox(page.getByTestId('transliteration-112:2:1'));
    const secondBox = await getBox(page.getByTestId('transliteration-112:2:2'));

    expect(firstBox.x).toBeLessThan(secondBox.x);
  });
}
