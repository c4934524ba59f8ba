import type { Llama } from "node-llama-cpp";

let opening: Promise<Llama> | undefined;

/** The process's one llama.cpp, for the language model and the embedder. It never builds or downloads. */
export const sharedLlama = () =>
  (opening ??= import("node-llama-cpp").then(({ getLlama, LlamaLogLevel }) =>
    getLlama({
      build: "never",
      skipDownload: true,
      gpu: false,
      logLevel: LlamaLogLevel.disabled,
      progressLogs: false,
    }),
  ));
