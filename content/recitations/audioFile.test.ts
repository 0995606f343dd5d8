import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { createTickAudio } from '../../dev/content/tickAudio';
import { describeWithSharedData, getSharedPath } from '../../test/support/sharedData';
import { createTimeline } from '../../test/support/testTimeline';
import { readAyahWords } from '../quran/words';
import { createTimelines } from '../timings/timelines';
import { parseAudioFile } from './audioFile';
import { parseSegmentsText } from './segmentsFile';

const TIMELINE = createTimeline();
const AUDIO = createTickAudio(TIMELINE.ayahs);

/** An ID3v2 tag of 16,394 bytes, whose picture happens to look like audio frames. */
const COVER_ART = Buffer.concat([
  Buffer.from('ID3\x04\0\0\0\x01\0\0', 'latin1'),
  Buffer.alloc(128 * 128, AUDIO),
]);

test('a file is cut at its ends and at each ayah start', () => {
  const { cuts } = parseAudioFile(AUDIO, TIMELINE);

  expect(cuts.map(({ positionMs }) => positionMs)).toEqual([0, 4000, 8000, 12_000]);
});

test('no piece includes a leading or a trailing tag', () => {
  const { cuts } = parseAudioFile(Buffer.concat([COVER_ART, AUDIO, COVER_ART]), TIMELINE);

  expect([cuts[0].startByte, cuts.at(-1).endByte]).toEqual([16_394, 16_394 + AUDIO.length]);
});

test.each([
  ['half a file padded by cover art', [COVER_ART, AUDIO.subarray(0, 6000)], 'lasts 6000 ms'],
  ['a file far longer than its timings', [AUDIO, AUDIO], 'lasts 24000 ms'],
  ['an empty file', [], 'found no MP3 frames'],
  ['an error page', [Buffer.from('<html>Not found</html>')], 'found no MP3 frames'],
  [
    'a file that changes to 16 kbit/s',
    [AUDIO, Buffer.alloc(480, Buffer.from('fff324c0'.padEnd(96, '0'), 'hex'))],
    'the bit rate varies',
  ],
])('refuses %s', (_name, parts, expectedMessage) => {
  expect(() => parseAudioFile(Buffer.concat(parts), TIMELINE)).toThrow(expectedMessage);
});

test('a file truncated at any byte is refused with a cause', () => {
  const bytes = Buffer.concat([COVER_ART, AUDIO]);

  fc.assert(
    fc.property(fc.nat(bytes.length - 1100), (byteCount) => {
      expect(() => parseAudioFile(bytes.subarray(0, byteCount), TIMELINE)).toThrow(
        /found no MP3 frames|the audio lasts/,
      );
    }),
    { seed: 12 },
  );
});

describeWithSharedData("al-Afasy's recordings", () => {
  const readSharedFile = (relativePath: string) => readFileSync(getSharedPath(relativePath));
  let timelines;
  let bytes: Buffer;

  beforeAll(() => {
    const text = readSharedFile('media/recitations/alafasy/segments.json').toString();
    ({ timelines } = createTimelines('alafasy', parseSegmentsText(text), readAyahWords()));
    bytes = readSharedFile('media/recitations/alafasy/098.mp3');
  });

  test('every piece starts with a frame header', () => {
    const { cuts } = parseAudioFile(bytes, timelines[97]);

    expect(new Set(cuts.map(({ startByte }) => bytes.readUInt16BE(startByte)))).toEqual(
      new Set([0xfffb]),
    );
  });

  test("position 0 follows the encoder's delay of 25.1 ms", () => {
    const { cuts, originByte, bytesPerMs } = parseAudioFile(bytes, timelines[97]);

    expect((originByte - cuts[0].startByte) / bytesPerMs).toBeCloseTo(25.1, 1);
  });

  test('long ayahs are cut at least every 10 seconds', () => {
    const { cuts } = parseAudioFile(bytes, timelines[97]);
    const spacingsMs = cuts.slice(1).map((cut, index) => cut.positionMs - cuts[index].positionMs);

    expect(Math.max(...spacingsMs)).toBeLessThanOrEqual(10_000);
  });

  test('Al-Kahf cut after ayah 10 is refused', () => {
    const cutBytes = readSharedFile('timings/alafasy-018-cut-after-ayah-10.mp3');

    expect(() => parseAudioFile(cutBytes, timelines[17])).toThrow(/the audio lasts 12\d{4} ms/);
  });

  test('a truncated copy whose header states the full duration is refused', () => {
    expect(() => parseAudioFile(bytes.subarray(0, 500_000), timelines[97])).toThrow(
      /the audio lasts 62\d{3} ms/,
    );
  });
});
