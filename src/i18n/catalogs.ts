// The interface strings of each language, and the type of their keys.
import type { Language } from './languages';
import ar from './locales/ar.json';
import bn from './locales/bn.json';
import de from './locales/de.json';
import { en } from './locales/en';
import es from './locales/es.json';
import fa from './locales/fa.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import id from './locales/id.json';
import it from './locales/it.json';
import ms from './locales/ms.json';
import pt from './locales/pt.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import ur from './locales/ur.json';

type Message = string | { other: string };

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Message ? Key : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeyPaths<typeof en>;

/** Getters, so that Metro's inline requires evaluate only the language in use. */
const CATALOG_GETTERS: Record<Language, () => object> = {
  ar: () => ar,
  bn: () => bn,
  de: () => de,
  en: () => en,
  es: () => es,
  fa: () => fa,
  fr: () => fr,
  hi: () => hi,
  id: () => id,
  it: () => it,
  ms: () => ms,
  pt: () => pt,
  ru: () => ru,
  tr: () => tr,
  ur: () => ur,
};

export function getCatalog(language: Language): object {
  return CATALOG_GETTERS[language]();
}
