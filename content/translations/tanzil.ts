// Parses a translation in Tanzil's text format.
import { normalizeDigits } from '../../src/i18n/digits';
import {
  formatAyahKey,
  getAyahAtIndex,
  getAyahIndex,
  parseAyahKey,
  TOTAL_AYAH_COUNT,
} from '../../src/quran/ayah';
import type { Edition } from './editions';

const TRANSLATOR_COMMENT = /^#\s*Translator\s*:\s*(.+)$/i;
/** A spreadsheet quotes a text that contains quotation marks, and doubles those marks. */
const CSV_QUOTED_TEXT = /^"[^"]*(""[^"]*)+"$/;

interface AyahLine {
  ayahIndex: number;
  lineNumber: number;
  text: string;
}

function formatAyahIndex(ayahIndex: number): string {
  return formatAyahKey(getAyahAtIndex(ayahIndex));
}

function parseAyahLine(line: string, lineNumber: number): AyahLine {
  const fields = line.split('|').map((field) => field.trim());
  if (fields.length !== 3) {
    throw new Error(
      `line ${lineNumber}: expected the 3 fields "surah|ayah|text", got ${fields.length}.`,
    );
  }
  const [surah, ayah, text] = fields;
  const key = normalizeDigits(`${surah}:${ayah}`);
  const reference = parseAyahKey(key);
  if (!reference) throw new Error(`line ${lineNumber}: ayah ${key} does not exist.`);
  if (!text) throw new Error(`line ${lineNumber}: ayah ${key} has no text.`);
  if (CSV_QUOTED_TEXT.test(text)) {
    throw new Error(`line ${lineNumber}: the text has CSV quoting. Save the file as plain text.`);
  }
  return { ayahIndex: getAyahIndex(reference), lineNumber, text };
}

/** Throws, naming the line, unless `fileText` holds each ayah once and names its translator. */
export function parseTanzilText(fileText: string): Omit<Edition, 'language'> {
  const lines = fileText
    .normalize('NFC')
    .split(/\r\n|\r|\n/)
    .map((line) => line.trim());
  const ayahLines = new Map<number, AyahLine>();

  lines.forEach((line, index) => {
    if (line === '' || line.startsWith('#')) return;
    const ayahLine = parseAyahLine(line, index + 1);
    const duplicate = ayahLines.get(ayahLine.ayahIndex);
    if (duplicate) {
      const key = formatAyahIndex(ayahLine.ayahIndex);
      throw new Error(`line ${index + 1}: ayah ${key} is already on line ${duplicate.lineNumber}.`);
    }
    ayahLines.set(ayahLine.ayahIndex, ayahLine);
  });

  const texts = Array.from({ length: TOTAL_AYAH_COUNT }, (_item, ayahIndex) => {
    const ayahLine = ayahLines.get(ayahIndex);
    if (ayahLine) return ayahLine.text;
    const lineNumber = (ayahLines.get(ayahIndex - 1)?.lineNumber ?? 0) + 1;
    throw new Error(`line ${lineNumber}: ayah ${formatAyahIndex(ayahIndex)} is missing.`);
  });

  const translator = lines.map((line) => TRANSLATOR_COMMENT.exec(line)?.[1]).find(Boolean);
  if (!translator) throw new Error('a "# Translator: <name>" line is required.');
  return { translator, texts };
}
