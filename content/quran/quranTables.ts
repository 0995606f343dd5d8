// The rows of the Quran's text and layout.
import { WORD_SEPARATOR } from '../../src/quran/ayahText';
import { getItem } from '../packageData';
import { transliterateAyah } from '../pronunciation/transliterate';
import type { Content } from '../readContent';
import type { Tables } from '../serializeContent';

export function createQuranTables(content: Content): Tables {
  return {
    surahs: content.surahs.map((surah) => [
      surah.number,
      surah.nameArabic,
      surah.nameTransliterated,
      JSON.stringify(surah.localNames),
      surah.revelation,
    ]),
    ayahs: content.ayahWords.map((words, ayahIndex) => [
      ayahIndex,
      words.join(WORD_SEPARATOR),
      transliterateAyah(words).join(WORD_SEPARATOR),
      getItem(content.wordMeanings, ayahIndex).join(WORD_SEPARATOR),
    ]),
    pages: content.pages.map((page, index) => [
      index + 1,
      page.firstAyahIndex,
      page.lastAyahIndex,
      page.widthEm,
      JSON.stringify(page.lines),
    ]),
    juz: content.juzAyahIndices.map((ayahIndex, index) => [index + 1, ayahIndex]),
  };
}
