import type * as Onnx from "onnxruntime-node";
import type { SpeakerEmbeddingExtractor } from "sherpa-onnx-node";

import { SAMPLE_RATE } from "@/constants";

import { nodePath, type NodeFolders } from "../files/node";
import { loadSherpa } from "../speech-engine/node";

import { runSilero, type SileroInputs } from "./silero";
import type { VoiceEngine } from "./types";

const loadOnnx = () => require("onnxruntime-node") as typeof Onnx;

export function createNodeVoiceEngine(folders: NodeFolders): VoiceEngine {
  let detector: Onnx.InferenceSession | null = null;
  let embedder: SpeakerEmbeddingExtractor | null = null;

  function run(inputs: SileroInputs) {
    if (!detector) throw new Error("No speech detector is loaded");
    const { Tensor } = loadOnnx();
    return detector.run(
      Object.fromEntries(
        Object.entries(inputs).map(([name, { type, data, dims }]) => [
          name,
          new Tensor(type, data, dims),
        ]),
      ),
    );
  }

  async function releaseDetector() {
    await detector?.release();
    detector = null;
  }

  return {
    releaseDetector,
    async loadDetector(path) {
      await releaseDetector();
      detector = await loadOnnx().InferenceSession.create(
        nodePath(folders, path),
        {
          intraOpNumThreads: 1,
          logSeverityLevel: 3,
        },
      );
    },
    detect: (lanes, state) => runSilero(run, lanes, state),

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
