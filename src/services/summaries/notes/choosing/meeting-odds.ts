import type { Sentence } from "@/services/ai/summarizer";
import { eachPaced } from "@/utils";

import { meetingFeatures, withNeighbours, wordingOf } from "./features";
import { logOdds, OUTCOMES, type Outcome } from "./scorer";

/** For each sentence, the log-odds that a meeting settles or assigns something there. */
export type MeetingOdds = Record<Outcome, number[]>;

export async function oddsInMeeting(
  sentences: Sentence[],
  lineCount: number,
  score = logOdds,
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
      own[kind].push(score(`${scorer} ${kind}`, features));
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
