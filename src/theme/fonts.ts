// The bundled fonts.
import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';

export const FONT_FAMILIES = {
  /** Only for Quran text: other Arabic encodings render incorrectly in it. */
  quran: 'UthmanicHafs',
  amiri: 'Amiri',
  amiriBold: 'AmiriBold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.quran]: require('kfgqpc-uthmanic-script-hafs-regular/arabic.otf'),
  [FONT_FAMILIES.amiri]: Amiri_400Regular,
  [FONT_FAMILIES.amiriBold]: Amiri_700Bold,
};
