// Measures text in the Quran font with HarfBuzz, the shaper that Android and Chromium use.
import { readFileSync } from 'node:fs';

export type WidthMeasurer = (text: string) => number;

/** Returns a memoised function from a word to its advance width in em. */
export async function createWidthMeasurer(): Promise<WidthMeasurer> {
  // The package uses top-level await, so CommonJS can load it only asynchronously.
  const harfBuzz = await import('harfbuzzjs');
  const fontBytes = readFileSync(require.resolve('kfgqpc-uthmanic-script-hafs-regular/arabic.otf'));
  const face = new harfBuzz.Face(new harfBuzz.Blob(new Uint8Array(fontBytes).buffer));
  const font = new harfBuzz.Font(face);
  const buffer = new harfBuzz.Buffer();
  const widths = new Map<string, number>();

  function measureWidthEm(text: string): number {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfBuzz.shape(font, buffer);
    return buffer.getGlyphPositions().reduce((sum, glyph) => sum + glyph.xAdvance, 0) / face.upem;
  }

  return (text) => {
    const widthEm = widths.get(text) ?? measureWidthEm(text);
    widths.set(text, widthEm);
    return widthEm;
  };
}
