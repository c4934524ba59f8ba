export const WORDS = `
CREATE TABLE words (
  id TEXT PRIMARY KEY,
  term TEXT NOT NULL,
  lang TEXT NOT NULL,
  meaning TEXT NOT NULL,
  meaningLang TEXT,
  recordId TEXT REFERENCES records ON DELETE CASCADE,
  sourceSegmentId TEXT REFERENCES segments (id) ON DELETE SET NULL,
  scene TEXT,
  dueAt TEXT NOT NULL,
  ease REAL NOT NULL,
  reps INTEGER NOT NULL,
  intervalDays INTEGER NOT NULL,
  sameness TEXT NOT NULL,
  dismissed INTEGER NOT NULL,
  UNIQUE (lang, sameness)
);
CREATE INDEX words_by_record ON words (recordId);
CREATE INDEX words_by_segment ON words (sourceSegmentId);
CREATE INDEX words_by_due ON words (dueAt) WHERE NOT dismissed;

CREATE TRIGGER unstudied_words_leave_with_line BEFORE DELETE ON segments
BEGIN DELETE FROM words WHERE sourceSegmentId = old.id AND intervalDays = 0 AND NOT dismissed; END;

CREATE TRIGGER words_follow_edits AFTER UPDATE OF text ON segments
BEGIN DELETE FROM words WHERE sourceSegmentId = old.id AND NOT instr(new.text, term); END;
`;
