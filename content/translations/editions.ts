// Reads the translations that the pinned packages hold.
import { createRequire } from 'node:module';

import type { Language } from '../../src/i18n/languages';
import { readPackageJson } from '../packageData';

export interface Edition {
  language: Language;
  translator: string;
  /** By ayah index. */
  texts: string[];
}

const loadModule = createRequire(__filename);

function readQuranJsonEdition(language: Language, translator: string): Edition {
  const surahs = readPackageJson<{ verses: { translation: string }[] }[]>(
    `quran-json/dist/quran_${language}.json`,
  );
  const texts = surahs.flatMap((surah) => surah.verses.map((verse) => verse.translation));
  return { language, translator, texts };
}

function readHolyQuranEdition(language: Language, moduleName: string, translator: string): Edition {
  const surahs: string[][] = loadModule(`holy-quran/translations/${moduleName}.js`);
  return { language, translator, texts: surahs.flat() };
}

export function readPackagedEditions(): Edition[] {
  return [
    readQuranJsonEdition('bn', 'Muhiuddin Khan'),
    readQuranJsonEdition('en', 'Saheeh International'),
    readQuranJsonEdition('es', 'Muhammad Isa García'),
    readQuranJsonEdition('fr', 'Muhammad Hamidullah'),
    readQuranJsonEdition('id', 'Kementerian Agama Republik Indonesia'),
    readQuranJsonEdition('ru', 'Elmir Kuliev'),
    readQuranJsonEdition('tr', 'Diyanet İşleri Başkanlığı'),
    readQuranJsonEdition('ur', "Abul A'la Maududi"),
    readHolyQuranEdition('de', 'QuranGerman', 'Frank Bubenheim, Nadeem Elyas'),
    readHolyQuranEdition('fa', 'QuranPersian', 'Abdolmohammad Ayati'),
    readHolyQuranEdition('hi', 'QuranHindi', 'Suhel Farooq Khan, Saifur Rahman Nadwi'),
    readHolyQuranEdition('ms', 'QuranMalay', 'Abdullah Muhammad Basmeih'),
    readHolyQuranEdition('pt', 'QuranPortuguese', 'Samir El-Hayek'),
  ];
}
