// Sizes a page's text to the space that it has.

const LINES_PER_PAGE = 15;
/** Keeps the marks of adjacent lines apart. */
const MIN_LINE_HEIGHT_EM = 1.7;
/** A screen too short for 15 such lines scrolls instead of shrinking the text further. */
const MIN_LINE_HEIGHT = 28;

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

/** `widthEm` is the page's widest line. Lines never wrap, so it also limits a large `fontScale`. */
export function getPageMetrics(size: Size, widthEm: number, fontScale: number): PageMetrics {
  const frameThickness = FRAME.margin + FRAME.borderWidth;
  const textWidth = size.width - 2 * (frameThickness + FRAME.paddingHorizontal);
  const textHeight = size.height - 2 * (frameThickness + FRAME.paddingVertical);

  const maxFontSize = textWidth / widthEm;
  const minLineHeight = Math.min(MIN_LINE_HEIGHT * fontScale, maxFontSize * MIN_LINE_HEIGHT_EM);
  const lineHeight = Math.max(textHeight / LINES_PER_PAGE, minLineHeight);
  return { lineHeight, fontSize: Math.min(maxFontSize, lineHeight / MIN_LINE_HEIGHT_EM) };
}
