// The supported languages and how each one is written.

interface LanguageInfo {
  nativeName: string;
  script: 'latin' | 'arabic' | 'cyrillic' | 'devanagari' | 'bengali';
  /** The digits 0 to 9 as the language customarily writes them. */
  digits: string;
}

const LATIN_DIGITS = '0123456789';

export const LANGUAGES = {
  ar: { nativeName: 'العربية', script: 'arabic', digits: '٠١٢٣٤٥٦٧٨٩' },
  en: { nativeName: 'English', script: 'latin', digits: LATIN_DIGITS },
  fr: { nativeName: 'Français', script: 'latin', digits: LATIN_DIGITS },
  ur: { nativeName: 'اردو', script: 'arabic', digits: LATIN_DIGITS },
  id: { nativeName: 'Bahasa Indonesia', script: 'latin', digits: LATIN_DIGITS },
  tr: { nativeName: 'Türkçe', script: 'latin', digits: LATIN_DIGITS },
  es: { nativeName: 'Español', script: 'latin', digits: LATIN_DIGITS },
  ms: { nativeName: 'Bahasa Melayu', script: 'latin', digits: LATIN_DIGITS },
  fa: { nativeName: 'فارسی', script: 'arabic', digits: '۰۱۲۳۴۵۶۷۸۹' },
  ru: { nativeName: 'Русский', script: 'cyrillic', digits: LATIN_DIGITS },
  hi: { nativeName: 'हिन्दी', script: 'devanagari', digits: LATIN_DIGITS },
  bn: { nativeName: 'বাংলা', script: 'bengali', digits: '০১২৩৪৫৬৭৮৯' },
  it: { nativeName: 'Italiano', script: 'latin', digits: LATIN_DIGITS },
  pt: { nativeName: 'Português', script: 'latin', digits: LATIN_DIGITS },
  de: { nativeName: 'Deutsch', script: 'latin', digits: LATIN_DIGITS },
} as const satisfies Record<string, LanguageInfo>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function isLanguage(code: string | null): code is Language {
  return LANGUAGE_CODES.some((language) => language === code);
}
