// Parses a translation in QuranEnc.com's CSV format.
import { parse } from 'csv-parse/sync';

import { type AyahRecord, orderAyahRecords } from './ayahRecords';
import type { EditionFile } from './edition';

const COLUMN_NAMES = ['sura', 'aya', 'translation', 'footnotes'];
/** A spreadsheet saves with its locale's delimiter, which the header shows. */
const HEADER_DELIMITER = /\bsura[" ]*([,;\t])/i;
const VERSION = /\((v\d[\w.-]*)\)/;
/** A spreadsheet evaluates a text that starts with "-", and its legacy encodings write "?". */
const SPREADSHEET_DAMAGE = /^#\p{Lu}+[?!]$|^Err:\d+$|\?{4}/u;

function normalizeNames(row: string[]): string[] {
  return row.map((cell) => cell.trim().toLowerCase());
}

function isHeader(row: string[]): boolean {
  const names = normalizeNames(row);
  return COLUMN_NAMES.every((name) => names.includes(name));
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function parseAyahRow(row: string[], rowNumber: number, header: string[]): AyahRecord {
  if (row.some((cell, index) => !header[index] && hasText(cell))) {
    throw new Error(`row ${rowNumber}: a cell is outside the header's columns.`);
  }
  const getCell = (name: string): string => row[header.indexOf(name)] ?? '';
  const text = getCell('translation');
  const notes = getCell('footnotes');
  if (SPREADSHEET_DAMAGE.test(text) || SPREADSHEET_DAMAGE.test(notes)) {
    throw new Error(`row ${rowNumber}: a spreadsheet replaced the text. Download the file again.`);
  }
  const key = `${getCell('sura').trim()}:${getCell('aya').trim()}`;
  return { position: rowNumber, key, text, notes };
}

/** Throws, naming the row, unless `fileText` holds each ayah once and states its version. */
export function parseQuranEncCsv(fileText: string): Omit<EditionFile, 'translator'> {
  const rows = parse(fileText.replace(/\r\n?/g, '\n'), {
    delimiter: HEADER_DELIMITER.exec(fileText)?.[1] ?? ',',
    relaxColumnCount: true,
  });

  const header = rows.find(isHeader);
  if (!header) throw new Error(`a header row with ${COLUMN_NAMES.join(', ')} is required.`);
  const headerIndex = rows.indexOf(header);

  const information = rows.slice(0, headerIndex).flat().filter(hasText).join('\n');
  const version = VERSION.exec(information)?.[1];
  if (!version) {
    throw new Error('the cell above the header must state the version, such as "(v1.1.2-csv.1)".');
  }

  const columnNames = normalizeNames(header);
  const records = rows.flatMap((row, index) =>
    index > headerIndex && row.some(hasText) ? parseAyahRow(row, index + 1, columnNames) : [],
  );
  return { source: 'QuranEnc.com', version, information, ayahs: orderAyahRecords(records, 'row') };
}
