import { msToSamples } from "@/utils";

import { pausesBetween, runsWithin } from "../runs";
import type { Speech } from "../sentences/sentences";
import type { Word } from "../sentences/words";
import { extentOf, quietestPoint, totalLength, type Span } from "../signal";

/** Less than this is a hesitation, or a word drawn out. */
const LEAST_UNWRITTEN = msToSamples(700);
/** How far from a word's estimated edge a pause is still taken for that edge. */
const PAUSE_REACH = msToSamples(350);
const WORD_ONSET = msToSamples(160);

/** The stretches with speech that none of the words accounts for. Each reaches into the pauses beside it. */
export function unwrittenSpans({ samples, runs }: Speech, words: Word[]) {
  const pauses = pausesBetween(runs);
  const middleOf = (pause: Span) => (pause.start + pause.end) >> 1;
  const spans: Span[] = [];
  for (let at = 0; at <= words.length; at++) {
    const before = words[at - 1] as Word | undefined;
    const after = words[at] as Word | undefined;
    const span = {
      start: before?.end ?? 0,
      end: after?.start ?? samples.length,
    };
    const unwritten = runsWithin(runs, span);
    if (totalLength(unwritten) < LEAST_UNWRITTEN) continue;
    const { start, end } = extentOf(unwritten);
    const opening = pauses.findLast(
      (pause) =>
        before &&
        pause.start > before.start &&
        pause.start < Math.max(start, before.end + PAUSE_REACH),
    );
    const closing = pauses.find(
      (pause) =>
        after &&
        pause.start < after.start + PAUSE_REACH / 2 &&
        pause.end > Math.min(end, after.start - PAUSE_REACH),
    );
    if (opening) span.start = middleOf(opening);
    else if (before)
      span.start = quietestPoint(samples, {
        start: Math.max(before.start + WORD_ONSET, before.end - 3 * WORD_ONSET),
        end: before.end,
      });
    if (closing) span.end = middleOf(closing);
    else if (after) span.end -= WORD_ONSET / 2;
    if (totalLength(runsWithin(runs, span)) >= LEAST_UNWRITTEN)
      spans.push(span);
  }
  return spans;
}
