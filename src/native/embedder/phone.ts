import { initLlama, type LlamaContext } from "llama.rn";

import { phonePath } from "../files/phone";

import { EMBEDDER_CONTEXT, type Embedder } from "./types";

export function createPhoneEmbedder(): Embedder {
  let context: LlamaContext | null = null;

  return {
    async load(modelPath, threads) {
      context = await initLlama({
        model: phonePath(modelPath),
        embedding: true,
        pooling_type: "mean",
        n_ctx: EMBEDDER_CONTEXT,
        n_batch: EMBEDDER_CONTEXT,
        n_parallel: 1,
        n_threads: threads,
        // It also runs under the lock screen, where iOS forbids GPU work.
        n_gpu_layers: 0,
        no_gpu_devices: true,
      });
    },
    async embed(passages) {
      const vectors: Float32Array[] = [];
      for (const passage of passages) {
        const { embedding } = await context!.embedding(passage);
        vectors.push(Float32Array.from(embedding));
      }
      return vectors;
    },
    async release() {
      await context?.release();
      context = null;
    },
  };
}
