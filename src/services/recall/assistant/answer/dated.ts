import { parseISO } from "date-fns";

import type { Passage } from "@/services/ai/writer";
import { splitSentences } from "@/services/text";
import { baseLanguage } from "@/utils";

import { readDays, type DaySpan } from "../dates/dates";
import { RELATIVE_TIME } from "../question/phrasing";

const COUNTED_FROM_THEN = /\b(?:last \w+|next \w+|ago)\b/i;

/** These give no exact time, or count from some day of a story. */
const INEXACT =
  /\b(?:(?:few|several|couple|some|about)(?: \S+){1,2} ago|the (?:next|last) (?:day|morning|night|week|month|year))\b/i;

function spanInWords({ from, to }: DaySpan, lang: string) {
  const inWords = (day: string, parts: Intl.DateTimeFormatOptions) =>
    parseISO(day).toLocaleDateString(lang, { year: "numeric", ...parts });
  const days = (Date.parse(to) - Date.parse(from)) / 86_400_000;
  if (days > 31) return `in ${inWords(from, {})}`;
  if (days > 7) return `in ${inWords(from, { month: "long" })}`;
  // Given a week's first and last day, the model answers with the first.
  return `${days ? "in the week of" : "on"} ${inWords(from, { month: "long", day: "numeric" })}`;
}

/** The times that a line counts from the day on which it was said, each with its date. A small model cannot count days. */
export const datesIn = (
  { text, lang }: Passage,
  saidOn: string,
  inLang: string,
) =>
  splitSentences(text).flatMap((sentence) => {
    const isRelative = (words: string) =>
      RELATIVE_TIME.test(words) || COUNTED_FROM_THEN.test(words);
    const found =
      isRelative(sentence) &&
      !INEXACT.test(sentence) &&
      readDays(sentence, baseLanguage(lang), saidOn, {
        isAhead: /\bnext\b/i.test(sentence),
      });
    return found && isRelative(found.words)
      ? { words: found.words, date: spanInWords(found.days, inLang) }
      : [];
  });
