// Queries the pages of the Madinah Mushaf.
import type { Database } from '../sqlite/database';
import { type AyahKey, type AyahReference, formatAyahKey, getAyahAtIndex } from './ayah';
import { formatAyahMedallion, WORD_SEPARATOR } from './ayahText';

export const PAGE_COUNT = 604;

/** The gap between the words of a centred line, in multiples of the font size. */
export const CENTERED_WORD_GAP_EM = 0.3;

/** A word or an ayah medallion. */
export interface Token {
  /** Counts from 1 within the ayah. Null for the medallion. */
  word: number | null;
  text: string;
}

/** The part of an ayah that lies on one line. */
export interface LineSpan extends AyahReference {
  isFirstAyahOfPage: boolean;
  tokens: Token[];
}

interface HeadingLine {
  type: 'header' | 'basmala';
  surah: number;
}

interface TextLine {
  type: 'text';
  /** False when the tokens spread across the full width. */
  isCentered: boolean;
  spans: LineSpan[];
}

/** A stored text line holds the page's next `tokenCount` tokens. */
export type StoredLine = HeadingLine | (Omit<TextLine, 'spans'> & { tokenCount: number });

export interface Page {
  number: number;
  /** The width of the widest line, minimum word gaps included, in multiples of the font size. */
  widthEm: number;
  /** Every page holds whole ayahs only. */
  ayahs: { key: AyahKey; wordCount: number }[];
  lines: (HeadingLine | TextLine)[];
}

interface PageRow {
  widthEm: number;
  lines: string;
  ayahIndex: number;
  words: string;
}

const PAGE_SQL = `
  SELECT width_em AS widthEm, lines, ayah_index AS ayahIndex, words
  FROM pages JOIN ayahs ON ayah_index BETWEEN first_ayah_index AND last_ayah_index
  WHERE number = ? ORDER BY ayah_index`;

function createWholeAyahSpan(row: PageRow, rowIndex: number): LineSpan {
  const reference = getAyahAtIndex(row.ayahIndex);
  const words = row.words.split(WORD_SEPARATOR).map((text, index) => ({ word: index + 1, text }));
  const medallion = { word: null, text: formatAyahMedallion(reference.ayah) };
  return { ...reference, isFirstAyahOfPage: rowIndex === 0, tokens: [...words, medallion] };
}

/** Removes the first `tokenCount` tokens from `remainingSpans` and returns them by ayah. */
function takeSpans(remainingSpans: LineSpan[], tokenCount: number): LineSpan[] {
  let missingCount = tokenCount;
  return remainingSpans.flatMap((span) => {
    const tokens = span.tokens.splice(0, missingCount);
    missingCount -= tokens.length;
    return tokens.length > 0 ? { ...span, tokens } : [];
  });
}

export function isValidPage(page: number): boolean {
  return Number.isInteger(page) && page >= 1 && page <= PAGE_COUNT;
}

/** Rejects with a RangeError for an invalid `page`. */
export async function getPage(database: Database, page: number): Promise<Page> {
  const rows = await database.getAllAsync<PageRow>(PAGE_SQL, [page]);
  const [firstRow] = rows;
  if (!firstRow) {
    throw new RangeError(`page must be an integer from 1 to ${PAGE_COUNT}, got ${page}.`);
  }

  const remainingSpans = rows.map(createWholeAyahSpan);
  const ayahs = remainingSpans.map((span) => ({
    key: formatAyahKey(span),
    wordCount: span.tokens.length - 1,
  }));
  const storedLines: StoredLine[] = JSON.parse(firstRow.lines);
  const lines = storedLines.map((line) =>
    line.type === 'text'
      ? {
          type: line.type,
          isCentered: line.isCentered,
          spans: takeSpans(remainingSpans, line.tokenCount),
        }
      : line,
  );
  return { number: page, widthEm: firstRow.widthEm, ayahs, lines };
}
