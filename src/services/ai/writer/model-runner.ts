import type { ChatModel } from "@/models";
import type { Completion, Prompt } from "@/native";

import type { ModelDeps } from "../memory/model-memory";

import { withoutControlTokens } from "./prompt-text";

const CONTEXT_TOKENS = 4096;

export interface WriteRequest extends Omit<Prompt, "temperature"> {
  /** 0 unless given. */
  temperature?: number;
  /** Gets each new piece of the reply. */
  onText?: (text: string) => void;
  signal?: AbortSignal;
}

const NO_REPLY = { text: "", cutOff: true, promptTokens: 0, replyTokens: 0 };

const lastPrompts = new WeakMap<ModelDeps["memory"], symbol>();

/** Stands for the prompt that the engine's cache holds. It changes with each prompt, and when the model is unloaded. */
export const lastPromptOf = ({ memory }: ModelDeps) => lastPrompts.get(memory);

/** Runs one prompt on the writer or the translator, which share one engine. */
export async function runModel(
  core: ModelDeps,
  model: ChatModel,
  request: WriteRequest,
): Promise<Completion> {
  const { device, system, memory } = core;
  const { onText, signal, temperature = 0, user, history, ...rest } = request;
  const prompt: Prompt = {
    ...rest,
    temperature,
    user: withoutControlTokens(user),
    history: history?.map((exchange) => ({
      user: withoutControlTokens(exchange.user),
      assistant: withoutControlTokens(exchange.assistant),
    })),
  };
  const engine = device.languageModel;
  // iOS kills an app that uses the GPU in the background.
  const gpu = system.inForeground() && (await engine.hasGpu());
  const loadable = {
    engine: "languageModel",
    key: `${model.id} ${gpu ? "gpu" : "cpu"}`,
    size: "large" as const,
    load: () =>
      engine.load({
        path: model.files.model,
        contextTokens: CONTEXT_TOKENS,
        threads: system.engineThreads,
        gpu,
      }),
    interrupt: () => engine.stop(),
    release() {
      lastPrompts.delete(memory);
      return engine.release();
    },
  };

  let lostGpu = false;
  let streamed = false;
  const reply = await memory
    .use(loadable, async () => {
      lostGpu = gpu && !system.inForeground();
      if (lostGpu || signal?.aborted) return NO_REPLY;
      lastPrompts.set(memory, Symbol());
      const stop = () => void engine.stop();
      const stopListening = system.listen((event) => {
        if (!gpu || event !== "background") return;
        lostGpu = true;
        stop();
      });
      signal?.addEventListener("abort", stop);
      try {
        return await engine.complete(
          prompt,
          onText &&
            ((text) => {
              streamed = true;
              onText(text);
            }),
        );
      } catch (error) {
        if (lostGpu) return NO_REPLY;
        throw error;
      } finally {
        stopListening();
        signal?.removeEventListener("abort", stop);
      }
    })
    .finally(
      // Work that was cut off leaves Metal's context dead, and every later reply from it empty.
      () => lostGpu && memory.unload(loadable.engine),
    );
  return lostGpu && reply.cutOff && !streamed
    ? runModel(core, model, request)
    : reply;
}
