import { baseLanguage } from "@/utils";

import type { Term } from "./terms";

/** Languages that freely write several nouns as one word. */
const COMPOUNDING = "de nl af sv da no nb nn is fi et hu".split(" ");
/** Elsewhere only a long ending counts, or "rent" would find "different". */
const SHORTEST_ENDING = { compounding: 4, other: 6 };
const SHORTEST_HEAD = 3;
const LONG_WORD = /(?<!\S)[a-zþð]{7,40}(?!\S)/g;

/** Starts a term that is the ending of a longer word. No other term holds it. */
export const INSIDE = "·";

/** The endings of a search key's long words, as terms, so that "budget" finds "Jahresbudget". */
export function endingsOf(key: string, lang: string | null): string {
  const shortest =
    SHORTEST_ENDING[
      COMPOUNDING.includes(baseLanguage(lang ?? "")) ? "compounding" : "other"
    ];
  let endings = "";
  for (const word of key.match(LONG_WORD) ?? [])
    for (let at = SHORTEST_HEAD; at + shortest <= word.length; at++)
      endings += ` ${INSIDE}${word.slice(at)}`;
  return endings;
}

export const withoutEndings = (terms: string) =>
  terms.split(` ${INSIDE}`, 1)[0];

export const mayBeInside = (word: string) =>
  word.length >= SHORTEST_ENDING.compounding && /^[a-zþð]+$/.test(word);

/** Where a word stands inside a longer one, or -1. */
export const placeInside = (longer: string, word: string) =>
  mayBeInside(word) ? longer.indexOf(word, SHORTEST_HEAD) : -1;

/** A search key as it is, and with its numbers written the other way: "12000" and "12 000", which is "12,000" too. */
export function numberSpellings(key: string): string[] {
  const joined = key.replace(/(?<!\S)\d{1,3}(?: \d{3})+(?!\S)/g, (number) =>
    number.replaceAll(" ", ""),
  );
  const grouped = key.replace(/(?<!\S)\d{4,15}(?!\S)/g, (number) =>
    number.replace(/\B(?=(?:\d{3})+$)/g, " "),
  );
  return [...new Set([key, joined, grouped])];
}

/** The runs of terms that count as a phrase. */
export const spellingsOf = (phrase: Term[]): Term[][] =>
  numberSpellings(phrase.map(({ text }) => text).join(" ")).map((key) =>
    key
      .split(" ")
      .map(
        (text) =>
          phrase.find((term) => term.text === text) ?? { text, kind: "word" },
      ),
  );
