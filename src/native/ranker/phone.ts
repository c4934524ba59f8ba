import type { LlamaContext } from "llama.rn";

import { loadEncoder } from "../llama/phone";

import { RANKER_CONTEXT, type Ranker } from "./types";

export function createPhoneRanker(): Ranker {
  let context: LlamaContext | null = null;

  return {
    async load(modelPath, threads) {
      context = await loadEncoder(modelPath, {
        pooling: "rank",
        contextTokens: RANKER_CONTEXT,
        threads,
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
