import {
  initLlama,
  type JinjaFormattedChatResult,
  type LlamaContext,
} from "llama.rn";
import { Platform } from "react-native";

import { phonePath } from "../files/phone";

import { SAMPLING, type LanguageModel } from "./types";

const ALL_LAYERS = 99;
// For the start token, and for finishing a character: llama.rn spins forever when the context ends inside one.
const SPARE_TOKENS = 8;

export function createPhoneLanguageModel(): LanguageModel {
  let context: LlamaContext | null = null;
  let mostTokens = 0;
  let isStopped = false;

  async function release() {
    await context?.release();
    context = null;
  }

  return {
    // Android's GPU and NPU back ends cover few phones, and are experimental.
    hasGpu: async () => Platform.OS === "ios",
    async load({ path, contextTokens, threads, gpu }) {
      await release();
      mostTokens = contextTokens - SPARE_TOKENS;
      context = await initLlama({
        model: phonePath(path),
        n_ctx: contextTokens,
        n_parallel: 1,
        n_threads: threads,
        n_gpu_layers: gpu ? ALL_LAYERS : 0,
        no_gpu_devices: !gpu,
        // Shifting would silently drop the middle of a long prompt.
        ctx_shift: false,
        // Repacked weights are a second copy that the system cannot page out: 1.2 GB with Qwen3.5.
        no_extra_bufts: true,
      });
    },
    async complete(prompt, onText) {
      const {
        system,
        history = [],
        user,
        grammar,
        stop = [],
        maxTokens,
        temperature,
      } = prompt;
      isStopped = false;
      const chat: JinjaFormattedChatResult = await context!.getFormattedChat(
        [
          ...(system ? [{ role: "system", content: system }] : []),
          ...history.flatMap((exchange) => [
            { role: "user", content: exchange.user },
            { role: "assistant", content: exchange.assistant },
          ]),
          { role: "user", content: user },
        ],
        null,
        { enable_thinking: false },
      );
      const room =
        mostTokens - (await context!.tokenize(chat.prompt)).tokens.length;
      // llama.rn throws on a prompt that does not fit, and forgets a stop that came before it began.
      if (room < 1 || isStopped)
        return { text: "", cutOff: true, promptTokens: 0, replyTokens: 0 };
      const reply = await context!.completion(
        {
          prompt: chat.prompt,
          stop: [...stop, ...(chat.additional_stops ?? [])],
          grammar,
          n_predict: Math.min(maxTokens, room),
          temperature,
          seed: prompt.seed ?? SAMPLING.seed,
          top_k: SAMPLING.topK,
          top_p: SAMPLING.topP,
          // On by default here, and off on a computer.
          min_p: 0,
          penalty_repeat: prompt.repeatPenalty ?? SAMPLING.repeatPenalty,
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
    async stop() {
      isStopped = true;
      await context?.stopCompletion();
    },
    release,
  };
}
