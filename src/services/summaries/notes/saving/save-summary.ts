import type { SummaryState } from "@/models";
import type { Statement } from "@/native";
import type {
  DraftLine,
  DraftNote,
  DraftSummary,
} from "@/services/ai/summarizer";
import {
  notesTable,
  recordWrites,
  segmentsTable,
  summaryLinesTable,
  type StoredNote,
} from "@/services/database";
import type { Core } from "@/services/pipeline";
import { splitSentences } from "@/services/text";

import { segmentIdsOf } from "../sentences";

import {
  findSourceAgain,
  hashedWords,
  pairNotes,
  sentenceFor,
} from "./held-notes";

/** What a note has before anything is known of it or done to it. */
export const BLANK_NOTE = {
  segmentId: null,
  segmentIds: null,
  done: false,
  touched: false,
  typed: false,
  owner: null,
  ownerSegmentId: null,
  dueDay: null,
  movedTo: null,
  answeredUpdate: null,
  atMs: null,
  sourceWords: "",
  sphere: null,
} satisfies Partial<StoredNote>;

function rowOf({ text, sources, sphere, written }: DraftLine) {
  const segmentIds = segmentIdsOf(sources);
  const origin = written ? ("written" as const) : ("chosen" as const);
  return { text, sphere, origin, segmentId: segmentIds[0], segmentIds };
}

function noteRowOf(note: DraftNote) {
  const {
    kind,
    owner,
    dueDay = null,
    sources: [said],
  } = note;
  return {
    ...BLANK_NOTE,
    ...rowOf(note),
    kind,
    dueDay,
    owner: owner && "name" in owner ? owner.name : null,
    ownerSegmentId: owner && "segmentId" in owner ? owner.segmentId : null,
    atMs: said.startMs,
    sourceWords: hashedWords(said.words),
  };
}

/** A note that the user has touched keeps its id, its tick and any typed words. All else follows the fresh one. */
async function heldNoteWrite(
  { database }: Core,
  held: StoredNote,
  fresh?: StoredNote,
): Promise<Statement> {
  const { id, segmentId } = held;
  const isTyped = held.typed ?? true;
  if (fresh) {
    const {
      segmentIds,
      owner,
      ownerSegmentId,
      dueDay,
      atMs,
      sourceWords,
      text,
      origin,
    } = fresh;
    const sourcing = {
      segmentId: fresh.segmentId,
      segmentIds,
      atMs,
      sourceWords,
    };
    const details =
      held.text || !isTyped ? { owner, ownerSegmentId, dueDay } : {};
    return isTyped
      ? notesTable.update(id, { ...sourcing, ...details })
      : notesTable.update(
          id,
          { ...sourcing, ...details, text, origin },
          "NOT typed",
        );
  }
  if (isTyped || held.text) return notesTable.update(id, { segmentId });
  const line = segmentId ? await segmentsTable.get(database, segmentId) : null;
  if (!line) return notesTable.remove(id);
  // Its line no longer sounds like a task, but the tick stays.
  const text = sentenceFor(
    held,
    splitSentences(line.translatedText ?? line.text),
    line.translatedLang ?? line.lang,
  );
  return notesTable.update(
    id,
    { segmentId, text, origin: "chosen" },
    "NOT typed",
  );
}

/** Puts a summary in the place of the record's last one. */
export async function saveSummary(
  deps: Core,
  recordId: string,
  draft: DraftSummary,
  summaryState: SummaryState,
  summaryLang: string,
): Promise<Statement[]> {
  const { database, system } = deps;
  const rows = await database.query<{ id: string }>(
    "SELECT id FROM segments WHERE recordId = ?",
    [recordId],
  );
  const lineIds = new Set(rows.map(({ id }) => id));
  const stands = ({ text, sources }: DraftLine) =>
    text && segmentIdsOf(sources).every((id) => lineIds.has(id));
  const fresh = draft.notes.filter(stands).map((note, rank): StoredNote => ({
    ...noteRowOf(note),
    id: system.newId(),
    recordId,
    rank,
  }));

  const held = await notesTable.select(
    database,
    "WHERE recordId = ? AND touched",
    [recordId],
  );
  for (const note of held.filter(({ segmentId }) => !segmentId))
    note.segmentId = (await findSourceAgain(database, note))?.id ?? null;
  const pairs = pairNotes(held, fresh);
  const paired = new Set(pairs.values());

  return [
    {
      sql: "DELETE FROM notes WHERE recordId = ? AND NOT touched",
      params: [recordId],
    },
    { sql: "DELETE FROM summary_lines WHERE recordId = ?", params: [recordId] },
    ...(await Promise.all(
      held.map((note) => heldNoteWrite(deps, note, pairs.get(note))),
    )),
    ...fresh
      .filter((note) => !paired.has(note))
      .map((note) => notesTable.insert(note)),
    ...draft.lines.filter(stands).map((line, rank) =>
      summaryLinesTable.insert({
        ...rowOf(line),
        role: line.role,
        recordId,
        rank,
      }),
    ),
    recordWrites.setSummary(recordId, {
      headline: draft.headline,
      summaryState,
      summaryLang,
    }),
  ];
}
