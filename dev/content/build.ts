// Builds the dev content asset, which adds test reciters and test audio: `npm run content:dev`.
import { buildAsset } from '../../content/buildAsset';
import type { BundledReciter } from '../../content/recitations/recitations';
import { createTestReciters } from './testReciters';
import { createTickRecording } from './tickAudio';

/** The stand-in audio host serves tick audio for every surah that has no file. */
function addTickRecordings(reciter: BundledReciter): BundledReciter {
  const timelines = reciter.timelines.map((timeline) => ({
    ...timeline,
    recording: timeline.recording ?? createTickRecording(timeline),
  }));
  return { ...reciter, timelines };
}

void buildAsset({
  scriptDirectory: __dirname,
  transformContent: (content) => ({
    ...content,
    reciters: [...content.reciters, ...createTestReciters(content.ayahWords)].map(
      addTickRecordings,
    ),
  }),
});
