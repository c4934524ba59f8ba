import { FRAME_LEAD, FRAME_SAMPLES } from "@/native/voice-engine/types";
import { msToSamples } from "@/utils";

import type { ModelLibrary } from "../models";
import type { ModelDeps } from "../memory/model-memory";

import { findRuns, isDoubtful, pausesBetween } from "./runs";
import { gainFor, toFloats } from "./signal";

export type SpeechDeps = ModelDeps & { models: ModelLibrary };

const LANE_FRAMES = 96;
/** The detector needs to have heard a second before it can be trusted. */
const WARM_UP_FRAMES = 32;
export const WARM_UP_SAMPLES = FRAME_LEAD + WARM_UP_FRAMES * FRAME_SAMPLES;
export const MOST_DETECTOR_GAIN = 60;
/** Pauses of these lengths can hide a sentence. */
const HIDING = { least: msToSamples(2000), most: msToSamples(8000) };
const ECHO_SAMPLES = 6 * FRAME_SAMPLES;

export function createDetector({
  device: { voiceEngine },
  memory,
  models,
}: SpeechDeps) {
  async function detect(lanes: Float32Array[], state: Float32Array | null) {
    const { id, files } = (await models.installed("detector"))!;
    return memory.use(
      {
        engine: "detector",
        key: id,
        size: "small",
        load: () => voiceEngine.loadDetector(files.model),
        release: () => voiceEngine.releaseDetector(),
      },
      () => voiceEngine.detect(lanes, state),
    );
  }

  async function chancesInLanes(
    samples: Int16Array,
    from = 0,
  ): Promise<Float32Array> {
    const frames = Math.ceil((samples.length - from) / FRAME_SAMPLES);
    if (frames <= 0) return new Float32Array(0);
    const laneFrames = Math.min(frames, LANE_FRAMES);
    const laneSamples = WARM_UP_SAMPLES + laneFrames * FRAME_SAMPLES;
    const lanes = Array.from(
      { length: Math.ceil(frames / laneFrames) },
      (_, lane) => {
        const start =
          from + lane * laneFrames * FRAME_SAMPLES - WARM_UP_SAMPLES;
        const part = samples.subarray(Math.max(0, start), start + laneSamples);
        // Each lane has its own gain, so a loud voice nearby does not hide a quiet one.
        return toFloats(
          part,
          gainFor(part, MOST_DETECTOR_GAIN),
          laneSamples,
          Math.max(0, -start),
        );
      },
    );
    const { chances } = await detect(lanes, null);
    const all = new Float32Array(lanes.length * laneFrames);
    chances.forEach((lane, index) =>
      all.set(lane.subarray(WARM_UP_FRAMES), index * laneFrames),
    );
    return all.subarray(0, frames);
  }

  /** The chance of speech in each frame from `from` on. What lies before it only warms the detector up. */
  async function chancesOf(samples: Int16Array, from = 0) {
    const chances = await chancesInLanes(samples, from);
    // A quiet sentence between two loud ones shares every lane with one of them, so their pause is heard alone.
    for (const { start, end } of pausesBetween(findRuns(chances))) {
      if (end - start < HIDING.least || end - start > HIDING.most) continue;
      const first = start + ECHO_SAMPLES;
      const alone = samples.subarray(from + first, from + end - ECHO_SAMPLES);
      const again = await chancesInLanes(alone);
      for (const run of findRuns(again))
        if (!isDoubtful(again, [run]))
          chances.set(
            again.subarray(run.start / FRAME_SAMPLES, run.end / FRAME_SAMPLES),
            (first + run.start) / FRAME_SAMPLES,
          );
    }
    return chances;
  }

  return { detect, chancesOf };
}
