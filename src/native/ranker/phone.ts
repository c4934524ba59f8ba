import { initLlama, type LlamaContext } from "llama.rn";

import { phonePath } from "../files/phone";

import { RANKER_CONTEXT, type Ranker } from "./types";

export function createPhoneRanker(): Ranker {
  let context: LlamaContext | null = null;

  return {
    async load(modelPath, threads) {
      context = await initLlama({
        model: phonePath(modelPath),
        embedding: true,
        pooling_type: "rank",
        n_ctx: RANKER_CONTEXT,
        n_batch: RANKER_CONTEXT,
        n_parallel: 1,
        n_threads: threads,
        n_gpu_layers: 0,
        no_gpu_devices: true,
      });
    },
    async score(question, passages) {
      // llama.rn would add the start and end tokens twice, so the model's file turns them off and they are written here.
      const ranked = await context!.rerank(
        `<s>${question}</s></s>`,
        passages.map((passage) => `${passage}</s>`),
      );
      return ranked.sort((a, b) => a.index - b.index).map(({ score }) => score);
    },
    async release() {
      await context?.release();
      context = null;
    },
  };
}
