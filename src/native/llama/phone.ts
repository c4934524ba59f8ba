import { initLlama } from "llama.rn";

import { phonePath } from "../files/phone";

interface EncoderSetup {
  pooling: "mean" | "rank";
  contextTokens: number;
  threads: number;
}

/** Loads a model that reads a text in one pass, and writes nothing. */
export const loadEncoder = (
  modelPath: string,
  { pooling, contextTokens, threads }: EncoderSetup,
) =>
  initLlama({
    model: phonePath(modelPath),
    embedding: true,
    pooling_type: pooling,
    n_ctx: contextTokens,
    n_batch: contextTokens,
    n_parallel: 1,
    n_threads: threads,
    // It may run under the lock screen, where iOS forbids GPU work.
    n_gpu_layers: 0,
    no_gpu_devices: true,
  });
