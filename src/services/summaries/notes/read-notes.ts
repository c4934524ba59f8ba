import { NAME_OF_RECORD, type SummaryRole } from "@/models";
import type { Reader, StoredNote } from "@/services/database";

export type NoteItem = Pick<
  StoredNote,
  "id" | "recordId" | "kind" | "text" | "segmentId" | "done" | "origin"
>;

/** Where a line of a summary came from. */
export interface Source {
  recordId: string;
  /** The line to play, and all the lines that it rests on. */
  segmentId: string | null;
  segmentIds: string[];
  speaker: string | null;
  /** Null where there is no audio to play. */
  startMs: number | null;
  /** The day on which it was said or sent. */
  dayKey: string;
  /** It rests on a rough translation. */
  isRough: boolean;
  /** Its place in the record. Lines without a source come last. */
  place: number;
}

export interface SourcedNote
  extends NoteItem, Source, Pick<StoredNote, "sphere"> {
  recordTitle: string;
  /** A speaker's label, or a name that was said. */
  owner: string | null;
  /** It is the user's own, or nobody else's. */
  isMine: boolean;
  dueDay: string | null;
}

export interface SourcedLine extends Source, Pick<StoredNote, "sphere"> {
  role: SummaryRole;
  text: string;
  origin: "chosen" | "written";
}

const sourceColumns = (
  table: string,
) => `${table}.recordId, ${table}.text, sphere, segmentId,
  ifnull(segmentIds, iif(segmentId IS NULL, '[]', json_array(segmentId))) AS segmentIds,
  speakers.label AS speaker, iif(audioPath IS NULL, NULL, line.startMs) AS startMs, ifnull(line.sentDay, dayKey) AS dayKey,
  ifnull(line.startMs * 1e4 + line.seq, 1e15) + ifnull(instr(lower(line.text), lower(substr(${table}.text, 1, 24))), 0) / 1e4 AS place,
  EXISTS (SELECT 1 FROM segments WHERE translationState = 'rough'
    AND id IN (SELECT value FROM json_each(ifnull(segmentIds, json_array(segmentId))))) AS isRough`;
const sourceJoins = (
  table: string,
) => `JOIN live_records records ON records.id = ${table}.recordId
  LEFT JOIN segments line ON line.id = segmentId LEFT JOIN speakers ON speakers.id = line.speakerId`;

const withSource = <Row extends Source>(row: Row): Row => ({
  ...row,
  segmentIds: JSON.parse(row.segmentIds as unknown as string) as string[],
  isRough: Boolean(row.isRough),
});

export const inOrderOfTalk = <Line extends Pick<Source, "place">>(
  lines: Line[],
) => [...lines].sort((a, b) => a.place - b.place);

/** The notes that match, the newest record's first and each record's best first. */
export async function readNotes(
  database: Reader,
  where: string,
  params: (string | number)[],
): Promise<SourcedNote[]> {
  const rows = await database.query<SourcedNote>(
    `SELECT notes.id, kind, done, origin, ${sourceColumns("notes")}, ${NAME_OF_RECORD} AS recordTitle,
       ifnull(movedTo, dueDay) AS dueDay, ifnull(owner, owning.label) AS owner,
       owner IS NULL AND ifnull(owning.isMe, origin = 'added' OR line.speakerId IS NULL OR speakers.isMe) AS isMine
     FROM notes ${sourceJoins("notes")}
       LEFT JOIN segments owned ON owned.id = ownerSegmentId LEFT JOIN speakers owning ON owning.id = owned.speakerId
     WHERE notes.text != '' AND ${where}
     ORDER BY ifnull(line.sentDay, records.dayKey) DESC, createdAt DESC, records.id, rank, notes.rowid`,
    params,
  );
  return rows.map((row) => ({
    ...withSource(row),
    done: Boolean(row.done),
    isMine: Boolean(row.isMine),
  }));
}

/** These records' overviews, topics, quotes and mentions, each record's in its order. A line whose note was removed is not quoted. */
export async function readSummaryLines(
  database: Reader,
  recordIds: string[],
): Promise<SourcedLine[]> {
  const rows = await database.query<SourcedLine>(
    `SELECT ifnull(role, 'quote') AS role, ifnull(origin, 'chosen') AS origin, ${sourceColumns("summary_lines")}
     FROM summary_lines ${sourceJoins("summary_lines")}
     WHERE summary_lines.recordId IN (SELECT value FROM json_each(?)) AND NOT (ifnull(role, 'quote') IN ('quote', 'mention') AND EXISTS (
       SELECT 1 FROM notes WHERE notes.segmentId = summary_lines.segmentId AND typed AND notes.text = ''))
     ORDER BY createdAt, records.id, rank`,
    [JSON.stringify(recordIds)],
  );
  return rows.map(withSource);
}
