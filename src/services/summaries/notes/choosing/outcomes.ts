import type { Embeddings } from "@/services/ai/embeddings";
import type { Sentence, SummaryContext } from "@/services/ai/summarizer";

import { lexiconOf } from "../cues/cues";
import { has } from "../sentences";

import { isNearMarker } from "./extent";
import { answerTo, talkFeatures } from "./features";
import { isRemark, meetingBar, type MeetingOdds } from "./in-meeting";
import {
  byMeaning,
  DOERS,
  logOdds,
  OUTCOMES,
  type Doer,
  type Outcome,
} from "./scorer";
import { isTakenBack, mayTakeBack } from "./standing";

/** So many sentences are weighed by their meaning, which takes the most time. */
const WEIGHED_BY_MEANING = { talk: 120, meeting: 60 };
/** From this many letters on, each doubling of a record raises the bar, since more sentences pass it by chance. */
const BRIEF_LETTERS = 1500;
const TALK_BAR = 0.2;
const BAR_A_DOUBLING = 0.5;
const MEANINGS_SHARE = 0.6;
const MARKER_BONUS = 1.5;
const SURE_OF_DOER = 0.5;

export interface Choice {
  kind: Outcome;
  index: number;
  /** By how much it clears the bar. */
  score: number;
  /** Whose task it sounds like, where that is clear. */
  doer?: Doer;
}

/** Meaning alone takes too many plain statements for decisions, so phrasing has a say too. */
function talkOdds(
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

/** "The garden." only names a subject, and "Pizza it is" decides. */
const saysWhat = (kind: Outcome, sentence: Sentence) =>
  kind === "todo" ||
  sentence.words.length > 1 ||
  sentence.text.split(" ").length > 2 ||
  has(sentence, "decided", "resolve", "proposal");

const talkBar = ({ letters }: SummaryContext) =>
  TALK_BAR + BAR_A_DOUBLING * Math.max(0, Math.log2(letters / BRIEF_LETTERS));

/** Whether the reply undoes it, as "Don't bother" and "It's sold out" do. */
async function isObjectedTo(
  embeddings: Embeddings,
  sentences: Sentence[],
  index: number,
) {
  const answer = sentences[index + 1];
  if (!answer?.text || answer !== answerTo(sentences, index)) return false;
  const [vector] = (await embeddings.embed([answer.text])) ?? [];
  return (
    Boolean(vector) &&
    logOdds("objection", talkFeatures(sentences, index + 1), vector) > 0
  );
}

/** A proposal that nobody agreed to, and that the next speaker answers with a decision of their own. */
function isCountered(
  { kind, index }: Choice,
  all: Choice[],
  sentences: Sentence[],
) {
  const answer = answerTo(sentences, index);
  if (
    kind !== "decision" ||
    !answer ||
    has(sentences[index], "decided") ||
    has(answer, "consent", "nod")
  )
    return false;
  return all.some(
    (other) =>
      other.kind === kind &&
      sentences[other.index].speakerId === answer.speakerId &&
      other.index > index &&
      other.index <= index + 2,
  );
}

/** The sentences that decide or assign something, and that nothing later takes back. Best first. */
export async function chooseOutcomes(
  embeddings: Embeddings,
  sentences: Sentence[],
  context: SummaryContext,
  meeting: MeetingOdds | null,
): Promise<Choice[]> {
  /** By how much a sentence clears the bar, given the odds that it would have in everyday talk. */
  const margin = (kind: Outcome, index: number, odds: number) =>
    odds -
    (meeting
      ? meetingBar(kind, sentences[index], meeting[kind][index], context)
      : talkBar(context)) +
    (isNearMarker(sentences[index], context) ? MARKER_BONUS : 0);

  const shortlist = [...sentences.entries()]
    .filter(
      ([, one]) =>
        one.text &&
        !(
          has(one, "retraction") &&
          (one.words.length < 2 ||
            !has(
              one,
              "decided",
              "resolve",
              "proposal",
              "promise",
              "request",
              "task",
            ))
        ),
    )
    .map(([index]) => {
      const features = talkFeatures(sentences, index);
      const margins = OUTCOMES.map((kind) =>
        margin(kind, index, talkOdds(kind, sentences[index], features)),
      );
      return { index, features, promise: Math.max(...margins) };
    })
    .sort((a, b) => b.promise - a.promise)
    .slice(0, WEIGHED_BY_MEANING[meeting ? "meeting" : "talk"]);
  const vectors = await embeddings.embed(
    shortlist.map(({ index }) => sentences[index].text),
  );

  const takingBack = sentences.filter(mayTakeBack);
  const chosen = shortlist
    .map(({ index, features }, at) => {
      const sentence = sentences[index];
      const vector = vectors?.[at];
      // The end of a meeting is full of talk about the meeting.
      const chatter =
        meeting && vector ? Math.max(0, byMeaning("chatter", vector)) : 0;
      const [best] = OUTCOMES.map((kind) => {
        const odds = talkOdds(kind, sentence, features, vector) - chatter;
        return { kind, odds, score: margin(kind, index, odds) };
      }).sort((a, b) => b.score - a.score);
      const doer = DOERS.find(
        (one) =>
          vector && logOdds(`task ${one}`, features, vector) > SURE_OF_DOER,
      );
      return { ...best, index, sentence, doer };
    })
    .filter(
      ({ kind, score, index, sentence }) =>
        score > 0 &&
        saysWhat(kind, sentence) &&
        !isTakenBack(sentences, index, takingBack),
    );
  const standing: Choice[] = [];
  for (const one of chosen)
    if (
      !(meeting
        ? isRemark(one, chosen, context)
        : isCountered(one, chosen, sentences) ||
          (await isObjectedTo(embeddings, sentences, one.index)))
    )
      standing.push(one);
  return standing.sort((a, b) => b.score - a.score);
}
