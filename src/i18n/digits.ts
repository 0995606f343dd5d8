// Converts between Latin digits and the digits that users read and type.
import { type Language, LANGUAGES } from './languages';

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const NON_LATIN_DIGITS =
  LANGUAGES.ar.digits + LANGUAGES.fa.digits + LANGUAGES.bn.digits + DEVANAGARI_DIGITS;
const NON_LATIN_DIGIT_PATTERN = new RegExp(`[${NON_LATIN_DIGITS}]`, 'g');
const BIDI_CONTROL_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function localizeDigits(text: string, language: Language): string {
  return text.replace(/\d/g, (digit) => LANGUAGES[language].digits.charAt(Number(digit)));
}

export function normalizeDigits(text: string): string {
  return text.replace(NON_LATIN_DIGIT_PATTERN, (digit) =>
    String(NON_LATIN_DIGITS.indexOf(digit) % 10),
  );
}

/** Parses a typed non-negative integer in any supported digits. Returns null for other input. */
export function parseWholeNumber(input: string): number | null {
  const text = normalizeDigits(input).replace(BIDI_CONTROL_PATTERN, '').trim();
  return /^\d+$/.test(text) ? Number(text) : null;
}
