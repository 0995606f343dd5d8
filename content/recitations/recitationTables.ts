// The rows of the reciters and their timelines.
import { encodeTimings } from '../../src/quran/timeline';
import { encodeAudioIndex } from '../../src/quran/timelineRecording';
import type { Content } from '../readContent';
import type { Tables } from '../serializeContent';

export function createRecitationTables({ reciters }: Content): Tables {
  return {
    reciters: reciters.map((reciter, index) => [
      index,
      reciter.id,
      reciter.name,
      reciter.nameArabic,
    ]),
    timelines: reciters
      .flatMap((reciter) => reciter.timelines)
      .map((timeline) => [
        timeline.reciterId,
        timeline.surah,
        timeline.recording?.byteCount ?? null,
        Number(timeline.hasBasmala),
        encodeTimings(timeline.ayahs),
        timeline.recording && encodeAudioIndex(timeline.recording),
      ]),
  };
}
