export const RECORDS = `
CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);

CREATE TABLE records (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  titleIsDefault INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  dayKey TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  durationMs INTEGER,
  audioPath TEXT,
  sourcePath TEXT,
  sourceHash TEXT,
  sourceLang TEXT,
  forcedLang TEXT,
  status TEXT NOT NULL,
  errorText TEXT,
  placeLabel TEXT,
  lat REAL,
  lon REAL,
  deleted INTEGER NOT NULL,
  -- When the row was stored. An import's createdAt can be years earlier.
  addedAt TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ'))
);
CREATE INDEX records_by_arrival ON records (addedAt);
CREATE INDEX records_by_day ON records (dayKey, createdAt, id);
CREATE INDEX records_by_status ON records (status);
CREATE INDEX records_by_source ON records (sourceHash) WHERE sourceHash IS NOT NULL;
CREATE INDEX records_being_deleted ON records (deleted) WHERE deleted;

CREATE TABLE people (id TEXT PRIMARY KEY, name TEXT NOT NULL);

CREATE TABLE speakers (
  id TEXT PRIMARY KEY,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  label TEXT NOT NULL,
  labelIsDefault INTEGER NOT NULL,
  isMe INTEGER NOT NULL,
  confirmed INTEGER NOT NULL,
  personId TEXT REFERENCES people ON DELETE SET NULL,
  voiceEmbedding BLOB,
  voiceModel TEXT
);
CREATE INDEX speakers_by_record ON speakers (recordId);
CREATE INDEX speakers_by_person ON speakers (personId);

CREATE TABLE voiceprints (
  id TEXT PRIMARY KEY,
  personId TEXT REFERENCES people ON DELETE CASCADE,
  speakerId TEXT NOT NULL REFERENCES speakers ON DELETE CASCADE,
  band TEXT NOT NULL,
  embedding BLOB NOT NULL,
  voiceModel TEXT NOT NULL
);
CREATE INDEX voiceprints_by_speaker ON voiceprints (speakerId);
CREATE INDEX voiceprints_by_person ON voiceprints (personId);

CREATE TABLE segments (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  startMs INTEGER NOT NULL,
  endMs INTEGER NOT NULL,
  speakerId TEXT REFERENCES speakers ON DELETE SET NULL,
  text TEXT NOT NULL,
  lang TEXT NOT NULL,
  translatedText TEXT,
  translatedLang TEXT,
  translationState TEXT,
  edited INTEGER NOT NULL,
  sentAt TEXT,
  anchor TEXT
);
CREATE INDEX segments_in_order ON segments (recordId, startMs);
CREATE INDEX segments_by_speaker ON segments (speakerId, startMs);

CREATE TABLE markers (
  id TEXT PRIMARY KEY,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  atMs INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX markers_in_order ON markers (recordId, atMs);

CREATE TABLE gaps (
  id TEXT PRIMARY KEY,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  atMs INTEGER NOT NULL,
  lengthMs INTEGER NOT NULL,
  reason TEXT NOT NULL
);
CREATE INDEX gaps_in_order ON gaps (recordId, atMs);

CREATE TABLE jobs (
  id TEXT PRIMARY KEY,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  kind TEXT NOT NULL,
  state TEXT NOT NULL,
  waitingFor TEXT,
  cursor TEXT,
  progress REAL NOT NULL,
  workedMs INTEGER NOT NULL,
  unfinishedSteps INTEGER NOT NULL,
  errorText TEXT,
  UNIQUE (recordId, kind)
);
CREATE INDEX jobs_by_state ON jobs (state, kind);
`;
