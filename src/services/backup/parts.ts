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
  segmentWrites,
  speakersTable,
  speakerWrites,
  voiceprintsTable,
  wordsTable,
} from "@/services/database";

import { part } from "./rows";

const OF_RECORD = "WHERE recordId = ? ORDER BY rowid";
const ALL = "ORDER BY rowid";

/** What record.json holds besides the record, in an order in which it can be inserted. */
export const RECORD_PARTS = [
  part("speakers", speakersTable, OF_RECORD, speakerWrites.add),
  part(
    "voiceprints",
    voiceprintsTable,
    "WHERE speakerId IN (SELECT id FROM speakers WHERE recordId = ?) ORDER BY rowid",
  ),
  part(
    "segments",
    segmentsTable,
    "WHERE recordId = ? ORDER BY startMs, seq",
    segmentWrites.add,
  ),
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
  part("voiceprints", voiceprintsTable, `WHERE speakerId IS NULL ${ALL}`),
  part("corrections", correctionsTable, ALL),
  part("words", wordsTable, ALL),
  part("chatTurns", chatTurnsTable, ALL),
  part("chatQuotes", chatQuotesTable, ALL),
  part("recaps", recapsTable, ALL),
  part("recapRecords", recapRecordsTable, ALL),
  part("recapLines", recapLinesTable, ALL),
];
