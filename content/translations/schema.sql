CREATE TABLE editions (
  language TEXT PRIMARY KEY,
  translator TEXT NOT NULL,
  source TEXT,
  version TEXT,
  information TEXT NOT NULL, -- the file's own header, which QuranEnc's terms require to be kept
  is_packaged INTEGER NOT NULL,
  first_translation_id INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE translations (
  id INTEGER PRIMARY KEY, -- editions.first_translation_id + ayah_index
  text TEXT NOT NULL,
  has_notes INTEGER NOT NULL
);
