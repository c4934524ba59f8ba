import type { Statement } from "@/native";
import type { Core, JobStep } from "@/services/pipeline";
import {
  summaryLinesTable,
  notesTable,
  segmentsTable,
  speakersOf,
  type Segment,
  type StoredNote,
} from "@/services/database";
import { weightOf } from "@/services/ai/writer";
import type { LocalAI } from "@/services/ai/local-ai";

import { readingOf, type FoundNote } from "./found-note";
import { findSourceAgain, withoutHeld } from "./keep-touched";
import { mergeNotes, shortlist, type Extent } from "./merge";
import { WRITER_WINDOW } from "./notes-ai";

/** About an hour of talk, within which a sentence is compared with its topic. */
const CHOOSER_WINDOW = 60_000;
const LINES_A_READ = { writer: 200, chooser: 2000 };
/** A window starts with the last lines of the one before, so that an answer keeps its question. */
const OVERLAP = 2;

export type NotesDeps = Core & { ai: LocalAI };

interface Cursor {
  extent: Extent;
  /** How many lines have been read. */
  done: number;
  found: FoundNote[];
}

async function extentOf({ database }: Core, recordId: string): Promise<Extent> {
  // A Chinese, Japanese or Korean character takes three bytes, and says about as much as three letters.
  const [extent] = await database.query<Extent>(
    `SELECT count(*) AS lines, count(DISTINCT speakerId) AS voices, total(length(CAST(text AS BLOB))) AS weight
     FROM segments WHERE recordId = ?`,
    [recordId],
  );
  return extent;
}

/** The first lines that fit in `room`, and at least `least` of them. */
function fitting(lines: Segment[], room: number, least: number): Segment[] {
  let weight = 0;
  const end = lines.findIndex(
    (line, index) =>
      (weight += weightOf(readingOf(line).text)) > room && index >= least,
  );
  return end < 0 ? lines : lines.slice(0, end);
}

async function readWindow(
  deps: NotesDeps,
  recordId: string,
  { extent, done, found }: Cursor,
): Promise<Cursor> {
  const { database, segments, ai } = deps;
  const writes = await ai.writer.available();
  const first = Math.max(0, done - OVERLAP);
  const lines = fitting(
    await segments.of(
      recordId,
      first,
      LINES_A_READ[writes ? "writer" : "chooser"],
    ),
    writes ? WRITER_WINDOW : CHOOSER_WINDOW,
    done - first + 1,
  );
  const named = (await speakersOf(database, recordId)).filter(
    ({ labelIsDefault }) => !labelIsDefault,
  );
  const fresh = await ai.summarize(
    lines,
    Object.fromEntries(named.map(({ id, label }) => [id, label])),
  );
  const placed = fresh.map((note) => ({ ...note, at: first + note.at }));
  return {
    extent,
    done: first + lines.length > done ? first + lines.length : extent.lines,
    found: shortlist([...found, ...placed], extent),
  };
}

async function saveNotes(
  deps: NotesDeps,
  recordId: string,
  { found, extent }: Cursor,
): Promise<Statement[]> {
  const { ai, database, system } = deps;
  const { notes, highlights } = await mergeNotes(ai.embeddings, found, extent);
  const sources = await segmentsTable.select(
    database,
    "WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(found.map(({ segmentId }) => segmentId))],
  );
  const startOf = new Map(sources.map(({ id, startMs }) => [id, startMs]));
  const hasSource = ({ segmentId }: FoundNote) => startOf.has(segmentId);

  const held = await notesTable.select(
    database,
    "WHERE recordId = ? AND touched",
    [recordId],
  );
  const relinks: Statement[] = [];
  for (const note of held.filter(({ segmentId }) => !segmentId)) {
    note.segmentId = (await findSourceAgain(database, note))?.id ?? null;
    relinks.push(notesTable.update(note.id, { segmentId: note.segmentId }));
  }

  const fresh = notes
    .filter(hasSource)
    .map(
      (
        { kind, text, segmentId, sphere, written, sourceWords },
        rank,
      ): StoredNote => ({
        ...{ recordId, kind, text, segmentId, sphere, rank },
        id: system.newId(),
        done: false,
        touched: false,
        typed: false,
        segmentIds: null,
        owner: null,
        ownerSegmentId: null,
        dueDay: null,
        movedTo: null,
        answeredUpdate: null,
        origin: written ? "written" : "chosen",
        atMs: startOf.get(segmentId)!,
        sourceWords: sourceWords.join(" "),
      }),
    );
  return [
    {
      sql: "DELETE FROM notes WHERE recordId = ? AND NOT touched",
      params: [recordId],
    },
    { sql: "DELETE FROM summary_lines WHERE recordId = ?", params: [recordId] },
    ...relinks,
    ...withoutHeld(fresh, held).map((note) => notesTable.insert(note)),
    ...highlights.filter(hasSource).map(({ segmentId, text, sphere }, rank) =>
      summaryLinesTable.insert({
        role: "quote",
        segmentIds: null,
        origin: "chosen",
        recordId,
        segmentId,
        text,
        sphere,
        rank,
      }),
    ),
  ];
}

/** Reads a window in each step, and in the last one merges what it found. The old notes stay until then. */
export const notesStep =
  (deps: NotesDeps): JobStep<Cursor> =>
  async ({ record, cursor }) => {
    const before = cursor ?? {
      extent: await extentOf(deps, record.id),
      done: 0,
      found: [],
    };
    if (before.done >= before.extent.lines)
      return {
        state: "done",
        writes: await saveNotes(deps, record.id, before),
      };
    const after = await readWindow(deps, record.id, before);
    return {
      state: "more",
      cursor: after,
      progress: (0.9 * after.done) / after.extent.lines,
    };
  };
