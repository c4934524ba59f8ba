import { Mutex } from "async-mutex";

import { FRAME_LEAD, FRAME_SAMPLES } from "@/native/voice-engine/types";
import { joinSamples, msToSamples } from "@/utils";

import {
  createDetector,
  MOST_DETECTOR_GAIN,
  type SpeechDeps,
} from "../detector";
import { findRuns, groupRuns, MARGIN, runsWithin, settledEnd } from "../runs";
import { extentOf, gainFor, toFloats } from "../signal";

export interface Utterance {
  /** Counted from the first sample that was pushed. */
  startSample: number;
  samples: Int16Array;
}

/** The gain follows the loudest of this much recent sound. */
const LEVEL_SAMPLES = msToSamples(3000);

export function createUtteranceCutter(
  deps: SpeechDeps,
  { pauseMs = 700, longestMs = 15_000 } = {},
) {
  const detector = createDetector(deps);
  const limits = {
    pause: Math.max(msToSamples(pauseMs), MARGIN + FRAME_SAMPLES),
    longest: msToSamples(longestMs),
  };
  const mutex = new Mutex();
  let held: Int16Array = new Int16Array(0);
  let heldFrom = 0;
  let chances: number[] = [];
  let recent: Int16Array = new Int16Array(FRAME_LEAD);
  let state: Float32Array | null = null;

  async function judgeNewFrames() {
    const fresh = held.subarray(
      chances.length * FRAME_SAMPLES,
      held.length - (held.length % FRAME_SAMPLES),
    );
    if (!fresh.length) return;
    recent = joinSamples([recent.subarray(-LEVEL_SAMPLES), fresh]);
    const lane = toFloats(
      recent.subarray(-fresh.length - FRAME_LEAD),
      gainFor(recent, MOST_DETECTOR_GAIN),
    );
    const detection = await detector.detect([lane], state);
    state = detection.state;
    chances = [...chances, ...detection.chances[0]];
  }

  function take(isLast: boolean): Utterance[] {
    const runs = findRuns(chances, !isLast);
    const settled = settledEnd(
      held.subarray(0, chances.length * FRAME_SAMPLES),
      runs,
      limits,
    );
    const end = isLast ? held.length : settled;
    const utterances = groupRuns(
      runsWithin(runs, { start: 0, end }),
      limits.pause,
    ).map((group) => {
      const speech = extentOf(group);
      const start = Math.max(0, speech.start - MARGIN);
      return {
        startSample: heldFrom + start,
        samples: held.slice(start, Math.min(end, speech.end + MARGIN)),
      };
    });
    held = held.subarray(end);
    heldFrom += end;
    chances = chances.slice(Math.ceil(end / FRAME_SAMPLES));
    return utterances;
  }

  return {
    /** Returns the utterances that these samples complete. Calls are worked off in order. */
    push: (samples: Int16Array) =>
      mutex.runExclusive(async () => {
        held = joinSamples([held, samples]);
        await judgeNewFrames();
        return take(false);
      }),
    /** Returns what has been said so far, without waiting for a pause. More may be pushed afterwards. */
    flush: () => mutex.runExclusive(() => take(true)),
    /** Whether an utterance has begun and not yet ended. */
    isHearingSpeech: () => findRuns(chances).length > 0,
  };
}
