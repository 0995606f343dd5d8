// Builds one language's message, number and date formatters.
import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ar, bn, de, en, es, fa, fr, hi, id, it, ms, pt, ru, tr, ur } from 'make-plural';

import type { CalendarDate } from '../prayer/types';
import { getCatalog, type MessageKey } from './catalogs';
import { localizeDigits } from './digits';
import { type Language, LANGUAGES } from './languages';

const PLURAL_RULES = { ar, bn, de, en, es, fa, fr, hi, id, it, ms, pt, ru, tr, ur };
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Placeholder values. A numeric `count` also selects the plural form. */
type MessageValues = Record<string, string | number>;

export interface Translator {
  language: Language;
  isRightToLeft: boolean;
  t: (key: MessageKey, values?: MessageValues) => string;
  formatNumber: (value: number) => string;
  /** Formats a date in the Gregorian calendar. */
  formatDate: (date: CalendarDate, options: Intl.DateTimeFormatOptions) => string;
  /** Formats an instant as it reads in UTC. */
  formatUtcInstant: (epochMs: number, options: Intl.DateTimeFormatOptions) => string;
}

export function createTranslator(language: Language): Translator {
  const isRightToLeft = LANGUAGES[language].script === 'arabic';
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatNumber(value: number): string {
    return localizeDigits(String(value), language);
  }

  function formatValue(value: string | number): string {
    if (typeof value === 'number') return formatNumber(value);
    // An isolate keeps a left-to-right value from reordering the sentence around it.
    return isRightToLeft ? FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE : value;
  }

  function formatUtcInstant(epochMs: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    let dateFormat = dateFormats.get(cacheKey);
    if (!dateFormat) {
      dateFormat = new Intl.DateTimeFormat(`${language}-u-ca-gregory-nu-latn`, {
        ...options,
        timeZone: 'UTC',
      });
      dateFormats.set(cacheKey, dateFormat);
    }
    return localizeDigits(dateFormat.format(epochMs), language);
  }

  const i18n = new I18n({ [language]: getCatalog(language) }, { locale: language });
  i18n.pluralization.register(language, createPluralizer({ pluralizer: PLURAL_RULES[language] }));
  // A single pass, so that a value containing "%{name}" stays literal text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => formatValue(values[name]));

  return {
    language,
    isRightToLeft,
    t: (key, values) => i18n.t(key, values),
    formatNumber,
    formatDate: (date, options) => formatUtcInstant(Date.parse(date), options),
    formatUtcInstant,
  };
}
