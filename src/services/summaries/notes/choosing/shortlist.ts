import type { Sentence, SummaryContext } from "@/services/ai/summarizer";

import { has, isQuestion } from "../sentences";
import { dueDayOf } from "../todos/due-day";

import { markerBonus } from "./extent";
import { talkFeatures } from "./features";
import { onlyRetracts, talkOdds } from "./in-talk";
import type { MeetingOdds } from "./meeting-odds";
import { OUTCOMES, type Outcome } from "./scorer";

/** How many sentences are looked at again: by each kind's odds, and of those that sound like one wherever they stand. */
const SHORTLIST = { todo: 14, decision: 16, key_point: 26, outright: 8 };

/** The corpora's meetings are seldom so plain, so the scorers give too little to a task with its day, and to "Agreed". */
export const isOutright = (kind: Outcome, sentence: Sentence) =>
  !has(sentence, "stumble", "unfinished", "hedge", "chatter") &&
  (kind === "todo"
    ? has(sentence, "task", "due") || dueDayOf(sentence, sentence.day) !== null
    : has(sentence, "decided") &&
      sentence.words.length > 2 &&
      !has(sentence, "pointer", "void") &&
      !isQuestion(sentence));

/** The indices of a meeting's likeliest notes. */
export function shortlistOf(
  sentences: Sentence[],
  salience: number[],
  odds: MeetingOdds,
  context: SummaryContext,
) {
  const rated = [...sentences.entries()]
    .filter(
      ([, one]) =>
        one.words.length && !onlyRetracts(one) && !has(one, "question"),
    )
    .map(([index, sentence]) => {
      const features = talkFeatures(sentences, index);
      const bonus = markerBonus(sentence, context);
      const [decision, todo] = OUTCOMES.map(
        (kind) => talkOdds(kind, sentence, features) + bonus,
      );
      return {
        index,
        todo: odds.todo[index] + todo / 2,
        decision: odds.decision[index] + decision / 2,
        key_point: salience[index] + bonus,
        outright: Math.max(
          isOutright("decision", sentence) ? decision : -Infinity,
          isOutright("todo", sentence) ? todo : -Infinity,
        ),
      };
    });
  return [
    ...new Set(
      (Object.keys(SHORTLIST) as (keyof typeof SHORTLIST)[]).flatMap((way) =>
        rated
          .sort((a, b) => b[way] - a[way])
          .slice(0, SHORTLIST[way])
          .map(({ index }) => index),
      ),
    ),
  ];
}
