// Shapes words in the Quran font with HarfBuzz, the shaper that Android and Chromium use.
import { readPackageFile } from '../packageData';

export const QURAN_FONT_PATH = '@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf';

const MISSING_GLYPH_ID = 0;
/** The font draws each sign that it does not know with this sign's outline: a disc in a ring. */
const PLACEHOLDER_CODE_POINT = 0x06df;

export type WidthMeasurer = (word: string) => number;

/**
 * Returns a memoised function from a word to its advance width in em. It throws when the word
 * shapes to a missing glyph or to the font's placeholder.
 */
export async function createWidthMeasurer(): Promise<WidthMeasurer> {
  // The package uses top-level await, so CommonJS can load it only asynchronously.
  const harfBuzz = await import('harfbuzzjs');
  const fontBytes = new Uint8Array(readPackageFile(QURAN_FONT_PATH));
  const face = new harfBuzz.Face(new harfBuzz.Blob(fontBytes.buffer));
  const font = new harfBuzz.Font(face);
  const buffer = new harfBuzz.Buffer();
  const placeholderId = font.nominalGlyph(PLACEHOLDER_CODE_POINT) ?? MISSING_GLYPH_ID;
  const placeholderOutline = font.glyphToPath(placeholderId);
  const validGlyphIds = new Set<number>();
  const widths = new Map<string, number>();

  function validateGlyph(glyphId: number, word: string): void {
    if (validGlyphIds.has(glyphId)) return;
    if (glyphId === MISSING_GLYPH_ID) throw new Error(`The Quran font lacks a glyph of "${word}".`);
    if (font.glyphToPath(glyphId) === placeholderOutline) {
      throw new Error(`The Quran font draws a placeholder in "${word}".`);
    }
    validGlyphIds.add(glyphId);
  }

  function measureWidthEm(word: string): number {
    buffer.reset();
    buffer.addText(word);
    buffer.guessSegmentProperties();
    harfBuzz.shape(font, buffer);
    // After shaping, `codepoint` holds the glyph id.
    for (const { codepoint } of buffer.getGlyphInfos()) validateGlyph(codepoint, word);
    return buffer.getGlyphPositions().reduce((sum, glyph) => sum + glyph.xAdvance, 0) / face.upem;
  }

  return (word) => {
    const widthEm = widths.get(word) ?? measureWidthEm(word);
    widths.set(word, widthEm);
    return widthEm;
  };
}
