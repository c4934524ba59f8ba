import {
  gapsTable,
  markersTable,
  peopleTable,
  segmentsTable,
  speakersTable,
  voiceprintsTable,
} from "../store";

import { part } from "./rows";

const OF_RECORD = "WHERE recordId = ? ORDER BY rowid";

/** What record.json holds besides the record, in an order in which it can be inserted. */
export const RECORD_PARTS = [
  part("speakers", speakersTable, OF_RECORD),
  part(
    "voiceprints",
    voiceprintsTable,
    "WHERE speakerId IN (SELECT id FROM speakers WHERE recordId = ?) ORDER BY rowid",
  ),
  part("segments", segmentsTable, "WHERE recordId = ? ORDER BY startMs, seq"),
  part("markers", markersTable, OF_RECORD),
  part("gaps", gapsTable, OF_RECORD),
];

/** In diary.json. They are restored before the records, which name them. */
export const PEOPLE = part("people", peopleTable, "ORDER BY rowid");

/** The rest of diary.json, restored after the records. */
export const DIARY_PARTS: (typeof PEOPLE)[] = [];
