import { FRAME_LEAD, FRAME_SAMPLES } from "@/native/voice-engine/types";

import type { ModelLibrary } from "../models";
import type { ModelDeps } from "../memory/model-memory";

import { gainFor, toFloats } from "./signal";

export type SpeechDeps = ModelDeps & { models: ModelLibrary };

const LANE_FRAMES = 96;
/** The detector needs to have heard a second before it can be trusted. */
const WARM_UP_FRAMES = 32;
export const WARM_UP_SAMPLES = FRAME_LEAD + WARM_UP_FRAMES * FRAME_SAMPLES;
export const MOST_DETECTOR_GAIN = 60;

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

  /** The chance of speech in each frame from `from` on. What lies before it only warms the detector up. */
  async function chancesOf(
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

  return { detect, chancesOf };
}
