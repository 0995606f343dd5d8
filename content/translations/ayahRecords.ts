// Checks that the records of a translation file hold each ayah once, and orders them.
import { normalizeDigits } from '../../src/i18n/digits';
import {
  formatAyahKey,
  getAyahAtIndex,
  getAyahIndex,
  parseAyahKey,
  TOTAL_AYAH_COUNT,
} from '../../src/quran/ayah';
import type { TranslatedAyah } from './edition';

export interface AyahRecord extends TranslatedAyah {
  /** The record's line or row in its file, from 1. */
  position: number;
  /** `surah:ayah`, as the file writes the two numbers. */
  key: string;
}

/** Returns the ayahs by index. An error names the record's position as a `unit`. */
export function orderAyahRecords(records: AyahRecord[], unit: 'line' | 'row'): TranslatedAyah[] {
  const recordsByIndex = new Map<number, AyahRecord>();

  for (const record of records) {
    const subject = `${unit} ${record.position}: ayah ${record.key}`;
    const reference = parseAyahKey(normalizeDigits(record.key));
    if (!reference) throw new Error(`${subject} does not exist.`);
    if (!record.text.trim()) throw new Error(`${subject} has no text.`);
    const ayahIndex = getAyahIndex(reference);
    const duplicate = recordsByIndex.get(ayahIndex);
    if (duplicate) throw new Error(`${subject} is already on ${unit} ${duplicate.position}.`);
    recordsByIndex.set(ayahIndex, record);
  }

  return Array.from({ length: TOTAL_AYAH_COUNT }, (_item, ayahIndex) => {
    const record = recordsByIndex.get(ayahIndex);
    if (record) return { text: record.text, notes: record.notes };
    const position = (recordsByIndex.get(ayahIndex - 1)?.position ?? 0) + 1;
    const key = formatAyahKey(getAyahAtIndex(ayahIndex));
    throw new Error(`${unit} ${position}: ayah ${key} is missing.`);
  });
}
