// Swiping through the feed's list.
import { screen } from '@testing-library/react-native';

import { getAyahIndex } from '../../src/quran/ayah';
import { advanceTime, launchOnboardedApp, openLink, pressElement } from './support/phoneDriver';
import { getCurrentCardKey, scrollFeedTo } from './support/readerDriver';

test('a new list scrolls to its card, which mounts the next one before any swipe', async () => {
  await launchOnboardedApp();
  await openLink('reels/97/3');

  const offset = await scrollFeedTo(getAyahIndex({ surah: 97, ayah: 3 }));

  // iOS sends no event for a scroll to the offset that the list already has.
  expect(screen.getByTestId('feed').props.contentOffset.y).not.toBe(offset);
  expect(screen.getByTestId('word-97:4:1', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a swipe back from 97:3 during playback plays 97:2', async () => {
  await launchOnboardedApp({ preferences: { reciterId: 'test-slow' } });
  await openLink('reels/97/3');
  await pressElement('play-pause');

  await scrollFeedTo(getAyahIndex({ surah: 97, ayah: 2 }));

  for (let sampleCount = 0; sampleCount < 20; sampleCount++) {
    expect(getCurrentCardKey()).toBe('97:2');
    await advanceTime(50);
  }
  expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Pause');
});

test('80 swipes near the end of the Quran keep every offset under 40,000 points', async () => {
  await launchOnboardedApp();
  await openLink('reels/78/1');
  const firstIndex = getAyahIndex({ surah: 78, ayah: 1 });
  const offsets: number[] = [];

  for (let count = 1; count <= 80; count++) offsets.push(await scrollFeedTo(firstIndex + count));

  expect(getCurrentCardKey()).toBe('79:41');
  expect(Math.max(...offsets)).toBeLessThan(40_000);
});
