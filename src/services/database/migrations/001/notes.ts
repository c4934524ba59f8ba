export const NOTES = `
CREATE INDEX segments_to_translate ON segments (translationState, recordId)
  WHERE translationState IN ('needs_model', 'rough', 'failed');

CREATE TRIGGER translation_follows_edits AFTER UPDATE OF text ON segments
WHEN new.text != old.text AND new.translationState IS NOT NULL AND new.translatedText IS old.translatedText BEGIN
  UPDATE segments SET translatedText = NULL, translatedLang = NULL, translationState = NULL WHERE seq = new.seq;
END;

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  segmentId TEXT REFERENCES segments (id) ON DELETE SET NULL,
  done INTEGER NOT NULL,
  origin TEXT NOT NULL,
  touched INTEGER NOT NULL,
  rank INTEGER NOT NULL,
  atMs INTEGER,
  sourceWords TEXT NOT NULL,
  sphere TEXT
);
CREATE INDEX notes_by_record ON notes (recordId);
CREATE INDEX notes_by_segment ON notes (segmentId);
CREATE INDEX notes_to_do ON notes (done) WHERE kind = 'todo';

CREATE TRIGGER notes_leave_with_line BEFORE DELETE ON segments BEGIN
  DELETE FROM notes WHERE segmentId = old.id AND NOT touched;
END;

CREATE TABLE highlights (
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  segmentId TEXT NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  sphere TEXT NOT NULL,
  rank INTEGER NOT NULL
);
CREATE INDEX highlights_by_record ON highlights (recordId);
CREATE INDEX highlights_by_segment ON highlights (segmentId);

CREATE TABLE recaps (
  dayKey TEXT PRIMARY KEY,
  generatedAt TEXT NOT NULL,
  recordCount INTEGER NOT NULL,
  weatherJson TEXT,
  healthJson TEXT
);

CREATE TABLE recap_records (
  recordId TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  dayKey TEXT NOT NULL REFERENCES recaps ON DELETE CASCADE
);
CREATE INDEX recap_records_by_day ON recap_records (dayKey);

CREATE TABLE recap_lines (
  dayKey TEXT NOT NULL REFERENCES recaps ON DELETE CASCADE,
  section TEXT NOT NULL,
  segmentId TEXT NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
  kind TEXT,
  text TEXT NOT NULL
);
CREATE INDEX recap_lines_by_day ON recap_lines (dayKey);
CREATE INDEX recap_lines_by_segment ON recap_lines (segmentId);

CREATE TRIGGER recap_lines_follow_edits AFTER UPDATE OF text ON segments WHEN new.text != old.text BEGIN
  DELETE FROM recap_lines WHERE segmentId = old.id;
  DELETE FROM highlights WHERE segmentId = old.id;
END;

CREATE TRIGGER recap_leaves_with_last_record AFTER DELETE ON records BEGIN
  DELETE FROM recaps WHERE dayKey = old.dayKey AND NOT EXISTS (SELECT 1 FROM records WHERE dayKey = old.dayKey);
END;
`;
