import { NOTE_KINDS, type NoteKind } from "@/models";
import type { Embeddings } from "@/services/ai/embeddings";
import type { Sentence, SummaryContext } from "@/services/ai/summarizer";
import { fold } from "@/services/ai/writer";
import { dot } from "@/utils";

import { KEY_POINT } from "../outline/salience";

import { markerBonus } from "./extent";
import { meetingFeatures, ownWording, talkFeatures } from "./features";
import { talkOdds, type Weighed } from "./in-talk";
import { oddsInMeeting, type MeetingOdds } from "./meeting-odds";
import { byMeaning, logOdds, OUTCOMES, type Outcome } from "./scorer";
import { isOutright, shortlistOf } from "./shortlist";

/** The log-odds from which a sentence is a note. */
const BARS: Record<NoteKind, number> = {
  todo: -1,
  decision: -0.5,
  key_point: -0.2,
};
/** The odds as everyday talk that a sentence said outright must have. */
const OUTRIGHT_BAR: Record<Outcome, number> = { todo: 1.5, decision: 1 };
/** It ranks below what the scorer is sure of. */
const MOST_OUTRIGHT_MARGIN = 1;
const NAMING = ["after naming", "naming", "before naming"];
const LOWEST_ODDS = -8;
/** Gives each measure about the same spread, so that the fit holds them back alike. */
const SCALES = { meeting: 0.5, talk: 0.3, centre: 4, meaning: 3 };

export interface WeighedInMeeting extends Weighed {
  margins: Record<NoteKind, number>;
}

/** What the `minutes` scorers read of these sentences. Their vectors count less their mean, which is the meeting's topic. */
export function describeSentences(
  sentences: Sentence[],
  salience: number[],
  indices: number[],
  vectors: Float32Array[] | null,
  odds: MeetingOdds,
  { lines, labels }: Pick<SummaryContext, "lines" | "labels">,
) {
  const featuresAt = meetingFeatures(sentences, lines);
  const names = Object.values(labels)
    .filter(({ length }) => length > 2)
    .map(fold);
  const namesSomeoneThere = (sentence?: Sentence) =>
    sentence && names.some((name) => fold(sentence.text).includes(name));

  const mean = vectors?.[0]?.map(
    (_, part) =>
      vectors.reduce((sum, vector) => sum + vector[part], 0) / vectors.length,
  );
  function meaningOf(vector?: Float32Array) {
    if (!vector || !mean) return [];
    const own = vector.map((value, part) => value - mean[part]);
    return [
      (SCALES.centre * dot(own, mean)) / Math.sqrt(dot(mean, mean)),
      SCALES.talk * byMeaning("chatter", vector),
      ...own.map((value) => SCALES.meaning * value),
    ];
  }
  return indices.map((index, at) => {
    const features = talkFeatures(sentences, index);
    const asTalk = OUTCOMES.map((kind) =>
      talkOdds(kind, sentences[index], features, vectors?.[at]),
    );
    return {
      asTalk,
      features: [
        ...featuresAt(index),
        ...NAMING.filter((_, step) =>
          namesSomeoneThere(sentences[index + step - 1]),
        ),
      ],
      wording: ownWording(sentences[index]),
      measures: Float32Array.from([
        ...OUTCOMES.map(
          (kind) =>
            SCALES.meeting *
            (Math.max(LOWEST_ODDS, odds[kind][index]) - LOWEST_ODDS / 2),
        ),
        ...asTalk.map((one) => SCALES.talk * one),
        salience[index] - KEY_POINT,
        ...meaningOf(vectors?.[at]),
      ]),
    };
  });
}

/** In a meeting much sounds like a task or a decision, so the likeliest sentences are weighed again, by scorers learned from meetings. */
export async function weighMeeting(
  embeddings: Embeddings,
  sentences: Sentence[],
  salience: number[],
  context: SummaryContext,
): Promise<WeighedInMeeting[]> {
  const odds = await oddsInMeeting(sentences, context.lines);
  const indices = shortlistOf(sentences, salience, odds, context);
  const vectors = await embeddings.embed(
    indices.map((index) => sentences[index].text),
  );
  return describeSentences(
    sentences,
    salience,
    indices,
    vectors,
    odds,
    context,
  ).map(({ asTalk, features, wording, measures }, at) => {
    const index = indices[at];
    const scorer = wording.length ? "minutes" : "minutesByPhrasing";
    const margins = Object.fromEntries(
      NOTE_KINDS.map((kind) => [
        kind,
        logOdds(`${scorer} ${kind}`, [...features, ...wording], measures) -
          BARS[kind] +
          markerBonus(sentences[index], context),
      ]),
    ) as Record<NoteKind, number>;
    const chatter = vectors
      ? Math.max(0, byMeaning("chatter", vectors[at]))
      : 0;
    OUTCOMES.forEach((kind, place) => {
      if (isOutright(kind, sentences[index]))
        margins[kind] = Math.max(
          margins[kind],
          Math.min(
            MOST_OUTRIGHT_MARGIN,
            asTalk[place] - chatter - OUTRIGHT_BAR[kind],
          ),
        );
    });
    return { index, vector: vectors?.[at], margins };
  });
}
