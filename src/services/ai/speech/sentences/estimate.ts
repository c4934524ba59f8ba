import { SAMPLE_RATE } from "@/constants";
import { msToSamples } from "@/utils";
import { splitSentences } from "@/services/text";

import { pausesBetween, runsWithin } from "../runs";
import { extentOf, lengthOf, totalLength, type Span } from "../signal";

import { syllablesIn } from "./syllables";

type TimedText = Span & { text: string };

/** How far the pace of speech may put a sentence's end from where its syllables predict. */
const LEAST_DRIFT = msToSamples(500);
const DRIFT_SHARE = 0.2;
/** A second of pause is worth this many drifts of distance. */
const PAUSE_WORTH = 2;
/** A line longer than this is parted even where no pause shows the place. */
const LONG_LINE = msToSamples(10_000);

/** The time at which `spoken` samples of speech have passed. */
function timeAfter(runs: Span[], spoken: number): number {
  let left = spoken;
  for (const run of runs) {
    if (left <= lengthOf(run)) return Math.round(run.start + left);
    left -= lengthOf(run);
  }
  return runs.at(-1)!.end;
}

/** The sentence border and the pause that fit each other best. */
function surestBorder(sentences: string[], runs: Span[]) {
  const sizes = sentences.map((sentence) => syllablesIn(sentence) + 1);
  const speech = totalLength(runs);
  const size = sizes.reduce((a, b) => a + b);
  const pauses = pausesBetween(runs);
  let best: { sentence: number; pause: Span; cost: number } | null = null;
  let said = 0;
  for (let sentence = 1; sentence < sentences.length; sentence++) {
    said += sizes[sentence - 1];
    const expected = (speech * said) / size;
    const drift =
      LEAST_DRIFT + DRIFT_SHARE * Math.min(expected, speech - expected);
    const choices = pauses.map((pause, index) => ({
      pause,
      distance:
        Math.abs(totalLength(runs.slice(0, index + 1)) - expected) / drift,
    }));
    if (speech > LONG_LINE) {
      const at = timeAfter(runs, expected);
      choices.push({ pause: { start: at, end: at }, distance: 1 });
    }
    for (const { pause, distance } of choices) {
      const cost =
        distance ** 2 - (PAUSE_WORTH * lengthOf(pause)) / SAMPLE_RATE;
      if (distance <= 1.25 && (!best || cost < best.cost))
        best = { sentence, pause, cost };
    }
  }
  return best;
}

function place(sentences: string[], runs: Span[]): TimedText[] {
  const { start, end } = extentOf(runs);
  const border = surestBorder(sentences, runs);
  if (!border) return [{ start, end, text: sentences.join("").trim() }];
  const { sentence, pause } = border;
  return [
    ...place(
      sentences.slice(0, sentence),
      runsWithin(runs, { start, end: pause.start }),
    ),
    ...place(
      sentences.slice(sentence),
      runsWithin(runs, { start: pause.end, end }),
    ),
  ];
}

/**
 * Parts a window's text into sentences, each with its time. Where the engine gives no times, a sentence
 * begins after the pause that its syllables point to. Those with no pause between them share a line.
 */
export const estimateSentences = (text: string, runs: Span[]): TimedText[] =>
  text.trim() ? place(splitSentences(text), runs) : [];
