import type { Llama } from "node-llama-cpp";

let opening: Promise<Llama> | undefined;

async function openLlama() {
  const { getLlama, GgufInsights, LlamaLogLevel } =
    await import("node-llama-cpp");
  // The exact estimates load each model twice more, to plan for a GPU that is not used.
  const insights = GgufInsights.prototype;
  insights.estimateModelResourceRequirementsV2 = async function (options) {
    return this.estimateModelResourceRequirements(options);
  };
  insights.estimateContextResourceRequirementsV2 = async function (options) {
    return this.estimateContextResourceRequirements({
      ...options,
      flashAttention: options.flashAttention === true,
    });
  };
  return getLlama({
    build: "never",
    skipDownload: true,
    gpu: false,
    // With a limit, the embedder keeps half of the threads for a while after each call, and the next prompt is read at half speed.
    maxThreads: 0,
    logLevel: LlamaLogLevel.disabled,
    progressLogs: false,
  });
}

/** The process's one llama.cpp, for the language model and the embedder. It never builds or downloads. */
export const sharedLlama = () => (opening ??= openLlama());
