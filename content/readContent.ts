// Gathers everything that the content database holds.
import { createHafs, type Juz } from 'quran-meta';

import type { Surah } from '../src/quran/surahs';
import { type BundledCity, readCities } from './cities/cities';
import { type Layout, readLayout } from './quran/layout';
import { readSurahs } from './quran/surahs';
import { readAyahWords } from './quran/words';
import { createWidthMeasurer } from './quran/wordShaper';
import { type BundledReciter, readMediaReciters } from './recitations/recitations';
import type { Edition } from './translations/edition';
import { readEditions } from './translations/readEditions';

const JUZ_COUNT = 30;

export interface Content extends Layout {
  surahs: Surah[];
  /** By ayah index. */
  ayahWords: string[][];
  /** The index of each juz's first ayah. */
  juzAyahIndices: number[];
  editions: Edition[];
  reciters: BundledReciter[];
  cities: BundledCity[];
}

function readJuzAyahIndices(): number[] {
  const hafs = createHafs();
  // quran-meta counts both juz and ayahs from 1.
  return Array.from(
    { length: JUZ_COUNT },
    (_item, index) => hafs.getJuzMeta((index + 1) as Juz).firstAyahId - 1,
  );
}

export async function readContent(mediaDirectory: string | null): Promise<Content> {
  // The publisher's files are read first, so that an error in them is reported at once.
  const ayahWords = readAyahWords();
  const reciters = mediaDirectory ? await readMediaReciters(mediaDirectory, ayahWords) : [];
  const editions = readEditions(mediaDirectory);

  return {
    ...readLayout(ayahWords, await createWidthMeasurer()),
    surahs: readSurahs(),
    ayahWords,
    juzAyahIndices: readJuzAyahIndices(),
    editions,
    reciters,
    cities: readCities(),
  };
}
