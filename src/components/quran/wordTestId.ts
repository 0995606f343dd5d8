// The test id of an Arabic word in either reader.
import { type AyahReference, formatAyahKey } from '../../quran/ayah';

/** Returns `word-2:255:3`, or `lit-word-2:255:3` while the word is recited. */
export function getWordTestId(
  reference: AyahReference,
  word: number,
  isHighlighted: boolean,
): string {
  return `${isHighlighted ? 'lit-word' : 'word'}-${formatAyahKey(reference)}:${word}`;
}
