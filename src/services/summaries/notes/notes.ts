import { isLargePhone } from "@/utils";
import { DiaryError } from "@/localization";
import { NAME_OF_RECORD, NOTE_KINDS, type NoteKind } from "@/models";
import { notesTable, type StoredNote } from "@/services/database";

import { notesStep, type NotesDeps } from "./notes-job";

const LONGEST_NOTE = 1000;
/** Lines that the user adds come after all others. */
const ADDED_RANK = 1e6;

export type NoteItem = Pick<
  StoredNote,
  "id" | "recordId" | "kind" | "text" | "segmentId" | "done" | "origin"
>;

/** A note with where it came from. */
export interface SourcedNote extends NoteItem {
  speaker: string | null;
  /** Null where there is no audio to play. */
  startMs: number | null;
  recordTitle: string;
  dayKey: string;
}

export type Notes = ReturnType<typeof createNotes>;

export function createNotes(deps: NotesDeps) {
  const { commit, database, system, queue, records } = deps;
  const showsKeyPoints = () => isLargePhone(system);
  queue.handle("notes", notesStep(deps));

  async function list(
    where: string,
    params: (string | number)[],
  ): Promise<SourcedNote[]> {
    const rows = await database.query<SourcedNote>(
      `SELECT notes.id, notes.recordId, kind, notes.text, segmentId, done, origin, speakers.label AS speaker,
         iif(audioPath IS NULL, NULL, startMs) AS startMs, ${NAME_OF_RECORD} AS recordTitle, dayKey
       FROM notes JOIN live_records records ON records.id = notes.recordId
         LEFT JOIN segments ON segments.id = segmentId LEFT JOIN speakers ON speakers.id = speakerId
       WHERE notes.text != ''  AND ${where}
       ORDER BY dayKey DESC, createdAt DESC, records.id, rank, notes.rowid`,
      params,
    );
    return rows.map((row) => ({ ...row, done: Boolean(row.done) }));
  }

  function typed(text: string): string {
    if (!text.trim()) throw new DiaryError("notes.emptyLine");
    if (text.length > LONGEST_NOTE)
      throw new DiaryError("notes.longLine", { limit: LONGEST_NOTE });
    return text.trim();
  }

  async function touch(id: string, patch: Partial<StoredNote>) {
    const note = await notesTable.get(database, id);
    if (!note?.text) throw new DiaryError("notes.noSuchLine");
    const isOwnRemoved = note.origin === "added" && patch.text === "";
    await commit(
      [
        isOwnRemoved
          ? notesTable.remove(id)
          : notesTable.update(id, { ...patch, touched: true }),
      ],
      note.recordId,
    );
  }

  return {
    showsKeyPoints,
    /** What this phone shows, by kind, best first. */
    async ofRecord(recordId: string): Promise<SourcedNote[]> {
      const notes = await list("notes.recordId = ?", [recordId]);
      return NOTE_KINDS.filter(
        (kind) => kind !== "key_point" || showsKeyPoints(),
      ).flatMap((kind) => notes.filter((note) => note.kind === kind));
    },
    /** The open or the ticked to-dos of all records, the newest record first. */
    todos: (done = false) => list("kind = 'todo' AND done = ?", [Number(done)]),
    setDone: (id: string, done: boolean) => touch(id, { done }),
    edit: async (id: string, text: string) =>
      touch(id, { text: typed(text), typed: true }),
    /** The row stays, without its text, so that regeneration does not bring the line back. */
    remove: (id: string) => touch(id, { text: "", typed: true }),
    async add(
      recordId: string,
      kind: NoteKind,
      text: string,
    ): Promise<NoteItem> {
      await records.require(recordId);
      const note: StoredNote = {
        id: system.newId(),
        recordId,
        kind,
        text: typed(text),
        segmentId: null,
        done: false,
        origin: "added",
        touched: true,
        typed: true,
        segmentIds: null,
        owner: null,
        ownerSegmentId: null,
        dueDay: null,
        movedTo: null,
        answeredUpdate: null,
        rank: ADDED_RANK,
        atMs: null,
        sourceWords: "",
        sphere: null,
      };
      await commit([notesTable.insert(note)], recordId);
      return note;
    },
    regenerate: (recordId: string) => queue.add(recordId, ["notes"]),
  };
}
