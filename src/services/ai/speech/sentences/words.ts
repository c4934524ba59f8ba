import { msToSamples } from "@/utils";
import { oneOf, UNSPACED } from "@/services/text/characters";

import type { Span } from "../signal";

import { syllablesIn } from "./syllables";

/** Where in the sound the token that begins at `index` of the text was heard. */
export interface TokenTime {
  index: number;
  sample: number;
}

/** A word with the space before it and the marks after it. Its end is only the latest that is likely. */
export interface Word extends Span {
  /** Empty for speech that could not be made out. */
  text: string;
  lang: string;
}

const BEGINS_UNSPACED = new RegExp(`^${oneOf(UNSPACED).source}`);
const LETTER = /[\p{L}\p{N}]/u;
const SHORTEST_WORD = msToSamples(300);
const SLOW_SYLLABLE = msToSamples(200);

export const endsSentence = (text: string) =>
  /[.!?…。！？]["”»」]?$/.test(text);

/** The places of the longest series in `values` that never falls. */
function longestRise(values: number[]): number[] {
  const rises: number[][] = [];
  values.forEach((value, at) => {
    let longest: number[] = [];
    for (const [before, rise] of rises.entries())
      if (values[before] <= value && rise.length >= longest.length)
        longest = rise;
    rises.push([...longest, at]);
  });
  return rises.reduce((a, b) => (b.length > a.length ? b : a), []);
}

/** Attention strays now and then. Times that are out of order are replaced by ones between their neighbours. */
function inOrder(times: number[]): number[] {
  const sound = longestRise(times);
  return times.map((_, at) => {
    const before = sound.findLast((place) => place <= at) ?? sound[0];
    const after = sound.find((place) => place >= at) ?? before;
    const share = after > before ? (at - before) / (after - before) : 0;
    return Math.round(times[before] + share * (times[after] - times[before]));
  });
}

/** Parts a text into words at its tokens, each with its time. */
export function timedWords(
  text: string,
  times: TokenTime[],
  lang: string,
): Word[] {
  const spelled: { text: string; samples: number[] }[] = [];
  let space = "";
  times.forEach(({ index, sample }, at) => {
    const token = space + text.slice(index, times[at + 1]?.index);
    space = token.trim() ? "" : token.slice(0, 1);
    if (!token.trim()) return;
    if (!spelled.length || /^\s/.test(token) || BEGINS_UNSPACED.test(token))
      spelled.push({ text: "", samples: [] });
    const word = spelled.at(-1)!;
    word.text += token;
    // Attention wanders on punctuation.
    if (LETTER.test(token)) word.samples.push(sample);
  });
  // A mark that stands alone, as French writes "?", belongs to the word before.
  for (let at = spelled.length - 1; at >= 0; at--)
    if (!spelled[at].samples.length && at)
      spelled[at - 1].text += spelled.splice(at, 1)[0].text;

  const samples = inOrder(spelled.flatMap((word) => word.samples));
  const words = spelled.map((word): Word => {
    const own = samples.splice(0, word.samples.length);
    const start = own[0] ?? samples[0] ?? 0;
    const end = Math.max(
      (own.at(-1) ?? start) + SHORTEST_WORD,
      start + SHORTEST_WORD + SLOW_SYLLABLE * syllablesIn(word.text),
    );
    return { text: word.text, lang, start, end: Math.round(end) };
  });
  // Before its first word Whisper looks at the start of the window, wherever that word is.
  const [first, second] = words;
  if (second && first.end < second.start && !endsSentence(first.text)) {
    first.start += second.start - first.end;
    first.end = second.start;
  }
  return words;
}
