// Compares the rule-made pronunciation of every word with the layout package's transliteration.
import { readPackageJson } from '../../content/packageData';
import type { Ayah } from '../../src/quran/ayahText';

interface Word {
  key: string;
  arabic: string;
  transliteration: string;
  packaged: string;
  isFirst: boolean;
  isLast: boolean;
  precedesJoiningAlif: boolean;
}

type Rewrite = (packaged: string, word: Word) => string;

/** Each kind of systematic difference, as the rewrite of the packaged word that removes it. */
const REWRITES: Record<string, Rewrite> = {
  'a joining alif is silent after another sound': (text, { arabic, isFirst }) => {
    if (/^\P{L}*ٱ/u.test(arabic)) return isFirst ? text : text.replace(/^[aiu]/, '');
    return arabic.includes('ٱ')
      ? text.replace(/^((?:a?[wf]a)?(?:bi|l[ai]|ka)?)-[aiu]/, '$1')
      : text;
  },
  'the name of Allah has a long ā': (text, { arabic }) =>
    /ل\u0651\u064eه(\P{L}*|ُم\P{L}*)$/u.test(arabic) && /ل\p{M}*ل/u.test(arabic)
      ? text.replace(/(l-?l)ah(?=[aiu]$|uma$)/, '$1āh')
      : text,
  'an alif written as a waw is a long ā': (text, { arabic }) =>
    arabic.includes('و\u0670') ? text.replace(/(?<!^)a(?=t)|(?<=b)a$/, 'ā') : text,
  'the tanwin after a hamza is -un, not -on': (text) => text.replace(/(?<!o)on$/, 'un'),
  'a pronoun with a small waw or ya is long': (text, { arabic, isLast }) =>
    !isLast && /ه\p{M}+[\u06e5\u06e6]/u.test(arabic)
      ? text.replace(/[iu]$/, '$&\u0304').normalize()
      : text,
  'a long vowel is short before a joining alif': (text, { precedesJoiningAlif }) =>
    precedesJoiningAlif ? text.replace(/[āīū]$/, (vowel) => vowel.normalize('NFD')[0]) : text,
  'a tanwin takes an i before a joining alif': (text, { arabic, precedesJoiningAlif }) =>
    precedesJoiningAlif && /[\u064b-\u064d]/.test(arabic) ? `${text}i` : text,
  'a final alif under a circle or an oval is silent': (text, { arabic, isLast }) =>
    /(?<!\u0670\u0653?)ا\u0652\P{L}*$/u.test(arabic) || (arabic.includes('\u06e0') && !isLast)
      ? text.replace(/ā$/, 'a')
      : text,
  // The package has "alif-lam-meem". A separate test states all 14 spellings.
  'the opening letters are spelt in the same scheme': (text, { arabic, transliteration }) =>
    /[\u064b-\u0650]/.test(arabic) ? text : transliteration,
};

/** Also removes hyphens, spaces and the package's apostrophes, which stand for no sound. */
function removeHamzaAndDoubling(text: string): string {
  return text
    .replace(/[ʾ' -]/g, '')
    .replace('dtt', 'tt')
    .replace(/([dkst]h|[^aiuāīū])\1+/g, '$1');
}

/** Compares with hamza, doubling, the article before a sun letter and the pause set aside. */
function isEquivalent(packaged: string, { arabic, transliteration, isLast }: Word): boolean {
  const hasSunLetter = /ل\p{L}\u0651/u.test(arabic);
  const text = removeHamzaAndDoubling(
    hasSunLetter ? packaged.replace(/l-?(?=[tdrzsṣḍṭẓn])/, '') : packaged,
  );
  const pausalText = arabic.includes('ة')
    ? text.replace(/t[aiu]n?$/, 'h')
    : text
        .replace(/an$/, 'ā')
        .replace(/iya$/, 'ī')
        .replace(/[aiu]n?$/, '');
  return [text, isLast && pausalText].includes(removeHamzaAndDoubling(transliteration));
}

function readWords(ayahs: Ayah[]): Word[] {
  const packagedTexts = readPackageJson('@kmaslesa/holy-quran-word-by-word-full-data/data.json')
    .flatMap((page) => page.ayahs.flatMap((line) => line.words))
    .map((token) => [`${token.parentAyahVerseKey}:${token.position}`, token.transliteration.text]);
  const packagedByKey = new Map<string, string>(packagedTexts);

  return ayahs.flatMap(({ key, words }) =>
    words.map((word, index) => ({
      ...word,
      key: `${key}:${index + 1}`,
      packaged: packagedByKey.get(`${key}:${index + 1}`),
      isFirst: index === 0,
      isLast: index === words.length - 1,
      precedesJoiningAlif: words[index + 1]?.arabic.startsWith('ٱ') ?? false,
    })),
  );
}

/** Returns the word count of each systematic difference, and the words that still differ. */
export function compareWithPackage(ayahs: Ayah[]) {
  const countsByReason: Record<string, number> = {};
  const otherDifferences: string[] = [];

  for (const word of readWords(ayahs)) {
    if (isEquivalent(word.packaged, word)) continue;
    let text = word.packaged;
    for (const [reason, rewriteText] of Object.entries(REWRITES)) {
      const rewrittenText = rewriteText(text, word);
      if (rewrittenText !== text) countsByReason[reason] = (countsByReason[reason] ?? 0) + 1;
      text = rewrittenText;
    }
    if (!isEquivalent(text, word)) {
      otherDifferences.push(`${word.key} ${word.transliteration} (${word.packaged})`);
    }
  }
  return { countsByReason, otherDifferences };
}
