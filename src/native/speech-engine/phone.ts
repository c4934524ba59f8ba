import type * as Sherpa from "@siteed/sherpa-onnx.rn";

import { SAMPLE_RATE } from "@/constants";
import type { SpeechFamily, SpeechModel } from "@/models";

import { phonePath } from "../files/phone";

import { QWEN_LIMITS, type Prompting, type SpeechEngine } from "./types";
import { runWhisperGraph } from "./whisper-graph";

export const loadSherpa = () =>
  require("@siteed/sherpa-onnx.rn") as typeof Sherpa;

/** The binding reports some failures in its result instead of rejecting. */
export function succeeded<Result extends { success: boolean; error?: string }>(
  result: Result,
): Result {
  if (!result.success) throw new Error(result.error);
  return result;
}

/** The binding takes a folder, and the names of the files in it. */
export function inOneFolder(files: Record<string, string>) {
  const [first] = Object.values(files);
  const folder = first.slice(0, first.lastIndexOf("/"));
  return {
    modelDir: phonePath(folder),
    modelFiles: Object.fromEntries(
      Object.entries(files).map(([role, file]) => [
        role,
        file.slice(folder.length + 1),
      ]),
    ),
  };
}

const FAMILY_CONFIGS = {
  whisper: (prompting) => ({ modelType: "whisper" as const, ...prompting }),
  "qwen3-asr": () => ({ modelType: "qwen3" as const, qwen3: QWEN_LIMITS }),
} satisfies Record<SpeechFamily, (prompting: Prompting) => object>;

export function createPhoneSpeechEngine(): SpeechEngine {
  let chosen: { model: SpeechModel; threads: number } | null = null;
  let startedWith: Prompting | null = null;
  let session: Sherpa.OnnxSession | null = null;

  async function stop() {
    await session?.release();
    session = null;
    if (!startedWith) return;
    startedWith = null;
    await loadSherpa().ASR.release();
  }

  // The binding takes the language only with the model, so another one means loading it again.
  async function start(prompting: Prompting) {
    if (!chosen) throw new Error("No speech model is loaded");
    if (
      startedWith?.language === prompting.language &&
      startedWith.task === prompting.task
    )
      return;
    await stop();
    const { model, threads } = chosen;
    succeeded(
      await loadSherpa().ASR.initialize({
        ...inOneFolder(model.files),
        ...FAMILY_CONFIGS[model.family](prompting),
        numThreads: threads,
        streaming: false,
      }),
    );
    startedWith = prompting;
  }

  return {
    async load(model, threads) {
      await stop();
      chosen = { model, threads };
      if (model.files.graph)
        session = await loadSherpa().OnnxInference.createSession({
          modelPath: phonePath(model.files.graph),
          numThreads: threads,
        });
    },
    async runWhisper(samples, request) {
      if (!session) throw new Error("No speech model is loaded");
      return runWhisperGraph(session.run.bind(session), samples, request);
    },
    async recognize(samples, prompting) {
      await start(prompting);
      // Our patch adds `lang` on both platforms.
      const { text = "", lang = "" }: { text?: string; lang?: string } =
        succeeded(
          await loadSherpa().ASR.recognizeFromSamples(
            SAMPLE_RATE,
            Array.from(samples),
          ),
        );
      return { text, lang };
    },
    async release() {
      chosen = null;
      await stop();
    },
  };
}
