import type { SpeechEngine } from "./types";

export const createPhoneSpeechEngine = (): SpeechEngine => ({});
