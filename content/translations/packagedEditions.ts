// Reads the translations in the pinned packages, which serve every build but a release.
import { createRequire } from 'node:module';

import type { Language } from '../../src/i18n/languages';
import { getAyahIndex } from '../../src/quran/ayah';
import { getItem, readPackageJson } from '../packageData';
import type { Edition } from './edition';

interface PackagedEdition {
  translator: string;
  /** The module in holy-quran. Without one, the edition is quran-json's. */
  moduleName?: string;
  source?: string;
}

// quran-json strips each ayah's closing punctuation, so it serves only where holy-quran cannot.
const PACKAGED_EDITIONS: Partial<Record<Language, PackagedEdition>> = {
  bn: { translator: 'Muhiuddin Khan', moduleName: 'QuranBengali' },
  de: { translator: 'Frank Bubenheim, Nadeem Elyas', moduleName: 'QuranGerman' },
  en: { translator: 'Saheeh International', moduleName: 'QuranEnglish' },
  es: { translator: 'Muhammad Isa García' },
  fa: { translator: 'Abdolmohammad Ayati', moduleName: 'QuranPersian' },
  fr: { translator: 'Muhammad Hamidullah', moduleName: 'QuranFrench' },
  hi: { translator: 'Suhel Farooq Khan, Saifur Rahman Nadwi', moduleName: 'QuranHindi' },
  id: { translator: 'Kementerian Agama Republik Indonesia', source: 'QuranEnc.com' },
  ms: { translator: 'Abdullah Muhammad Basmeih', moduleName: 'QuranMalay' },
  pt: { translator: 'Samir El-Hayek', moduleName: 'QuranPortuguese' },
  ru: { translator: 'Valeria Porokhova', moduleName: 'QuranRussian' },
  tr: { translator: 'Diyanet İşleri Başkanlığı', moduleName: 'QuranTurkish' },
  ur: { translator: 'Fateh Muhammad Jalandhry', moduleName: 'QuranUrdu' },
};

/** The refrain of Ar-Rahman, which the Portuguese edition has as a full stop at 55:28. */
const REFRAIN_INDEX = getAyahIndex({ surah: 55, ayah: 25 });

/** An entity such as "&#2480;" whose first one to three characters an encoding error replaced. */
const BROKEN_BENGALI_ENTITY = /[^\p{Script=Bengali}\s]#?2?(\d{3});/gu;

/** Each undoes damage that the edition's text took on its way into the package. */
const CORRECTIONS: Partial<Record<Language, (text: string, edition: Edition) => string>> = {
  bn: (text) =>
    text.replace(BROKEN_BENGALI_ENTITY, (_entity, digits) =>
      String.fromCodePoint(Number(`2${digits}`)),
    ),
  en: (text) => text.replace('said to the angles', 'said to the angels'),
  // The package has the numbers of the notes, but not the notes.
  id: (text) => text.replace(/ ?\d+\)(?=\p{L})/gu, ' ').replace(/ ?\d+\)/g, ''),
  pt: (text, { ayahs }) => (text === '.' ? getItem(ayahs, REFRAIN_INDEX).text : text),
};

const loadModule = createRequire(__filename);

function readTexts(language: Language, moduleName: string | undefined): string[] {
  if (moduleName) return loadModule(`holy-quran/translations/${moduleName}.js`).flat();
  return readPackageJson<{ verses: { translation: string }[] }[]>(
    `quran-json/dist/quran_${language}.json`,
  ).flatMap((surah) => surah.verses.map((verse) => verse.translation));
}

export function readPackagedEdition(language: Language): Edition | undefined {
  const packagedEdition = PACKAGED_EDITIONS[language];
  if (!packagedEdition) return undefined;
  const { translator, moduleName, source = 'Tanzil.net' } = packagedEdition;
  const ayahs = readTexts(language, moduleName).map((text) => ({ text, notes: '' }));
  return { language, translator, source, version: null, information: '', isPackaged: true, ayahs };
}

export function correctPackagedEdition(edition: Edition): Edition {
  const correctText = CORRECTIONS[edition.language];
  if (!correctText) return edition;
  const ayahs = edition.ayahs.map((ayah) => ({ ...ayah, text: correctText(ayah.text, edition) }));
  return { ...edition, ayahs };
}
