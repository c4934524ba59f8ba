export const SPEECH = `
CREATE TABLE corrections (heard TEXT PRIMARY KEY, meant TEXT NOT NULL);

-- These two hold a record's voices only while it is being transcribed.
CREATE TABLE heard_voices (
  id TEXT PRIMARY KEY,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  speakerId TEXT REFERENCES speakers ON DELETE SET NULL,
  sum BLOB NOT NULL,
  weight REAL NOT NULL,
  seconds REAL NOT NULL,
  lang TEXT
);
CREATE INDEX heard_voices_by_record ON heard_voices (recordId);
CREATE INDEX heard_voices_by_speaker ON heard_voices (speakerId);

CREATE TABLE heard_lines (
  segmentId TEXT PRIMARY KEY REFERENCES segments (id) ON DELETE CASCADE,
  voiceId TEXT NOT NULL REFERENCES heard_voices ON DELETE CASCADE
);
CREATE INDEX heard_lines_by_voice ON heard_lines (voiceId);
`;
