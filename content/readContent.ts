// Gathers everything that the content database holds.
import { createHafs, type Juz } from 'quran-meta';

import type { Surah } from '../src/quran/surahs';
import { type BundledCity, readCities } from './cities/cities';
import { type Layout, readLayout } from './quran/layout';
import { readSurahs } from './quran/surahs';
import { createWidthMeasurer } from './quran/textWidth';
import { readAyahWords } from './quran/words';
import { type BundledReciter, readMediaReciters } from './recitations/recitations';
import { type Edition, readPackagedEditions } from './translations/editions';
import { readMediaEditions } from './translations/mediaEditions';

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
  const mediaEditions = mediaDirectory ? readMediaEditions(mediaDirectory) : [];
  const reciters = mediaDirectory ? await readMediaReciters(mediaDirectory, ayahWords) : [];

  const packagedEditions = readPackagedEditions().filter(
    ({ language }) => !mediaEditions.some((edition) => edition.language === language),
  );
  return {
    ...readLayout(ayahWords, await createWidthMeasurer()),
    surahs: readSurahs(),
    ayahWords,
    juzAyahIndices: readJuzAyahIndices(),
    editions: [...packagedEditions, ...mediaEditions],
    reciters,
    cities: readCities(),
  };
}
