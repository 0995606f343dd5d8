// Reads the translations in the publisher's media directory.
import path from 'node:path';

import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { listEntries, MediaError, parseTextFile } from '../mediaFiles';
import type { Edition } from './editions';
import { parseTanzilText } from './tanzil';

export const TRANSLATION_LANGUAGES = LANGUAGE_CODES.filter((language) => language !== 'ar');

export function readMediaEditions(mediaDirectory: string): Edition[] {
  return listEntries(path.join(mediaDirectory, 'translations')).map((filePath) => {
    const language = TRANSLATION_LANGUAGES.find(
      (code) => path.basename(filePath) === `${code}.txt`,
    );
    if (!language) {
      throw new MediaError(
        `${filePath}: the name must be <language>.txt, with one of ${TRANSLATION_LANGUAGES.join(', ')}.`,
      );
    }
    return { language, ...parseTextFile(filePath, parseTanzilText) };
  });
}
