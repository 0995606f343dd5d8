// Normalises and validates the text of an intention.
import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_INTENTION_LENGTH = 280;

/** Whitespace, zero-width characters and bidirectional marks only. */
const BLANK_PATTERN = /^[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

export interface ParsedIntention {
  /** Trimmed, with LF line endings. */
  text: string;
  /** In grapheme clusters, so a letter with its marks, or one emoji, counts once. */
  length: number;
  error: 'empty' | 'tooLong' | null;
}

export function parseIntention(input: string): ParsedIntention {
  if (BLANK_PATTERN.test(input)) return { text: '', length: 0, error: 'empty' };
  const text = input.replace(/\r\n?/g, '\n').trim();
  const length = countGraphemes(text);
  return { text, length, error: length > MAX_INTENTION_LENGTH ? 'tooLong' : null };
}
