import { contentWords, shareAmong, type Passage } from "@/services/ai/writer";
import { cuesIn } from "@/services/summaries/notes";

import { ASKS_WHEN, CHANGE_OF_PLAN } from "../question/phrasing";

import { calendarWordsOf } from "./calendar-words";
import type { Brief } from "./prompt";

/** "No, wait" comes this few sentences after what it takes back. */
const RETRACTION_SPAN = 3;

const wordsOf = ({ text, lang }: Passage) => contentWords(text, lang);

/** An answer's words that are not the question's, and the sentence that has most of them. */
function originOf(
  text: string,
  passages: Passage[][],
  { question, lang }: Brief,
) {
  const asked = contentWords(question, lang);
  const own = contentWords(text, lang).filter((word) => !asked.includes(word));
  const sentences = passages.flatMap((lines, passage) =>
    lines.map((line, at) => {
      const words = new Set(wordsOf(line));
      const share = shareAmong(own, words);
      // The question's words only tell apart lines that have as much of the answer.
      return {
        passage,
        at,
        holds: share && share + shareAmong(asked, words) / 10,
      };
    }),
  );
  const most = Math.max(0, ...sentences.map(({ holds }) => holds));
  // A change of plan names the old plan too, so of equals the first is the source.
  const source = sentences.find(({ holds }) => most && holds === most);
  return { asked, own, source };
}

/** The index of the passage that an answer rests on. It is -1 where words cannot tell. */
export const sourcePassage = (
  text: string,
  passages: Passage[][],
  brief: Brief,
) => originOf(text, passages, brief).source?.passage ?? -1;

/**
 * Where a later line overrides the one that an answer rests on, and the answer says nothing of it: the index of that
 * line's passage, or null. `passages` are the quotes' sentences, in the order of time.
 */
export function overridingPassage(
  text: string,
  passages: Passage[][],
  brief: Brief,
): number | null {
  const { question, lang, quotes } = brief;
  const { asked, own, source } = originOf(text, passages, brief);
  if (!source) return null;

  const earlier = passages[source.passage].slice(0, source.at + 1);
  const after = passages[source.passage].slice(source.at + 1);
  const retraction = after
    .slice(0, RETRACTION_SPAN)
    .findIndex((line) => cuesIn(line.text, line.lang)("retraction"));
  const old = new Set(earlier.flatMap(wordsOf));
  const isUntold = (lines: Passage[]) =>
    !lines
      .flatMap(wordsOf)
      .some((word) => !old.has(word) && own.includes(word));
  const change = passages.findLastIndex((lines, at) => {
    const words = new Set(lines.flatMap(wordsOf));
    const isOnTheMatter = quotes[at].isLater || shareAmong(asked, words) >= 0.5;
    // A change without a word for it still names what no longer holds, as "Bea will be away. Luis will water them." does, or another day.
    const mayChange =
      lines.some((line) => CHANGE_OF_PLAN.test(line.text)) ||
      (lines.length > 1 && shareAmong(own, words) >= 0.5) ||
      (ASKS_WHEN.test(question) &&
        lines.some((line) => calendarWordsOf(line, lang)));
    return at > source.passage && isOnTheMatter && mayChange && isUntold(lines);
  });
  if (change >= 0) return change;
  return retraction >= 0 && isUntold(after.slice(retraction))
    ? source.passage
    : null;
}
