// Reads the surahs' names.
import { surahNamesRu, surahNamesTr } from 'quran-meta';

import type { Surah } from '../../src/quran/surahs';
import { getItem, readPackageJson } from '../packageData';
import { BENGALI_SURAH_NAMES, HINDI_SURAH_NAMES } from './localSurahNames';

type NamesByNumber = Partial<Record<number, string>>;

/** These replace the packages' misspellings, and spellings that differ from the interface's. */
const CORRECTED_NAMES: Record<'ar' | 'en' | 'ru' | 'tr', NamesByNumber> = {
  ar: {
    14: 'إبراهيم',
    76: 'الإنسان',
    82: 'الانفطار',
    84: 'الانشقاق',
  },
  en: { 21: 'Al-Anbiya', 42: 'Ash-Shura', 58: 'Al-Mujadilah', 61: 'As-Saff', 93: 'Ad-Duha' },
  ru: { 18: 'Аль-Кахф', 20: 'Та Ха', 36: 'Йа Син' },
  tr: { 4: 'Nisâ', 57: 'Hadid', 83: 'Mutaffifin' },
};

/** Indonesian and Malay use the transliterated names, except for these. */
const MALAY_NAMES: NamesByNumber = { 18: 'Al-Kahfi' };

interface SourceChapter {
  id: number;
  name: string;
  transliteration: string;
  type: Surah['revelation'];
}

function getLocalNames(surah: number): Surah['localNames'] {
  // quran-meta's lists count from 1, and hold a name and its meaning.
  return {
    bn: getItem(BENGALI_SURAH_NAMES, surah - 1),
    hi: getItem(HINDI_SURAH_NAMES, surah - 1),
    id: MALAY_NAMES[surah],
    ms: MALAY_NAMES[surah],
    ru: CORRECTED_NAMES.ru[surah] ?? getItem(surahNamesRu, surah)[0],
    tr: CORRECTED_NAMES.tr[surah] ?? getItem(surahNamesTr, surah)[0],
  };
}

export function readSurahs(): Surah[] {
  return readPackageJson<SourceChapter[]>('quran-json/dist/chapters/index.json').map((chapter) => ({
    number: chapter.id,
    nameArabic: CORRECTED_NAMES.ar[chapter.id] ?? chapter.name,
    nameTransliterated: CORRECTED_NAMES.en[chapter.id] ?? chapter.transliteration,
    localNames: getLocalNames(chapter.id),
    revelation: chapter.type,
  }));
}
