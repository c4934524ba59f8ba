import { baseLanguage } from "@/utils";

import { HAN, HANGUL, KATAKANA } from "./characters";
import { fold, stopWords } from "./content-words";
import type { Passage } from "./numbers";

import { splitSentences } from ".";

const WORD = /[A-Za-zÀ-ž]+|:/g;
const CAPITALIZED = /^[A-ZÀ-Þ]./;
/** Before one of these, a sentence's first word is a subject, not an order such as "Send". */
const FOLLOWS_SUBJECT =
  /^(?::|s|will|to|should|must|needs|has|is|was|and|said|va|debe|tiene|doit|et|wird|soll|muss|hat|und|vai|deve|tem|ha|\w{3,}(?:r[aáà]|ed))$/;
/** German capitalizes every noun, but an article or an adjective marks most common ones. */
const BEFORE_GERMAN_NOUN =
  /^(?:das|ein|kein|mein|sein|ihr|[ai]m|zu[mr]|beim|vom|ins|[a-zäöüß]+e[mnrs]?)$/i;
const NAMES_WITHOUT_CAPITALS = new RegExp(
  `[${KATAKANA}]{2,}|[${HAN}]{1,2}(?=さん|様|氏|くん|ちゃん|部長|課長)|[${HAN}](?=先生|女士|小姐|老[师師]|[经經]理)|[${HANGUL}]{2,3}(?= ?(?:씨|님))`,
  "g",
);
/** A name may take an ending, as in "Annas". */
const COMPARED_LETTERS = 5;

/** The words that look like names, of people or of anything else. */
export function namesIn({ text, lang }: Passage): string[] {
  const stops = stopWords(lang);
  const capitalized = splitSentences(text).flatMap((sentence) =>
    [...(sentence.match(WORD) ?? [])].filter((word, at, words) => {
      if (!CAPITALIZED.test(word) || stops.has(fold(word))) return false;
      if (/^(?:zh|ja|ko)/.test(lang)) return true;
      if (at === 0 || words[at - 1] === ":")
        return FOLLOWS_SUBJECT.test(words[at + 1] ?? "");
      return (
        baseLanguage(lang) !== "de" || !BEFORE_GERMAN_NOUN.test(words[at - 1])
      );
    }),
  );
  return [...capitalized, ...(text.match(NAMES_WITHOUT_CAPITALS) ?? [])];
}

/** Whether `passage` names someone or something, a weekday included, that `source` does not. `people` are looked for even where no capital marks them. */
export function hasForeignName(
  passage: Passage,
  source: string,
  people: string[] = [],
): boolean {
  const known = fold(source);
  const named = people.filter(
    (name) => name.length > 1 && passage.text.includes(name),
  );
  return [...namesIn(passage), ...named].some((name) => {
    const start = fold(name).slice(0, COMPARED_LETTERS);
    return /^[a-z]+$/.test(start)
      ? !new RegExp(`(?:^|[^a-z])${start}`).test(known)
      : !known.includes(start);
  });
}
