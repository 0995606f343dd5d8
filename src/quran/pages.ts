// Queries the pages and the juz divisions of the Madinah Mushaf.
import type { Database } from '../storage/database';
import { type AyahReference, getAyahAtIndex } from './ayah';
import { formatAyahMedallion, WORD_SEPARATOR } from './ayahText';

export const PAGE_COUNT = 604;

/** The gap between the words of a centred line, in multiples of the font size. */
export const CENTERED_WORD_GAP_EM = 0.3;

/** A word or an ayah medallion. */
export interface PageToken extends AyahReference {
  /** Counts from 1 within the ayah. Null for the medallion. */
  word: number | null;
  text: string;
}

interface HeadingLine {
  type: 'header' | 'basmala';
  surah: number;
}

export interface TextLine {
  type: 'text';
  /** False when the tokens spread across the full width. */
  isCentered: boolean;
  tokens: PageToken[];
}

/** A stored text line holds the page's next `tokenCount` tokens. */
export type StoredLine = HeadingLine | (Omit<TextLine, 'tokens'> & { tokenCount: number });

export interface Page {
  number: number;
  juz: number;
  /** The width of the widest line, minimum word gaps included, in multiples of the font size. */
  widthEm: number;
  /** Every page holds whole ayahs only. */
  ayahs: (AyahReference & { wordCount: number })[];
  lines: (HeadingLine | TextLine)[];
}

/** The first ayah of a page or of a juz. */
export interface DivisionStart {
  number: number;
  ayahIndex: number;
}

interface PageRow {
  juz: number;
  widthEm: number;
  lines: string;
  ayahIndex: number;
  words: string;
}

const PAGE_SQL = `
  SELECT juz, width_em AS widthEm, lines, ayah_index AS ayahIndex, words
  FROM pages JOIN ayahs ON ayah_index BETWEEN first_ayah_index AND last_ayah_index
  WHERE number = ? ORDER BY ayah_index`;

function createTokens(row: PageRow): PageToken[] {
  const reference = getAyahAtIndex(row.ayahIndex);
  return [
    ...row.words
      .split(WORD_SEPARATOR)
      .map((text, index) => ({ ...reference, word: index + 1, text })),
    { ...reference, word: null, text: formatAyahMedallion(reference.ayah) },
  ];
}

export function isValidPage(page: number): boolean {
  return Number.isInteger(page) && page >= 1 && page <= PAGE_COUNT;
}

/** Rejects with a RangeError for an invalid `page`. */
export async function getPage(database: Database, page: number): Promise<Page> {
  const rows = await database.getAllAsync<PageRow>(PAGE_SQL, [page]);
  const [firstRow] = rows;
  if (!firstRow)
    throw new RangeError(`page must be an integer from 1 to ${PAGE_COUNT}, got ${page}.`);

  const storedLines: StoredLine[] = JSON.parse(firstRow.lines);
  const remainingTokens = rows.flatMap(createTokens);
  return {
    number: page,
    juz: firstRow.juz,
    widthEm: firstRow.widthEm,
    ayahs: rows.map((row) => ({
      ...getAyahAtIndex(row.ayahIndex),
      wordCount: row.words.split(WORD_SEPARATOR).length,
    })),
    lines: storedLines.map((line) =>
      line.type === 'text'
        ? {
            type: 'text',
            isCentered: line.isCentered,
            tokens: remainingTokens.splice(0, line.tokenCount),
          }
        : line,
    ),
  };
}

export function getPageStarts(database: Database): Promise<DivisionStart[]> {
  return database.getAllAsync<DivisionStart>(
    'SELECT number, first_ayah_index AS ayahIndex FROM pages ORDER BY number',
    [],
  );
}

export function getJuzStarts(database: Database): Promise<DivisionStart[]> {
  return database.getAllAsync<DivisionStart>(
    'SELECT number, first_ayah_index AS ayahIndex FROM juz ORDER BY number',
    [],
  );
}

/** Returns the number of the page or juz in `starts` that contains `ayahIndex`. */
export function findDivisionNumber(starts: DivisionStart[], ayahIndex: number): number {
  return starts.findLast((start) => start.ayahIndex <= ayahIndex)?.number ?? 1;
}
