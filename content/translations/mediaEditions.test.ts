import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createQuranEncRows, createTanzilLines, formatCsv } from '../../test/support/mediaSamples';
import { readMediaEditions } from './mediaEditions';

const LINES = createTanzilLines();
const CLEAN_TEXT = LINES.join('\n');

let mediaDirectory: string;

beforeEach(() => {
  mediaDirectory = mkdtempSync(path.join(os.tmpdir(), 'mawqut-media-'));
  mkdirSync(path.join(mediaDirectory, 'translations'));
});

afterEach(() => rmSync(mediaDirectory, { recursive: true }));

function writeFile(fileName: string, contents: string | Buffer): void {
  writeFileSync(path.join(mediaDirectory, 'translations', fileName), contents);
}

function readEdition(contents: string | Buffer, fileName = 'it.txt') {
  writeFile(fileName, contents);
  return readMediaEditions(mediaDirectory)[0];
}

/** Line 10 holds ayah 2:3. */
function replaceLineTen(...replacementLines: string[]): string {
  return [...LINES.slice(0, 9), ...replacementLines, ...LINES.slice(10)].join('\n');
}

test('reads the language, the translator and the texts by ayah index', () => {
  const { language, translator, ayahs } = readEdition(CLEAN_TEXT);

  expect([language, translator, ayahs[261].text]).toEqual([
    'it',
    'Test Translator',
    'Testo è 2:255',
  ]);
});

test("credits the source and the version in a Tanzil file's comments", () => {
  const edition = readEdition(`${CLEAN_TEXT}\n#  Last Update: June 4, 2010\n#  Source: Tanzil.net`);

  expect(edition).toMatchObject({ source: 'Tanzil.net', version: 'June 4, 2010' });
});

test.each([
  ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['CRLF', LINES.join('\r\n')],
  ['blank lines', LINES.join('\n \n\n')],
  ['spaces around the separators', CLEAN_TEXT.replaceAll('|', ' | ')],
  ['lines in another order', [...LINES].reverse().join('\n')],
])('a file with %s reads the same', (_name, text) => {
  expect(readEdition(text)).toEqual(readEdition(CLEAN_TEXT));
});

test.each([
  ['line 10: ayah 2:3 is missing.', []],
  ['line 11: ayah 2:3 is already on line 10.', ['2|3|a', '2|3|b']],
  ['line 10: ayah 2:300 does not exist.', ['2|300|a']],
  ['line 10: the text has CSV quoting.', ['2|3|"a ""b"" c"']],
  ['line 10: ayah 2:3 has no text.', ['2|3| ']],
  ['line 10: expected the 3 fields "surah|ayah|text", got 1.', ['2;3;a']],
  ['line 10: expected the 3 fields "surah|ayah|text", got 4.', ['2|3|a|']],
])('reports it.txt: %s', (expectedMessage, replacementLines) => {
  expect(() => readEdition(replaceLineTen(...replacementLines))).toThrow(
    `it.txt: ${expectedMessage}`,
  );
});

test('rejects a file without a translator', () => {
  expect(() => readEdition(LINES.slice(0, -1).join('\n'))).toThrow('# Translator: <name>');
});

test('rejects a file that is not UTF-8', () => {
  expect(() => readEdition(Buffer.from(CLEAN_TEXT, 'latin1'))).toThrow(/it\.txt: .*utf-8/);
});

test('rejects a file that is not named for a language', () => {
  expect(() => readEdition(CLEAN_TEXT, 'italian.txt')).toThrow('must be <language>.txt');
});

describe('a CSV file', () => {
  const csvText = formatCsv(createQuranEncRows());

  beforeEach(() => writeFile('credits.json', '{"it": "Test Publisher"}'));

  test('takes its translator from credits.json', () => {
    expect(readEdition(csvText, 'it.csv').translator).toBe('Test Publisher');
  });

  test('reads the same with a byte-order mark', () => {
    expect(readEdition(`\ufeff${csvText}`, 'it.csv')).toEqual(readEdition(csvText, 'it.csv'));
  });

  test('is rejected without an entry in credits.json', () => {
    expect(() => readEdition(csvText, 'fr.csv')).toThrow('credits.json: fr.csv needs the entry');
  });

  test('takes precedence over a Tanzil file, with a notice', () => {
    const log = jest.spyOn(console, 'log').mockImplementationOnce(() => {});
    writeFile('it.txt', CLEAN_TEXT);

    expect(readEdition(csvText, 'it.csv').source).toBe('QuranEnc.com');
    expect(log).toHaveBeenCalledWith(expect.stringMatching(/^Ignored .*it\.txt/));
  });
});
