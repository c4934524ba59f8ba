import { contentWords, shareAmong, type Passage } from "@/services/ai/writer";
import { cuesIn } from "@/services/summaries/notes";

import { CHANGE_OF_PLAN } from "../question/phrasing";

import type { Brief } from "./prompt";

/** "No, wait" comes this few sentences after what it takes back. */
const RETRACTION_SPAN = 3;

const wordsOf = ({ text, lang }: Passage) => contentWords(text, lang);

/**
 * Whether an answer rests on a line that a later one overrides, and says nothing of the later one. A small model often
 * stops at the first line that answers. `passages` are the quotes' sentences, in the order of time.
 */
export function isTakenBack(
  text: string,
  passages: Passage[][],
  { question, lang, quotes }: Brief,
): boolean {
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
  if (!source) return false;

  const earlier = passages[source.passage].slice(0, source.at + 1);
  const after = passages[source.passage].slice(source.at + 1);
  const retraction = after
    .slice(0, RETRACTION_SPAN)
    .findIndex((line) => cuesIn(line.text, line.lang)("retraction"));
  const changes = passages.filter(
    (lines, at) =>
      at > source.passage &&
      (quotes[at].isLater ||
        lines.some((line) => CHANGE_OF_PLAN.test(line.text))) &&
      shareAmong(asked, new Set(lines.flatMap(wordsOf))) >= 0.5,
  );
  const old = new Set(earlier.flatMap(wordsOf));
  return [
    ...changes,
    ...(retraction < 0 ? [] : [after.slice(retraction)]),
  ].some(
    (lines) =>
      !lines
        .flatMap(wordsOf)
        .some((word) => !old.has(word) && own.includes(word)),
  );
}
