import { createQuranEncRows, formatCsv } from '../../test/support/mediaSamples';
import { parseQuranEncCsv } from './quranEnc';

const ROWS = createQuranEncRows();
const CLEAN_TEXT = formatCsv(ROWS);
const CLEAN_EDITION = parseQuranEncCsv(CLEAN_TEXT);

test('keeps the text and the notes unchanged', () => {
  expect(CLEAN_EDITION.ayahs[7]).toEqual({
    text: '(1) Testo, "è"; 2:1',
    notes: '[1] Prima nota\n[2] Seconda nota',
  });
});

test("reads the source and the version, and keeps the file's information", () => {
  expect(CLEAN_EDITION).toMatchObject({
    source: 'QuranEnc.com',
    version: 'v1.2.3-csv.1',
    information: ROWS[0][0],
  });
});

test.each([
  ['CRLF, inside cells too', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['blank lines', formatCsv(ROWS.flatMap((row) => [[], row]))],
  ['rows of empty cells', `${CLEAN_TEXT}\n,,,,\n,,,,\n`],
  ['an empty last column', formatCsv(ROWS.map((row) => [...row, '']))],
  ['semicolons', formatCsv(ROWS, { delimiter: ';' })],
  ['tabs', formatCsv(ROWS, { delimiter: '\t' })],
  ['every cell quoted', formatCsv(ROWS, { quotesAll: true })],
  ['sorted rows', formatCsv([...ROWS.slice(0, 2), ...ROWS.slice(2).sort()])],
])('a file saved with %s reads the same', (_name, text) => {
  expect(parseQuranEncCsv(text)).toEqual(CLEAN_EDITION);
});

// Row 12 holds ayah 2:3.
test.each([
  ['row 12: ayah 2:3 is missing.', []],
  ['row 13: ayah 2:3 is already on row 12.', [ROWS[11], ROWS[11]]],
  ['row 12: ayah 2:300 does not exist.', [['10', '2', '300', 'a', '']]],
  ['row 12: ayah 2:3 has no text.', [['10', '2', '3', ' ', '']]],
  ["row 12: a cell is outside the header's columns.", [['10', '2', '3', 'a', 'b', 'c']]],
  ['row 12: a spreadsheet replaced the text.', [['10', '2', '3', '#NAME?', '']]],
  ['row 12: a spreadsheet replaced the text.', [['10', '2', '3', '????? ??', '']]],
])('reports %s', (expectedMessage, replacementRows) => {
  const text = formatCsv(ROWS.toSpliced(11, 1, ...replacementRows));

  expect(() => parseQuranEncCsv(text)).toThrow(expectedMessage);
});

test('rejects a file whose information cell was deleted', () => {
  expect(() => parseQuranEncCsv(formatCsv(ROWS.slice(1)))).toThrow('must state the version');
});

test('rejects a file without a header', () => {
  expect(() => parseQuranEncCsv('<html>Not found</html>')).toThrow('a header row');
});
