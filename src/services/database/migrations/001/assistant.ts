/** A written answer restates its quotes, so it goes when one of them changes or goes. */
const withdraw = (turns: string) =>
  `UPDATE chat_turns SET text = '', basis = 'quotes' WHERE basis = 'written' AND id IN (${turns});`;

export const ASSISTANT = `
CREATE TABLE chat_turns (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL,
  text TEXT NOT NULL,
  viaCloud INTEGER NOT NULL,
  basis TEXT,
  remarks TEXT NOT NULL,
  replyTo TEXT REFERENCES chat_turns ON DELETE CASCADE,
  createdAt TEXT NOT NULL
);
CREATE INDEX chat_turns_by_question ON chat_turns (replyTo);

CREATE TABLE chat_quotes (
  id TEXT PRIMARY KEY,
  turnId TEXT NOT NULL REFERENCES chat_turns ON DELETE CASCADE,
  segmentId TEXT NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
  rank INTEGER NOT NULL
);
CREATE INDEX chat_quotes_by_turn ON chat_quotes (turnId, rank);
CREATE INDEX chat_quotes_by_segment ON chat_quotes (segmentId);

CREATE TRIGGER answers_follow_quotes AFTER DELETE ON chat_quotes
BEGIN ${withdraw("old.turnId")} END;
CREATE TRIGGER answers_follow_edits AFTER UPDATE OF text ON segments WHEN new.text != old.text
BEGIN ${withdraw("SELECT turnId FROM chat_quotes WHERE segmentId = old.id")} END;

-- A question about a record holds its words too.
CREATE TRIGGER questions_leave_with_record BEFORE DELETE ON records BEGIN
  DELETE FROM chat_turns WHERE id IN (
    SELECT replyTo FROM segments JOIN chat_quotes quote ON segmentId = segments.id JOIN chat_turns ON chat_turns.id = turnId
    WHERE recordId = old.id AND NOT EXISTS (SELECT 1 FROM chat_quotes WHERE turnId = quote.turnId AND rank < quote.rank));
END;
`;
