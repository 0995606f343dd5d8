// Finds damaged text in a translation.
import { formatAyahKey, getAyahAtIndex } from '../../src/quran/ayah';
import { convertToPlainText } from '../../src/quran/translationText';
import type { TranslatedAyah } from './edition';

const MAX_EXAMPLE_COUNT = 20;
/** Includes U+FFFD, which replaces undecodable bytes. Excludes tabs and line feeds. */
const CONTROL_CHARACTER = /[^\P{Cc}\t\n]|\ufffd/u;
/** An entity, or its code after a "&#" that an encoding error replaced. */
const ENTITY_FRAGMENT = /&#?\w+;|&#\w|#\d+;|[?\p{L}]\d{3,};/u;

const DEFECT_CHECKS: Record<string, (ayah: TranslatedAyah) => boolean> = {
  'empty ayah': ({ text }) => !/\p{L}/u.test(text),
  'a heading in place of the ayah': ({ text }) => /^<b>[^<]*<\/b>$/.test(text),
  'control character': ({ text, notes }) => CONTROL_CHARACTER.test(text + notes),
  // The first test only spares most ayahs the conversion, which decodes the valid entities.
  'broken entity': ({ text, notes }) =>
    ENTITY_FRAGMENT.test(text + notes) && ENTITY_FRAGMENT.test(convertToPlainText(text + notes)),
};

/** Returns one line for each kind of defect, with its ayah count and first ayahs. */
export function describeDefects(ayahs: TranslatedAyah[]): string[] {
  return Object.entries(DEFECT_CHECKS).flatMap(([description, hasDefect]) => {
    const keys = ayahs.flatMap((ayah, index) =>
      hasDefect(ayah) ? formatAyahKey(getAyahAtIndex(index)) : [],
    );
    const examples = keys.slice(0, MAX_EXAMPLE_COUNT).join(', ');
    return keys.length > 0 ? `${description}: ${keys.length} (${examples})` : [];
  });
}
