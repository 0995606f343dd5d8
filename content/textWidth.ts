// Measures text in the Quran font.
import { type Font, openSync } from 'fontkit';

/** Returns a memoised function from a word to its advance width in em. */
export function createWidthMeasurer(): (text: string) => number {
  const font = openSync(require.resolve('kfgqpc-uthmanic-script-hafs-regular/arabic.otf')) as Font;
  const widths = new Map<string, number>();

  return (text) => {
    const widthEm = widths.get(text) ?? font.layout(text).advanceWidth / font.unitsPerEm;
    widths.set(text, widthEm);
    return widthEm;
  };
}
