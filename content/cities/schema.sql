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
