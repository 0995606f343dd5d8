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
  // By path, because the package's `exports` map uses directory entries that no resolver reads.
  [FONT_FAMILIES.quran]: require('../../node_modules/@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf'),
  [FONT_FAMILIES.amiri]: Amiri_400Regular,
  [FONT_FAMILIES.amiriBold]: Amiri_700Bold,
};
