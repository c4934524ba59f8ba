import { DiaryError } from "@/localization";
import { NOTE_KINDS, type NoteKind } from "@/models";
import { notesTable, type StoredNote } from "@/services/database";
import { dayKeyOf, isLargePhone, logged } from "@/utils";

import { createBacklog } from "./backlog";
import { KIND_FACTS } from "./note-kinds";
import { notesStep, type NotesDeps } from "./notes-job";
import {
  readNotes,
  readSummaryLines,
  type NoteItem,
  type SourcedNote,
} from "./read-notes";
import { BLANK_NOTE } from "./saving/save-summary";
import { dueDayOf } from "./todos/due-day";
import { findUpdates, type TodoUpdate } from "./todos/updates";

const LONGEST_NOTE = 1000;
/** Lines that the user adds come after all others. */
const ADDED_RANK = 1e6;

export type Notes = ReturnType<typeof createNotes>;
export type RecordSummary = Awaited<ReturnType<Notes["summaryOf"]>>;

export function createNotes(deps: NotesDeps) {
  const { commit, erase, database, system, settings, queue, records } = deps;
  const showsKeyPoints = () => isLargePhone(system);
  const shownKinds = () =>
    NOTE_KINDS.filter(
      (kind) => showsKeyPoints() || !KIND_FACTS[kind].needsLargePhone,
    );

  const backlog = createBacklog(deps);
  queue.handle("notes", notesStep(deps, backlog), backlog.next);
  // A renamed speaker, a restored record or another language can leave a summary to be made.
  const catchUp = async () => commit(await backlog.queueNext());
  deps.onCommit((tables) => {
    if (tables.has("speakers") && deps.lifecycle.hasStarted())
      catchUp().catch(logged("notes backlog"));
  });
  settings.follow("nativeLang", catchUp);

  function typed(text: string): string {
    if (!text.trim()) throw new DiaryError("notes.emptyLine");
    if (text.length > LONGEST_NOTE)
      throw new DiaryError("notes.longLine", { limit: LONGEST_NOTE });
    return text.trim();
  }

  async function required(id: string) {
    const note = await notesTable.get(database, id);
    if (!note?.text) throw new DiaryError("notes.noSuchLine");
    return note;
  }

  async function touch(id: string, patch: Partial<StoredNote>, write = commit) {
    const { recordId } = await required(id);
    await write([notesTable.update(id, { ...patch, touched: true })], recordId);
  }

  /** What this phone shows, by kind, best first. */
  async function ofRecord(recordId: string): Promise<SourcedNote[]> {
    const notes = await readNotes(database, "notes.recordId = ?", [recordId]);
    return shownKinds().flatMap((kind) =>
      notes.filter((note) => note.kind === kind),
    );
  }

  return {
    showsKeyPoints,
    shownKinds,
    ofRecord,
    /** A record's overview, topics and notes. The first two need 6 GB, as key points do. */
    async summaryOf(recordId: string) {
      const lines = showsKeyPoints()
        ? await readSummaryLines(database, [recordId])
        : [];
      return {
        overview: lines.filter(({ role }) => role === "overview"),
        topics: lines.filter(({ role }) => role === "topic"),
        notes: await ofRecord(recordId),
      };
    },
    /** The open or the ticked to-dos of all records, the newest first. */
    todos: (done = false) =>
      readNotes(database, "kind = 'todo' AND done = ?", [Number(done)]),
    /** What later records say of the open to-dos, by the to-do's id. */
    updates: () => findUpdates(database, settings.get().nativeLang),
    /** Ticks or moves the to-do as the later record says, or leaves it. Either way, that offer is not made again. */
    answerUpdate: (
      id: string,
      { segmentId, movedTo }: TodoUpdate,
      accepted: boolean,
    ) =>
      touch(id, {
        answeredUpdate: segmentId,
        ...(accepted && (movedTo ? { movedTo } : { done: true })),
      }),
    setDone: (id: string, done: boolean) => touch(id, { done }),
    edit: async (id: string, text: string) =>
      touch(id, { text: typed(text), typed: true }, erase),
    /** A made note's row stays, without its words, so that regeneration does not bring it back. */
    async remove(id: string) {
      const { origin, recordId } = await required(id);
      if (origin === "added") return erase([notesTable.remove(id)], recordId);
      await touch(id, { text: "", typed: true, owner: null }, erase);
    },
    async add(
      recordId: string,
      kind: NoteKind,
      words: string,
    ): Promise<NoteItem> {
      const { timeZone } = await records.require(recordId);
      const text = typed(words);
      const today = dayKeyOf(system.now(), timeZone);
      const note: StoredNote = {
        ...BLANK_NOTE,
        id: system.newId(),
        recordId,
        kind,
        text,
        origin: "added",
        touched: true,
        typed: true,
        rank: ADDED_RANK,
        dueDay: KIND_FACTS[kind].isTask
          ? dueDayOf({ text, lang: settings.get().nativeLang }, today)
          : null,
      };
      await commit([notesTable.insert(note)], recordId);
      return note;
    },
    /** For a command that should not wait for older records' summaries. */
    leaveBacklog: backlog.leave,
    regenerate: (recordId: string) => queue.add(recordId, ["notes"]),
  };
}
