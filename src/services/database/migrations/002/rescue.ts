export const RESCUE = `
ALTER TABLE records ADD audioRemoved INTEGER;
ALTER TABLE records ADD rescued TEXT;
CREATE INDEX records_losing_audio ON records (id) WHERE audioRemoved AND audioPath IS NOT NULL;

CREATE TABLE record_seals (recordId TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE, sha256 TEXT);

-- What sqlite_schema held when the database reached this version, so that damage to it shows.
CREATE TABLE schema_copy (version INTEGER NOT NULL, sql TEXT NOT NULL);
`;
