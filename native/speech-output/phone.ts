import type { SpeechOutput } from "./types";

export const createPhoneSpeechOutput = (): SpeechOutput => ({});
