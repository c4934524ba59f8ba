import type { Sentence } from "@/services/ai/summarizer";
import { hasNumber, namesIn, lengthInLetters } from "@/services/ai/writer";

import { centralityOf } from "../choosing/features";
import { has, isQuestion } from "../sentences";

/** From this salience up, a sentence is worth a key point, and from the second, a place in an overview. */
export const KEY_POINT = 3;
export const WORTH_TELLING = 2.2;
export const WORTH_TELLING_IN_SHORT = 1.9;

/** In a meeting, the scorer's margin decides on key points, and a sentence that it did not weigh stays below them. */
const IN_MEETING = { margin: 0.3, unweighed: 0.65 };

const when = (holds: unknown, points: number) => (holds ? points : 0);

function salienceOf(
  sentence: Sentence,
  centrality: number,
  isAnswer: boolean,
): number {
  const { words, text } = sentence;
  const letters = lengthInLetters(text);
  if (words.length < 2 || (letters < 20 && !hasNumber(sentence))) return 0;
  return (
    1.7 +
    1.2 * centrality +
    0.15 * Math.min(new Set(words).size, 8) +
    when(has(sentence, "stress"), 0.6) +
    when(hasNumber(sentence), 0.5) +
    when(isAnswer, 0.3) +
    when(namesIn(sentence).length, 0.3) -
    when(!/[.!。！]$/.test(text), 0.3) -
    when(isQuestion(sentence), 2) -
    when(has(sentence, "pointer") && !isAnswer, 0.5) -
    when(has(sentence, "hedge"), 0.6) -
    when(has(sentence, "chatter"), 1.5) -
    when(has(sentence, "unfinished"), 1.2) -
    when(has(sentence, "stumble"), 0.7) -
    Math.max(0, letters - 130) / 100
  );
}

/** How much each sentence tells: it is about the record's subject, and has facts, in a clean statement. */
export function salienceOfAll(sentences: Sentence[]): number[] {
  const centrality = centralityOf(sentences);
  return sentences.map((sentence, at) => {
    const before = sentences[at - 1];
    const isAnswer =
      before && before.speakerId !== sentence.speakerId && isQuestion(before);
    return salienceOf(sentence, centrality[at], isAnswer);
  });
}

/** The same for a meeting, given by how much some of its sentences clear the bar of a key point. */
export const salienceInMeeting = (
  salience: number[],
  margins: Map<number, number>,
) =>
  salience.map((own, index) =>
    own && margins.has(index)
      ? KEY_POINT + IN_MEETING.margin * margins.get(index)!
      : own * IN_MEETING.unweighed,
  );
