import { textOf } from "../sentences/sentences";
import type { Word } from "../sentences/words";

const LETTERS = /[\p{L}\p{N}]+/gu;
const spelling = ({ text }: Word) =>
  text.toLowerCase().match(LETTERS)?.join("") ?? "";
const digitsIn = (words: Word[]) => textOf(words).match(/\d/g)?.length ?? 0;

/** Whether most of `found` only says again what is in `words`. */
export function echoes(found: Word[], words: Word[]) {
  const known = new Set(words.map(spelling));
  return 2 * found.filter((w) => known.has(spelling(w))).length > found.length;
}

function longestRepeat(words: Word[]) {
  let longest = { first: 0, rounds: 1 };
  let first = 0;
  words.forEach((word, at) => {
    if (spelling(word) !== spelling(words[first])) first = at;
    if (at - first >= longest.rounds)
      longest = { first, rounds: at - first + 1 };
  });
  return longest;
}

/**
 * Whisper counts a repeat better in parts, but without the words before it may not know a digit for one. The parts
 * then only say how often it came, and each word takes its time from them.
 */
export function countedInParts(whole: Word[], parts: Word[]): Word[] {
  if (2 * digitsIn(parts) >= digitsIn(whole) && textOf(parts)) return parts;
  const { first, rounds } = longestRepeat(whole);
  const counted = rounds + parts.length - whole.length;
  if (2 * counted < rounds || parts.some(({ text }) => !text)) return whole;
  return [
    ...whole.slice(0, first),
    ...Array<Word>(counted - 1).fill(whole[first]),
    ...whole.slice(first + rounds - 1),
  ].map(({ text }, at) => ({ ...parts[at], text }));
}
