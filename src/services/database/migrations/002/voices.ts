export const VOICES = `
ALTER TABLE segments ADD COLUMN speakerIsChosen INTEGER;
ALTER TABLE heard_voices RENAME COLUMN weight TO clearSeconds;

-- A voice belongs to its Person, and no longer goes with the speaker that it was learned from.
CREATE TABLE lasting_voiceprints (
  id TEXT PRIMARY KEY,
  personId TEXT REFERENCES people ON DELETE CASCADE,
  speakerId TEXT REFERENCES speakers ON DELETE SET NULL,
  band TEXT NOT NULL,
  embedding BLOB NOT NULL,
  voiceModel TEXT NOT NULL
);
INSERT INTO lasting_voiceprints SELECT * FROM voiceprints ORDER BY rowid;
DROP TABLE voiceprints;
ALTER TABLE lasting_voiceprints RENAME TO voiceprints;
CREATE INDEX voiceprints_by_speaker ON voiceprints (speakerId);
CREATE INDEX voiceprints_by_person ON voiceprints (personId);`;
