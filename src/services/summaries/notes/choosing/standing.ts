import type { DraftLine, Sentence } from "@/services/ai/summarizer";
import {
  contentWords,
  fold,
  isNegated,
  namesIn,
  shareAmong,
  type Passage,
} from "@/services/ai/writer";
import { weekdaysIn } from "@/services/text/weekdays";

import { has, linesApart } from "../sentences";

/** A meeting says the same thing in many ways, and a list says different things in the same way. */
const SAME_IN_MEETING = 0.6;
const SAME_SUBJECT = 0.4;

const namesOf = (passage: Passage) => namesIn(passage).map(fold);
const termsOf = (passage: Passage) => [
  ...new Set([
    ...contentWords(passage.text, passage.lang),
    ...namesOf(passage).filter(({ length }) => length < 3),
  ]),
];

/** The share of the shorter list that the other has too. */
export const overlap = (a: string[], b: string[]) =>
  Math.max(shareAmong(a, new Set(b)), shareAmong(b, new Set(a)));

/** Each names someone or somewhere that the other does not. */
export function namesDiffer(a: Passage, b: Passage): boolean {
  const lacks = (one: Passage, other: Passage) =>
    namesOf(one).some(
      (name) =>
        !fold(other.text).includes(name) &&
        !weekdaysIn({ ...one, text: name }).length,
    );
  return lacks(a, b) && lacks(b, a);
}

export const passageOf = ({ text, sources: [first] }: DraftLine): Passage => ({
  text: text || first.text,
  lang: first.lang,
});

/** Two lines are one only when one adds nothing to the other. "Pay the water bill" is not "Pay the gas bill". */
export function saysTheSame(
  a: Passage,
  b: Passage,
  isMeeting = false,
): boolean {
  if (isNegated(a.text) !== isNegated(b.text)) return false;
  const first = termsOf(a);
  const second = termsOf(b);
  if (Math.min(first.length, second.length) < 2)
    return first.join() === second.join() && a.text === b.text;
  const shared = overlap(first, second);
  return isMeeting
    ? shared >= SAME_IN_MEETING && !namesDiffer(a, b)
    : shared === 1;
}

const SAYS_NO = /\b(?:no|nein|nee|non|não)\b|(?:^|, )(?:that|it)\b/i;

const retracts = (next: Sentence, sentence: Sentence) =>
  has(next, "retraction") &&
  !has(next, "request", "promise", "task") &&
  (next.words.length <= 1 ||
    has(next, "refusal") ||
    SAYS_NO.test(next.text) ||
    (/,/.test(next.text) && overlap(next.words, sentence.words) > 0));

/** Whether something said later takes back the decision or task in `sentences[index]`. */
export function isTakenBack(
  sentences: Sentence[],
  index: number,
  takingBack: Sentence[],
): boolean {
  const sentence = sentences[index];
  // "Then the bus. No, wait." A proposal may first be agreed to, and then taken back by whoever agreed.
  const following = sentences.slice(index + 1, index + 3);
  const isAgreed =
    following.length > 1 &&
    following[0].speakerId !== sentence.speakerId &&
    has(following[0], "consent", "nod");
  const isRetracted = following.some(
    (one) =>
      (one === following[0]
        ? one.speakerId === sentence.speakerId || has(one, "consent", "nod")
        : isAgreed) &&
      linesApart(one, sentence) <= 2 &&
      retracts(one, sentence),
  );
  return (
    isRetracted ||
    takingBack.some(
      (later) =>
        later.at > sentence.at &&
        later.words.filter((word) => sentence.words.includes(word)).length >=
          (has(later, "retraction") ? 1 : 2) &&
        overlap(later.words, sentence.words) >= SAME_SUBJECT &&
        !namesDiffer(later, sentence),
    )
  );
}

/** A later sentence that may undo an earlier one: "instead", "never mind", "no need to". */
export const mayTakeBack = (sentence: Sentence) =>
  has(sentence, "reversal", "retraction") ||
  (has(sentence, "void") && isNegated(sentence.text));
