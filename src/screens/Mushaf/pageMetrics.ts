// Sizes a page's text to the space that it has.
import type { Page } from '../../quran/pages';

/** The 8 lines of pages 1 and 2 are sized as this many, which leaves a margin around them. */
const MIN_LINE_COUNT = 11;
/** Keeps the marks of adjacent lines apart. */
const MIN_LINE_HEIGHT_EM = 1.7;
/** A screen too short for 15 such lines scrolls instead of shrinking the text further. */
const MIN_LINE_HEIGHT = 29;
/** Pages that share a font size share the platform's glyph cache. */
const FONT_SIZE_STEP = 0.5;

export const FRAME = {
  margin: 4,
  borderWidth: 1,
  paddingHorizontal: 8,
  paddingVertical: 4,
} as const;

export interface Size {
  width: number;
  height: number;
}

export interface PageMetrics {
  fontSize: number;
  lineHeight: number;
}

/** Lines never wrap, so the page's widest line also limits a large `fontScale`. */
export function getPageMetrics(size: Size, page: Page, fontScale: number): PageMetrics {
  const frameThickness = FRAME.margin + FRAME.borderWidth;
  const textWidth = size.width - 2 * (frameThickness + FRAME.paddingHorizontal);
  const textHeight = size.height - 2 * (frameThickness + FRAME.paddingVertical);

  const maxFontSize = textWidth / page.widthEm;
  const lineCount = Math.max(page.lines.length, MIN_LINE_COUNT);
  const minLineHeight = Math.min(MIN_LINE_HEIGHT * fontScale, maxFontSize * MIN_LINE_HEIGHT_EM);
  const lineHeight = Math.max(textHeight / lineCount, minLineHeight);
  const fontSize = Math.min(maxFontSize, lineHeight / MIN_LINE_HEIGHT_EM);
  return { lineHeight, fontSize: Math.floor(fontSize / FONT_SIZE_STEP) * FONT_SIZE_STEP };
}
