// Parses a translation in Tanzil's text format.
import { type AyahRecord, orderAyahRecords } from './ayahRecords';
import type { EditionFile } from './edition';

/** A spreadsheet quotes a text that contains quotation marks, and doubles those marks. */
const CSV_QUOTED_TEXT = /^"[^"]*(""[^"]*)+"$/;

function parseAyahLine(line: string, lineNumber: number): AyahRecord {
  const fields = line.split('|').map((field) => field.trim());
  if (fields.length !== 3) {
    throw new Error(
      `line ${lineNumber}: expected the 3 fields "surah|ayah|text", got ${fields.length}.`,
    );
  }
  const [surah, ayah, text = ''] = fields;
  if (CSV_QUOTED_TEXT.test(text)) {
    throw new Error(`line ${lineNumber}: the text has CSV quoting. Save the file as plain text.`);
  }
  return { position: lineNumber, key: `${surah}:${ayah}`, text, notes: '' };
}

/** Returns the value of the comment `# <name>: <value>`. */
function findCommentValue(comments: string, name: string): string | null {
  return new RegExp(`^#\\s*${name}\\s*:[ \\t]*(.+)$`, 'im').exec(comments)?.[1] ?? null;
}

/** Throws, naming the line, unless `fileText` holds each ayah once and names its translator. */
export function parseTanzilText(fileText: string): EditionFile {
  const lines = fileText
    .normalize('NFC')
    .split(/\r\n|\r|\n/)
    .map((line) => line.trim());
  const records = lines.flatMap((line, index) =>
    line === '' || line.startsWith('#') ? [] : parseAyahLine(line, index + 1),
  );
  const ayahs = orderAyahRecords(records, 'line');

  const information = lines.filter((line) => line.startsWith('#')).join('\n');
  const translator = findCommentValue(information, 'Translator');
  if (!translator) throw new Error('a "# Translator: <name>" line is required.');
  return {
    translator,
    source: findCommentValue(information, 'Source'),
    version: findCommentValue(information, 'Last Update'),
    information,
    ayahs,
  };
}
