// Reading in the feed, and the lock that it releases.
import { openFeed } from './support/FeedDriver';
import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;

test('Acceptance 3: Unlock after 5 minutes', async ({ phone }) => {
  const feed = await openFeed(phone, '78:2');
  await expect(feed.readingStatus).toHaveText(/^(5:00|4:\d\d) left$/);

  await feed.playButton.click();
  await expect.poll(() => feed.getAudibleAudio()).toHaveLength(1);
  await phone.setClockSpeed(25);

  await expect(feed.readingStatus).toHaveText('Your apps are unlocked', { timeout: 90_000 });
  await expect(feed.playButton).toHaveAccessibleName('Pause');
  await phone.openApp();
  await expect(phone.openedApp).toBeVisible();
});

test('Acceptance 5: Idle time not counted', async ({ phone }) => {
  const feed = await openFeed(phone, '112:2');

  await phone.advanceTime(3 * MINUTE_MS);
  await expect(feed.readingStatus).toHaveText('Time paused. Touch to continue.');
  await expect(phone.page.getByTestId('time-left')).toHaveText('4:00 left');

  await feed.readingStatus.click();
  await expect(feed.readingStatus).toHaveText(/^(4:00|3:5\d) left$/);
});

test('a waking tap on a word starts no sound', async ({ phone }) => {
  const feed = await openFeed(phone, '112:2');
  await phone.advanceTime(2 * MINUTE_MS);

  await feed.getWord('112:2:1').click();

  await expect(feed.readingStatus).toHaveText(/^3:5\d left$/);
  await expect(feed.playButton).toHaveAccessibleName('Play');
});

test('Acceptance 11: Offline audio', async ({ phone }) => {
  const feed = await openFeed(phone, '112:2');
  await phone.setSwitches({ audioHost: { mode: 'offline' } });

  await feed.getWord('112:2:1').click();

  await expect(feed.playButton).toHaveText('Audio not downloaded');
  await expect(feed.getWord('112:2:1')).toBeInViewport();
});

test('after 5 silent minutes, the status names the rule that still blocks the apps', async ({
  phone,
}) => {
  const feed = await openFeed(phone, '112:2', { scenario: 'friday' });

  for (let touchCount = 0; touchCount < 7; touchCount += 1) {
    await feed.readingStatus.click();
    await phone.advanceTime(0.75 * MINUTE_MS);
  }

  await expect(feed.readingStatus).toHaveText(/^Still locked by: .*Kahf/);
});
