import { initLlama, type LlamaContext } from "llama.rn";
import { Platform } from "react-native";

import { phonePath } from "../files/phone";

import { SAMPLING, type LanguageModel } from "./types";

const ALL_LAYERS = 99;

export function createPhoneLanguageModel(): LanguageModel {
  let context: LlamaContext | null = null;

  async function release() {
    await context?.release();
    context = null;
  }

  return {
    // Android's GPU and NPU back ends cover few phones, and are experimental.
    hasGpu: async () => Platform.OS === "ios",
    async load({ path, contextTokens, threads, gpu }) {
      await release();
      context = await initLlama({
        model: phonePath(path),
        n_ctx: contextTokens,
        n_parallel: 1,
        n_threads: threads,
        n_gpu_layers: gpu ? ALL_LAYERS : 0,
        no_gpu_devices: !gpu,
        // Shifting would silently drop the middle of a long prompt.
        ctx_shift: false,
      });
    },
    async complete({ system, user, grammar, maxTokens, temperature }, onText) {
      const reply = await context!.completion(
        {
          messages: [
            ...(system ? [{ role: "system", content: system }] : []),
            { role: "user", content: user },
          ],
          enable_thinking: false,
          grammar,
          n_predict: maxTokens,
          temperature,
          seed: SAMPLING.seed,
          top_k: SAMPLING.topK,
          top_p: SAMPLING.topP,
          penalty_repeat: SAMPLING.repeatPenalty,
        },
        onText && (({ token }) => onText(token)),
      );
      return {
        text: reply.text,
        cutOff: !reply.stopped_eos && !reply.stopped_word,
        promptTokens: reply.timings.prompt_n,
        replyTokens: reply.tokens_predicted,
      };
    },
    stop: async () => context?.stopCompletion(),
    release,
  };
}
