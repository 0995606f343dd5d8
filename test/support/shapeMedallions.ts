// Prints the outlines that the current and a 2021 HarfBuzz draw for each ayah number, as JSON.
// It runs in its own process, because Jest cannot load HarfBuzz's ES module.
import { createHash } from 'node:crypto';

import legacyHarfBuzzPromise from 'harfbuzzjs-legacy';

import { readPackageFile } from '../../content/packageData';
import { QURAN_FONT_PATH } from '../../content/quran/wordShaper';
import { localizeDigits } from '../../src/i18n/digits';
import { getAyahCount } from '../../src/quran/ayah';
import { formatAyahMedallion } from '../../src/quran/ayahText';

async function printOutlines(): Promise<void> {
  const fontBytes = new Uint8Array(readPackageFile(QURAN_FONT_PATH)).buffer;
  const harfBuzz = await import('harfbuzzjs');
  const font = new harfBuzz.Font(new harfBuzz.Face(new harfBuzz.Blob(fontBytes)));
  const legacy = await legacyHarfBuzzPromise;
  const legacyFont = legacy.createFont(legacy.createFace(legacy.createBlob(fontBytes), 0));

  function shapeWithCurrent(text: string): number[] {
    const buffer = new harfBuzz.Buffer();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfBuzz.shape(font, buffer);
    return buffer.getGlyphInfos().map((glyph) => glyph.codepoint);
  }

  function shapeWithLegacy(text: string, direction: 'ltr' | 'rtl'): number[] {
    const buffer = legacy.createBuffer();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    buffer.setDirection(direction);
    legacy.shape(legacyFont, buffer);
    return buffer.json().map((glyph) => glyph.g);
  }

  function hashOutlines(glyphIds: number[]): string {
    const outlines = glyphIds.map((glyphId) => font.glyphToPath(glyphId));
    return createHash('sha256').update(outlines.join('')).digest('hex');
  }

  const outlines = Array.from({ length: getAyahCount(2) }, (_item, index) => {
    const digits = localizeDigits(String(index + 1), 'ar');
    // QuranText adds these spaces.
    const medallion = `\u00a0${formatAyahMedallion(index + 1)}\u00a0`;
    // The bidirectional algorithm makes a run of digits left to right, and a medallion right to left.
    return {
      currentDigits: hashOutlines(shapeWithCurrent(digits)),
      legacyDigits: hashOutlines(shapeWithLegacy(digits, 'ltr')),
      current: hashOutlines(shapeWithCurrent(medallion)),
      legacy: hashOutlines(shapeWithLegacy(medallion, 'rtl')),
    };
  });
  console.log(JSON.stringify(outlines));
}

void printOutlines();
