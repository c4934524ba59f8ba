import type { Sentence } from "@/services/ai/summarizer";
import { shareAmong, lengthInLetters } from "@/services/ai/writer";

import { inOrder } from "../sentences";

const LETTERS_A_TOPIC = 6000;
const MOST_TOPICS = 6;
const COMPARED_SENTENCES = 20;
/** What the writer reads of one topic. */
const EXCERPT_LETTERS = 1100;

/** The indices at which topics start: near even shares of the talk, where the words before and after differ most. */
export function topicStarts(sentences: Sentence[]): number[] {
  const letters = sentences.reduce(
    (sum, { text }) => sum + lengthInLetters(text),
    0,
  );
  const count = Math.min(
    MOST_TOPICS,
    Math.max(2, Math.round(letters / LETTERS_A_TOPIC)),
  );
  const size = sentences.length / count;
  const wordsIn = (from: number, to: number) =>
    sentences.slice(Math.max(0, from), to).flatMap(({ words }) => words);
  const starts = [0];
  for (let topic = 1; topic < count; topic++) {
    let best = { at: Math.round(topic * size), shared: Infinity };
    for (
      let at = Math.ceil((topic - 0.3) * size);
      at < (topic + 0.3) * size;
      at++
    ) {
      if (sentences[at].words.length < 2) continue;
      const shared = shareAmong(
        wordsIn(at, at + COMPARED_SENTENCES),
        new Set(wordsIn(at - COMPARED_SENTENCES, at)),
      );
      if (shared < best.shared) best = { at, shared };
    }
    starts.push(best.at);
  }
  return [...new Set(starts)];
}

/** A topic's most telling sentences, in the order of the talk. */
export function excerptOf(
  sentences: Sentence[],
  salience: number[],
): Sentence[] {
  const best = [...sentences.keys()].sort((a, b) => salience[b] - salience[a]);
  let room = EXCERPT_LETTERS;
  return inOrder(
    best
      .filter(
        (at) =>
          salience[at] > 0 && (room -= lengthInLetters(sentences[at].text)) > 0,
      )
      .map((at) => sentences[at]),
  );
}
