// The text sizes and transliteration layout of a feed card, and of its preview in Settings.
import { useMemo } from 'react';
import { type TextStyle, useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectShowTransliteration } from '../../store/preferences/preferencesSlice';

/** The largest size at which the longest word fits a 320 px screen. */
const MAX_FONT_SIZE = 55;
/** On a narrower screen, all text shrinks in proportion. */
const FULL_SIZE_WIDTH = 360;
/** A very short ayah is enlarged, so that it is not lost on its card. */
const SHORT_AYAH = { maxWordCount: 3, scale: 1.3 };
const TRANSLITERATION = { sizeRatio: 0.46, minFontSize: 14, lineHeightEm: 1.5 };

export interface FeedTypography {
  /** The user's text size for this screen's width, before the system's font scale. */
  textSize: number;
  /** The Arabic font size, with the system's font scale applied. */
  fontSize: number;
  transliterationLayout: 'hidden' | 'line' | 'underWords';
  /** With the system's font scale applied. */
  transliterationStyle: TextStyle & { lineHeight: number };
}

export function useFeedTypography(wordCount: number): FeedTypography {
  const { fontScale, width } = useWindowDimensions();
  const preferredSize = useAppSelector((state) => state.preferences.textSize);
  const textSize = Math.round(preferredSize * Math.min(width / FULL_SIZE_WIDTH, 1));
  const transliterationLayout = useAppSelector((state) => {
    if (!selectShowTransliteration(state)) return 'hidden';
    return state.preferences.isTransliterationUnderWords ? 'underWords' : 'line';
  });
  const lengthScale = wordCount <= SHORT_AYAH.maxWordCount ? SHORT_AYAH.scale : 1;

  return useMemo(() => {
    const scaledSize = Math.min(textSize * fontScale, MAX_FONT_SIZE);
    const latinSize = Math.max(
      Math.round(scaledSize * TRANSLITERATION.sizeRatio),
      TRANSLITERATION.minFontSize,
    );
    return {
      textSize,
      fontSize: Math.min(Math.round(scaledSize * lengthScale), MAX_FONT_SIZE),
      transliterationLayout,
      transliterationStyle: {
        fontSize: latinSize,
        lineHeight: Math.round(latinSize * TRANSLITERATION.lineHeightEm),
        paddingHorizontal: latinSize * (transliterationLayout === 'line' ? 0.15 : 0.4),
        textAlign: 'center',
        writingDirection: 'ltr',
      },
    };
  }, [fontScale, lengthScale, textSize, transliterationLayout]);
}
