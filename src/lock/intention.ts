// Normalises and validates the text of an intention.
import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_INTENTION_LENGTH = 280;
/** In UTF-16 code units. The longest emoji has 15, but a cluster can have any number of marks. */
const MAX_GRAPHEME_SIZE = 16;

/** Whitespace, zero-width characters and bidirectional marks only. */
const BLANK_PATTERN = /^[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

export interface ParsedIntention {
  /** Trimmed, with LF line endings and no lone surrogate, which Swift's JSON decoder rejects. */
  text: string;
  /** In grapheme clusters, so a letter with its marks, or one emoji, counts once. */
  length: number;
  error: 'empty' | 'tooLong' | null;
}

export function parseIntention(input: string): ParsedIntention {
  if (BLANK_PATTERN.test(input)) return { text: '', length: 0, error: 'empty' };
  const text = input.replace(/\r\n?/g, '\n').trim().toWellFormed();
  const minLength = Math.ceil(text.length / MAX_GRAPHEME_SIZE);
  const length = minLength > MAX_INTENTION_LENGTH ? minLength : countGraphemes(text);
  return { text, length, error: length > MAX_INTENTION_LENGTH ? 'tooLong' : null };
}

/** A stored intention may predate these limits. Returns an empty string for an invalid one. */
export function sanitizeIntention(storedText: string): string {
  const { text, error } = parseIntention(storedText);
  return error ? '' : text;
}
