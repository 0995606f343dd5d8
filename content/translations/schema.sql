CREATE TABLE editions (
  language TEXT PRIMARY KEY,
  translator TEXT NOT NULL,
  first_translation_id INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE translations (
  id INTEGER PRIMARY KEY, -- editions.first_translation_id + ayah_index
  text TEXT NOT NULL
);
