// Prepares a stored translation and its notes for display. The stored text is the publisher's own.
import { normalizeDigits } from '../i18n/digits';

/** Latin, Arabic, Farsi, Devanagari or Bengali digits. */
const NUMBER = '([0-9٠-٩۰-۹०-९০-৯]+)';
/** "(255) " or "255. " */
const LEADING_NUMBER = new RegExp(`^\\(?${NUMBER}[).,]\\s*`);
/** "[2]". A few have a space, a joiner or a full stop inside, or are never closed. */
const NOTE_MARK = new RegExp(` ?\\[[ \u200c]?${NUMBER}(?:(।?) ?\\]|(?![^[]*\\]))`, 'g');
/** "[2] ", "[2]- " or "[2]. " */
const NOTE_LABEL = new RegExp(`^\\[${NUMBER}\\][-.]?\\s*`);

const NAMED_ENTITIES = new Map(
  Object.entries({ amp: '&', apos: "'", gt: '>', lt: '<', nbsp: '\u00a0', quot: '"' }),
);

export interface NumberedText {
  text: string;
  /** The note whose mark follows a part of a translation, or that a paragraph of notes begins. */
  noteNumber: number | null;
}

function parseNumber(digits: string | undefined): number | null {
  return digits ? Number(normalizeDigits(digits)) : null;
}

/** Removes HTML tags and control characters, and decodes entities. */
export function convertToPlainText(storedText: string): string {
  return storedText
    .replace(/<br\s*\/?>|<\/p>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&(?:#(\d{1,5}|x[\da-f]{1,4})|(\w+));/gi, (entity, code, name) =>
      // The zero turns "x27" into a hexadecimal literal.
      code ? String.fromCodePoint(Number(`0${code}`)) : (NAMED_ENTITIES.get(name) ?? entity),
    )
    .replace(/[^\t\n -~\u00a0-\uffff]/g, '')
    .trim();
}

/** Splits a translation at its note marks, without the leading number if that is `ayah`. */
export function parseTranslation(storedText: string, ayah: number): NumberedText[] {
  const text = convertToPlainText(storedText)
    .replace(/[\t\n ]+/g, ' ')
    .replace(LEADING_NUMBER, (prefix, digits) => (parseNumber(digits) === ayah ? '' : prefix));

  const parts: NumberedText[] = [];
  let startIndex = 0;
  for (const mark of text.matchAll(NOTE_MARK)) {
    const [markText, digits, fullStop = ''] = mark;
    parts.push({
      text: text.slice(startIndex, mark.index) + fullStop,
      noteNumber: parseNumber(digits),
    });
    startIndex = mark.index + markText.length;
  }
  return [...parts, { text: text.slice(startIndex), noteNumber: null }];
}

/** Splits an ayah's notes into paragraphs. */
export function parseNotes(storedText: string): NumberedText[] {
  return convertToPlainText(storedText)
    .split(/\s*\n\s*/)
    .map((line) => ({
      text: line.replace(NOTE_LABEL, ''),
      noteNumber: parseNumber(NOTE_LABEL.exec(line)?.[1]),
    }));
}
