const keepErrorTexts = (table: string) => `
ALTER TABLE ${table} RENAME COLUMN errorText TO problem;
UPDATE ${table} SET problem = json_object('text', problem) WHERE problem IS NOT NULL;`;

export const OWNERSHIP = `
${keepErrorTexts("records")}
${keepErrorTexts("jobs")}

CREATE VIEW live_records AS SELECT * FROM records WHERE NOT deleted;

-- derived.ts takes their place.
DROP TRIGGER translation_follows_edits;
DROP TRIGGER edited_line_loses_vector;
DROP TRIGGER notes_leave_with_line;
DROP TRIGGER recap_lines_follow_edits;
DROP TRIGGER answers_follow_edits;
DROP TRIGGER answers_follow_quotes;
DROP TRIGGER words_follow_edits;
DROP TRIGGER unstudied_words_leave_with_line;
`;
