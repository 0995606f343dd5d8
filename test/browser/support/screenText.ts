// Inspects the text of a rendered screen: whether it fits, and whether it is translated.
import type { Language } from '../../../src/i18n/languages';
import { getMessages, PLACEHOLDER_PATTERN } from '../../support/catalogMessages';

/** Words of English messages that are also entries of the language list and the surah list. */
const PROPER_NAMES = ['English', 'An-Nisa', 'Al-Kahf'];

interface ScreenText {
  /** Visible texts, accessibility labels and input placeholders. */
  texts: string[];
  layoutErrors: string[];
}

/** Runs in the page through `locator.evaluate`, so it must not use anything outside its body. */
export function inspectScreenText(root: Element): ScreenText {
  const TOLERANCE_PX = 1;

  /** Returns `element` and its ancestors up to `root`, innermost first. */
  function getContainers(element: Element): Element[] {
    return element === root ? [root] : [element, ...getContainers(element.parentElement!)];
  }

  /** Returns each word's boxes. A line may break after a hyphen or a slash. */
  function getWordBoxes(node: Text): DOMRect[][] {
    return [...node.data.matchAll(/[^\s/-]+/g)].map((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()];
    });
  }

  function findLayoutError(node: Text): string | undefined {
    const words = getWordBoxes(node);
    if (words.some((boxes) => boxes.some((box) => box.top - boxes[0]!.top > box.height / 2))) {
      return 'breaks inside a word';
    }
    const left = Math.min(...words.flat().map((box) => box.left)) + TOLERANCE_PX;
    const right = Math.max(...words.flat().map((box) => box.right)) - TOLERANCE_PX;
    const bottom = node.parentElement!.getBoundingClientRect().bottom - TOLERANCE_PX;
    let isScrollable = false;
    for (const container of getContainers(node.parentElement!)) {
      const { display, overflowY } = getComputedStyle(container);
      if (display === 'contents') continue;
      const box = container.getBoundingClientRect();
      isScrollable ||= overflowY === 'auto' || overflowY === 'scroll';
      if (left < box.left || right > box.right) return 'is wider than its container';
      if (!isScrollable && bottom > box.bottom) return 'is taller than its container';
    }
    return undefined;
  }

  const screenText: ScreenText = { texts: [], layoutErrors: [] };
  // The Mushaf's lines are the same in every language and have their own layout test.
  for (const element of root.querySelectorAll(':not([data-testid="mushaf-pages"] *)')) {
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    for (const attributeName of ['aria-label', 'placeholder']) {
      const label = element.getAttribute(attributeName);
      if (label) screenText.texts.push(label);
    }
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) continue;
      screenText.texts.push(node.data);
      const error = findLayoutError(node);
      if (error) screenText.layoutErrors.push(`"${node.data}" ${error}`);
    }
  }
  return screenText;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{Letter}\p{Mark}'’-]{3,}/gu) ?? [];
}

function getVocabulary(language: Language): Set<string> {
  const texts = getMessages(language).map(({ text }) => text.replace(PLACEHOLDER_PATTERN, ''));
  return new Set(texts.flatMap(splitWords));
}

/** Returns the `texts` that are mostly English words, or i18n-js's marker for a missing message. */
export function findUntranslatedTexts(texts: string[], language: Language): string[] {
  const englishVocabulary = getVocabulary('en');
  const vocabulary = getVocabulary(language);

  function isEnglish(text: string): boolean {
    const words = splitWords(text);
    const englishWords = words.filter(
      (word) => englishVocabulary.has(word) && !vocabulary.has(word),
    );
    return englishWords.length > words.length / 2 && !PROPER_NAMES.includes(text);
  }

  return texts.filter((text) => text.includes('[missing ') || isEnglish(text));
}
