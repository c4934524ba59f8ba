import type { Core } from "@/services/pipeline";
import type { Embeddings } from "@/services/ai/embeddings";
import { weightOf, type Writer } from "@/services/ai/writer";
import type { Segment } from "@/services/database";

import { chooseSentences } from "./chooser";
import type { FoundNote } from "./found-note";
import { sentencesOf, type Sentence } from "./sentences";
import { writeNotes, type Reader } from "./written";

export interface NotesAI {
  /** Possible notes on a stretch of lines, each pointing at one of them. `names` are the speakers' own, by id. */
  summarize(segments: Segment[], names?: Reader["names"]): Promise<FoundNote[]>;
}

/** About four minutes of talk. Small models lose track in more. */
export const WRITER_WINDOW = 3600;
/** A few words need no writer, and would only tempt it to invent. */
const LEAST_TO_WRITE_ABOUT = 12;
const NUMBER_WEIGHT = 8;

function windowsOf(sentences: Sentence[]): Sentence[][] {
  const windows: Sentence[][] = [[]];
  let weight = 0;
  for (const sentence of sentences) {
    if (
      !sentence.words.length &&
      !sentence.saidWith("consent") &&
      !sentence.saidWith("refusal")
    )
      continue;
    weight += weightOf(sentence.text) + NUMBER_WEIGHT;
    if (weight > WRITER_WINDOW * 1.5) [weight] = [0, windows.push([])];
    windows.at(-1)!.push(sentence);
  }
  return windows;
}

export const createNotesAI = (
  deps: Core & { writer: Writer; embeddings: Embeddings },
): NotesAI => ({
  async summarize(segments, names = {}) {
    const sentences = await sentencesOf(segments);
    const chosen = await chooseSentences(sentences);
    const wordCount = sentences.reduce(
      (sum, { words }) => sum + words.length,
      0,
    );
    if (wordCount < LEAST_TO_WRITE_ABOUT || !(await deps.writer.available()))
      return chosen;
    const reader = { lang: deps.settings.get().nativeLang, names };
    const found = new Set<FoundNote>();
    for (const window of windowsOf(sentences)) {
      const within = chosen.filter(({ at }) =>
        window.some((sentence) => sentence.at === at),
      );
      for (const note of await writeNotes(deps, window, within, reader))
        found.add(note);
    }
    return [...found];
  },
});
