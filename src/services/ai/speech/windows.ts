import { msToSamples } from "@/utils";

import { bestCut, groupRuns, mayHoldWords, runsWithin } from "./runs";
import { extentOf, lengthOf, totalLength, type Span } from "./signal";

/** A window has one language, and people change language between sentences. */
const SENTENCE_PAUSE = msToSamples(500);
/** A few words are recognized badly alone, so they stay with a neighbour this near. So does speech whose pause may be none. */
const FEW_WORDS = msToSamples(1500);
const NEAR = msToSamples(1000);
export const LONGEST_WINDOW = msToSamples(20_000);

function shorten(samples: Int16Array, runs: Span[]): Span[][] {
  const { start, end } = extentOf(runs);
  if (end - start <= LONGEST_WINDOW) return [runs];
  const quarter = (end - start) >> 2;
  const cut = bestCut(samples, runs, {
    start: start + quarter,
    end: end - quarter,
  });
  return [
    { start, end: cut },
    { start: cut, end },
  ].flatMap((half) => shorten(samples, runsWithin(runs, half)));
}

/** Parts runs into what the recognizer hears at a time. */
export function windowsOf(
  samples: Int16Array,
  runs: Span[],
  chances: Float32Array,
): Span[][] {
  const groups = groupRuns(runs, SENTENCE_PAUSE);
  for (;;) {
    const pauses = groups.slice(1).map((group, index) => {
      const isFragment =
        Math.min(totalLength(group), totalLength(groups[index])) < FEW_WORDS;
      const pause = { start: groups[index].at(-1)!.end, end: group[0].start };
      return isFragment || mayHoldWords(chances, pause)
        ? lengthOf(pause)
        : Infinity;
    });
    const nearest = Math.min(...pauses);
    if (nearest >= NEAR)
      return groups.flatMap((group) => shorten(samples, group));
    const index = pauses.indexOf(nearest);
    groups.splice(index, 2, [...groups[index], ...groups[index + 1]]);
  }
}
