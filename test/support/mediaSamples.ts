// Generates the text files of a publisher's media directory.
import { formatAyahKey, getAyahAtIndex, TOTAL_AYAH_COUNT } from '../../src/quran/ayah';

const REFERENCES = Array.from({ length: TOTAL_AYAH_COUNT }, (_item, index) =>
  getAyahAtIndex(index),
);

/** Line n holds the ayah at index n - 1. The last line names the translator. */
export function createTanzilLines(): string[] {
  const ayahLines = REFERENCES.map(
    ({ surah, ayah }) => `${surah}|${ayah}|Testo è ${surah}:${ayah}`,
  );
  return [...ayahLines, '#  Translator: Test Translator'];
}

/** Row n holds the ayah at index n - 3. Each surah's first ayah has notes. */
export function createQuranEncRows(): string[][] {
  const information = 'Translation Info:\n# Translation ID: test\n# Last update: (v1.2.3-csv.1)';
  return [
    [information, '', '', '', ''],
    ['id', 'sura', 'aya', 'translation', 'footnotes'],
    ...REFERENCES.map(({ surah, ayah }, index) => [
      ...[index + 1, surah, ayah].map(String),
      `(${ayah}) Testo, "è"; ${surah}:${ayah}`,
      ayah === 1 ? '[1] Prima nota\n[2] Seconda nota' : '',
    ]),
  ];
}

export function formatCsv(rows: string[][], { delimiter = ',', quotesAll = false } = {}): string {
  const formatCell = (cell: string) =>
    quotesAll || /["\n]/.test(cell) || cell.includes(delimiter)
      ? `"${cell.replaceAll('"', '""')}"`
      : cell;
  return rows.map((row) => row.map(formatCell).join(delimiter)).join('\n');
}

/** Every ayah lasts 2 seconds and has no word timings. */
export function createSegmentEntries(): Record<string, object> {
  return Object.fromEntries(
    REFERENCES.map((reference) => [
      formatAyahKey(reference),
      {
        timestamp_from: (reference.ayah - 1) * 2000,
        timestamp_to: reference.ayah * 2000,
        segments: [],
      },
    ]),
  );
}
