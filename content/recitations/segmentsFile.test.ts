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
