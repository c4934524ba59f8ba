import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { NoteKind } from "@/models";
import type { Diary } from "@/services";

import { sharedFile } from "./shared-data";
import { storeRecord } from "./test-diary";

export interface Meeting {
  id: string;
  corpus: string;
  lang: string;
  summary: string;
  turns: { speaker: string; text: string; startMs?: number; endMs?: number }[];
  decisions_evidence?: number[][];
  actions_evidence?: number[][];
}

export const NEAR_TURNS = 2;
/** Nothing was learned from these teams' meetings, and no setting was chosen on them. */
const HELD_OUT_TEAMS = /^(?:ES2008|IS1004|TS3003|TS3005|ES2014|IS1008|Bmr025)/;

export const isHeldOut = ({ id }: Meeting) => HELD_OUT_TEAMS.test(id);

/** For each decision or action that the corpus lists, the turns that show it. */
export const evidenceOf = (meeting: Meeting, kind: NoteKind) =>
  (
    (kind === "todo" ? meeting.actions_evidence : meeting.decisions_evidence) ??
    []
  ).filter(({ length }) => length);

/** The measuring meetings, or none where they are absent. */
export function readMeetings(set: "meetings" | "more-meetings"): Meeting[] {
  const folder = sharedFile(`data/text/${set}`);
  if (!folder) return [];
  return readdirSync(folder).map(
    (name) =>
      JSON.parse(readFileSync(path.join(folder, name), "utf8")) as Meeting,
  );
}

/** Stores the lines, runs the notes job, and gives each note with the index of its line. */
export async function takeNotes(
  diary: Diary,
  ...given: [
    Parameters<typeof storeRecord>[1],
    Parameters<typeof storeRecord>[2]?,
  ]
) {
  const { record, segments } = await storeRecord(diary, ...given);
  await diary.queue.run(["notes"]);
  await diary.notes.regenerate(record.id);
  await diary.queue.idle();
  const notes = (await diary.notes.ofRecord(record.id)).map((note) => ({
    ...note,
    at: segments.findIndex(({ id }) => id === note.segmentId),
  }));
  return { record, segments, notes };
}

export const linesOf = ({ turns, lang }: Meeting) =>
  turns.map((turn) => ({ ...turn, lang }));

/** How many of the listed items lie within two turns of a pick, and how many picks within two turns of an item. */
export function scorePicks(meeting: Meeting, kind: NoteKind, picks: number[]) {
  const items = evidenceOf(meeting, kind);
  const isNear = (turns: number[], pick: number) =>
    turns.some((turn) => Math.abs(turn - pick) <= NEAR_TURNS);
  return {
    items: items.length,
    found: items.filter((turns) => picks.some((pick) => isNear(turns, pick)))
      .length,
    lines: items.length ? picks.length : 0,
    right: picks.filter((pick) => isNear(items.flat(), pick)).length,
  };
}
