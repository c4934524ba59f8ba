import { contentWords, shareAmong, type Passage } from "@/services/ai/writer";
import { cuesIn } from "@/services/summaries/notes";

import { CHANGE_OF_PLAN } from "../question/phrasing";

import type { Brief } from "./prompt";

/** "No, wait" comes this few sentences after what it takes back. */
const RETRACTION_SPAN = 3;

const wordsOf = ({ text, lang }: Passage) => contentWords(text, lang);

/**
 * Where a later line overrides the one that an answer rests on, and the answer says nothing of it: the index of that
 * line's passage, or null. A small model often stops at the first line that answers. `passages` are the quotes'
 * sentences, in the order of time.
 */
export function overridingPassage(
  text: string,
  passages: Passage[][],
  { question, lang, quotes }: Brief,
): number | null {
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
  const source = sentences.findLast(({ holds }) => most && holds === most);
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
    // A change without a word for it still names what no longer holds: "Bea will be away. Luis will water them."
    const mayChange =
      quotes[at].isLater ||
      lines.some((line) => CHANGE_OF_PLAN.test(line.text)) ||
      (lines.length > 1 && shareAmong(own, words) >= 0.5);
    return (
      at > source.passage &&
      mayChange &&
      shareAmong(asked, words) >= 0.5 &&
      isUntold(lines)
    );
  });
  if (change >= 0) return change;
  return retraction >= 0 && isUntold(after.slice(retraction))
    ? source.passage
    : null;
}
