import type { LlamaRankingContext } from "node-llama-cpp";

import { nodePath, type NodeFolders } from "../files/node";
import { sharedLlama } from "../llama/node";

import { RANKER_CONTEXT, type Ranker } from "./types";

export function createNodeRanker(folders: NodeFolders): Ranker {
  let context: LlamaRankingContext | null = null;

  return {
    async load(modelPath, threads) {
      const llama = await sharedLlama();
      const model = await llama.loadModel({
        modelPath: nodePath(folders, modelPath),
      });
      context = await model.createRankingContext({
        contextSize: RANKER_CONTEXT,
        batchSize: RANKER_CONTEXT,
        threads,
      });
    },
    async score(question, passages) {
      const chances = await context!.rankAll(question, passages, {
        onOverflow: "maxChunk",
      });
      return chances.map((chance) => Math.log(chance / (1 - chance)));
    },
    async release() {
      await context?.model.dispose();
      context = null;
    },
  };
}
