// Shares a card's height between the Arabic, the transliteration and the translation.
import { SPACING } from '../../theme/metrics';

export const DIVIDER_HEIGHT = 24;
const MIN_SPACIOUS_HEIGHT = 420;
/** The share of the card that the translation keeps, however long the ayah is. */
const TRANSLATION_SHARE = 0.22;

/** A line height is 0 for a text that the card does not show. */
export interface CardContent {
  arabicLineHeight: number;
  transliterationLineHeight: number;
  translationLineHeight: number;
  hasDivider: boolean;
}

interface CardLayout {
  /** False for a short card, which has tighter spacing and no surah header. */
  isSpacious: boolean;
  /** Between the card's parts, and above and below them. */
  gap: number;
  maxArabicHeight: number;
  /** Of the Arabic and the transliteration together. */
  maxRecitedTextHeight: number;
}

/** Returns the height of the whole lines that fit in `height`, and of at least one. */
export function floorToLines(height: number, lineHeight: number): number {
  return Math.max(Math.floor(height / lineHeight), 1) * lineHeight;
}

export function getCardLayout(cardHeight: number, content: CardContent): CardLayout {
  const { arabicLineHeight, transliterationLineHeight, translationLineHeight } = content;
  const isSpacious = cardHeight >= MIN_SPACIOUS_HEIGHT;
  const gap = isSpacious ? SPACING.md : SPACING.xs;
  const addGap = (height: number) => (height > 0 ? height + gap : 0);

  const dividerSpace = addGap(content.hasDivider ? DIVIDER_HEIGHT : 0);
  const transliterationSpace = addGap(transliterationLineHeight * (isSpacious ? 2 : 1));
  const translationSpace = addGap(
    translationLineHeight > 0 ? Math.max(cardHeight * TRANSLATION_SHARE, translationLineHeight) : 0,
  );
  const maxArabicHeight = floorToLines(
    cardHeight - 2 * gap - transliterationSpace - dividerSpace - translationSpace,
    arabicLineHeight,
  );
  const maxRecitedTextHeight = maxArabicHeight + transliterationSpace;
  return { isSpacious, gap, maxArabicHeight, maxRecitedTextHeight };
}
