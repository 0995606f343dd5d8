// Reads the translations in the publisher's media directory.
import { existsSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import type { Language } from '../../src/i18n/languages';
import { listEntries, MediaError, parseJson, parseTextFile } from '../mediaFiles';
import { type Edition, type EditionFile, TRANSLATION_LANGUAGES } from './edition';
import { parseQuranEncCsv } from './quranEnc';
import { parseTanzilText } from './tanzil';

const CREDITS_FILE_NAME = 'credits.json';
const CREDITS_SCHEMA = v.record(v.string(), v.pipe(v.string(), v.trim()));
const FILE_NAMES = [
  CREDITS_FILE_NAME,
  ...TRANSLATION_LANGUAGES.flatMap((language) => [`${language}.csv`, `${language}.txt`]),
];

/** QuranEnc's files name no translator or publisher. */
function readTranslator(directory: string, language: Language): string {
  const filePath = path.join(directory, CREDITS_FILE_NAME);
  const translator =
    existsSync(filePath) &&
    parseTextFile(filePath, (text) => parseJson(CREDITS_SCHEMA, text))[language];
  if (translator) return translator;
  throw new MediaError(
    `${filePath}: ${language}.csv needs the entry {"${language}": "<translator or publisher>"}.`,
  );
}

function readEditionFile(directory: string, language: Language): EditionFile | null {
  const csvPath = path.join(directory, `${language}.csv`);
  const textPath = path.join(directory, `${language}.txt`);
  if (!existsSync(csvPath)) {
    return existsSync(textPath) ? parseTextFile(textPath, parseTanzilText) : null;
  }
  if (existsSync(textPath)) console.log(`Ignored ${textPath}: ${language}.csv takes precedence.`);
  return {
    translator: readTranslator(directory, language),
    ...parseTextFile(csvPath, parseQuranEncCsv),
  };
}

export function readMediaEditions(mediaDirectory: string): Edition[] {
  const directory = path.join(mediaDirectory, 'translations');
  const unknownPath = listEntries(directory).find(
    (filePath) => !FILE_NAMES.includes(path.basename(filePath)),
  );
  if (unknownPath) {
    throw new MediaError(
      `${unknownPath}: the name must be <language>.txt or <language>.csv, with one of ${TRANSLATION_LANGUAGES.join(', ')}.`,
    );
  }
  return TRANSLATION_LANGUAGES.flatMap((language) => {
    const file = readEditionFile(directory, language);
    return file ? { ...file, language, isPackaged: false } : [];
  });
}
