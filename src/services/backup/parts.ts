import {
  chatQuotesTable,
  chatTurnsTable,
  correctionsTable,
  gapsTable,
  summaryLinesTable,
  markersTable,
  notesTable,
  peopleTable,
  recapLinesTable,
  recapRecordsTable,
  recapsTable,
  segmentsTable,
  speakersTable,
  voiceprintsTable,
  wordsTable,
  type Reader,
} from "@/services/database";

import { part, type Row, type Rows } from "./rows";

const OF_RECORD = "WHERE recordId = ? ORDER BY rowid";
const ALL = "ORDER BY rowid";

export const VOICES = part(
  "voiceprints",
  voiceprintsTable,
  "WHERE speakerId IN (SELECT id FROM speakers WHERE recordId = ?) ORDER BY rowid",
);

/** What record.json holds besides the record, in an order in which it can be inserted. */
export const RECORD_PARTS = [
  part("speakers", speakersTable, OF_RECORD),
  VOICES,
  part("segments", segmentsTable, "WHERE recordId = ? ORDER BY startMs, seq"),
  part("markers", markersTable, OF_RECORD),
  part("gaps", gapsTable, OF_RECORD),
  part("notes", notesTable, OF_RECORD),
  part("highlights", summaryLinesTable, OF_RECORD),
];

/** In diary.json. They are restored before the records, which name them. */
export const PEOPLE = part("people", peopleTable, ALL);

/** The rest of diary.json, restored after the records. */
export const DIARY_PARTS = [
  // Those whose record is gone. Version 1 has none.
  {
    ...part("voiceprints", voiceprintsTable, `WHERE speakerId IS NULL ${ALL}`),
    mayBeMissing: true,
  },
  part("corrections", correctionsTable, ALL),
  part("words", wordsTable, ALL),
  part("chatTurns", chatTurnsTable, ALL),
  part("chatQuotes", chatQuotesTable, ALL),
  part("recaps", recapsTable, ALL),
  part("recapRecords", recapRecordsTable, ALL),
  part("recapLines", recapLinesTable, ALL),
];

/**
 * Leaves out of diary.json's rows the recaps of days that have their own, and links to lines that are gone:
 * a record that was already here may have been transcribed again since the export.
 */
export async function fittingRows(database: Reader, rows: Rows): Promise<Rows> {
  const valuesOf = async (sql: string, params: string[] = []) =>
    new Set(
      (await database.query<{ value: unknown }>(sql, params)).map(
        ({ value }) => value,
      ),
    );
  const linked = Object.values(rows).flatMap((list) =>
    list.flatMap((row) => row.segmentId ?? row.sourceSegmentId ?? []),
  );
  const lines = await valuesOf(
    "SELECT value FROM json_each(?) JOIN segments ON segments.id = value",
    [JSON.stringify(linked)],
  );
  const days = await valuesOf("SELECT dayKey AS value FROM recaps");

  const fits = (row: Row) =>
    !days.has(row.dayKey) && (!row.segmentId || lines.has(row.segmentId));
  const relinked = (row: Row) =>
    row.sourceSegmentId && !lines.has(row.sourceSegmentId)
      ? { ...row, sourceSegmentId: null }
      : row;
  return Object.fromEntries(
    Object.entries(rows).map(([key, list]) => [
      key,
      list.filter(fits).map(relinked),
    ]),
  );
}
