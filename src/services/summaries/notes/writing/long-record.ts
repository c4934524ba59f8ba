import type { NoteKind } from "@/models";
import type { DraftNote, DraftSummary } from "@/services/ai/summarizer";
import { hasNumber } from "@/services/ai/writer";

import { KIND_FACTS } from "../note-kinds";

import { checkedSentences } from "./checked-text";
import { checkedTitle } from "./checked-title";
import { UNSAID } from "./faithful";
import {
  overviewPrompt,
  pointsPrompt,
  readTitled,
  titlePrompt,
} from "./prompts";
import {
  asSources,
  asTalk,
  MOST_OVERVIEW_SENTENCES,
  ownerName,
  type Writing,
} from "./writing";

const MOST_TOPICS = 12;

const OVERVIEW_NOTES: Record<NoteKind, number> = {
  decision: 3,
  key_point: 4,
  todo: 3,
};

/** Names a topic, and makes key points of the two that the writer picks from its most telling sentences. */
export async function writeTopic(
  { ai, draft, context, lang }: Writing,
  index: number,
) {
  const topic = draft.lines[index];
  const excerpt = topic.sources.slice(1);
  const talk = asTalk(excerpt, context);
  const lines = asSources(excerpt, context);
  const { title } = readTitled(
    (await ai.writer.write(titlePrompt("topic", talk, lang))).text,
  );
  const reply = await ai.writer.write(pointsPrompt(talk, lang));
  const checked = checkedTitle(title, lang, lines);
  if (checked && !draft.lines.some(({ text }) => text === checked))
    Object.assign(topic, { text: checked, written: true });
  const points = await checkedSentences(
    ai.embeddings,
    { ...reply, lang },
    lines,
    { people: context.people, unsaid: UNSAID.meeting, most: 3 },
  );
  for (const point of points)
    draft.notes.push({
      kind: "key_point",
      text: point.text,
      sources: point.sources.map((at) => excerpt[at]),
      sphere: draft.notes[0]?.sphere ?? topic.sphere,
      written: true,
      score: hasNumber({ text: point.text, lang }) ? 2 : 1,
      passage: [],
    });
}

/** The writer's key points take the place of those in the speakers' words. */
export function dropChosenPoints({ draft }: Omit<Writing, "ai">) {
  const isChosen = ({ kind, isMarked, written }: DraftNote) =>
    kind === "key_point" && !isMarked && !written;
  if (draft.notes.some(({ kind, written }) => kind === "key_point" && written))
    draft.notes = draft.notes.filter((note) => !isChosen(note));
}

/** The notes that the overview is made of: the best of each kind, and of the key points those with a number first. */
const notesForOverview = ({ notes }: DraftSummary) =>
  Object.entries(OVERVIEW_NOTES).flatMap(([kind, most]) =>
    notes
      .filter((note) => note.kind === kind && note.written)
      .sort((a, b) => b.score - a.score)
      .slice(0, most),
  );

/** A note with its kind, and the name of whoever it was given to. */
function rowOf(note: DraftNote, writing: Writing) {
  const name = ownerName(note, writing);
  return `${KIND_FACTS[note.kind].promptWord}: ${name ? `${name} | ` : ""}${note.text}`;
}

/** A long record's headline and overview, from its topics and notes. */
export async function writeOverview(writing: Writing) {
  const { ai, draft, context, lang } = writing;
  const topics = draft.lines
    .filter(({ role, written }) => role === "topic" && written)
    .slice(0, MOST_TOPICS);
  const notes = notesForOverview(draft);
  if (!notes.length) return;
  const rows = notes.map((note) => rowOf(note, writing));
  const reply = await ai.writer.write(
    overviewPrompt(
      [`Topics: ${topics.map(({ text }) => text).join("; ")}`, ...rows].join(
        "\n",
      ),
      lang,
      context.voices > 1,
    ),
  );
  const bases = [...notes, ...topics];
  const lines = [...rows, ...topics.map(({ text }) => text)].map((text) => ({
    text,
    lang,
  }));
  const { title, text } = readTitled(reply.text);
  draft.headline = checkedTitle(title, lang, lines) ?? draft.headline;
  const sentences = await checkedSentences(
    ai.embeddings,
    { ...reply, text, lang },
    lines,
    { people: context.people, unsaid: UNSAID.talk },
  );
  if (!sentences.length) return;
  draft.lines = [
    ...draft.lines.filter(({ role }) => role !== "overview"),
    ...sentences.slice(0, MOST_OVERVIEW_SENTENCES).map(({ text, sources }) => ({
      role: "overview" as const,
      text,
      sources: sources.flatMap((at) => bases[at].sources),
      sphere: notes[0].sphere,
      written: true,
    })),
  ];
}
