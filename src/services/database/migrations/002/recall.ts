const SECONDS_FROM_1900_TO_1970 = 2208988800;
const LAST_SECOND = 2 ** 33 - 1;
const PLACE_OF_TIME = `((${LAST_SECOND} - max(0, min(${LAST_SECOND},
  ifnull(unixepoch(coalesce(line.sentAt, source.sentAt, records.createdAt)), 0) + ${SECONDS_FROM_1900_TO_1970}))) << 30)`;

// Text is folded differently and a message is placed by its own time, so everything is indexed again.
const SEARCH = `
DROP TABLE search_terms;
DROP TABLE search_text;
CREATE VIRTUAL TABLE search_text USING fts5 (terms, tokenize = 'ascii', prefix = '1 2 3 4 5');
CREATE VIRTUAL TABLE search_terms USING fts5vocab (search_text, instance);
DROP TRIGGER search_unplaces;
UPDATE search_entries SET place = NULL;
CREATE TRIGGER search_unplaces AFTER UPDATE OF place ON search_entries WHEN old.place IS NOT NULL
BEGIN DELETE FROM search_text WHERE rowid = old.place; END;

CREATE TRIGGER search_follows_names AFTER UPDATE OF placeLabel, headline ON records
WHEN new.placeLabel IS NOT old.placeLabel OR new.headline IS NOT old.headline BEGIN
  DELETE FROM search_entries WHERE titleOf = old.id;
  INSERT INTO search_entries (titleOf) VALUES (new.id);
END;

DROP VIEW search_backlog;
CREATE VIEW search_backlog AS
SELECT entry.id, coalesce(line.text, note.text, iif(titleIsDefault, ifnull(headline, ''), title)) AS text,
  ifnull(line.lang, sourceLang) AS lang,
  iif(entry.titleOf IS NULL, line.translatedText, placeLabel) AS otherText, line.translatedLang AS otherLang,
  ${PLACE_OF_TIME} + ifnull((2 << 28) + line.seq, ((note.id IS NOT NULL) << 28) + entry.id) AS place
FROM search_entries entry
LEFT JOIN segments line ON line.seq = entry.lineSeq
LEFT JOIN notes note ON note.id = entry.noteId
LEFT JOIN segments source ON source.id = note.segmentId
CROSS JOIN records ON records.id = coalesce(line.recordId, note.recordId, entry.titleOf)
WHERE entry.place IS NULL;`;

const withdrawAnswersOnNote = `
  UPDATE chat_turns SET text = '', basis = 'quotes'
  WHERE basis = 'written' AND id IN (SELECT turnId FROM chat_quotes WHERE noteId = old.id);`;

// A quote was one line. It is now several rows of one rank, or a note.
const ASSISTANT = `
UPDATE chat_turns SET remarks = (SELECT json_group_array(json_object('text', value)) FROM json_each(remarks));
ALTER TABLE chat_turns ADD COLUMN aboutRecordId TEXT;

DROP TRIGGER questions_leave_with_record;
ALTER TABLE chat_quotes RENAME TO line_quotes;
CREATE TABLE chat_quotes (
  id TEXT PRIMARY KEY,
  turnId TEXT NOT NULL REFERENCES chat_turns ON DELETE CASCADE,
  segmentId TEXT REFERENCES segments (id) ON DELETE CASCADE,
  rank INTEGER NOT NULL,
  role TEXT,
  excerpt TEXT,
  noteId TEXT,
  recordId TEXT
);
INSERT INTO chat_quotes (id, turnId, segmentId, rank) SELECT id, turnId, segmentId, rank FROM line_quotes ORDER BY rowid;
DROP TABLE line_quotes;
CREATE INDEX chat_quotes_by_turn ON chat_quotes (turnId, rank);
CREATE INDEX chat_quotes_by_segment ON chat_quotes (segmentId);
CREATE INDEX chat_quotes_by_note ON chat_quotes (noteId) WHERE noteId IS NOT NULL;

CREATE TRIGGER answers_follow_note_edits AFTER UPDATE OF text ON notes WHEN new.text != old.text
BEGIN ${withdrawAnswersOnNote} END;
CREATE TRIGGER answers_follow_notes AFTER DELETE ON notes
BEGIN ${withdrawAnswersOnNote} END;

-- A question about a record holds its words too.
CREATE TRIGGER questions_leave_with_record BEFORE DELETE ON records BEGIN
  DELETE FROM chat_turns WHERE aboutRecordId = old.id OR id IN (
    SELECT replyTo FROM chat_quotes quote JOIN chat_turns ON chat_turns.id = turnId
    WHERE (recordId = old.id OR segmentId IN (SELECT id FROM segments WHERE recordId = old.id))
      AND NOT EXISTS (SELECT 1 FROM chat_quotes WHERE turnId = quote.turnId AND rank < quote.rank));
END;
`;

export const RECALL = SEARCH + ASSISTANT;
