import type { LlamaContext } from "llama.rn";

import { loadEncoder } from "../llama/phone";

import { EMBEDDER_CONTEXT, type Embedder } from "./types";

export function createPhoneEmbedder(): Embedder {
  let context: LlamaContext | null = null;

  return {
    async load(modelPath, threads) {
      context = await loadEncoder(modelPath, {
        pooling: "mean",
        contextTokens: EMBEDDER_CONTEXT,
        threads,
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
