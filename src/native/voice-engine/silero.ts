import { SAMPLE_RATE } from "@/constants";

import {
  FRAME_LEAD,
  FRAME_SAMPLES,
  type Detection,
  type VoiceEngine,
} from "./types";

const INPUT_SAMPLES = FRAME_LEAD + FRAME_SAMPLES;
const STATE_WIDTH = 128;

export type SileroInputs = Record<
  "input" | "state",
  { type: "float32"; data: Float32Array; dims: number[] }
> & { sr: { type: "int64"; data: BigInt64Array; dims: number[] } };

type RunSilero = (
  inputs: SileroInputs,
) => Promise<Record<string, { data: unknown }>>;

/**
 * Runs Silero as a plain ONNX model. sherpa-onnx's own detector gives only yes or no, and takes one
 * native call for every few frames; here one call takes a frame from every lane.
 */
async function runSilero(
  run: RunSilero,
  lanes: Float32Array[],
  given: Float32Array | null,
): Promise<Detection> {
  const frames = (lanes[0].length - FRAME_LEAD) / FRAME_SAMPLES;
  const chances = lanes.map(() => new Float32Array(frames));
  const input = new Float32Array(lanes.length * INPUT_SAMPLES);
  const rate = BigInt64Array.of(BigInt(SAMPLE_RATE));
  let state = given ?? new Float32Array(2 * lanes.length * STATE_WIDTH);
  for (let frame = 0; frame < frames; frame++) {
    const from = frame * FRAME_SAMPLES;
    lanes.forEach((lane, index) =>
      input.set(
        lane.subarray(from, from + INPUT_SAMPLES),
        index * INPUT_SAMPLES,
      ),
    );
    const { output, stateN } = await run({
      input: {
        type: "float32",
        data: input,
        dims: [lanes.length, INPUT_SAMPLES],
      },
      state: {
        type: "float32",
        data: state,
        dims: [2, lanes.length, STATE_WIDTH],
      },
      // Android's binding cannot pass a tensor without dimensions.
      sr: { type: "int64", data: rate, dims: [1] },
    });
    state = stateN.data as Float32Array;
    (output.data as Float32Array).forEach(
      (chance, index) => (chances[index][frame] = chance),
    );
  }
  return { chances, state };
}

/** The detector's half of a voice engine, over a platform's own ONNX session. */
export function sileroDetector(
  open: (path: string) => Promise<{ run: RunSilero; release(): Promise<void> }>,
): Pick<VoiceEngine, "loadDetector" | "detect" | "releaseDetector"> {
  let session: Awaited<ReturnType<typeof open>> | null = null;

  async function releaseDetector() {
    await session?.release();
    session = null;
  }

  return {
    releaseDetector,
    async loadDetector(path) {
      await releaseDetector();
      session = await open(path);
    },
    async detect(lanes, state) {
      if (!session) throw new Error("No speech detector is loaded");
      return runSilero(session.run.bind(session), lanes, state);
    },
  };
}
