import type { DraftNote, SummaryContext } from "@/services/ai/summarizer";
import { isForeign } from "@/utils";

import { saysLittle } from "../sentences";

import { dropChosenPoints, writeOverview, writeTopic } from "./long-record";
import { rewordNote } from "./reword-note";
import { outlineFromNews, retellMemo, writeHeadline } from "./short-record";
import type { Writing } from "./writing";

/** One prompt's worth of work. */
export type WritingStep =
  | { part: "headline" | "memo" | "overview" }
  | { part: "notes" | "news" | "topic"; index: number };

/** Someone's own whole sentence to themselves is best left as it is. */
const isPlain = (
  { text, sources }: DraftNote,
  { voices }: SummaryContext,
  lang: string,
) =>
  voices <= 1 && text === sources[0].text && !isForeign(sources[0].lang, lang);

/** What the writer is to do, in order. A long record's overview is made from its written lines. */
export function writingSteps({
  draft,
  context,
  lang,
}: Omit<Writing, "ai">): WritingStep[] {
  const { wholeTalk } = draft;
  // A few words need no writer, and would only tempt it to invent.
  if (wholeTalk && saysLittle(wholeTalk)) return [];
  const notes = draft.notes.flatMap((note, index) =>
    (note.kind !== "key_point" || note.isMarked) &&
    !isPlain(note, context, lang)
      ? { part: "notes" as const, index }
      : [],
  );
  if (!wholeTalk) {
    const topics = draft.lines.flatMap(({ role }, index) =>
      role === "topic" ? { part: "topic" as const, index } : [],
    );
    return [...topics, ...notes, { part: "overview" }];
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
      return writeHeadline(writing);
    case "memo":
      return retellMemo(writing);
    case "overview":
      return writeOverview(writing);
    case "topic":
      return writeTopic(writing, step.index);
    default: {
      const list = writing.draft[step.part];
      const [first, ...more] = await rewordNote(writing, list[step.index]);
      if (first) list[step.index] = first;
      list.push(...more);
    }
  }
}

/** Once the writer is done, what it has written takes the place of what was chosen without it. */
export const finishWriting = (writing: Omit<Writing, "ai">) =>
  (writing.draft.wholeTalk ? outlineFromNews : dropChosenPoints)(writing);
