import type {
  DraftNote,
  Sentence,
  SummaryContext,
} from "@/services/ai/summarizer";
import { hasNumber } from "@/services/ai/writer";

import { passageAround, withExplanation } from "../choosing/explanation";
import { isMarkedAt, isShortTalk, roomFor } from "../choosing/extent";
import { has } from "../sentences";

import { bestFirst, ownWords } from "./outline";
import { KEY_POINT, WORTH_TELLING_IN_SHORT } from "./salience";

const MARKED_SCORE = 10;
/** Four for the overview, and the rest for key points. */
const LEAST_NEWS = 5;
/** For a conversation, whose sentences the writer makes clear one by one. */
const WORTH_REWORDING = 1.4;

const pointAt = (
  sentences: Sentence[],
  index: number,
  score: number,
): DraftNote => ({
  ...ownWords(sentences, index),
  kind: "key_point",
  score,
  passage: passageAround(sentences, index),
});

/** What was said at each marker, and the most telling sentences that are clear in the speakers' own words. */
export function keyPoints(
  sentences: Sentence[],
  salience: number[],
  context: SummaryContext,
): DraftNote[] {
  const telling = bestFirst(salience, 1);
  const marked = context.markersMs.flatMap(
    (markerMs) =>
      telling.find((index) => isMarkedAt(sentences[index], markerMs)) ?? [],
  );
  // One that is not clear alone waits for the writer, and takes no room from those that are.
  const room = roomFor(context).key_point - context.markersMs.length;
  const best = bestFirst(salience, KEY_POINT);
  const clear = best.filter((index) => ownWords(sentences, index).text);
  const waiting = isShortTalk(context) ? [] : best.slice(0, room);
  return [
    ...marked.map((index) => {
      const point = pointAt(sentences, index, MARKED_SCORE);
      const text = point.text || sentences[index].text;
      return { ...point, text, isMarked: true };
    }),
    ...[...new Set([...clear.slice(0, room), ...waiting])].map((index) =>
      pointAt(sentences, index, salience[index]),
    ),
  ];
}

/** "A pity, but fine." */
const isAside = (sentence: Sentence, { voices }: SummaryContext) =>
  voices > 1 &&
  sentence.words.length <= 2 &&
  !hasNumber(sentence) &&
  !has(sentence, "pointer");

/** A short talk's most telling sentences, in its order. One person's come with those that explain them, to be retold together. */
export function newsOfTalk(
  sentences: Sentence[],
  salience: number[],
  context: SummaryContext,
): DraftNote[] {
  const best = bestFirst(
    salience,
    context.voices > 1 ? WORTH_REWORDING : WORTH_TELLING_IN_SHORT,
  )
    .filter(
      (index) =>
        !has(sentences[index], "chatter") &&
        !isAside(sentences[index], context),
    )
    .slice(0, LEAST_NEWS + roomFor(context).key_point)
    .flatMap((index) =>
      context.voices > 1
        ? sentences[index]
        : (withExplanation(sentences, index) ?? sentences[index]),
    );
  return sentences.flatMap((sentence, index) =>
    best.includes(sentence) && salience[index]
      ? pointAt(sentences, index, salience[index])
      : [],
  );
}
