CREATE TABLE surahs (
  number INTEGER PRIMARY KEY,
  name_arabic TEXT NOT NULL,
  name_transliterated TEXT NOT NULL,
  local_names TEXT NOT NULL, -- JSON object, by language
  revelation TEXT NOT NULL
);

CREATE TABLE ayahs (
  ayah_index INTEGER PRIMARY KEY,
  words TEXT NOT NULL, -- joined by WORD_SEPARATOR
  transliterations TEXT NOT NULL, -- joined by WORD_SEPARATOR
  meanings TEXT NOT NULL -- joined by WORD_SEPARATOR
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
