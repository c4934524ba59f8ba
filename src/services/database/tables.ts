import * as schema from "./schema";
import { tableOf } from "./table";

/** Reads leave out the records that are being deleted. */
export const recordsTable = tableOf(schema.records, {
  setBySqlite: "addedAt",
  view: "live_records",
});
export const segmentsTable = tableOf(schema.segments, { setBySqlite: "seq" });
export const speakersTable = tableOf(schema.speakers);
export const peopleTable = tableOf(schema.people);
export const voiceprintsTable = tableOf(schema.voiceprints);
export const heardVoicesTable = tableOf(schema.heardVoices);
export const correctionsTable = tableOf(schema.corrections);
export const markersTable = tableOf(schema.markers);
export const gapsTable = tableOf(schema.gaps);
export const jobsTable = tableOf(schema.jobs);
export const notesTable = tableOf(schema.notes);
export const summaryLinesTable = tableOf(schema.summaryLines);
export const recapsTable = tableOf(schema.recaps);
export const recapRecordsTable = tableOf(schema.recapRecords);
export const recapLinesTable = tableOf(schema.recapLines);
export const chatTurnsTable = tableOf(schema.chatTurns);
export const chatQuotesTable = tableOf(schema.chatQuotes);
export const wordsTable = tableOf(schema.words);
export const syncStatesTable = tableOf(schema.syncStates);
