import type * as Sherpa from "sherpa-onnx-node";

import { SAMPLE_RATE } from "@/constants";
import type { InstalledModel } from "@/models";

import { nodePath, type NodeFolders } from "../files/node";

import {
  QWEN_LIMITS,
  UNPROMPTED,
  type Prompting,
  type SpeechEngine,
} from "./types";

export const loadSherpa = () => require("sherpa-onnx-node") as typeof Sherpa;

export function createNodeSpeechEngine(folders: NodeFolders): SpeechEngine {
  let loaded: {
    recognizer: Sherpa.OfflineRecognizer;
    model: InstalledModel;
    threads: number;
  } | null = null;

  function configOf(
    model: InstalledModel,
    numThreads: number,
    prompting: Prompting,
  ) {
    const { tokens = "", ...paths } = Object.fromEntries(
      Object.entries(model.files).map(([role, file]) => [
        role,
        nodePath(folders, file),
      ]),
    );
    const family =
      model.family === "whisper"
        ? { whisper: { ...paths, ...prompting, tailPaddings: 1 } }
        : { qwen3Asr: { ...paths, ...QWEN_LIMITS } };
    return { modelConfig: { ...family, tokens, numThreads } };
  }

  return {
    async load(model, threads) {
      loaded = null;
      const recognizer = await loadSherpa().OfflineRecognizer.createAsync(
        configOf(model, threads, UNPROMPTED),
      );
      loaded = { recognizer, model, threads };
    },
    async recognize(samples, prompting) {
      if (!loaded) throw new Error("No speech model is loaded");
      const { recognizer, model, threads } = loaded;
      if (model.family === "whisper")
        recognizer.setConfig(configOf(model, threads, prompting));
      const stream = recognizer.createStream();
      stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
      const { text, lang } = await recognizer.decodeAsync(stream);
      return { text, lang };
    },
    // The binding frees a recognizer when it is collected.
    release: async () => void (loaded = null),
  };
}
