import type { LlamaEmbeddingContext } from "node-llama-cpp";

import { nodePath, type NodeFolders } from "../files/node";
import { sharedLlama } from "../llama/node";

import { EMBEDDER_CONTEXT, type Embedder } from "./types";

export function createNodeEmbedder(folders: NodeFolders): Embedder {
  let context: LlamaEmbeddingContext | null = null;

  return {
    async load(modelPath, threads) {
      const llama = await sharedLlama();
      const model = await llama.loadModel({
        modelPath: nodePath(folders, modelPath),
      });
      context = await model.createEmbeddingContext({
        contextSize: EMBEDDER_CONTEXT,
        batchSize: EMBEDDER_CONTEXT,
        threads,
      });
    },
    async embed(passages) {
      const { model } = context!;
      const vectors: Float32Array[] = [];
      for (const passage of passages) {
        // llama.rn adds the start token by itself; this binding does not.
        const { vector } = await context!.getEmbeddingFor([
          model.tokens.bos!,
          ...model.tokenize(passage),
          model.tokens.eos!,
        ]);
        vectors.push(Float32Array.from(vector));
      }
      return vectors;
    },
    async release() {
      await context?.model.dispose();
      context = null;
    },
  };
}
