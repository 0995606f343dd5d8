CREATE TABLE countries (
  country_code TEXT NOT NULL,
  language TEXT NOT NULL,
  name TEXT NOT NULL,
  PRIMARY KEY (country_code, language)
) WITHOUT ROWID;

-- A state or province has one row for each of its time zones.
CREATE TABLE regions (
  id INTEGER PRIMARY KEY,
  country_code TEXT NOT NULL,
  region_code TEXT NOT NULL,
  name TEXT,
  time_zone TEXT NOT NULL,
  -- A device can report ICU's older id for a zone, such as Asia/Calcutta.
  icu_time_zone TEXT NOT NULL
);

-- What may stand beside a city's name in a query. area_code is a country_code or a region_code.
CREATE TABLE area_names (
  search_key TEXT NOT NULL,
  area_code TEXT NOT NULL,
  PRIMARY KEY (search_key, area_code)
) WITHOUT ROWID;

-- src/places/cityEncoding.ts has the encodings of lat, lng and spellings.
CREATE TABLE cities (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  lat INTEGER NOT NULL,
  lng INTEGER NOT NULL,
  region_id INTEGER NOT NULL,
  is_search_only INTEGER NOT NULL
);

CREATE INDEX cities_by_latitude ON cities (lat) WHERE NOT is_search_only;

CREATE TABLE city_names (
  is_major INTEGER NOT NULL,
  search_key TEXT NOT NULL,
  city_id INTEGER NOT NULL,
  weight INTEGER NOT NULL,
  spellings TEXT,
  PRIMARY KEY (is_major, search_key, city_id)
) WITHOUT ROWID;
