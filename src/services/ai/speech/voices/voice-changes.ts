import { msToSamples } from "@/utils";
import { joinVoices, likeness, type Voice } from "@/utils/voice";

import { bestCut } from "../runs";
import type { Speech } from "../sentences/sentences";
import type { Span } from "../signal";

type Piece = Span & { voice: Voice };

const LONG_PAUSE = msToSamples(700);
const CUT_REACH = msToSamples(600);

/** How alike two neighbours must be to be one turn. People seldom take over without a pause. */
const NEEDED = {
  inFlow: 0.48,
  afterPause: 0.45,
  afterLongPause: 0.55,
};
/** A moment of speech says little about its voice, so less is asked of it. */
const TELLING_SECONDS = 1.4;

/** How alike two neighbours are, or -Infinity where they are two turns. */
function kinship(a: Piece, b: Piece): number {
  const pause = b.start - a.end;
  const telling =
    Math.min(a.voice.seconds, b.voice.seconds, TELLING_SECONDS) /
    TELLING_SECONDS;
  const alike = likeness(a.voice, b.voice);
  const isOneTurn =
    pause >= LONG_PAUSE
      ? alike > NEEDED.afterLongPause
      : pause
        ? alike > NEEDED.afterPause * telling
        : telling < 1 || alike > NEEDED.inFlow;
  return isOneTurn ? alike : -Infinity;
}

function joinNeighbours(pieces: Piece[]): Piece[] {
  const joined = [...pieces];
  const between = (index: number) => kinship(joined[index], joined[index + 1]);
  const scores = joined.slice(1).map((_, index) => between(index));
  while (Math.max(...scores) > -Infinity) {
    const best = scores.indexOf(Math.max(...scores));
    const [a, b] = joined.slice(best, best + 2);
    joined.splice(best, 2, {
      start: a.start,
      end: b.end,
      voice: joinVoices(a.voice, b.voice),
    });
    scores.splice(best, 1);
    if (best > 0) scores[best - 1] = between(best - 1);
    if (best < scores.length) scores[best] = between(best);
  }
  return joined;
}

/** Where the voice changes, in order. */
export function voiceChanges({ samples, runs }: Speech, clips: Piece[]) {
  const voices = joinNeighbours(clips);
  return voices.slice(1).map(({ start }, index) =>
    // Embeddings place a change only to within a second. The nearest gap between words places it better.
    voices[index].end === start
      ? bestCut(samples, runs, {
          start: start - CUT_REACH,
          end: start + CUT_REACH,
        })
      : (voices[index].end + start) >> 1,
  );
}
