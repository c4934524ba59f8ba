const addText = (table: string, columns: string[]) =>
  columns
    .map((name) => `ALTER TABLE ${table} ADD COLUMN ${name} TEXT;`)
    .join("\n");

export const SUMMARIES = `
${addText("records", ["headline", "summaryState", "summaryLang"])}

${addText("notes", ["segmentIds", "owner", "ownerSegmentId", "dueDay", "movedTo", "answeredUpdate"])}
ALTER TABLE notes ADD COLUMN typed INTEGER;
-- Version 1 did not tell a tick from an edit. A note that still has its line's words was only ticked.
UPDATE notes SET typed = touched AND NOT EXISTS (
  SELECT 1 FROM segments WHERE id = segmentId AND length(notes.text) > 1 AND done AND instr(segments.text, notes.text));

ALTER TABLE highlights RENAME TO summary_lines;
${addText("summary_lines", ["role", "segmentIds", "origin"])}

${addText("recaps", ["basis", "overviewState"])}
${addText("recap_lines", ["segmentIds"])}

-- A chat has messages on many days.
CREATE TABLE recap_coverage (
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  dayKey TEXT NOT NULL REFERENCES recaps ON DELETE CASCADE,
  PRIMARY KEY (recordId, dayKey)
);
INSERT INTO recap_coverage SELECT recordId, dayKey FROM recap_records ORDER BY rowid;
DROP TABLE recap_records;
ALTER TABLE recap_coverage RENAME TO recap_records;
CREATE INDEX recap_records_by_day ON recap_records (dayKey);

CREATE TRIGGER recap_overview_leaves_with_record AFTER DELETE ON recap_records BEGIN
  DELETE FROM recap_lines WHERE dayKey = old.dayKey AND section = 'overview';
END;
`;
