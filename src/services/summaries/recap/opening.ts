import type { RecapOpening, SummaryState } from "@/models";
import type { LocalAI } from "@/services/ai/local-ai";
import {
  asPromptLine,
  contentWords,
  lengthInLetters,
} from "@/services/ai/writer";
import {
  recapLinesTable,
  speakersOf,
  type Reader,
  type RecapSentence,
} from "@/services/database";
import type { Core } from "@/services/pipeline";
import { isLargePhone, logFailure } from "@/utils";

import { isUnspaced } from "../notes/cues/cues";
import { checkedSentences } from "../notes/writing/checked-text";
import { dayPrompt } from "../notes/writing/prompts";

import { hasVoices, storyOf, type Material } from "./day-material";

const MOST_SENTENCES = 6;
/** What the one prompt may hold of the day. */
const PROMPT_LETTERS = 3200;
/** A sentence that shares this many words with a to-do from the same line tells of that to-do. */
const WORDS_OF_A_PLAN = 2;

/** The records' stories, cut evenly from their ends until the day fits in a prompt. */
function fittingStories(material: Material[]) {
  const stories = material.map(storyOf);
  for (let most = 4; ; most--) {
    const cut = stories.map((story) => story.slice(0, most));
    const letters = cut
      .flat()
      .reduce((sum, { text }) => sum + lengthInLetters(text), 0);
    if (letters <= PROMPT_LETTERS) return cut;
    if (most === 1)
      return cut.filter(
        (_, at) => at % Math.ceil(letters / PROMPT_LETTERS) === 0,
      );
  }
}

/** A small model retells a plan as a deed: "will pay" becomes "paid". So it is not given the open to-dos, which the recap lists anyway. */
function withoutPlans(
  story: ReturnType<typeof storyOf>,
  material: Material[],
  lang: string,
) {
  const todos = material
    .flatMap(({ notes }) => notes)
    .filter(({ kind, done }) => kind === "todo" && !done);
  return story.filter((line) => {
    const words = new Set(contentWords(line.text, lang));
    return !todos.some(
      (todo) =>
        todo.segmentIds.some((id) => line.segmentIds.includes(id)) &&
        contentWords(todo.text, lang).filter((word) => words.has(word))
          .length >= WORDS_OF_A_PLAN,
    );
  });
}

/** A few written sentences about the day, from one prompt on what the records' notes already say. */
export async function writeOpening(
  { ai, database, settings, system }: Core & { ai: LocalAI },
  dayKey: string,
  material: Material[],
): Promise<{ state: SummaryState; sentences: RecapSentence[] }> {
  const stories = fittingStories(material).filter(({ length }) => length);
  const lines = stories.flat();
  if (!lines.length || !isLargePhone(system) || !(await ai.writer.available()))
    return { state: "chosen", sentences: [] };
  const lang = settings.get().nativeLang;

  async function write() {
    // One record's written overview is the day's already.
    if (
      stories.length === 1 &&
      lines.every(({ origin }) => origin === "written")
    )
      return lines.map(({ text }, at) => ({ text, sources: [at] }));
    const events = stories
      .map((story) => withoutPlans(story, material, lang))
      .filter(({ length }) => length);
    if (!events.length) return null;
    const entries = events.map((story, at) => {
      const texts = story.map(({ text, origin, speaker }) =>
        origin === "chosen" && speaker ? `${speaker}: ${text}` : text,
      );
      return `${at + 1}. ${asPromptLine(texts.join(" "))}`;
    });
    const reply = await ai.writer.write(dayPrompt(entries.join("\n"), lang));
    const speakers = (
      await Promise.all(
        material.map(({ record }) => speakersOf(database, record.id)),
      )
    ).flat();
    const sources = lines.map(({ text, recordId }) => ({
      text,
      lang,
      known: speakers
        .flatMap((speaker) =>
          speaker.recordId === recordId ? speaker.label : [],
        )
        .join(", "),
    }));
    return checkedSentences(ai.embeddings, { ...reply, lang }, sources, []);
  }

  const written = await write().catch((error: unknown) => {
    logFailure("recap writer", error);
    return [];
  });
  if (!written) return { state: "chosen", sentences: [] };
  const storyAt = ({ sources }: { sources: number[] }) =>
    stories.findIndex((story) => story.includes(lines[sources[0]]));
  const sentences = written
    .slice(0, MOST_SENTENCES)
    .sort((a, b) => storyAt(a) - storyAt(b))
    .map(({ text, sources }): RecapSentence => {
      const segmentIds = [
        ...new Set(sources.flatMap((at) => lines[at].segmentIds)),
      ];
      return {
        dayKey,
        section: "overview",
        kind: null,
        text,
        segmentId: segmentIds[0],
        segmentIds,
      };
    });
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
