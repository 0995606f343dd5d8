// Splits the Quran's text into words, numbered as the Mushaf layout and the timings number them.
import { type AyahKey, formatAyahKey, getAyahAtIndex } from '../../src/quran/ayah';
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
};

/** A space or a no-break space. The hizb sign ۞ stays with the word after it. */
const WORD_BOUNDARY = /(?<!\u06de)\s/;
const LETTER_WITH_MARKS = /\p{Lo}\P{Lo}*/gu;

function splitLetters(word: string): string[] {
  return word.match(LETTER_WITH_MARKS) ?? [];
}

export function countLetters(word: string): number {
  return splitLetters(word).length;
}

function splitAyah(key: AyahKey, text: string): string[] {
  const words = text.split(WORD_BOUNDARY);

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
  return readPackageJson<string[]>('@ghoran/text/json/quran-text-hafs.json').map((text, index) =>
    splitAyah(formatAyahKey(getAyahAtIndex(index)), text),
  );
}
