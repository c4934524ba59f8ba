import { splitSentences } from "@/services/text";
import { lengthInLetters } from "@/services/text/content-words";

const CUTS = [
  splitSentences,
  (text: string) => text.match(/[^]+?(?:[,;:] |[，；、]|$)/g) ?? [],
  (text: string) => text.match(/\s*\S{1,40}\s*/g) ?? [],
];

/** Cuts a text into passages of at most `limit` weight: between sentences, or else clauses, or else words. */
export function passagesOf(text: string, limit: number, depth = 0): string[] {
  if (lengthInLetters(text) <= limit || depth === CUTS.length) return [text];
  const passages: string[] = [];
  for (const part of CUTS[depth](text))
    for (const piece of passagesOf(part, limit, depth + 1)) {
      if (passages.length && lengthInLetters(passages.at(-1) + piece) <= limit)
        passages[passages.length - 1] += piece;
      else passages.push(piece);
    }
  return passages;
}
