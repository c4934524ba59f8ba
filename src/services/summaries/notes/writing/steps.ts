import type { DraftNote, SummaryContext } from "@/services/ai/summarizer";
import { isForeign } from "@/utils";

import { KIND_FACTS } from "../note-kinds";
import { saysLittle } from "../sentences";

import {
  outlineFromTopics,
  writeLongHeadline,
  writeTopic,
} from "./long-record";
import { rewordNote } from "./reword-note";
import { outlineFromNews, retellMemo, writeHeadline } from "./short-record";
import type { Writing } from "./writing";

/** One prompt's worth of work. */
export type WritingStep =
  | { part: "headline" | "memo" }
  | { part: "notes" | "news" | "topic"; index: number };

/** Someone's own whole sentence to themselves is best left as it is. */
const isPlain = (
  { text, sources }: DraftNote,
  { voices }: SummaryContext,
  lang: string,
) =>
  voices <= 1 && text === sources[0].text && !isForeign(sources[0].lang, lang);

/** What the writer is to do, in order. A long record's headline is made from its overview. */
export function writingSteps({
  draft,
  context,
  lang,
}: Omit<Writing, "ai">): WritingStep[] {
  const { wholeTalk } = draft;
  // A few words need no writer, and would only tempt it to invent.
  if (wholeTalk && saysLittle(wholeTalk)) return [];
  // A short talk's key points are reworded as its news.
  const isReworded = (note: DraftNote) =>
    note.kind === "key_point"
      ? !wholeTalk || (note.isMarked && !isPlain(note, context, lang))
      : !isPlain(note, context, lang);
  const notes = draft.notes.flatMap((note, index) =>
    isReworded(note) ? { part: "notes" as const, index } : [],
  );
  if (!wholeTalk) {
    const topics = draft.lines.flatMap(({ role }, index) =>
      role === "topic" ? { part: "topic" as const, index } : [],
    );
    // Prompts with the same examples go together, so that the engine reads those once.
    const isTask = ({ index }: { index: number }) =>
      Number(KIND_FACTS[draft.notes[index].kind].isTask);
    return [
      ...topics,
      { part: "headline" },
      ...notes.sort((a, b) => isTask(a) - isTask(b)),
    ];
  }
  const news: WritingStep[] =
    context.voices > 1
      ? draft.news.map((_, index) => ({ part: "news", index }))
      : draft.news.slice(0, 1).map(() => ({ part: "memo" }));
  return [{ part: "headline" }, ...news, ...notes];
}

/** Runs one prompt, and puts into the draft what passes the checks. Whatever fails stays in the speaker's own words. */
export async function writeStep(writing: Writing, step: WritingStep) {
  switch (step.part) {
    case "headline":
      return (writing.draft.wholeTalk ? writeHeadline : writeLongHeadline)(
        writing,
      );
    case "memo":
      return retellMemo(writing);

    case "topic":
      return writeTopic(writing, step.index);
    default: {
      const list = writing.draft[step.part];
      const [first, ...more] = await rewordNote(writing, list[step.index]);
      list[step.index] = first ?? { ...list[step.index], isUnclear: true };
      list.push(...more);
    }
  }
}

/** Once the writer is done, what it has written takes the place of what was chosen without it. */
export const finishWriting = (writing: Omit<Writing, "ai">) =>
  (writing.draft.wholeTalk ? outlineFromNews : outlineFromTopics)(writing);
