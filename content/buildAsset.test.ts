import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createTickAudio } from '../dev/content/tickAudio';
import { getAyahs } from '../src/quran/ayahText';
import { getReciters } from '../src/quran/reciters';
import { getSurahTimeline } from '../src/quran/timeline';
import type { Database } from '../src/sqlite/database';
import { createSegmentEntries, createTanzilLines } from '../test/support/mediaSamples';
import { openSqlJsDatabase } from '../test/support/sqlJsDatabase';

const SURAH_112_AUDIO = createTickAudio([{ startMs: 0, endMs: 8000, words: [] }]);
const BUILD_SCRIPT = `require(${JSON.stringify(require.resolve('./buildAsset'))}).buildAsset({ scriptDirectory: __dirname });`;

let workDirectory: string;

function writeFile(relativePath: string, contents: string | Buffer): void {
  const filePath = path.join(workDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

/** Writes the reciter "sample" into the media directory `mediaName`. `files` override its defaults. */
function writeReciter(mediaName: string, files: Record<string, string | Buffer>): void {
  const defaultFiles = {
    'reciter.json': JSON.stringify({ name: 'Sample', nameArabic: 'مثال' }),
    'segments.json': JSON.stringify(createSegmentEntries()),
  };
  for (const [name, contents] of Object.entries({ ...defaultFiles, ...files })) {
    writeFile(`${mediaName}/recitations/sample/${name}`, contents);
  }
}

/** Runs the builder in its own process, because it loads ES modules that Jest cannot. */
function runBuild(mediaName: string) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(workDirectory, 'script/build.cjs')],
    {
      env: { ...process.env, MEDIA_DIR: path.join(workDirectory, mediaName) },
      encoding: 'utf8',
    },
  );
}

function expectBuildFailure(mediaName: string, expectedMessage: RegExp): void {
  expect(runBuild(mediaName)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(expectedMessage),
  });
}

beforeAll(() => {
  workDirectory = mkdtempSync(path.join(os.tmpdir(), 'mawqut content '));
  writeFile('script/build.cjs', BUILD_SCRIPT);
});

afterAll(() => rmSync(workDirectory, { recursive: true }));

describe('a build with valid media', () => {
  let output: string;
  let database: Database;

  beforeAll(async () => {
    writeReciter('valid', { '112.mp3': SURAH_112_AUDIO });
    writeFile('valid/translations/it.txt', createTanzilLines().join('\n'));
    writeFile('valid/translations/fr.txt', createTanzilLines().join('\n'));
    const result = runBuild('valid');
    if (result.status !== 0) throw new Error(result.stderr);
    output = result.stdout;
    database = await openSqlJsDatabase(
      readFileSync(path.join(workDirectory, 'script/generated/content.db')),
    );
  });

  test('bundles the supplied reciter and no test reciter', async () => {
    expect(await getReciters(database)).toEqual([
      { id: 'sample', name: 'Sample', nameArabic: 'مثال' },
    ]);
  });

  test("records a supplied file's size, and null for an absent file", async () => {
    expect((await getSurahTimeline(database, 'sample', 112)).recording.byteCount).toBe(
      SURAH_112_AUDIO.length,
    );
    expect((await getSurahTimeline(database, 'sample', 113)).recording).toBeNull();
  });

  test.each(['it', 'fr'] as const)(
    'takes the %s translation from the media directory',
    async (language) => {
      const [ayah] = await getAyahs(database, 261, 261, language);

      expect(ayah.translation).toMatchObject({
        text: 'Testo è 2:255',
        translator: 'Test Translator',
      });
    },
  );

  test('prints what it repaired', () => {
    expect(output).toContain(
      'Repaired sample: no usable word timings, whole ayah highlighted: 6236',
    );
  });

  test('is skipped while its inputs are unchanged', () => {
    expect(runBuild('valid').stdout).toContain('is up to date');
  });

  test('runs again, and fails, once an audio file is shorter than its timings', () => {
    writeFile('valid/recitations/sample/112.mp3', SURAH_112_AUDIO.subarray(0, 4800));

    expectBuildFailure(
      'valid',
      /112\.mp3: the audio lasts 4800 ms, but its timings end at 8000 ms/,
    );
  });
});

test('an audio file that holds an error page fails the build', () => {
  writeReciter('html', { '112.mp3': '<html>Not found</html>' });

  expectBuildFailure('html', /Content build failed: .*112\.mp3/);
});

test('a MEDIA_DIR that does not exist fails the build', () => {
  expectBuildFailure('absent', /MEDIA_DIR \(.*absent\)/);
});
