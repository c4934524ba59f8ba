import type { Sentence, SummaryContext } from "@/services/ai/summarizer";
import { fold } from "@/services/ai/writer";
import { eachPaced } from "@/utils";

import { has, isQuestion, linesApart } from "../sentences";

import { MARKS, meetingFeatures, withNeighbours, wordingOf } from "./features";
import { logOdds, OUTCOMES, type Outcome } from "./scorer";

/** The bar is zero at the meeting's odds `even`, rises by `steepness` as they fall, and never goes below `lowest`. */
const BARS: Record<Outcome, Record<"lowest" | "even" | "steepness", number>> = {
  todo: { lowest: -3, even: -2.5, steepness: 5 },
  decision: { lowest: 1, even: -0.7, steepness: 2.5 },
};

/** For a sentence that has no phrase of a task, and names nobody who is there. */
const UNPHRASED_BAR = 1;
const BESIDE_LINES = 3;

/** For each sentence, the log-odds that a meeting settles or assigns something there. */
export type MeetingOdds = Record<Outcome, number[]>;

export async function oddsInMeeting(
  sentences: Sentence[],
  lineCount: number,
): Promise<MeetingOdds> {
  const featuresAt = meetingFeatures(sentences, lineCount);
  const substantial = [...sentences.keys()].filter(
    (index) => sentences[index].words.length,
  );
  const own: MeetingOdds = { decision: [], todo: [] };
  await eachPaced(substantial, (index) => {
    const wording = wordingOf(sentences, index);
    const features = [...featuresAt(index), ...wording];
    const scorer = wording.length ? "meeting" : "meetingByPhrasing";
    for (const kind of OUTCOMES)
      own[kind].push(logOdds(`${scorer} ${kind}`, features));
  });
  function spread(scores: number[]) {
    const odds = sentences.map(() => -Infinity);
    withNeighbours(scores).forEach(
      (score, at) => (odds[substantial[at]] = score),
    );
    return odds;
  }
  return {
    decision: spread(own.decision),
    todo: spread(own.todo),
  };
}

/** A remark beside a task or a decision shares its odds, but is neither. */
function saysEnough(kind: Outcome, sentence: Sentence) {
  if (has(sentence, "chatter") || has(sentence, "question")) return false;
  const words = has(sentence, "promise", "addressee", "resolve", "decided")
    ? 1
    : 3;
  return (
    sentence.words.length >= words &&
    (kind === "todo" || !(has(sentence, "hedge") || isQuestion(sentence)))
  );
}

const namesSomeoneThere = ({ text }: Sentence, { labels }: SummaryContext) =>
  Object.values(labels).some(
    (label) => label.length > 2 && fold(text).includes(fold(label)),
  );

/** What is said outright counts wherever in the meeting it comes. */
function outrightBar(kind: Outcome, sentence: Sentence) {
  if (kind === "decision") return has(sentence, "decided") ? 1 : Infinity;
  if (has(sentence, "task")) return 2;
  if (has(sentence, "due")) return 3;
  return has(sentence, "errand") ? 5 : Infinity;
}

/**
 * The odds that a meeting's sentence must have as everyday talk. In a meeting much sounds like a task or a decision, so
 * the bar is high, except where the meeting's own odds say that things are being settled or assigned.
 */
export function meetingBar(
  kind: Outcome,
  sentence: Sentence,
  odds: number,
  context: SummaryContext,
) {
  if (!saysEnough(kind, sentence)) return Infinity;
  const { lowest, even, steepness } = BARS[kind];
  const isPhrased =
    (kind === "todo" && namesSomeoneThere(sentence, context)) ||
    has(sentence, ...MARKS, "errand", "addressee");
  return Math.min(
    outrightBar(kind, sentence),
    Math.max(
      isPhrased ? lowest : Math.max(lowest, UNPHRASED_BAR),
      (even - odds) * steepness,
    ),
  );
}

interface Weighed {
  sentence: Sentence;
  /** Its odds as everyday talk. */
  odds: number;
}

/** A sentence that does not sound like a task, beside one that sounds more so, is only a remark on that. */
export const isRemark = (
  { sentence, odds }: Weighed,
  all: Weighed[],
  context: SummaryContext,
) =>
  odds < 0 &&
  !namesSomeoneThere(sentence, context) &&
  all.some(
    (other) =>
      other.odds > odds && linesApart(other.sentence, sentence) <= BESIDE_LINES,
  );
