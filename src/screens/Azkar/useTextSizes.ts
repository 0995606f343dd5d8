// The font sizes of an azkar card, which follow the Text size setting.
import { useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { TEXT_SIZE } from '../../store/preferences/preferencesSlice';

/** At the default setting. */
const QURAN_FONT_SIZE = 26;
/** The largest size at which the longest word fits a card on a 320 px screen. */
const MAX_QURAN_FONT_SIZE = 52;
/** The setting enlarges other text only up to this multiple, the system's font scale included. */
const MAX_TEXT_SCALE = 2;

interface TextSizes {
  /** Includes the system's font scale. */
  arabicFontSize: number;
  /** For a transliteration or a meaning. The system's font scale applies on top of it. */
  textScale: number;
}

export function useTextSizes(): TextSizes {
  const { fontScale } = useWindowDimensions();
  const settingScale = useAppSelector((state) => state.preferences.textSize / TEXT_SIZE.default);

  return {
    arabicFontSize: Math.min(
      Math.round(QURAN_FONT_SIZE * settingScale * fontScale),
      MAX_QURAN_FONT_SIZE,
    ),
    textScale: Math.max(1, Math.min(settingScale, MAX_TEXT_SCALE / fontScale)),
  };
}
