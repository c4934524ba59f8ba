export const SEARCH = `
CREATE TABLE line_vectors (
  seq INTEGER PRIMARY KEY REFERENCES segments (seq) ON DELETE CASCADE,
  sketch BLOB NOT NULL,
  vector BLOB NOT NULL
);
CREATE INDEX line_sketches ON line_vectors (seq, sketch);
CREATE TRIGGER edited_line_loses_vector AFTER UPDATE OF text ON segments WHEN new.text != old.text
BEGIN DELETE FROM line_vectors WHERE seq = old.seq; END;
`;
