// No foreign key: a row outlives its record until the remote copy has been removed.
export const ONLINE = `
CREATE TABLE syncStates (
  recordId TEXT PRIMARY KEY,
  uploadedAt TEXT,
  etag TEXT
);
`;
