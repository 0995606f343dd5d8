// Recitation in the feed, through real audio elements.
import { getBox, openFeed } from './support/FeedDriver';
import { expect, test } from './support/fixtures';

const ACCENT_COLOR = 'rgb(255, 217, 138)';

test('the next surah follows, after its basmala', async ({ phone, page }) => {
  const feed = await openFeed(phone, '112:4');
  await feed.getWord('112:4:5').click();

  await expect(page.getByTestId(/^lit-basmala-113:/)).toBeInViewport();
  await expect(feed.getHighlightedWord('113:1')).toBeInViewport();
});

test('a highlighted word changes colour and does not move', async ({ phone }) => {
  const feed = await openFeed(phone, '112:4');
  await phone.setSwitches({ audioHost: { mode: 'stalled' } });
  const word = feed.getWord('112:4:3');
  const initialBox = await getBox(word);

  await word.click();

  await expect(word).toHaveCSS('color', ACCENT_COLOR);
  expect(await getBox(word)).toEqual(initialBox);
});

test('Al-Kahf starts at 18:1', async ({ phone, page }) => {
  const feed = await openFeed(phone, '17:111');
  await page.getByTestId('surah-button').click();
  await page.getByTestId('surah-18').click();
  await feed.playButton.click();

  await expect(feed.getHighlightedWord('18:1')).toBeInViewport();
});

test('the last of three taps wins while audio loads', async ({ phone, page }) => {
  const feed = await openFeed(phone, '98:2');
  await phone.setSwitches({ audioHost: { mode: 'slow' } });
  await phone.setClockSpeed(0);

  await feed.getWord('98:2:1').click();
  await page.getByTestId('next-ayah').click();
  await feed.getWord('98:3:1').click();
  await page.getByTestId('next-ayah').click();
  await feed.getWord('98:4:1').click();
  await phone.advanceTime(10_000);

  await expect.poll(() => feed.getAudibleAudio()).toMatchObject([{ file: 'test-slow/098.mp3' }]);
  await expect(feed.getHighlightedWord('98:4')).toBeInViewport();
});

test('a wait for audio can be paused', async ({ phone }) => {
  const feed = await openFeed(phone, '112:2');
  await phone.setSwitches({ audioHost: { mode: 'stalled' } });
  await feed.playButton.click();
  await expect(feed.playButton).toHaveAttribute('aria-busy', 'true');

  await feed.playButton.click();
  await expect(feed.playButton).toHaveAccessibleName('Play');
});

test('offline, saved surah 87 plays to its end, and 88 can be retried', async ({ phone, page }) => {
  const feed = await openFeed(phone, '87:19');
  await page.route('**/088.mp3', (route) => route.abort());
  await feed.playButton.click();
  await expect.poll(() => feed.getAudibleAudio()).toHaveLength(1);
  await phone.setSwitches({ audioHost: { mode: 'offline' } });

  await expect(feed.playButton).toHaveText('Audio not downloaded');
  await expect(feed.getWord('88:1:1')).toBeInViewport();

  await page.unrouteAll();
  await phone.setSwitches({ audioHost: { mode: 'working' } });
  await feed.playButton.click();
  await expect(feed.getHighlightedWord('88:1')).toBeVisible();
});

test('a seek while paused names the ayah, then moves the bar, the card and the word', async ({
  phone,
  page,
}) => {
  const feed = await openFeed(phone, '78:1');
  const bar = await getBox(feed.seekBar);

  await feed.seekBar.hover();
  await page.mouse.down();
  await page.mouse.move(bar.x + bar.width - 1, bar.y + bar.height / 2, { steps: 4 });
  await expect(page.getByTestId('seek-preview')).toHaveText('Ayah 40');
  await page.mouse.up();

  await expect(feed.seekBar).toHaveAttribute('aria-valuenow', '40');
  await expect(feed.getHighlightedWord('78:40')).toBeInViewport();
  await expect(feed.playButton).toHaveAccessibleName('Play');
});

test("a seek drag held past the surah's end lands in that surah", async ({ phone, page }) => {
  const feed = await openFeed(phone, '78:40');
  await feed.getWord('78:40:11').click();
  await feed.seekBar.hover();
  await page.mouse.down();
  await feed.expectCurrentCard('79:1');

  await page.mouse.up();

  await expect(page.getByTestId(/^lit-word-78:/)).toBeInViewport();
});

test('a duration of over an hour clears the edge of a small screen', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFeed(phone, '2:5');

  const { x, width } = await getBox(phone.app.getByText(/^1:\d\d:\d\d$/));

  expect(x + width).toBeLessThan(320 - 16);
});

test('a tap on the seek bar seeks', async ({ phone }) => {
  const feed = await openFeed(phone, '108:1');
  await feed.seekBar.click();

  await expect(feed.getHighlightedWord('108:2')).toBeInViewport();
});

test('a speed change keeps the pitch', async ({ phone, page }) => {
  const feed = await openFeed(phone, '98:2');
  await feed.playButton.click();
  await page.getByTestId('speed-button').click();
  await page.getByTestId('speed-0.5').click();

  await expect
    .poll(() => feed.getAudibleAudio())
    .toMatchObject([{ playbackRate: 0.5, preservesPitch: true }]);
});

test('a reciter change continues at the same ayah', async ({ phone, page }) => {
  const feed = await openFeed(phone, '73:20');
  await feed.playButton.click();
  await page.getByTestId('reciter-button').click();
  await page.getByTestId('reciter-test-fast').click();

  await expect.poll(() => feed.getAudibleAudio()).toMatchObject([{ file: 'test-fast/073.mp3' }]);
  await expect(feed.getHighlightedWord('73:20')).toBeInViewport();
});

test('playback stops after An-Nas and offers to begin again', async ({ phone }) => {
  const feed = await openFeed(phone, '114:6');
  await feed.getWord('114:6:3').click();
  await expect(feed.playButton).toHaveText('Begin again');

  await feed.playButton.click();
  await expect(feed.getHighlightedWord('1:1')).toBeInViewport();
});

test.describe('while playing', () => {
  async function startPlayback(phone: Parameters<typeof openFeed>[0]) {
    const feed = await openFeed(phone, '73:20');
    await feed.playButton.click();
    await expect.poll(() => feed.getAudibleAudio()).toHaveLength(1);
    return feed;
  }

  test('leaving the foreground pauses', async ({ phone }) => {
    const feed = await startPlayback(phone);
    await phone.showLauncher();
    await expect.poll(() => feed.getAudibleAudio()).toEqual([]);
  });

  test('leaving the readers pauses', async ({ phone }) => {
    const feed = await startPlayback(phone);
    await phone.openTab('Home');
    await expect.poll(() => feed.getAudibleAudio()).toEqual([]);
  });

  test('opening the Mushaf keeps the recitation going', async ({ phone }) => {
    const feed = await startPlayback(phone);
    await phone.openTab('Mushaf');
    await expect(feed.list).toHaveCount(0);
    await expect(feed.getHighlightedWord('73:20')).toBeInViewport();
    expect(await feed.getAudibleAudio()).toHaveLength(1);
  });
});
