import { UNCLEAR_TEXT } from "@/constants";
import { isForeign } from "@/utils";

import type { Question } from "../question/question";

import { scoreOf, type RankedCandidate } from "./ranking";

const MOST_HITS = 24;
/** How much a line must bear on the question: to be quoted beside a better one, to be shown at all, and to be called an answer. */
const BEARING = { beside: 0.25, alone: 0.36, sure: 0.56 };
const HITS_JUDGED = 5;
const MOST_SCORE_BEHIND = 7;
/** By this much, another speaker's line shows that the question has the wrong person. */
const WRONG_PERSON_MARGIN = 1.5;

function bearingOf(
  { line, signs }: RankedCandidate,
  question: Question,
): number {
  if (!question.topic.length && !signs.words) {
    const isWho = question.speakers.length
      ? Math.max(signs.speaker === 1 ? 1 : 0, signs.mention)
      : 1;
    return question.days
      ? isWho * signs.day
      : question.speakers.length
        ? isWho
        : 0;
  }
  const cosine = Math.max(signs.meaning, signs.meaningOfPrompt);
  // A line that has no vector rests on its words alone, and one in another language on its meaning.
  const words = signs.wordsNearby * (signs.meaning ? 0.5 : 1.2);
  const lift = isForeign(line.lang, question.lang) ? cosine * 0.2 : 0;
  return cosine + Math.max(words, lift) + signs.day * 0.15;
}

export function hasWrongPerson(
  lines: RankedCandidate[],
  { speakers }: Question,
) {
  const bestOf = (some: RankedCandidate[]) =>
    Math.max(
      ...some.map(({ signs }) => scoreOf({ ...signs, speaker: 0, mention: 0 })),
    );
  const theirs = lines.filter(
    ({ signs }) => signs.speaker === 1 || signs.mention,
  );
  return (
    speakers.length > 0 && bestOf(lines) - bestOf(theirs) > WRONG_PERSON_MARGIN
  );
}

/** The lines worth quoting, best first. None when nothing bears on the question, and `isSure` when one bears on it well. */
export function chooseHits(ranked: RankedCandidate[], question: Question) {
  const bearing = ranked
    .filter(({ line }) => line.text !== UNCLEAR_TEXT)
    .map((entry) => ({ ...entry, bears: bearingOf(entry, question) }))
    .filter(({ bears }) => bears >= BEARING.beside);
  const hits: RankedCandidate[] = bearing
    .filter(({ score }) => score >= bearing[0].score - MOST_SCORE_BEHIND)
    .slice(0, MOST_HITS);
  const most = Math.max(
    0,
    ...bearing
      .slice(0, Math.min(hits.length, HITS_JUDGED))
      .map(({ bears }) => bears),
  );
  return {
    hits: most < BEARING.alone ? [] : hits,
    isSure: most >= BEARING.sure && !hasWrongPerson(bearing, question),
  };
}
