import { SAMPLE_RATE } from "@/constants";

import { phonePath } from "../files/phone";
import { inOneFolder, loadSherpa, succeeded } from "../speech-engine/phone";

import { sileroDetector } from "./silero";
import type { VoiceEngine } from "./types";

export function createPhoneVoiceEngine(): VoiceEngine {
  return {
    ...sileroDetector((path) =>
      loadSherpa().OnnxInference.createSession({
        modelPath: phonePath(path),
        numThreads: 1,
      }),
    ),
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
