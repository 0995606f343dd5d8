-- The read-only content database.

-- An import copies the file page by page, so large pages make it faster.
PRAGMA page_size = 32768;

CREATE TABLE surahs (
  number INTEGER PRIMARY KEY,
  name_arabic TEXT NOT NULL,
  name_transliterated TEXT NOT NULL,
  meanings TEXT NOT NULL, -- JSON object, by language
  revelation TEXT NOT NULL
);

CREATE TABLE ayahs (
  ayah_index INTEGER PRIMARY KEY,
  words TEXT NOT NULL, -- joined by WORD_SEPARATOR
  transliterations TEXT NOT NULL -- joined by WORD_SEPARATOR
);

CREATE TABLE pages (
  number INTEGER PRIMARY KEY,
  first_ayah_index INTEGER NOT NULL,
  last_ayah_index INTEGER NOT NULL,
  width_em REAL NOT NULL,
  lines TEXT NOT NULL -- JSON array of StoredLine
);

CREATE TABLE juz (
  number INTEGER PRIMARY KEY,
  first_ayah_index INTEGER NOT NULL
);

CREATE TABLE editions (
  language TEXT PRIMARY KEY,
  translator TEXT NOT NULL,
  first_translation_id INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE translations (
  id INTEGER PRIMARY KEY, -- editions.first_translation_id + ayah_index
  text TEXT NOT NULL
);

CREATE TABLE reciters (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  name_arabic TEXT NOT NULL
);

CREATE TABLE timelines (
  reciter_id TEXT NOT NULL,
  surah INTEGER NOT NULL,
  byte_count INTEGER,
  has_basmala INTEGER NOT NULL,
  timings TEXT NOT NULL, -- see encodeTimings
  PRIMARY KEY (reciter_id, surah)
);

CREATE TABLE countries (
  country_code TEXT NOT NULL,
  language TEXT NOT NULL,
  name TEXT NOT NULL,
  PRIMARY KEY (country_code, language)
) WITHOUT ROWID;

CREATE TABLE cities (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  country_code TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  region TEXT
);

CREATE INDEX cities_by_latitude ON cities (lat);

CREATE TABLE city_names (
  search_key TEXT NOT NULL,
  city_id INTEGER NOT NULL,
  weight INTEGER NOT NULL,
  spelling TEXT,
  PRIMARY KEY (search_key, city_id)
) WITHOUT ROWID;
