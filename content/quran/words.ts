// Splits the Quran's text into words, numbered as the Mushaf layout and the timings number them.
import { type AyahKey, formatAyahKey } from '../../src/quran/ayah';
import { getItem, readPackageJson } from '../packageData';

/** The word that forms one word with its successor. */
export const JOINED_WORDS: Partial<Record<AyahKey, number>> = {
  '2:181': 3,
  '8:6': 4,
  '13:37': 8,
  '37:130': 3,
};

/** The word that counts as two, and the letter count of its first part. */
const SPLIT_WORDS: Partial<Record<AyahKey, { word: number; letterCount: number }>> = {
  '15:7': { word: 1, letterCount: 2 },
  '27:20': { word: 4, letterCount: 2 },
  '36:22': { word: 1, letterCount: 3 },
  '37:164': { word: 1, letterCount: 3 },
  '41:47': { word: 25, letterCount: 2 },
};

const LETTER_WITH_MARKS = /\p{Lo}\P{Lo}*/gu;

interface SourceSurah {
  id: number;
  verses: { id: number; text: string }[];
}

function splitLetters(word: string): string[] {
  return word.match(LETTER_WITH_MARKS) ?? [];
}

export function countLetters(word: string): number {
  return splitLetters(word).length;
}

function splitAyah(key: AyahKey, text: string): string[] {
  const words = text.split(' ');

  const joinedWord = JOINED_WORDS[key];
  if (joinedWord) {
    words.splice(joinedWord - 1, 2, words.slice(joinedWord - 1, joinedWord + 1).join(' '));
  }

  const split = SPLIT_WORDS[key];
  if (split) {
    const word = getItem(words, split.word - 1);
    const firstPart = splitLetters(word).slice(0, split.letterCount).join('');
    words.splice(split.word - 1, 1, firstPart, word.slice(firstPart.length));
  }
  return words;
}

/** Returns each ayah's words, by ayah index. The text is never normalised. */
export function readAyahWords(): string[][] {
  return readPackageJson<SourceSurah[]>('quran-json/dist/quran.json').flatMap((surah) =>
    surah.verses.map((verse) =>
      splitAyah(formatAyahKey({ surah: surah.id, ayah: verse.id }), verse.text),
    ),
  );
}
