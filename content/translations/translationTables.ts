// The rows of the translations and their notes.
import { TOTAL_AYAH_COUNT } from '../../src/quran/ayah';
import type { Content } from '../readContent';
import type { Tables } from '../serializeContent';
import type { TranslatedAyah } from './edition';

function hasNotes({ notes }: TranslatedAyah): boolean {
  return notes.trim() !== '';
}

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
    translations: ayahs.map((ayah, id) => [id, ayah.text, Number(hasNotes(ayah))]),
  };
}

export function createNotesTables({ editions }: Pick<Content, 'editions'>): Tables {
  const ayahs = editions.flatMap((edition) => edition.ayahs);
  return { notes: ayahs.flatMap((ayah, id) => (hasNotes(ayah) ? [[id, ayah.notes]] : [])) };
}
