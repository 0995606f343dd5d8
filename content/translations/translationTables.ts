// The rows of the translations and their notes.
import { TOTAL_AYAH_COUNT } from '../../src/quran/ayah';
import type { Content } from '../readContent';
import type { Tables } from '../serializeContent';

export function createTranslationTables({ editions }: Pick<Content, 'editions'>): Tables {
  for (const { language, ayahs } of editions) {
    if (ayahs.length !== TOTAL_AYAH_COUNT) {
      throw new Error(
        `The ${language} edition has ${ayahs.length} ayahs, expected ${TOTAL_AYAH_COUNT}.`,
      );
    }
  }
  const ayahs = editions.flatMap((edition) => edition.ayahs);
  return {
    editions: editions.map((edition, index) => [
      edition.language,
      edition.translator,
      edition.source,
      edition.version,
      edition.information,
      Number(edition.isPackaged),
      index * TOTAL_AYAH_COUNT,
    ]),
    translations: ayahs.map(({ text }, id) => [id, text]),
    notes: ayahs.flatMap(({ notes }, id) => (notes.trim() ? [[id, notes]] : [])),
  };
}
