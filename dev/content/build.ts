// Builds the dev content asset, which adds test reciters and test audio: `npm run content:dev`.
import { buildAsset } from '../../content/buildAsset';
import type { BundledReciter } from '../../content/recitations/recitations';
import { createTestReciters } from './testReciters';
import { getTickAudioByteCount } from './tickAudio';

/** The stand-in audio host serves tick audio for every surah that has no file. */
function addTickAudioSizes(reciter: BundledReciter): BundledReciter {
  const timelines = reciter.timelines.map((timeline) => ({
    ...timeline,
    byteCount: timeline.byteCount ?? getTickAudioByteCount(timeline.durationMs),
  }));
  return { ...reciter, timelines };
}

void buildAsset({
  scriptDirectory: __dirname,
  transformContent: (content) => ({
    ...content,
    reciters: [...content.reciters, ...createTestReciters(content.ayahWords)].map(
      addTickAudioSizes,
    ),
  }),
});
