import type { SpeechOutput } from "./types";

export const createNodeSpeechOutput = (): SpeechOutput => ({});
