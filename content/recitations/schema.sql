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
  audio_index TEXT, -- see encodeAudioIndex
  PRIMARY KEY (reciter_id, surah)
);
