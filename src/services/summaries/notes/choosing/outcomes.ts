import type { Embeddings } from "@/services/ai/embeddings";
import type { Sentence, SummaryContext } from "@/services/ai/summarizer";

import { has } from "../sentences";

import { isMeeting } from "./extent";
import { answerTo, talkFeatures } from "./features";
import type { Weighed } from "./in-talk";
import { DOERS, logOdds, type Doer, type Outcome } from "./scorer";
import { isTakenBack, mayTakeBack } from "./standing";

const SURE_OF_DOER = 0.5;

export interface Choice {
  kind: Outcome;
  index: number;
  /** By how much it clears the bar. */
  score: number;
  /** Whose task it sounds like, where that is clear. */
  doer?: Doer;
}

/** "The garden." only names a subject, and "Pizza it is" decides. */
const saysWhat = (kind: Outcome, sentence: Sentence) =>
  kind === "todo" ||
  sentence.words.length > 1 ||
  sentence.text.split(" ").length > 2 ||
  has(sentence, "decided", "resolve", "proposal");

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
  weighed: Weighed[],
  context: SummaryContext,
): Promise<Choice[]> {
  const takingBack = sentences.filter(mayTakeBack);
  const chosen = weighed.flatMap(({ index, vector, margins }): Choice[] => {
    const kind = margins.todo > margins.decision ? "todo" : "decision";
    const score = margins[kind];
    if (
      score <= 0 ||
      !saysWhat(kind, sentences[index]) ||
      isTakenBack(sentences, index, takingBack)
    )
      return [];
    const features = talkFeatures(sentences, index);
    const doer = DOERS.find(
      (one) =>
        vector && logOdds(`task ${one}`, features, vector) > SURE_OF_DOER,
    );
    return [{ kind, index, score, doer }];
  });
  const standing: Choice[] = [];
  for (const one of chosen)
    if (
      isMeeting(context) ||
      !(
        isCountered(one, chosen, sentences) ||
        (await isObjectedTo(embeddings, sentences, one.index))
      )
    )
      standing.push(one);
  return standing.sort((a, b) => b.score - a.score);
}
