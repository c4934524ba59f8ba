import type * as Onnx from "onnxruntime-node";

import { SAMPLE_RATE } from "@/constants";

import { nodePath, type NodeFolders } from "../files/node";
import { startModelThread, type ModelThread } from "../model-thread/node";

import { sileroDetector, type SileroInputs } from "./silero";
import type { VoiceEngine } from "./types";

async function openSession(file: string) {
  const { InferenceSession, Tensor } =
    require("onnxruntime-node") as typeof Onnx;
  const session = await InferenceSession.create(file, {
    intraOpNumThreads: 1,
    // Node would optimize on the JavaScript thread, and this small model gains little from it.
    graphOptimizationLevel: "disabled",
    logSeverityLevel: 3,
  });
  return {
    run: (inputs: SileroInputs) =>
      session.run(
        Object.fromEntries(
          Object.entries(inputs).map(([name, { type, data, dims }]) => [
            name,
            new Tensor(type, data, dims),
          ]),
        ),
      ),
    release: () => session.release(),
  };
}

export function createNodeVoiceEngine(folders: NodeFolders): VoiceEngine {
  let thread: ModelThread | null = null;

  async function releaseEmbedder() {
    const last = thread;
    thread = null;
    await last?.close();
  }

  return {
    ...sileroDetector((path) => openSession(nodePath(folders, path))),
    async loadEmbedder(path, numThreads) {
      await releaseEmbedder();
      thread = startModelThread();
      await thread.call("loadEmbedder", {
        model: nodePath(folders, path),
        numThreads,
      });
    },
    async embed(samples) {
      if (!thread) throw new Error("No voice model is loaded");
      return thread.call("embed", { samples, sampleRate: SAMPLE_RATE });
    },
    releaseEmbedder,
  };
}
