import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createSegmentEntries } from '../../test/support/mediaSamples';
import { readAyahWords } from '../quran/words';
import { readMediaReciters } from './recitations';

const ayahWords = readAyahWords();
let mediaDirectory: string;

function writeReciterFile(relativePath: string, contents: object): void {
  const filePath = path.join(mediaDirectory, 'recitations/sample', relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(contents));
}

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
  mediaDirectory = mkdtempSync(path.join(os.tmpdir(), 'mawqut-media-'));
  writeReciterFile('reciter.json', { name: 'Sample', nameArabic: 'مثال' });
  writeReciterFile('segments.json', createSegmentEntries());
});

afterEach(() => rmSync(mediaDirectory, { recursive: true }));

test.each(['1.mp3', '001.MP3', '001.m4a', 'Al-Fatihah.mp3', '115.mp3', 'mp3/001.mp3'])(
  'an audio file at %s is named, not skipped',
  (relativePath) => {
    writeReciterFile(relativePath, {});

    expect(() => readMediaReciters(mediaDirectory, ayahWords)).toThrow(
      `${path.join('sample', relativePath)}: audio files must be named 001.mp3`,
    );
  },
);

test.each(['LICENSE.txt', 'permissions/2024 letter.pdf'])('%s is ignored', (relativePath) => {
  writeReciterFile(relativePath, {});

  expect(readMediaReciters(mediaDirectory, ayahWords)).toHaveLength(1);
});

test('a last ayah that ends before it starts names the reciter and the ayah', () => {
  const entry = { timestamp_from: 570_000, timestamp_to: 500_000, segments: [] };
  writeReciterFile('segments.json', { ...createSegmentEntries(), '2:286': entry });

  expect(() => readMediaReciters(mediaDirectory, ayahWords)).toThrow(
    /sample.segments\.json: .*2:286/,
  );
});
