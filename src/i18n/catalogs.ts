// The interface strings of each language, and the type of their keys.
import type { Language } from './languages';
import { en } from './locales/en';

type Message = string | { other: string };

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Message ? Key : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeyPaths<typeof en>;

/** Getters, so that Metro's inline requires evaluate only the language in use. */
const CATALOG_GETTERS: Partial<Record<Language, () => object>> = {
  en: () => en,
};

export function getCatalog(language: Language): object {
  return CATALOG_GETTERS[language]?.() ?? en;
}
