import type { NoteKind } from "@/models";
import type {
  DraftLine,
  DraftNote,
  DraftSummary,
} from "@/services/ai/summarizer";
import { contentWords } from "@/services/ai/writer";

import { KIND_FACTS } from "../note-kinds";

import { checkedSentences, checkedTitle } from "./checked-text";
import {
  overviewPrompt,
  readTitled,
  summaryPrompt,
  topicPrompt,
} from "./prompts";
import { asSources, asTalk, TOPIC_POINT_SCORE, type Writing } from "./writing";

const MOST_OVERVIEW_SENTENCES = 4;
const OVERVIEW_NOTES: Record<NoteKind, number> = {
  key_point: 8,
  decision: 4,
  todo: 3,
};

export async function writeTopic(
  { ai, draft, context, lang }: Writing,
  index: number,
) {
  const topic = draft.lines[index];
  const excerpt = topic.sources.slice(1);
  const reply = await ai.writer.write(
    topicPrompt(asTalk(excerpt, context), lang),
  );
  const { title, text } = readTitled(reply.text);
  const lines = asSources(excerpt, context);
  const checked = checkedTitle(title, lang, lines);
  if (checked) Object.assign(topic, { text: checked, written: true });
  const [point] = await checkedSentences(
    ai.embeddings,
    { ...reply, text, lang },
    lines,
    context.people,
  );
  if (!point) return;
  const sources = point.sources.map((at) => excerpt[at]);
  const sphere = draft.notes[0]?.sphere ?? topic.sphere;
  draft.notes.push({
    kind: "key_point",
    text: point.text,
    sources,
    sphere,
    written: true,
    score: TOPIC_POINT_SCORE,
    passage: [],
  });
}

/** A long record's notes as the writer reads them, thinned out evenly where there are many. */
function notesForOverview({ notes }: DraftSummary): DraftNote[] {
  return Object.entries(OVERVIEW_NOTES).flatMap(([kind, most]) => {
    const all = notes
      .filter((note) => note.kind === kind && note.written)
      .sort((a, b) =>
        kind === "key_point"
          ? a.sources[0].at - b.sources[0].at
          : b.score - a.score,
      );
    const step = kind === "key_point" ? Math.ceil(all.length / most) : 1;
    return all.filter((_, at) => at % step === 0).slice(0, most);
  });
}

export async function writeOverview({ ai, draft, context, lang }: Writing) {
  const { wholeTalk } = draft;
  const topics = draft.lines
    .filter(({ role, written }) => role === "topic" && written)
    .slice(0, 12);
  const notes = notesForOverview(draft);
  if (!wholeTalk && !notes.length) return;
  const rowOf = ({ kind, text }: DraftNote) =>
    `${KIND_FACTS[kind].promptWord}: ${text}`;
  const reply = await ai.writer.write(
    wholeTalk
      ? summaryPrompt(asTalk(wholeTalk, context), lang)
      : overviewPrompt(
          [
            `topics: ${topics.map(({ text }) => text).join("; ")}`,
            ...notes.map(rowOf),
          ].join("\n"),
          lang,
        ),
  );
  const bases: (Pick<DraftLine, "text" | "sources"> & { lang: string })[] =
    wholeTalk
      ? wholeTalk.map((sentence) => ({ ...sentence, sources: [sentence] }))
      : [...notes, ...topics].map((line) => ({ ...line, lang }));
  const lines = asSources(bases, context);
  const { title, text } = readTitled(reply.text);
  draft.headline = checkedTitle(title, lang, lines) ?? draft.headline;
  const sentences = await checkedSentences(
    ai.embeddings,
    { ...reply, text, lang },
    lines,
    context.people,
  );
  if (!sentences.length) return;
  // What a decision or a to-do says anyway goes first, and the opening sentence last.
  const inNotes = new Set(
    draft.notes.flatMap(({ kind, sources }) =>
      KIND_FACTS[kind].isOutcome ? sources[0].words : [],
    ),
  );
  const worth = ({ text }: { text: string }) =>
    contentWords(text, lang).filter((word) => !inNotes.has(word)).length +
    (text === sentences[0].text ? 100 : 0);
  const fullest = [...sentences]
    .sort((a, b) => worth(b) - worth(a))
    .slice(0, MOST_OVERVIEW_SENTENCES);
  const sphere =
    [...draft.lines, ...draft.notes].find(({ text }) => text)?.sphere ?? "life";
  // What the writer left out of a short talk's news stays, as a key point in the speaker's words.
  for (const line of wholeTalk ? draft.lines : [])
    if (line.role === "overview")
      draft.notes.push({
        ...line,
        sources: [...line.sources].reverse(),
        kind: "key_point",
        score: 1,
        passage: [],
      });
  draft.lines = [
    ...draft.lines.filter(({ role }) => role !== "overview"),
    ...sentences
      .filter((one) => fullest.includes(one))
      .map(({ text, sources }) => ({
        role: "overview" as const,
        text,
        sources: sources.flatMap((at) => bases[at].sources),
        sphere,
        written: true,
      })),
  ];
}
