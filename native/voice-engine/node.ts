import type * as Onnx from "onnxruntime-node";
import type { SpeakerEmbeddingExtractor } from "sherpa-onnx-node";

import { SAMPLE_RATE } from "@/constants";

import { nodePath, type NodeFolders } from "../files/node";
import { loadSherpa } from "../speech-engine/node";

import { sileroDetector, type SileroInputs } from "./silero";
import type { VoiceEngine } from "./types";

async function openSession(file: string) {
  const { InferenceSession, Tensor } =
    require("onnxruntime-node") as typeof Onnx;
  const session = await InferenceSession.create(file, {
    intraOpNumThreads: 1,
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
  let embedder: SpeakerEmbeddingExtractor | null = null;

  return {
    ...sileroDetector((path) => openSession(nodePath(folders, path))),
    async loadEmbedder(path, numThreads) {
      embedder = new (loadSherpa().SpeakerEmbeddingExtractor)({
        model: nodePath(folders, path),
        numThreads,
      });
    },
    async embed(samples) {
      if (!embedder) throw new Error("No voice model is loaded");
      const stream = embedder.createStream();
      stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
      return embedder.compute(stream, false);
    },
    releaseEmbedder: async () => void (embedder = null),
  };
}
