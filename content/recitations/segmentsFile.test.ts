import { createSegmentEntries } from '../../test/support/mediaSamples';
import { parseSegmentsText } from './segmentsFile';

const ENTRIES = createSegmentEntries();

function parseEntries(entries: object) {
  return parseSegmentsText(JSON.stringify(entries));
}

test('the order of the keys does not matter', () => {
  const reversedEntries = Object.fromEntries(Object.entries(ENTRIES).reverse());

  expect(parseEntries(reversedEntries)).toEqual(parseEntries(ENTRIES));
});

test('names a missing ayah', () => {
  expect(() => parseEntries({ ...ENTRIES, '2:255': undefined })).toThrow('ayah 2:255 is missing.');
});

test('names an invalid field', () => {
  const entry = { timestamp_from: '0:05', timestamp_to: 9000, segments: [] };

  expect(() => parseEntries({ ...ENTRIES, '2:255': entry })).toThrow('2:255.timestamp_from');
});

function mapEntries(createEntry: (entry) => object): object {
  return Object.fromEntries(
    Object.entries(ENTRIES).map(([key, entry]) => [key, createEntry(entry)]),
  );
}

test('refuses times in seconds', () => {
  const entries = mapEntries((entry) => ({
    timestamp_from: entry.timestamp_from / 1000,
    timestamp_to: entry.timestamp_to / 1000,
  }));

  expect(() => parseEntries(entries)).toThrow('milliseconds, not seconds');
});

test.each([
  ['no timestamps', { audio_url: '001001.mp3', duration: 2, segments: [[0, 1, 0, 2000]] }],
  ['timestamps from 0', { timestamp_from: 0, timestamp_to: 2000, segments: [[1, 0, 2000]] }],
])('a by-ayah export with %s names the export that is needed', (_name, entry) => {
  expect(() => parseEntries(mapEntries(() => entry))).toThrow('"surah by surah" export');
});

test('null timestamps are taken from the neighbouring ayahs', () => {
  const entry = { timestamp_from: null, timestamp_to: null, segments: [] };

  expect(parseEntries({ ...ENTRIES, '1:3': entry })[2]).toMatchObject({
    startMs: 4000,
    endMs: 6000,
  });
});

test('a segment of two numbers ends where the next one starts', () => {
  const entry = {
    timestamp_from: 0,
    timestamp_to: 2000,
    segments: [
      [1, 0],
      [2, 700, 2000],
    ],
  };

  expect(parseEntries({ ...ENTRIES, '1:1': entry })[0].segments[0]).toEqual({
    word: 1,
    startMs: 0,
    endMs: 700,
  });
});
