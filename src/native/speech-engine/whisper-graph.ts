import {
  SPELLING_FILLER,
  type WhisperRequest,
  type WhisperResult,
} from "./types";

const FRAME_SAMPLES = 320;

export type GraphInputs = Record<
  string,
  { type: "float32"; data: Float32Array; dims: number[] }
>;
export type GraphOutputs = Record<string, { data: unknown }>;

const floats = (data: Float32Array) =>
  ({ type: "float32", data, dims: [data.length] }) as GraphInputs[string];

/** Runs the graph that services/ai/models/whisper makes, over a platform's own ONNX session. */
export async function runWhisperGraph(
  run: (inputs: GraphInputs) => Promise<GraphOutputs>,
  samples: Float32Array,
  { languageOdds, translates, mostTokens }: WhisperRequest,
): Promise<WhisperResult> {
  const outputs = await run({
    samples: floats(samples),
    languageOdds: floats(languageOdds),
    translates: floats(Float32Array.of(Number(translates))),
    mostTokens: floats(Float32Array.of(mostTokens)),
  });
  const spellings = outputs.spellings.data as Uint8Array;
  const frames = outputs.frames.data as Float32Array;
  const width = spellings.length / frames.length;
  const steps = Array.from(outputs.costs.data as Float32Array, (cost, at) => ({
    bytes: spellings
      .subarray(at * width, (at + 1) * width)
      .filter((byte) => byte !== SPELLING_FILLER),
    sample: frames[at] * FRAME_SAMPLES,
    cost,
  }));
  return {
    // The first step only chose the language.
    tokens: steps.slice(1),
    languageChances: outputs.languageChances.data as Float32Array,
  };
}
