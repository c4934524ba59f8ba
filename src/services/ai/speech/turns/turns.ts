import { SAMPLE_RATE } from "@/constants";
import { msToSamples } from "@/utils";

import { VOICE_SAMPLES } from "../embedder";
import { bestCut, groupRuns, runsWithin } from "../runs";
import { extentOf, lengthOf, type Span } from "../signal";

import { joinVoices, likeness, voiceFrom, type Voice } from "./voice";

/** What one person says before another speaks. */
export interface Turn {
  runs: Span[];
  voice: Voice | null;
}

type Piece = Span & { voice: Voice };
type Embed = (samples: Int16Array) => Promise<Float32Array>;

const HOP = msToSamples(1000);
/** Shorter pauses are breaths and stop consonants, and stay inside what is embedded. */
const BREATH = msToSamples(300);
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

/** Pieces of about a second, each with the voice of the 2 s around it. */
async function piecesOf(
  samples: Int16Array,
  flow: Span,
  embed: Embed,
): Promise<Piece[]> {
  const spare = Math.max(0, lengthOf(flow) - VOICE_SAMPLES);
  const count = 1 + Math.round(spare / HOP);
  const step = count > 1 ? spare / (count - 1) : 0;
  const border = (index: number) =>
    Math.round(flow.start + VOICE_SAMPLES / 2 + (index - 0.5) * step);
  const pieces: Piece[] = [];
  for (let index = 0; index < count; index++) {
    const from = Math.round(flow.start + index * step);
    const start = index ? border(index) : flow.start;
    const end = index < count - 1 ? border(index + 1) : flow.end;
    const embedding = await embed(
      samples.subarray(from, Math.min(flow.end, from + VOICE_SAMPLES)),
    );
    pieces.push({
      start,
      end,
      voice: voiceFrom(
        embedding,
        Math.min(lengthOf(flow), VOICE_SAMPLES) / SAMPLE_RATE,
        (end - start) / SAMPLE_RATE,
      ),
    });
  }
  return pieces;
}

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

/** Parts speech where its voice changes. */
export async function findTurns(
  samples: Int16Array,
  runs: Span[],
  embed: Embed,
): Promise<Turn[]> {
  const pieces: Piece[] = [];
  for (const flow of groupRuns(runs, BREATH))
    pieces.push(...(await piecesOf(samples, extentOf(flow), embed)));
  const turns = joinNeighbours(pieces);
  // Embeddings place a change only to within a second. The nearest gap between words places it better.
  turns.forEach((turn, index) => {
    const before = turns[index - 1];
    if (before?.end !== turn.start) return;
    turn.start = before.end = bestCut(samples, runs, {
      start: turn.start - CUT_REACH,
      end: turn.start + CUT_REACH,
    });
  });
  return turns
    .map((turn) => ({ runs: runsWithin(runs, turn), voice: turn.voice }))
    .filter((turn) => turn.runs.length);
}
