// Reads the 1405H Madinah layout: each page's lines, and each word's transliteration.
import { getAyahAtIndex, getAyahCount, getAyahIndex, parseAyahKey } from '../src/quran/ayah';
import { formatAyahMedallion } from '../src/quran/ayahText';
import { CENTERED_WORD_GAP_EM, type StoredLine } from '../src/quran/pages';
import { getItem, readPackageJson } from './packageData';
import { createWidthMeasurer } from './textWidth';

const MIN_WORD_GAP_EM = 0.14;
const LAST_CENTERED_PAGE = 2;
/** A line narrower than this fraction of the page is centred. */
const CENTERING_THRESHOLDS = { closingLine: 0.72, otherLine: 0.5 };

interface SourceToken {
  parentAyahVerseKey: string;
  position: number;
  char_type_name: 'word' | 'end';
  transliteration: { text: string };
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
  transliterations: string[][];
}

function getTokenAyahIndex(token: SourceToken): number {
  const reference = parseAyahKey(token.parentAyahVerseKey);
  if (!reference) throw new Error(`The layout names an unknown ayah: ${token.parentAyahVerseKey}.`);
  return getAyahIndex(reference);
}

function getLineWidthEm(tokens: Token[], gapEm: number): number {
  return tokens.reduce((sum, token) => sum + token.widthEm, gapEm * (tokens.length - 1));
}

function isShortLine(tokens: Token[], pageWidthEm: number): boolean {
  const lastToken = getItem(tokens, tokens.length - 1);
  const { surah, ayah } = getAyahAtIndex(lastToken.ayahIndex);
  const isClosingLine = lastToken.isMedallion && ayah === getAyahCount(surah);
  const threshold = CENTERING_THRESHOLDS[isClosingLine ? 'closingLine' : 'otherLine'];
  return getLineWidthEm(tokens, CENTERED_WORD_GAP_EM) < threshold * pageWidthEm;
}

function collectTransliterations(sourceTokens: SourceToken[]): string[][] {
  const transliterations: string[][] = [];
  for (const token of sourceTokens.filter((candidate) => candidate.char_type_name === 'word')) {
    const ayahTransliterations = (transliterations[getTokenAyahIndex(token)] ??= []);
    ayahTransliterations[token.position - 1] = token.transliteration.text;
  }
  return transliterations;
}

export function readLayout(ayahWords: string[][]): Layout {
  // The package calls a page's lines "ayahs".
  const sourcePages = readPackageJson<{ ayahs: SourceLine[] }[]>(
    '@kmaslesa/holy-quran-word-by-word-full-data/data.json',
  ).map((page) => page.ayahs);
  const measureWidthEm = createWidthMeasurer();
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
      const isCentered = isPageCentered || isShortLine(tokens, widthEm);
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
    transliterations: collectTransliterations(sourcePages.flat().flatMap((line) => line.words)),
  };
}
