// SQLite knows no time zones, so line-days.ts fills in the days of the messages that are already stored.
export const LINE_DAYS = `
ALTER TABLE segments ADD COLUMN sentDay TEXT;
CREATE INDEX segments_by_day ON segments (sentDay, recordId) WHERE sentDay IS NOT NULL;
CREATE INDEX segments_lacking_day ON segments (recordId) WHERE sentAt IS NOT NULL AND sentDay IS NULL;
DROP INDEX segments_by_sending;

CREATE VIEW line_days AS
SELECT seq, segments.id AS segmentId, recordId, dayKey
FROM live_records records JOIN segments ON recordId = records.id WHERE sentDay IS NULL
UNION ALL
SELECT seq, segments.id, recordId, sentDay
FROM segments JOIN live_records records ON recordId = records.id WHERE sentDay IS NOT NULL;
`;
