import { SAMPLE_RATE } from "@/constants";
import type { SpeechFamily, SpeechModel } from "@/models";

import { nodePath, type NodeFolders } from "../files/node";
import { startModelThread, type ModelThread } from "../model-thread/node";

import {
  QWEN_LIMITS,
  UNPROMPTED,
  type Prompting,
  type SpeechEngine,
} from "./types";
import { runWhisperGraph } from "./whisper-graph";

const FAMILIES: Record<
  SpeechFamily,
  { isPrompted: boolean; config(paths: object, prompting: Prompting): object }
> = {
  whisper: {
    isPrompted: true,
    config: (paths, prompting) => ({
      whisper: { ...paths, ...prompting, tailPaddings: 1 },
    }),
  },
  "qwen3-asr": {
    isPrompted: false,
    config: (paths) => ({ qwen3Asr: { ...paths, ...QWEN_LIMITS } }),
  },
};

export function createNodeSpeechEngine(folders: NodeFolders): SpeechEngine {
  let loaded: {
    thread: ModelThread;
    model: SpeechModel;
    threads: number;
  } | null = null;

  function configOf(
    model: SpeechModel,
    numThreads: number,
    prompting: Prompting,
  ) {
    const { tokens = "", ...paths } = Object.fromEntries(
      Object.entries(model.files).map(([role, file]) => [
        role,
        nodePath(folders, file),
      ]),
    );
    const family = FAMILIES[model.family].config(paths, prompting);
    return { modelConfig: { ...family, tokens, numThreads } };
  }

  async function release() {
    const thread = loaded?.thread;
    loaded = null;
    await thread?.close();
  }

  return {
    async load(model, threads) {
      await release();
      loaded = { thread: startModelThread(), model, threads };
      const { graph } = model.files;
      await (graph
        ? loaded.thread.call("loadGraph", nodePath(folders, graph), threads)
        : loaded.thread.call(
            "loadRecognizer",
            configOf(model, threads, UNPROMPTED),
          ));
    },
    async runWhisper(samples, request) {
      if (!loaded) throw new Error("No speech model is loaded");
      const { thread } = loaded;
      return runWhisperGraph(
        (inputs) => thread.call("runGraph", inputs),
        samples,
        request,
      );
    },
    async recognize(samples, prompting) {
      if (!loaded) throw new Error("No speech model is loaded");
      const { thread, model, threads } = loaded;
      return thread.call(
        "recognize",
        { samples, sampleRate: SAMPLE_RATE },
        FAMILIES[model.family].isPrompted
          ? configOf(model, threads, prompting)
          : null,
      );
    },
    release,
  };
}
