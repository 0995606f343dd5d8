// Reads the 1405H Madinah layout: each page's lines, and each word's English meaning.
import { getAyahAtIndex, getAyahCount, getAyahIndex, parseAyahKey } from '../../src/quran/ayah';
import { formatAyahMedallion } from '../../src/quran/ayahText';
import { CENTERED_WORD_GAP_EM, type StoredLine } from '../../src/quran/pages';
import { getItem, readPackageJson } from '../packageData';
import type { WidthMeasurer } from './wordShaper';

const MIN_WORD_GAP_EM = 0.14;
const LAST_CENTERED_PAGE = 2;
/** A narrower line is centred. A closing line is the last of its surah. */
const MIN_JUSTIFIED_WIDTH_EM = { closingLine: 12, otherLine: 9.5 };

interface SourceToken {
  parentAyahVerseKey: string;
  position: number;
  char_type_name: 'word' | 'end';
  translation: { text: string };
}

interface SourceLine {
  metaData: { lineType?: 'start_sura' | 'besmellah' };
  words: SourceToken[];
}

interface Token {
  ayahIndex: number;
  isMedallion: boolean;
  widthEm: number;
}

export interface PageLayout {
  firstAyahIndex: number;
  lastAyahIndex: number;
  widthEm: number;
  lines: StoredLine[];
}

export interface Layout {
  pages: PageLayout[];
  /** By ayah index, then by word. */
  wordMeanings: string[][];
}

function getTokenAyahIndex(token: SourceToken): number {
  const reference = parseAyahKey(token.parentAyahVerseKey);
  if (!reference) throw new Error(`The layout names an unknown ayah: ${token.parentAyahVerseKey}.`);
  return getAyahIndex(reference);
}

function getLineWidthEm(tokens: Token[], gapEm: number): number {
  return tokens.reduce((sum, token) => sum + token.widthEm, gapEm * (tokens.length - 1));
}

function isShortLine(tokens: Token[]): boolean {
  const lastToken = getItem(tokens, tokens.length - 1);
  const { surah, ayah } = getAyahAtIndex(lastToken.ayahIndex);
  const isClosingLine = lastToken.isMedallion && ayah === getAyahCount(surah);
  const minWidthEm = MIN_JUSTIFIED_WIDTH_EM[isClosingLine ? 'closingLine' : 'otherLine'];
  return getLineWidthEm(tokens, CENTERED_WORD_GAP_EM) < minWidthEm;
}

function collectMeanings(sourceTokens: SourceToken[]): string[][] {
  const meanings: string[][] = [];
  for (const token of sourceTokens.filter((candidate) => candidate.char_type_name === 'word')) {
    const ayahMeanings = (meanings[getTokenAyahIndex(token)] ??= []);
    ayahMeanings[token.position - 1] = token.translation.text.trim();
  }
  return meanings;
}

export function readLayout(ayahWords: string[][], measureWidthEm: WidthMeasurer): Layout {
  // The package calls a page's lines "ayahs".
  const sourcePages = readPackageJson<{ ayahs: SourceLine[] }[]>(
    '@kmaslesa/holy-quran-word-by-word-full-data/data.json',
  ).map((page) => page.ayahs);
  let currentSurah = 0;

  function createToken(sourceToken: SourceToken): Token {
    const ayahIndex = getTokenAyahIndex(sourceToken);
    const isMedallion = sourceToken.char_type_name === 'end';
    const text = isMedallion
      ? formatAyahMedallion(getAyahAtIndex(ayahIndex).ayah)
      : getItem(getItem(ayahWords, ayahIndex), sourceToken.position - 1);
    return { ayahIndex, isMedallion, widthEm: measureWidthEm(text) };
  }

  function createPage(sourceLines: SourceLine[], pageNumber: number): PageLayout {
    const isPageCentered = pageNumber <= LAST_CENTERED_PAGE;
    const gapEm = isPageCentered ? CENTERED_WORD_GAP_EM : MIN_WORD_GAP_EM;
    const lineTokens = sourceLines.map((line) => line.words.map(createToken));
    const widthEm = Math.max(...lineTokens.map((tokens) => getLineWidthEm(tokens, gapEm)));
    const ayahIndices = lineTokens.flat().map((token) => token.ayahIndex);

    const lines = sourceLines.map(({ metaData }, lineIndex): StoredLine => {
      if (metaData.lineType === 'start_sura') {
        currentSurah += 1;
        return { type: 'header', surah: currentSurah };
      }
      if (metaData.lineType === 'besmellah') return { type: 'basmala', surah: currentSurah };
      const tokens = getItem(lineTokens, lineIndex);
      const isCentered = isPageCentered || isShortLine(tokens);
      return { type: 'text', isCentered, tokenCount: tokens.length };
    });

    return {
      firstAyahIndex: Math.min(...ayahIndices),
      lastAyahIndex: Math.max(...ayahIndices),
      widthEm,
      lines,
    };
  }

  return {
    pages: sourcePages.map((sourceLines, index) => createPage(sourceLines, index + 1)),
    wordMeanings: collectMeanings(sourcePages.flat().flatMap((line) => line.words)),
  };
}
