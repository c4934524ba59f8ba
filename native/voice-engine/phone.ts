import type { OnnxInference } from "@siteed/sherpa-onnx.rn";

import { SAMPLE_RATE } from "@/constants";

import { phonePath } from "../files/phone";
import { inOneFolder, loadSherpa, succeeded } from "../speech-engine/phone";

import { runSilero } from "./silero";
import type { VoiceEngine } from "./types";

type Session = Awaited<ReturnType<typeof OnnxInference.createSession>>;

export function createPhoneVoiceEngine(): VoiceEngine {
  let detector: Session | null = null;

  async function releaseDetector() {
    await detector?.release();
    detector = null;
  }

  return {
    releaseDetector,
    async loadDetector(path) {
      await releaseDetector();
      detector = await loadSherpa().OnnxInference.createSession({
        modelPath: phonePath(path),
        numThreads: 1,
      });
    },
    async detect(lanes, state) {
      if (!detector) throw new Error("No speech detector is loaded");
      return runSilero(detector.run.bind(detector), lanes, state);
    },

    async loadEmbedder(path, numThreads) {
      const { modelDir, modelFiles } = inOneFolder({ path });
      succeeded(
        await loadSherpa().SpeakerId.init({
          modelDir,
          modelFile: modelFiles.path,
          numThreads,
        }),
      );
    },
    async embed(samples) {
      const { SpeakerId } = loadSherpa();
      succeeded(
        await SpeakerId.processSamples(SAMPLE_RATE, Array.from(samples)),
      );
      return Float32Array.from(
        succeeded(await SpeakerId.computeEmbedding()).embedding,
      );
    },
    releaseEmbedder: async () => void (await loadSherpa().SpeakerId.release()),
  };
}
