// Writes the content into an SQLite file.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { LANGUAGE_CODES } from '../src/i18n/languages';
import { TOTAL_AYAH_COUNT } from '../src/quran/ayah';
import { WORD_SEPARATOR } from '../src/quran/ayahText';
import { encodeTimings } from '../src/quran/timeline';
import { getItem } from './packageData';
import type { Content } from './readContent';

/** Rows by table name. Each row lists its values in the column order of schema.sql. */
type Tables = Record<string, SqlValue[][]>;

function createQuranTables(content: Content): Tables {
  return {
    surahs: content.surahs.map((surah) => [
      surah.number,
      surah.nameArabic,
      surah.nameTransliterated,
      JSON.stringify(surah.meanings),
      surah.revelation,
    ]),
    ayahs: content.ayahWords.map((words, ayahIndex) => [
      ayahIndex,
      words.join(WORD_SEPARATOR),
      getItem(content.transliterations, ayahIndex).join(WORD_SEPARATOR),
    ]),
    pages: content.pages.map((page, index) => [
      index + 1,
      page.firstAyahIndex,
      page.lastAyahIndex,
      page.widthEm,
      JSON.stringify(page.lines),
    ]),
    juz: content.juzAyahIndices.map((ayahIndex, index) => [index + 1, ayahIndex]),
  };
}

function createTranslationTables({ editions }: Content): Tables {
  for (const { language, texts } of editions) {
    if (texts.length !== TOTAL_AYAH_COUNT) {
      throw new Error(
        `The ${language} edition has ${texts.length} ayahs, expected ${TOTAL_AYAH_COUNT}.`,
      );
    }
  }
  return {
    editions: editions.map((edition, index) => [
      edition.language,
      edition.translator,
      index * TOTAL_AYAH_COUNT,
    ]),
    translations: editions.flatMap((edition) => edition.texts).map((text, id) => [id, text.trim()]),
  };
}

function createRecitationTables({ reciters }: Content): Tables {
  return {
    reciters: reciters.map((reciter, index) => [
      index,
      reciter.id,
      reciter.name,
      reciter.nameArabic,
    ]),
    timelines: reciters
      .flatMap((reciter) => reciter.timelines)
      .map((timeline) => [
        timeline.reciterId,
        timeline.surah,
        timeline.byteCount,
        Number(timeline.hasBasmala),
        encodeTimings(timeline.ayahs),
      ]),
  };
}

function createCityTables({ cities }: Content): Tables {
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  return {
    // Hermes has no Intl.DisplayNames, so the names come from Node's CLDR data.
    countries: LANGUAGE_CODES.flatMap((language) => {
      const countryNames = new Intl.DisplayNames(language, { type: 'region' });
      return countryCodes.map((code) => [code, language, countryNames.of(code) ?? code]);
    }),
    cities: cities.map((city, id) => [
      id,
      city.city,
      city.lat,
      city.lng,
      city.countryCode,
      city.timeZone,
      city.region,
    ]),
    city_names: cities.flatMap((city, id) =>
      city.names.map((name) => [name.searchKey, id, name.weight, name.spelling]),
    ),
  };
}

function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  const placeholders = rows[0]?.map(() => '?').join(', ');
  if (!placeholders) return;
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${placeholders})`);
  rows.forEach((row) => statement.run(row));
  statement.free();
}

export async function serializeContent(content: Content): Promise<Uint8Array> {
  const tables = {
    ...createQuranTables(content),
    ...createTranslationTables(content),
    ...createRecitationTables(content),
    ...createCityTables(content),
  };

  const database = new (await initSqlJs()).Database();
  database.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
  database.exec('BEGIN');
  Object.entries(tables).forEach(([table, rows]) => insertRows(database, table, rows));
  database.exec('COMMIT; VACUUM');
  return database.export();
}
