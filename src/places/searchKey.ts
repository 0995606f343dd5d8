// Reduces a name to the key under which it is indexed and searched.
import { normalizeDigits } from '../i18n/digits';

/** Letters that Unicode does not decompose, or that keyboards type interchangeably. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ə: 'a',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ۃ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
};

/** Matches marks, spaces, punctuation and modifier letters such as the tatweel. */
const IGNORED_CHARACTERS = /[^\p{Ll}\p{Lo}\p{Nd}]/gu;
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const MAX_CODE_POINT = '\u{10ffff}';

export function createSearchKey(name: string): string {
  const letters = name.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
  return normalizeDigits(letters).replace(
    REPLACED_LETTERS,
    (letter) => LETTER_REPLACEMENTS[letter] ?? letter,
  );
}

/** The inclusive bounds of all search keys that start with `prefix`. */
export function getPrefixRange(prefix: string): [firstKey: string, lastKey: string] {
  return [prefix, prefix + MAX_CODE_POINT];
}
