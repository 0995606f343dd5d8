// The rows of the translations.
import { TOTAL_AYAH_COUNT } from '../../src/quran/ayah';
import type { Content } from '../readContent';
import type { Tables } from '../serializeContent';

export function createTranslationTables({ editions }: Content): Tables {
  for (const { language, texts } of editions) {
    if (texts.length !== TOTAL_AYAH_COUNT) {
      throw new Error(
        `The ${language} edition has ${texts.length} ayahs, expected ${TOTAL_AYAH_COUNT}.`,
      );
    }
  }
  return {
    editions: editions.map((edition, index) => [
      edition.language,
      edition.translator,
      index * TOTAL_AYAH_COUNT,
    ]),
    translations: editions.flatMap((edition) => edition.texts).map((text, id) => [id, text.trim()]),
  };
}
