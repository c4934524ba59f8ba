import type { Embeddings } from "@/services/ai/embeddings";
import type { Sentence, SummaryContext } from "@/services/ai/summarizer";

import { lexiconOf } from "../cues/cues";
import { has } from "../sentences";

import { markerBonus } from "./extent";
import { talkFeatures } from "./features";
import { logOdds, OUTCOMES, type Outcome } from "./scorer";

/** So many sentences are weighed by their meaning, which takes the most time. */
const WEIGHED_BY_MEANING = 120;
/** From this many letters on, each doubling of a record raises the bar, since more sentences pass it by chance. */
const BRIEF_LETTERS = 1500;
const TALK_BAR = 0.2;
const BAR_A_DOUBLING = 0.5;
const MEANINGS_SHARE = 0.6;

/** A sentence that may be a note. */
export interface Weighed {
  index: number;
  vector?: Float32Array;
  /** By how much it clears each kind's bar. */
  margins: Record<Outcome, number>;
}

/** Meaning alone takes too many plain statements for decisions, so phrasing has a say too. */
export function talkOdds(
  kind: Outcome,
  { lang }: Sentence,
  features: string[],
  vector?: Float32Array,
) {
  const byPhrasing = logOdds(`talkByPhrasing ${kind}`, features);
  if (!vector) return byPhrasing;
  const withMeaning = logOdds(`talk ${kind}`, features, vector);
  if (!lexiconOf(lang)) return withMeaning;
  return MEANINGS_SHARE * withMeaning + (1 - MEANINGS_SHARE) * byPhrasing;
}

const talkBar = ({ letters }: SummaryContext) =>
  TALK_BAR + BAR_A_DOUBLING * Math.max(0, Math.log2(letters / BRIEF_LETTERS));

/** "No, wait" is no note, unless it goes on to say what holds instead. */
export const onlyRetracts = (sentence: Sentence) =>
  has(sentence, "retraction") &&
  (sentence.words.length < 2 ||
    !has(
      sentence,
      "decided",
      "resolve",
      "proposal",
      "promise",
      "request",
      "task",
    ));

/** Weighs the likeliest sentences of everyday talk as decisions and as tasks. */
export async function weighTalk(
  embeddings: Embeddings,
  sentences: Sentence[],
  context: SummaryContext,
): Promise<Weighed[]> {
  function weigh(index: number, features: string[], vector?: Float32Array) {
    const sentence = sentences[index];
    const [decision, todo] = OUTCOMES.map(
      (kind) =>
        talkOdds(kind, sentence, features, vector) -
        talkBar(context) +
        markerBonus(sentence, context),
    );
    return { index, features, vector, margins: { decision, todo } };
  }
  const promise = ({ margins }: Weighed) =>
    Math.max(margins.decision, margins.todo);
  const shortlist = [...sentences.entries()]
    .filter(([, one]) => one.text && !onlyRetracts(one))
    .map(([index]) => weigh(index, talkFeatures(sentences, index)))
    .sort((a, b) => promise(b) - promise(a))
    .slice(0, WEIGHED_BY_MEANING);
  const vectors = await embeddings.embed(
    shortlist.map(({ index }) => sentences[index].text),
  );
  return shortlist.map(({ index, features }, at) =>
    weigh(index, features, vectors?.[at]),
  );
}
