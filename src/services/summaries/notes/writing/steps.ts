import type {
  DraftNote,
  DraftSummary,
  SummaryContext,
} from "@/services/ai/summarizer";
import { lengthInLetters } from "@/services/ai/writer";
import { isForeign } from "@/utils";

import { isQuestion, saysLittle } from "../sentences";

import { rewordNote } from "./reword-note";
import { writeOverview, writeTopic } from "./write-overview";
import { isTold, TOPIC_POINT_SCORE, type Writing } from "./writing";

const PLAIN_NOTE_LETTERS = 90;

/** One prompt's worth of work. */
export type WritingStep =
  { part: "overview" } | { part: "topic" | "note"; index: number };

/** Someone's own short, whole sentence to themselves is best left as it is. */
const isPlain = (
  { text, sources }: DraftNote,
  { voices }: SummaryContext,
  lang: string,
) =>
  voices <= 1 &&
  text === sources[0].text &&
  lengthInLetters(text) <= PLAIN_NOTE_LETTERS &&
  !isQuestion(sources[0]) &&
  !isForeign(sources[0].lang, lang);

/** What the writer is to do, in order. A short talk's overview comes first, and a long one's is made from its notes. */
export function writingSteps({
  draft,
  context,
  lang,
}: Omit<Writing, "ai">): WritingStep[] {
  const { wholeTalk } = draft;
  // A few words need no writer, and would only tempt it to invent.
  if (wholeTalk && saysLittle(wholeTalk)) return [];
  const notes = [...draft.notes.keys()]
    .filter((index) => {
      const note = draft.notes[index];
      const givesWayToTopics =
        !wholeTalk &&
        note.kind === "key_point" &&
        note.score < TOPIC_POINT_SCORE;
      return !givesWayToTopics && !isPlain(note, context, lang);
    })
    .sort(
      (a, b) =>
        Number(draft.notes[a].kind === "key_point") -
        Number(draft.notes[b].kind === "key_point"),
    )
    .map((index) => ({ part: "note" as const, index }));
  const topics = draft.lines.flatMap(({ role }, index) =>
    role === "topic" ? { part: "topic" as const, index } : [],
  );
  return wholeTalk
    ? [{ part: "overview" }, ...notes]
    : [...topics, ...notes, { part: "overview" }];
}

/** Runs one prompt, and puts into the draft what passes the checks. Whatever fails stays in the speaker's own words. */
export function writeStep(writing: Writing, step: WritingStep): Promise<void> {
  if (step.part === "overview") return writeOverview(writing);
  return (step.part === "topic" ? writeTopic : rewordNote)(writing, step.index);
}

/** The notes to keep once the writer is done: its key points take the place of those in the speakers' words. */
export function afterWriting(draft: DraftSummary, lang: string): DraftNote[] {
  const hasWrittenPoints = draft.notes.some(
    ({ kind, written }) => kind === "key_point" && written,
  );
  return draft.notes.filter(
    (note) =>
      note.kind !== "key_point" ||
      note.written ||
      note.score > TOPIC_POINT_SCORE ||
      (draft.wholeTalk
        ? !isTold(note.sources[0], draft, lang)
        : !hasWrittenPoints),
  );
}
