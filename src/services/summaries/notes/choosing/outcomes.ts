import type { Embeddings } from "@/services/ai/embeddings";
import type { Sentence, SummaryContext } from "@/services/ai/summarizer";
import { eachPaced } from "@/utils";

import { lexiconOf } from "../cues/cues";
import { has } from "../sentences";

import { isNearMarker, isMeeting } from "./extent";
import {
  MARKS,
  meetingFeatures,
  phrasingOf,
  withNeighbours,
  wordingOf,
} from "./features";
import { logOdds, OUTCOMES, type Outcome } from "./scorer";
import { isTakenBack, mayTakeBack } from "./standing";

/** So many sentences are weighed by their meaning, which takes the most time. */
const WEIGHED_BY_MEANING = { talk: 120, meeting: 16 };
/** The log-odds from which a meeting's sentence is chosen. Few right lines are better than ten. */
const MEETING_BAR: Record<Outcome, number> = { todo: -2, decision: -1.25 };
/** In a meeting much sounds like a task. Only what sounds this surely like one counts wherever it is said. */
const UNMISTAKABLE = 3;
const UNMARKED_BAR = 1;
const SAID_OUTRIGHT = 0.5;
/** From this many letters on, each doubling of a record raises the bar, since more sentences pass it by chance. */
const BRIEF_LETTERS = 1500;
const TALK_BAR = 0.2;
const BAR_A_DOUBLING = 0.3;
const MARKER_BONUS = 1.5;

export interface Choice {
  kind: Outcome;
  index: number;
  /** By how much it clears the bar. */
  score: number;
}

/** Meaning alone takes too many plain statements for decisions, so phrasing has an equal say where it is known. */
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
  return (
    (byPhrasing + withMeaning) / 2 -
    (features.includes("unmarked") ? UNMARKED_BAR : 0)
  );
}

/** A remark beside a task or a decision shares its score, but is neither. */
const saysEnough = (kind: Outcome, sentence: Sentence) =>
  sentence.words.length >= (has(sentence, "promise", "resolve") ? 2 : 3) &&
  !has(sentence, "chatter") &&
  !(kind === "decision" && has(sentence, "hedge")) &&
  has(sentence, ...MARKS, "requirement", "choice", "errand", "addressee");

/** The sentences that decide or assign something, and that nothing later takes back. Best first. */
export async function chooseOutcomes(
  embeddings: Embeddings,
  sentences: Sentence[],
  context: SummaryContext,
): Promise<Choice[]> {
  const inMeeting = isMeeting(context);
  const candidates = [...sentences.keys()]
    .filter(
      (index) =>
        sentences[index].text &&
        !(
          has(sentences[index], "retraction") &&
          sentences[index].words.length < 2
        ),
    )
    .map((index) => {
      const features = phrasingOf(sentences, index);
      const odds = OUTCOMES.map((kind) =>
        logOdds(`talkByPhrasing ${kind}`, features),
      );
      const bonus = isNearMarker(sentences[index], context) ? MARKER_BONUS : 0;
      return { index, features, bonus, promise: Math.max(...odds) + 2 * bonus };
    });
  const shortlist = [...candidates]
    .sort((a, b) => b.promise - a.promise)
    .slice(0, WEIGHED_BY_MEANING[inMeeting ? "meeting" : "talk"]);
  const vectors = await embeddings.embed(
    shortlist.map(({ index }) => sentences[index].text),
  );
  const barFor = (sentence: Sentence) =>
    inMeeting
      ? has(sentence, "decided", "task")
        ? SAID_OUTRIGHT
        : UNMISTAKABLE
      : TALK_BAR +
        BAR_A_DOUBLING *
          Math.max(0, Math.log2(context.letters / BRIEF_LETTERS));
  const choices: Choice[] = shortlist.flatMap(
    ({ index, features, bonus }, at) =>
      OUTCOMES.map((kind) => ({
        kind,
        index,
        score:
          talkOdds(kind, sentences[index], features, vectors?.[at]) +
          bonus -
          barFor(sentences[index]),
      })),
  );

  if (inMeeting) {
    const featuresAt = meetingFeatures(sentences, context.lines);
    const substantial = candidates.filter(
      ({ index }) => sentences[index].words.length,
    );
    const odds: Record<Outcome, number[]> = { decision: [], todo: [] };
    await eachPaced(substantial, ({ index }) => {
      const wording = wordingOf(sentences, index);
      const features = [...featuresAt(index), ...wording];
      const scorer = wording.length ? "meeting" : "meetingByPhrasing";
      for (const kind of OUTCOMES)
        odds[kind].push(logOdds(`${scorer} ${kind}`, features));
    });
    for (const kind of OUTCOMES)
      withNeighbours(odds[kind]).forEach((score, at) => {
        const { index, bonus } = substantial[at];
        if (!saysEnough(kind, sentences[index])) return;
        choices.push({ kind, index, score: score + bonus - MEETING_BAR[kind] });
      });
  }

  const takingBack = sentences.filter(mayTakeBack);
  return choices
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .filter(
      ({ index }, at, all) =>
        all.findIndex((other) => other.index === index) === at,
    )
    .filter(({ index }) => !isTakenBack(sentences, index, takingBack));
}
