// Reads the surahs' names.
import type { Language } from '../../src/i18n/languages';
import type { Surah } from '../../src/quran/surahs';
import { getItem, readPackageJson } from '../packageData';

const MEANING_LANGUAGES: Language[] = ['bn', 'en', 'es', 'fr', 'id', 'ru', 'tr', 'ur'];

interface SourceChapter {
  id: number;
  name: string;
  transliteration: string;
  translation: string;
  type: Surah['revelation'];
}

function readChapters(language: Language): SourceChapter[] {
  return readPackageJson(`quran-json/dist/chapters/${language}/index.json`);
}

export function readSurahs(): Surah[] {
  const surahs = readChapters('en').map((chapter): Surah => ({
    number: chapter.id,
    nameArabic: chapter.name,
    nameTransliterated: chapter.transliteration,
    meanings: {},
    revelation: chapter.type,
  }));
  for (const language of MEANING_LANGUAGES) {
    for (const chapter of readChapters(language)) {
      getItem(surahs, chapter.id - 1).meanings[language] = chapter.translation;
    }
  }
  return surahs;
}
