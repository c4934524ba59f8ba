import type { Relevance } from "@/services/ai/relevance";

import { CHANGE_OF_PLAN } from "../question/phrasing";

import type { Candidate } from "./candidates";
import { linkOf, type LaterLine } from "./later";
import { holds, wordsOf, type Passage } from "./passages";

const MOST_READ = 5;
/** The log odds that a later passage overrides an answer: fitted on the tuning diaries, and rounded. */
const ODDS = {
  start: 2,
  sharedWords: 0.6,
  change: 1,
  fitsQuestion: 0.5,
  fitsAnswer: 0.5,
  sure: -1.8,
  possible: -5.2,
};

/**
 * Judges the likeliest later lines again with the relevance model, and puts them in its order. A name in common ties
 * two passages on any matter, but a change of plan also fits the question and the line that answered it.
 */
export async function readLater(
  relevance: Relevance,
  question: string,
  { lines }: Passage,
  found: LaterLine[],
  passageAround: (line: Candidate) => Promise<Passage>,
): Promise<LaterLine[]> {
  const read: (LaterLine & Passage)[] = [];
  for (const later of found)
    if (read.length < MOST_READ && !holds(read, later.line.seq))
      read.push({ ...later, ...(await passageAround(later.line)) });
  if (!read.length) return [];

  const said = lines.map(({ text }) => text);
  const fits = await relevance.of(question, said);
  const texts = read.map(wordsOf);
  const toQuestion = await relevance.of(question, texts);
  const toAnswer = await relevance.of(
    said[fits.indexOf(Math.max(...fits))],
    texts,
  );
  return read
    .map(({ line, shared }, at) => {
      const odds =
        ODDS.start +
        shared * ODDS.sharedWords +
        (CHANGE_OF_PLAN.test(texts[at]) ? ODDS.change : 0) +
        toQuestion[at] * ODDS.fitsQuestion +
        toAnswer[at] * ODDS.fitsAnswer;
      return { line, shared, odds, link: linkOf(odds, ODDS) };
    })
    .sort((a, b) => b.odds - a.odds);
}
