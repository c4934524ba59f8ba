import { msToSamples } from "@/utils";
import { splitSentences } from "@/services/text";

import { pausesBetween, runsWithin } from "../runs";
import { extentOf, lengthOf, quietestPoint, type Span } from "../signal";

import type { Word } from "./words";

/** Audio, and the unbroken stretches of speech that the detector found in it. */
export interface Speech {
  samples: Int16Array;
  runs: Span[];
}

export interface Sentence extends Span {
  /** Empty for speech that could not be made out. */
  text: string;
  lang: string;
  words: Word[];
}

/** A word's time is up to this much later than its true start, or this much earlier. */
const LATE = msToSamples(160);
const EARLY = msToSamples(80);

/** Where one word ends and the next begins: in the longest pause between their starts, or else at the quietest moment. */
export function borderBetween(
  { samples, runs }: Speech,
  before: Word,
  word: Word,
): number {
  if (!before.text) return before.end;
  if (!word.text) return word.start;
  const [pause] = pausesBetween(runs)
    .filter(({ start }) => start > before.start && start < word.start + LATE)
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  if (pause) return (pause.start + pause.end) >> 1;
  return quietestPoint(samples, {
    start: Math.max(word.start - LATE, (before.start + word.start) >> 1),
    end: Math.min(samples.length, word.start + EARLY),
  });
}

/** Gives each group of words the speech that it was said in. A group left with none joins the one before. */
export function placeWords(speech: Speech, groups: Word[][]): Sentence[] {
  const whole = extentOf(speech.runs);
  const placed: (Span & { words: Word[] })[] = [];
  let carried: Word[] = [];
  let start = whole.start;
  groups.forEach((group, index) => {
    const next = groups[index + 1];
    const end = next
      ? borderBetween(speech, group.at(-1)!, next[0])
      : whole.end;
    const runs = runsWithin(speech.runs, { start, end });
    if (runs.length) {
      placed.push({ ...extentOf(runs), words: [...carried, ...group] });
      carried = [];
      start = end;
    } else (placed.at(-1)?.words ?? carried).push(...group);
  });
  return placed.map((sentence) => ({
    ...sentence,
    text: textOf(sentence.words),
    lang: sentence.words[0].lang,
  }));
}

export const textOf = (words: Word[]) =>
  words
    .map(({ text }) => text)
    .join("")
    .replace(/\s+/g, " ")
    .trim();

/** Parts words at the end of each sentence, at each change of language, and around what is unclear. */
export function sentencesOf(speech: Speech, words: Word[]): Sentence[] {
  const ends = new Set<number>();
  let length = 0;
  for (const sentence of splitSentences(words.map((w) => w.text).join(""))) {
    ends.add(length + sentence.trimEnd().length);
    length += sentence.length;
  }
  const groups: Word[][] = [];
  let index = 0;
  words.forEach((word, at) => {
    const before = words[at - 1];
    if (!word.text || ends.has(index) || before?.lang !== word.lang)
      groups.push([]);
    groups.at(-1)!.push(word);
    index += word.text.length;
  });
  return placeWords(speech, groups);
}
