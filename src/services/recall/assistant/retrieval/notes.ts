import type { NoteKind } from "@/models";
import { readNotes, type SourcedNote } from "@/services/summaries/notes";
import { isLargePhone } from "@/utils";

import { searchKey } from "../../search";
import type { Question } from "../question/question";
import type { QuotePlan } from "../quotes";

import type { RetrievalDeps } from "./retrieval";
import type { WordEvidence } from "./word-evidence";

const MOST_LISTED = 20;
const MOST_LOOKED_AT = 500;
const MOST_OWN_NOTES = 3;
const LEAST_COVERAGE = 0.3;

type FoundNote = Pick<SourcedNote, "id" | "recordId" | "segmentId" | "text">;

export const planOfNote = ({
  id,
  recordId,
  segmentId,
}: FoundNote): QuotePlan => [{ noteId: id, recordId, segmentId }];

const NEWEST_OPEN = `notes.id IN (
  SELECT id FROM notes WHERE kind = ? AND NOT done AND ? IN ('', recordId) ORDER BY rowid DESC LIMIT ${MOST_LOOKED_AT})`;

/** The open to-dos or the decisions that a question asks for: those of the person, the days and the topic that it names. */
export async function listNotes(
  { database }: RetrievalDeps,
  { intent, speakers, topic, days, isAboutMe }: Question,
  words: WordEvidence,
  recordId: string | null,
): Promise<FoundNote[]> {
  const kind: NoteKind = intent === "decisions" ? "decision" : "todo";
  const isInDays = (day: string | null) =>
    !days || (day !== null && day >= days.from && day <= days.to);
  function isOnTopic({ owner, text, recordTitle }: SourcedNote) {
    // A promise or a decision on some matter is a story, which the passages tell better.
    const texts = intent === "todos" ? [owner, text, recordTitle] : [owner];
    return !topic.length || words.coverageOf(searchKey(texts.join(" "))) === 1;
  }
  const asked = (
    await readNotes(database, NEWEST_OPEN, [kind, recordId ?? ""])
  ).filter(
    (note) =>
      (!speakers.length ||
        speakers.includes(note.owner ?? note.speaker ?? "")) &&
      isInDays(
        intent === "todos" ? (note.dueDay ?? note.dayKey) : note.dayKey,
      ) &&
      isOnTopic(note),
  );
  // Until the user has said which voice is theirs, their own to-dos pass for someone else's.
  if (isAboutMe) asked.sort((a, b) => Number(b.isMine) - Number(a.isMine));
  return asked.slice(0, MOST_LISTED);
}

const OWN_WITH_WORDS = `
  SELECT notes.id, notes.recordId, segmentId, text, terms FROM notes
  JOIN live_records records ON records.id = notes.recordId
  CROSS JOIN search_entries ON noteId = notes.id CROSS JOIN search_text ON search_text.rowid = place
  WHERE ifnull(typed, touched) AND text != '' AND ifnull(notes.recordId = ?1, 1) AND (kind != 'key_point' OR ?2)
  ORDER BY createdAt DESC LIMIT ${MOST_LOOKED_AT}`;

/** The notes that the user added or edited and that bear on the question, best first. No line has their words. */
export async function findOwnNotes(
  deps: RetrievalDeps,
  words: WordEvidence,
  recordId: string | null,
) {
  const own = await deps.database.query<FoundNote & { terms: string }>(
    OWN_WITH_WORDS,
    [recordId, Number(isLargePhone(deps.system))],
  );
  return own
    .map((note) => ({ ...note, coverage: words.coverageOf(note.terms) }))
    .filter(({ coverage }) => coverage >= LEAST_COVERAGE)
    .sort((a, b) => b.coverage - a.coverage)
    .slice(0, MOST_OWN_NOTES);
}
