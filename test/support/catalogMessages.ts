// Flattens a language's catalog for the tests that compare catalogs.
import { getCatalog } from '../../src/i18n/catalogs';
import type { Language } from '../../src/i18n/languages';

export interface CatalogMessage {
  key: string;
  text: string;
  /** The CLDR category, when `text` is one form of a plural message. */
  pluralCategory?: string;
}

function flattenNode(node: string | object, keyPath: string[]): CatalogMessage[] {
  const key = keyPath.join('.');
  if (typeof node === 'string') return [{ key, text: node }];
  if ('other' in node) {
    return Object.entries(node).map(([pluralCategory, text]) => ({
      key,
      text: String(text),
      pluralCategory,
    }));
  }
  return Object.entries(node).flatMap(([name, child]) => flattenNode(child, [...keyPath, name]));
}

/** Returns one entry per plain message and one per plural form. */
export function getMessages(language: Language): CatalogMessage[] {
  return flattenNode(getCatalog(language), []);
}

export const PLACEHOLDER_PATTERN = /%\{\w+\}/g;
