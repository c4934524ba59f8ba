import type { SpeechOutput } from "./types";

export const createBrowserSpeechOutput = (): SpeechOutput => ({});
