CREATE TABLE notes (
  translation_id INTEGER PRIMARY KEY, -- translations.id in the content database
  text TEXT NOT NULL
);
