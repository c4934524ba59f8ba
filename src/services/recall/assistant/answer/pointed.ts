import { contentWords, shareAmong, type Passage } from "@/services/ai/writer";
import { HAN, oneOf } from "@/services/text/characters";
import { hasForeignName } from "@/services/text/names";
import { hasForeignNumber } from "@/services/text/numbers";

import type { Brief } from "./prompt";

const CHARACTERS = oneOf(HAN, "g");
/** Single characters are found by chance more often than words. */
const LEAST_SHARE = { words: 0.5, characters: 0.7 };

/**
 * The passage that an answer was meant to tell, though it failed the checks: one of its sentences has most of what the
 * answer adds to the question, and every name and number. Null when the answer was made up.
 */
export function pointedPassage(
  text: string,
  passages: Passage[][],
  { question, lang, people }: Brief,
): number | null {
  const by = text.match(CHARACTERS) ? "characters" : "words";
  const termsOf = (said: string): string[] =>
    by === "words" ? contentWords(said, lang) : (said.match(CHARACTERS) ?? []);
  const asked = termsOf(question);
  const own = termsOf(text).filter((term) => !asked.includes(term));
  const claim = { text, lang };
  const shares = passages.map((lines) =>
    hasForeignNumber(claim, lines) ||
    hasForeignName(
      claim,
      [question, ...lines.map((line) => line.text)].join(" "),
      people,
    )
      ? 0
      : Math.max(
          0,
          ...lines.map((line) => shareAmong(own, new Set(termsOf(line.text)))),
        ),
  );
  const most = Math.max(0, ...shares);
  return most >= LEAST_SHARE[by] ? shares.lastIndexOf(most) : null;
}
