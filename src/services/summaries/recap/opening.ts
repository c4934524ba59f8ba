import type { RecapOpening, SummaryState } from "@/models";
import type { LocalAI } from "@/services/ai/local-ai";
import { asPromptLine, contentWords } from "@/services/ai/writer";
import {
  recapLinesTable,
  speakersOf,
  type Reader,
  type RecapSentence,
} from "@/services/database";
import type { Core } from "@/services/pipeline";
import { isLargePhone, logged } from "@/utils";

import { isUnspaced } from "../notes/cues/cues";
import { checkedSentences } from "../notes/writing/checked-text";
import { UNSAID } from "../notes/writing/faithful";
import { diaryPrompt } from "../notes/writing/prompts";

import { hasVoices, storyOf, type Material } from "./day-material";

const MOST_SENTENCES = 8;
/** A sentence that shares this many words with a to-do from the same line tells of that to-do. */
const WORDS_OF_A_PLAN = 2;

type Deps = Core & { ai: LocalAI };
type Story = ReturnType<typeof storyOf>;

/** A record's lines, in the order in which they are given up last: how it opens, what was decided, and the rest. */
function mainLines(own: Material): Story {
  const [first, ...rest] = storyOf(own);
  const [decisions, points] = (["decision", "key_point"] as const).map((kind) =>
    own.notes.filter((note) => note.kind === kind && note.segmentId),
  );
  // A long record's overview already tells its decisions.
  const isLong = own.lines.some(({ role }) => role === "topic");
  const lines = isLong
    ? [first, ...rest]
    : [first, ...decisions, ...rest, ...points];
  // A key point may begin with the sentence of the overview that explains it.
  const told: Story = [];
  for (const line of lines.filter(Boolean)) {
    const text = told
      .reduce((rest, other) => rest.replace(other.text, ""), line.text)
      .trim();
    if (text && !told.some((other) => other.text.includes(text)))
      told.push({ ...line, text });
  }
  return told;
}

/** The records' stories, cut evenly until the day is a few sentences. */
function fitting(stories: Story[]): Story[] {
  const step = Math.ceil(stories.length / MOST_SENTENCES);
  const kept = stories.filter((_, at) => at % step === 0);
  const cutTo = (most: number) => kept.map((story) => story.slice(0, most));
  let most = MOST_SENTENCES;
  while (cutTo(most).flat().length > MOST_SENTENCES) most--;
  // Within one line, the overview keeps its order and the notes follow.
  const orderOf = (line: Story[0]) =>
    Math.floor(line.place) + ("kind" in line ? 0.5 : 0);
  return cutTo(most).map((story) =>
    story.sort((a, b) => orderOf(a) - orderOf(b)),
  );
}

/** A small model retells a plan as a deed: "will pay" becomes "paid". So the opening leaves out the open to-dos, which the recap lists anyway. */
function withoutPlans(story: Story, { notes }: Material, lang: string) {
  const todos = notes.filter(({ kind, done }) => kind === "todo" && !done);
  return story.filter((line) => {
    if (line.origin === "written") return true;
    const words = new Set(contentWords(line.text, lang));
    return !todos.some(
      (todo) =>
        todo.segmentIds.some((id) => line.segmentIds.includes(id)) &&
        contentWords(todo.text, lang).filter((word) => words.has(word))
          .length >= WORDS_OF_A_PLAN,
    );
  });
}

const isReady = (own: Material) =>
  own.record.summaryState === "written" &&
  (!hasVoices(own) ||
    [...own.lines, ...own.notes].some(({ origin }) => origin === "written"));

/** Has the writer tidy these stories into a diary's sentences, in one prompt. */
async function retell({ ai, database }: Deps, stories: Story[], lang: string) {
  const lines = stories.flat();
  if (!lines.length) return [];
  const entries = stories.map((story) =>
    asPromptLine(
      story
        .map(({ text, origin, speaker }) =>
          origin === "chosen" && speaker ? `${speaker}: ${text}` : text,
        )
        .join(" "),
    ),
  );
  const reply = await ai.writer.write(diaryPrompt(entries.join("\n"), lang));
  const sources = await Promise.all(
    lines.map(async ({ text, recordId }) => ({
      text,
      lang,
      known: (await speakersOf(database, recordId))
        .map(({ label }) => label)
        .join(", "),
    })),
  );
  const sentences = await checkedSentences(
    ai.embeddings,
    { ...reply, lang },
    sources,
    { unsaid: UNSAID.talk },
  );
  return sentences.map(({ text, sources }) => ({
    text,
    recordId: lines[sources[0]].recordId,
    segmentIds: [...new Set(sources.flatMap((at) => lines[at].segmentIds))],
  }));
}

/**
 * A few sentences about the day. What the writer has been over in a record is taken as it is, since each rewording
 * is a chance of an error. The other records take one prompt together.
 */
export async function writeOpening(
  deps: Deps,
  dayKey: string,
  material: Material[],
): Promise<{ state: SummaryState; sentences: RecapSentence[] }> {
  const { ai, settings, system } = deps;
  const lang = settings.get().nativeLang;
  const ready = material.filter(isReady).map(({ record }) => record.id);
  const isTaken = ([{ recordId }]: Story) => ready.includes(recordId);
  const stories = fitting(
    material
      .map((own) => withoutPlans(mainLines(own), own, lang))
      .filter(({ length }) => length),
  );
  if (
    !stories.length ||
    !isLargePhone(system) ||
    !(await ai.writer.available())
  )
    return { state: "chosen", sentences: [] };

  const retold = await retell(
    deps,
    stories.filter((story) => !isTaken(story)),
    lang,
  ).catch(logged("recap writer", []));
  const sentences = stories
    .flatMap((story) =>
      isTaken(story)
        ? story
        : retold.filter(({ recordId }) => recordId === story[0].recordId),
    )
    .map(({ text, segmentIds }): RecapSentence => ({
      dayKey,
      section: "overview",
      kind: null,
      text,
      segmentId: segmentIds[0],
      segmentIds,
    }));
  return { state: sentences.length ? "written" : "failed", sentences };
}

/** A chat message may end without a stop. */
const gapAfter = (text: string, lang: string) =>
  /[.!?…。！？]$/.test(text) ? (isUnspaced(lang) ? "" : " ") : " — ";

/** The written sentences that still stand, or else one block for each record, in the speakers' own words. */
export async function readOpening(
  database: Reader,
  dayKey: string,
  material: Material[],
  lang: string,
): Promise<RecapOpening[]> {
  const stored = await recapLinesTable.select(
    database,
    "WHERE dayKey = ? AND section = 'overview' ORDER BY rowid",
    [dayKey],
  );
  const all = material.flatMap(({ lines, notes }) => [...lines, ...notes]);
  const written = stored.flatMap(({ text, segmentId, segmentIds }) => {
    const sources = all.filter((line) =>
      line.segmentIds.some((id) => segmentIds?.includes(id)),
    );
    const first = sources.find((line) => line.segmentIds.includes(segmentId));
    return first
      ? {
          text,
          segmentIds: segmentIds!,
          recordId: first.recordId,
          isWritten: true,
          isRough: sources.some(({ isRough }) => isRough),
        }
      : [];
  });
  if (written.length) return written;
  return material.flatMap((own) => {
    const story = storyOf(own);
    if (!story.length) return [];
    const texts = story.map((line, at) =>
      hasVoices(own) &&
      line.origin === "chosen" &&
      line.speaker &&
      line.speaker !== story[at - 1]?.speaker
        ? `${at ? "\n" : ""}${line.speaker}: ${line.text}`
        : `${at ? gapAfter(story[at - 1].text, lang) : ""}${line.text}`,
    );
    return {
      text: texts.join(""),
      segmentIds: [...new Set(story.flatMap(({ segmentIds }) => segmentIds))],
      recordId: own.record.id,
      isWritten: story.some(({ origin }) => origin === "written"),
      isRough: story.some(({ isRough }) => isRough),
    };
  });
}
