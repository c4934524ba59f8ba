import type { SpeechOutput } from "./types";

/** The command line has no voice. */
export const createNodeSpeechOutput = (): SpeechOutput => ({
  canSpeak: async () => false,
  speak: async () => {},
  stop: async () => {},
});
