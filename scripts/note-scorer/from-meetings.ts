import type { Diary } from "@/services";
import type { Sentence } from "@/services/ai/summarizer";
import {
  meetingFeatures,
  wordingOf,
} from "@/services/summaries/notes/choosing/features";
import {
  type Outcome,
  type Weights,
} from "@/services/summaries/notes/choosing/scorer";
import { sentencesOf } from "@/services/summaries/notes/sentences";
import { evidenceOf, NEAR_TURNS, type Meeting } from "@/test-utils/meetings";

import { fitRegression, type Example } from "./regression";

/** A term counts as common when this share of the meetings of each corpus has it. The two share no topic. */
const COMMON_SHARE = 0.15;
const ROUNDS = 150;
const ONE_UNMARKED_IN = 5;
/** For a sentence's own words and for its neighbours'. Words tell less about decisions than about tasks. */
const WORD_DECAY: Record<Outcome, Record<string, number | undefined>> = {
  todo: { '"': 3, "~": 15 },
  decision: { '"': 15, "~": 200 },
};

export interface Prepared {
  meeting: Meeting;
  all: Sentence[];
  isCommon: (term: string) => boolean;
  /** Those that have a word of substance. */
  sentences: { turn: number; features: string[]; wording: string[] }[];
}

export async function prepareMeetings(
  { segments }: Diary,
  meetings: Meeting[],
) {
  const prepared: Omit<Prepared, "isCommon">[] = [];
  for (const meeting of meetings) {
    const lines = meeting.turns.map(({ speaker, text }) =>
      segments.draft({ recordId: "", speakerId: speaker, text, lang: "en" }),
    );
    const sentences = await sentencesOf(lines, { dayKey: "", first: 0 });
    const featuresAt = meetingFeatures(sentences, lines.length);
    prepared.push({
      meeting,
      all: sentences,
      sentences: sentences.flatMap((sentence, index) =>
        sentence.words.length
          ? {
              turn: Math.floor(sentence.at),
              features: featuresAt(index),
              wording: wordingOf(sentences, index),
            }
          : [],
      ),
    });
  }

  const commonIn = (corpus: string) => {
    const own = prepared.filter(({ meeting }) => meeting.corpus === corpus);
    const counts = new Map<string, number>();
    for (const { sentences } of own)
      for (const term of new Set(sentences.flatMap(({ wording }) => wording)))
        counts.set(term, (counts.get(term) ?? 0) + 1);
    return (term: string) =>
      (counts.get(term) ?? 0) >= COMMON_SHARE * own.length;
  };
  const corpora = [...new Set(meetings.map(({ corpus }) => corpus))].map(
    commonIn,
  );
  const isCommon = (term: string) => corpora.every((has) => has(term));
  for (const { sentences } of prepared)
    for (const sentence of sentences)
      sentence.wording = sentence.wording.filter(isCommon);
  return prepared.map((one): Prepared => ({ ...one, isCommon }));
}

/** The corpora mark whole turns, whose sentences share the mark. The turns beside one are neither right nor wrong. */
export function learnFromMeetings(
  prepared: Prepared[],
  kind: Outcome,
  withWording: boolean,
): Weights {
  const featuresOf = ({ features, wording }: Prepared["sentences"][0]) =>
    withWording ? [...features, ...wording] : features;
  const examples: Example[] = [];
  for (const { meeting, sentences } of prepared) {
    const marked = [...new Set(evidenceOf(meeting, kind).flat())];
    if (!marked.length) continue;
    const unmarked = sentences.filter(({ turn }) =>
      marked.every((other) => Math.abs(other - turn) > NEAR_TURNS),
    );
    for (const sentence of unmarked.filter(
      (_, at) => at % ONE_UNMARKED_IN === 0,
    ))
      examples.push({ features: featuresOf(sentence), isPositive: false });
    for (const turn of marked) {
      const own = sentences.filter((sentence) => sentence.turn === turn);
      for (const sentence of own)
        examples.push({
          features: featuresOf(sentence),
          isPositive: true,
          share: 1 / own.length,
        });
    }
  }
  const decay = (feature: string) =>
    feature === "bias" ? 0 : (WORD_DECAY[kind][feature[0]] ?? 3);
  return fitRegression(examples, { rounds: ROUNDS, decay });
}
