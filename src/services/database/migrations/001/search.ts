const SECONDS_FROM_1900_TO_1970 = 2208988800;
const LAST_SECOND = 2 ** 33 - 1;

/**
 * The index is ordered by `place`, so that the first page of a search is its first rows. The top 33 bits
 * count seconds backward, the next 2 tell a title from a note and a line, and the last 28 keep their order.
 */
export const placeOfTime = (time: string) =>
  `((${LAST_SECOND} - max(0, min(${LAST_SECOND}, ifnull(unixepoch(${time}), 0) + ${SECONDS_FROM_1900_TO_1970}))) << 30)`;

/** A deleted word stays in the index's pages until they are merged. FTS5's `secure-delete` is a hundred times slower a line. */
export const MERGE_SEARCH_INDEX =
  "INSERT INTO search_text (search_text) VALUES ('optimize')";

const follow = (
  table: string,
  column: string,
  key: string,
  texts: string[],
) => `
CREATE UNIQUE INDEX search_entries_of_${table} ON search_entries (${column}) WHERE ${column} IS NOT NULL;
CREATE TRIGGER search_adds_${table} AFTER INSERT ON ${table}
BEGIN INSERT INTO search_entries (${column}) VALUES (new.${key}); END;
CREATE TRIGGER search_renews_${table} AFTER UPDATE OF ${texts} ON ${table}
WHEN ${texts.map((text) => `new.${text} IS NOT old.${text}`).join(" OR ")} BEGIN
  DELETE FROM search_entries WHERE ${column} = old.${key};
  INSERT INTO search_entries (${column}) VALUES (new.${key});
END;`;

export const SEARCH = `
CREATE TABLE line_vectors (
  seq INTEGER PRIMARY KEY REFERENCES segments (seq) ON DELETE CASCADE,
  sketch BLOB NOT NULL,
  vector BLOB NOT NULL
);
CREATE INDEX line_sketches ON line_vectors (seq, sketch);
CREATE TRIGGER edited_line_loses_vector AFTER UPDATE OF text ON segments WHEN new.text != old.text
BEGIN DELETE FROM line_vectors WHERE seq = old.seq; END;

CREATE INDEX segments_by_sending ON segments (sentAt) WHERE sentAt IS NOT NULL;

CREATE VIRTUAL TABLE search_text USING fts5 (terms, tokenize = 'ascii', prefix = '1 2 3 4 5');
CREATE VIRTUAL TABLE search_terms USING fts5vocab (search_text, instance);

CREATE TABLE search_entries (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  titleOf TEXT REFERENCES records ON DELETE CASCADE,
  noteId TEXT REFERENCES notes ON DELETE CASCADE,
  lineSeq INTEGER REFERENCES segments (seq) ON DELETE CASCADE,
  place INTEGER
);
CREATE INDEX search_entries_by_place ON search_entries (place);
${follow("records", "titleOf", "id", ["title", "titleIsDefault"])}
${follow("notes", "noteId", "id", ["text"])}
${follow("segments", "lineSeq", "seq", ["text", "translatedText"])}

CREATE TRIGGER search_forgets AFTER DELETE ON search_entries WHEN old.place IS NOT NULL
BEGIN DELETE FROM search_text WHERE rowid = old.place; END;
CREATE TRIGGER search_unplaces AFTER UPDATE OF place ON search_entries WHEN old.place IS NOT NULL
BEGIN DELETE FROM search_text WHERE rowid = old.place; END;
CREATE TRIGGER search_follows_time AFTER UPDATE OF createdAt ON records WHEN new.createdAt != old.createdAt BEGIN
  UPDATE search_entries SET place = NULL WHERE titleOf = new.id;
  UPDATE search_entries SET place = NULL WHERE noteId IN (SELECT id FROM notes WHERE recordId = new.id);
  UPDATE search_entries SET place = NULL WHERE lineSeq IN (SELECT seq FROM segments WHERE recordId = new.id);
END;

CREATE VIEW search_backlog AS
SELECT entry.id, coalesce(line.text, note.text, iif(titleIsDefault, '', title)) AS text, line.translatedText,
  ${placeOfTime("records.createdAt")} + ifnull((2 << 28) + line.seq, ((note.id IS NOT NULL) << 28) + entry.id) AS place
FROM search_entries entry
LEFT JOIN segments line ON line.seq = entry.lineSeq
LEFT JOIN notes note ON note.id = entry.noteId
CROSS JOIN records ON records.id = coalesce(line.recordId, note.recordId, entry.titleOf)
WHERE entry.place IS NULL;
`;
