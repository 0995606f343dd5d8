import { expect, test as baseTest } from './support/fixtures';
import { MushafDriver } from './support/MushafDriver';

const test = baseTest.extend<{ mushaf: MushafDriver }>({
  mushaf: ({ page }, runTest) => runTest(new MushafDriver(page)),
});

const RANGE_MESSAGE = 'Choose a page from 1 to 604.';

test.use({ hasTouch: true });

test.describe('playback', () => {
  test('Acceptance 6: Surah-to-surah autoplay', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/604', reciter: 'test-slow' });

    await mushaf.tapWord('112:4:2');

    await expect(mushaf.getHighlightedWord('112:4')).toBeInViewport();
    await expect(mushaf.getHighlightedWord('113:1')).toBeInViewport();
    await expect(page.getByTestId('jump-button')).toContainText('Al-Falaq');
  });

  test('the page turns with the audio', async ({ phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/603', reciter: 'test-fast' });

    await mushaf.tapWord('111:5:2');

    await mushaf.expectPage(604);
  });

  test('a swipe during an automatic turn moves one page, not two', async ({
    page,
    phone,
    mushaf,
  }) => {
    await phone.openScenario('locked', { path: '/mushaf/602', reciter: 'test-slow' });
    await mushaf.tapWord('108:3:2');

    await mushaf.swipePage('right', () =>
      expect(page.getByTestId('mushaf-position')).toContainText('603'),
    );

    await mushaf.expectPage(603);
  });

  test('Acceptance 11: Offline audio, in the Mushaf', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/50' });
    await phone.setSwitches({ audioHost: { mode: 'offline' } });

    await mushaf.tapWord('3:2:2');

    await expect(mushaf.playButton).toHaveText('Audio not downloaded');
    await expect(page.getByTestId('selected-ayah').getByTestId('word-3:2:2')).toBeInViewport();
  });

  test('Al-Kahf plays from 18:1, not from the top of its page', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/282', reciter: 'test-slow' });
    await mushaf.openJumpList('surah');
    await page.getByTestId('surah-18').click();
    await mushaf.expectPage(293);

    await mushaf.playButton.click();

    await expect(mushaf.getHighlightedWord('18:1')).toBeInViewport();
  });

  test('the last of three taps wins while audio loads', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/604', reciter: 'test-slow' });
    let releaseAudio: () => void;
    const audioRelease = new Promise<void>((resolve) => (releaseAudio = resolve));
    await page.route('**/*.mp3', (route) => audioRelease.then(() => route.continue()));

    for (const wordKey of ['114:3:1', '112:2:1', '113:3:1']) await mushaf.tapWord(wordKey);
    releaseAudio();

    const firstHighlightedWord = await page.getByTestId(/^lit-word-/).getAttribute('data-testid');
    expect(firstHighlightedWord).toContain('113:3:');
    await expect(mushaf.getHighlightedWord('113:4')).toBeInViewport();
  });

  test('a short screen scrolls to the recited line', async ({ page, phone, mushaf }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await phone.openScenario('locked', { path: '/reels/2/16', reciter: 'test-slow' });
    await mushaf.playButton.click();

    await phone.openTab('Mushaf');

    await expect(
      page.getByTestId('mushaf-page-3').locator(mushaf.getHighlightedWord('2:16')),
    ).toBeInViewport();
  });
});

test.describe('navigation', () => {
  for (const language of ['en', 'ur'] as const) {
    test(`in ${language}, a jump opens page 10 and the next page lies to the left`, async ({
      phone,
      mushaf,
    }) => {
      await phone.openScenario('locked', { path: '/mushaf', language });
      await mushaf.submitPageNumber(language === 'ur' ? '۱۰' : '10');
      await mushaf.expectPage(10);
      await expect(phone.app.getByTestId('jump-list')).toBeHidden();

      await mushaf.swipePage('right');
      await mushaf.expectPage(11);

      await mushaf.swipePage('left');
      await mushaf.expectPage(10);
    });
  }

  test('a juz opens at its first ayah', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf' });
    await mushaf.openJumpList('juz');

    await page.getByTestId('juz-4').click();

    await expect(page.getByTestId('mushaf-position')).toHaveText('Juz 4, page 62');
  });

  test('the surah list opens at the current surah', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/604' });
    await mushaf.expectPage(604);

    await mushaf.openJumpList('surah');

    await expect(page.getByTestId('surah-112')).toBeInViewport();
    await expect(page.getByTestId('surah-107')).toBeInViewport();
  });

  test('a typed page out of range says so', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf' });

    await mushaf.submitPageNumber('605');

    await expect(page.getByTestId('jump-list').getByRole('alert')).toHaveText(RANGE_MESSAGE);
  });

  test('a linked page out of range says so', async ({ phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/0' });

    await expect(phone.app.getByText(RANGE_MESSAGE)).toBeVisible();
    await mushaf.expectPage(1);
  });

  test('the Mushaf resumes at its page after a restart', async ({ page, phone, mushaf }) => {
    await phone.openScenario('locked', { path: '/mushaf/187' });
    await mushaf.expectPage(187);
    await page.getByTestId('next-page').click();
    await mushaf.expectPage(188);

    await phone.reloadPage();

    await mushaf.expectPage(188);
  });
});

test('five minutes of silent page turning unlock the apps', async ({ page, phone }) => {
  await phone.openScenario('locked', { path: '/mushaf/3' });

  for (let turnCount = 0; turnCount < 6; turnCount++) {
    await page.getByTestId('next-page').click();
    await phone.advanceTime(52_000);
  }

  await phone.openApp();
  await expect(phone.openedApp).toBeVisible();
});

test('a finger that rests on the page keeps the count going', async ({ page, phone, mushaf }) => {
  await phone.openScenario('locked', { path: '/mushaf/3' });
  await mushaf.expectPage(3);
  await page.getByTestId('mushaf-pages').hover();
  await page.mouse.down();

  await phone.advanceTime(130_000);

  await expect(page.getByTestId('reading-status')).toHaveText(/^2:\d\d left$/);
});

test('content that fails to load can be retried', async ({ context, page, phone, mushaf }) => {
  await context.route('**/*.db', (route) => route.abort());
  await phone.openScenario('locked', { path: '/mushaf/3' });
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await retryButton.waitFor();
  await context.unrouteAll();

  await retryButton.click();

  await mushaf.expectPage(3);
});
