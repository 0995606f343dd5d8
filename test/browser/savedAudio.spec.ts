// Audio that the simulated phone has stored, played through real audio elements.
import { openFeed } from './support/FeedDriver';
import { expect, test } from './support/fixtures';

test('a surah saved from the picker plays offline after a restart', async ({ phone, page }) => {
  const feed = await openFeed(phone, '98:5');
  await page.getByTestId('surah-button').click();
  await page.getByTestId('surah-audio-98').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('surah-audio-98')).toHaveAccessibleName(/is saved/);

  await page.route('**/*.mp3', (route) => route.abort());
  await phone.reloadPage();
  await feed.playButton.click();

  await expect.poll(() => feed.getAudibleAudio()).toMatchObject([{ file: 'test-slow/098.mp3' }]);
});

test('audio deleted in Settings is missing offline', async ({ phone, page }) => {
  const feed = await openFeed(phone, '98:5');
  await feed.playButton.click();
  await expect.poll(() => feed.getAudibleAudio()).toHaveLength(1);
  await phone.openTab('Settings');
  await expect(page.getByTestId('saved-audio')).toContainText('1 MB');

  await page.getByRole('button', { name: 'Delete saved audio' }).click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('saved-audio')).not.toContainText('MB');
  await phone.setSwitches({ audioHost: { mode: 'offline' } });
  await phone.openTab('Reels');
  await feed.playButton.click();

  await expect(feed.playButton).toHaveText('Audio not downloaded');
});
