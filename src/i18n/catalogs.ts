// The interface strings of each language, and the type of their keys.
import type { Language } from './languages';
import ar from './locales/ar.json';
import { en } from './locales/en';
import ur from './locales/ur.json';

type Message = string | { other: string };

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Message ? Key : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeyPaths<typeof en>;

/** Getters, so that Metro's inline requires evaluate only the language in use. */
const CATALOG_GETTERS: Partial<Record<Language, () => object>> = {
  ar: () => ar,
  en: () => en,
  ur: () => ur,
};

export function getCatalog(language: Language): object {
  return CATALOG_GETTERS[language]?.() ?? en;
}
