import { isForeign } from "@/utils";

import type { Question } from "../question/question";

import type { Line } from "./candidates";
import { scoreOf, type RankedLine } from "./ranking";

const MOST_QUOTES = 5;
/** How much a line must bear on the question: to be quoted beside a better one, to be shown at all, and to be called an answer. */
const BEARING = { beside: 0.25, alone: 0.42, sure: 0.56 };
const MOST_SCORE_BEHIND = 6;
/** By this much, another speaker's line shows that the question has the wrong person. */
const WRONG_PERSON_MARGIN = 1.5;

export interface Evidence {
  lines: Line[];
  /** False when the lines only come close. */
  isSure: boolean;
}

function bearingOf({ line, signs }: RankedLine, question: Question): number {
  if (!question.keywords.length) {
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

function hasWrongPerson(lines: RankedLine[], { speakers }: Question) {
  const bestOf = (some: RankedLine[]) =>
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

/** The lines to quote, best first. None when nothing bears on the question. */
export function chooseEvidence(
  ranked: RankedLine[],
  question: Question,
): Evidence {
  const bearing = ranked
    .map((entry) => ({ ...entry, bears: bearingOf(entry, question) }))
    .filter(({ bears }) => bears >= BEARING.beside);
  const chosen = bearing
    .filter(({ score }) => score >= bearing[0].score - MOST_SCORE_BEHIND)
    .slice(0, MOST_QUOTES);
  const most = (lines: typeof bearing) =>
    Math.max(0, ...lines.map(({ bears }) => bears));
  if (most(chosen) < BEARING.alone) return { lines: [], isSure: false };

  return {
    lines: chosen.map(({ line }) => line),
    isSure: most(chosen) >= BEARING.sure && !hasWrongPerson(bearing, question),
  };
}
