import { FRAME_SAMPLES } from "@/native/voice-engine/types";
import { msToSamples } from "@/utils";

import { lengthOf, quietestPoint, type Span } from "./signal";

/** Speech begins and ends at the lower chance, and must reach the higher one for a few frames. */
const EDGE_CHANCE = 0.2;
const SURE_CHANCE = 0.5;
const CERTAIN_CHANCE = 0.85;
const SURE_FRAMES = 3;
const SHORTEST_PAUSE_FRAMES = 3;

/** The audio kept around speech, so that soft first and last sounds are heard. */
export const MARGIN = msToSamples(300);

/** Unbroken stretches of speech. The last one may be too new to be sure of, and counts if `mayGoOn`. */
export function findRuns(chances: ArrayLike<number>, mayGoOn = false): Span[] {
  const runs: Span[] = [];
  let first = -1;
  let last = -1;
  let sure = 0;
  const close = (keep: boolean) => {
    // The detector notices speech a frame late.
    if (keep)
      runs.push({
        start: Math.max(0, first - 1) * FRAME_SAMPLES,
        end: (last + 1) * FRAME_SAMPLES,
      });
    [first, sure] = [-1, 0];
  };
  for (let frame = 0; frame < chances.length; frame++) {
    if (chances[frame] >= EDGE_CHANCE) {
      if (first < 0) first = frame;
      if (chances[frame] >= SURE_CHANCE) sure++;
      last = frame;
    } else if (first >= 0 && frame - last >= SHORTEST_PAUSE_FRAMES)
      close(sure >= SURE_FRAMES);
  }
  if (first >= 0) close(mayGoOn || sure >= SURE_FRAMES);
  return runs;
}

/** Whether the detector never became certain of these runs. It does within moments of real speech. */
export const isDoubtful = (chances: Float32Array, runs: Span[]) =>
  !runs.some(({ start, end }) =>
    chances
      .subarray(start / FRAME_SAMPLES, end / FRAME_SAMPLES)
      .some((chance) => chance >= CERTAIN_CHANCE),
  );

/** Whether a pause holds sound that might be a soft word. The frames at its edges always do. */
export const mayHoldWords = (chances: Float32Array, { start, end }: Span) =>
  chances
    .subarray(start / FRAME_SAMPLES + 2, end / FRAME_SAMPLES - 1)
    .some((chance) => chance >= EDGE_CHANCE);

export const pausesBetween = (runs: Span[]): Span[] =>
  runs
    .slice(1)
    .map((run, index) => ({ start: runs[index].end, end: run.start }));

const middleOf = ({ start, end }: Span) => (start + end) >> 1;

/** The best place within `range` to cut speech: its longest pause, or else its quietest moment. */
export function bestCut(
  samples: Int16Array,
  runs: Span[],
  range: Span,
): number {
  const [longest] = pausesBetween(runs)
    .filter(
      (pause) => middleOf(pause) > range.start && middleOf(pause) < range.end,
    )
    .sort((a, b) => lengthOf(b) - lengthOf(a));
  return longest ? middleOf(longest) : quietestPoint(samples, range);
}

/** The parts of `runs` that lie in `span`. */
export const runsWithin = (runs: Span[], span: Span): Span[] =>
  runs
    .map(({ start, end }) => ({
      start: Math.max(start, span.start),
      end: Math.min(end, span.end),
    }))
    .filter((run) => lengthOf(run) > 0);

/** Groups runs that no pause of `pause` samples parts. */
export function groupRuns(runs: Span[], pause: number): Span[][] {
  const groups: Span[][] = [];
  runs.forEach((run, index) => {
    if (!index || run.start - runs[index - 1].end >= pause) groups.push([]);
    groups.at(-1)!.push(run);
  });
  return groups;
}

const wholeFrames = (samples: number) =>
  Math.max(0, samples - (samples % FRAME_SAMPLES));

/**
 * How much of audio that is still growing can be worked on: up to the last pause of `pause` samples.
 * Speech that has gone on for `longest` samples without one is cut where it hurts least.
 */
export function settledEnd(
  samples: Int16Array,
  runs: Span[],
  { pause, longest }: { pause: number; longest: number },
): number {
  const open = groupRuns(runs, pause).at(-1);
  if (!open || samples.length - open.at(-1)!.end >= pause)
    return wholeFrames(samples.length - MARGIN);
  const end = wholeFrames(open[0].start - MARGIN);
  if (samples.length - end < longest) return end;
  return wholeFrames(
    bestCut(samples, open, {
      start: end + longest / 2,
      end: samples.length - MARGIN,
    }),
  );
}
