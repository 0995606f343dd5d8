// Picks the first-launch language from the device's language list.
import { getLocales } from 'expo-localization';

import { isLanguage, type Language } from './languages';

export function getDeviceLanguage(): Language {
  // `languageTag` is BCP 47 ("id-ID"); `languageCode` can be Android's legacy code ("in").
  const languageCodes = getLocales().map((locale) => locale.languageTag.split('-')[0] ?? null);
  return languageCodes.find(isLanguage) ?? 'en';
}
