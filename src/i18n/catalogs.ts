// The interface strings of each language, and the type of their keys.
import type { Language } from './languages';
import en from './locales/en.json';

type Message = string | { other: string };

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Message ? Key : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeyPaths<typeof en>;

/** Only the language in use is evaluated. Metro would evaluate default imports at start-up. */
const CATALOG_GETTERS: Record<Language, () => object> = {
  ar: () => require('./locales/ar.json'),
  bn: () => require('./locales/bn.json'),
  de: () => require('./locales/de.json'),
  en: () => en,
  es: () => require('./locales/es.json'),
  fa: () => require('./locales/fa.json'),
  fr: () => require('./locales/fr.json'),
  hi: () => require('./locales/hi.json'),
  id: () => require('./locales/id.json'),
  it: () => require('./locales/it.json'),
  ms: () => require('./locales/ms.json'),
  pt: () => require('./locales/pt.json'),
  ru: () => require('./locales/ru.json'),
  tr: () => require('./locales/tr.json'),
  ur: () => require('./locales/ur.json'),
};

export function getCatalog(language: Language): object {
  return CATALOG_GETTERS[language]();
}
