import type { Sentence } from "@/services/ai/summarizer";
import { lengthInLetters } from "@/services/ai/writer";

import { inOrder } from "../sentences";

/** The topics grow as the root of the length: three at a quarter of an hour, and six at an hour. */
const LETTERS_OF_ONE_TOPIC = 2000;
const MOST_TOPICS = 6;
/** A topic has at least this share of the mean topic's words. */
const SMALLEST = 0.45;
/** How much a word that a part has not had yet is expected there, and how much it counts who says a word. */
const UNSEEN = 0.3;
const VOICE = 0.3;
/** Whoever says this share of a topic's words is presenting it. */
const PRESENTER = 0.65;
/** What the writer reads of one topic. */
const EXCERPT_LETTERS = 1900;

const wordCount = (sentences: Sentence[]) =>
  sentences.reduce((sum, { words }) => sum + words.length, 0);

/** For each count of first sentences, how surprising their words and voices are, given those before them. */
function surprises(
  sentences: Sentence[],
  kinds: { words: number; voices: number },
) {
  const said = new Map<string, number>();
  const spoken = new Map<string | null, number>();
  const totals = [0];
  let count = 0;
  for (const { words, speakerId } of sentences) {
    let total = totals.at(-1)!;
    for (const word of words) {
      const ofWord = said.get(word) ?? 0;
      const ofVoice = spoken.get(speakerId) ?? 0;
      total -=
        Math.log((ofWord + UNSEEN) / (count + UNSEEN * kinds.words)) +
        VOICE * Math.log((ofVoice + 1) / (count + kinds.voices));
      said.set(word, ofWord + 1);
      spoken.set(speakerId, ofVoice + 1);
      count++;
    }
    totals.push(total);
  }
  return totals;
}

/** The indices at which topics start. The talk is cut again and again, each time where that leaves the least surprise. */
export function topicStarts(sentences: Sentence[]): number[] {
  const letters = sentences.reduce(
    (sum, { text }) => sum + lengthInLetters(text),
    0,
  );
  const count = Math.min(
    MOST_TOPICS,
    Math.max(2, Math.ceil(Math.sqrt(letters / LETTERS_OF_ONE_TOPIC))),
  );
  const fewestWords = (SMALLEST * wordCount(sentences)) / count;
  const kinds = {
    words: new Set(sentences.flatMap(({ words }) => words)).size,
    voices: new Set(sentences.map(({ speakerId }) => speakerId)).size,
  };
  function cutsIn(from: number, to?: number) {
    const part = sentences.slice(from, to);
    const before = surprises(part, kinds);
    const after = surprises([...part].reverse(), kinds).reverse();
    const all = wordCount(part);
    let passed = 0;
    return part.flatMap(({ words }, at) => {
      const isRoomy = Math.min(passed, all - passed) >= fewestWords;
      passed += words.length;
      return isRoomy && words.length
        ? { at: from + at, gain: after[0] - before[at] - after[at] }
        : [];
    });
  }
  const starts = [0];
  while (starts.length < count) {
    const [best] = starts
      .flatMap((start, at) => cutsIn(start, starts[at + 1]))
      .sort((a, b) => b.gain - a.gain);
    if (!best) break;
    starts.push(best.at);
    starts.sort((a, b) => a - b);
  }
  return starts;
}

/** A topic's most telling sentences, in the order of the talk. Where one person presents it, they are all theirs. */
export function excerptOf(
  sentences: Sentence[],
  salience: number[],
): Sentence[] {
  const presented = [...new Set(sentences.map(({ speakerId }) => speakerId))]
    .map((voice) => sentences.filter(({ speakerId }) => speakerId === voice))
    .find((own) => wordCount(own) >= PRESENTER * wordCount(sentences));
  const eligible = new Set(presented ?? sentences);
  let room = EXCERPT_LETTERS;
  return inOrder(
    [...sentences.keys()]
      .filter((at) => salience[at] > 0 && eligible.has(sentences[at]))
      .sort((a, b) => salience[b] - salience[a])
      .map((at) => sentences[at])
      .filter(({ text }) => (room -= lengthInLetters(text)) > 0),
  );
}
