import type { Core } from "../core";

export interface SpeechAI {
  /** Recognizes one stretch of speech of up to about 20 s. `langs` narrows the language; `toEnglish` asks for Whisper's translation. */
  transcribe(
    samples: Int16Array,
    options?: { langs?: string[]; toEnglish?: boolean },
  ): Promise<{ text: string; lang: string }>;
  /** One unit vector for the voice in `samples`, pooled over 2 s windows, or null without the model. */
  embed(
    samples: Int16Array,
  ): Promise<{ embedding: Float32Array; voiceModel: string } | null>;
}

export const createSpeechAI = (_deps: Core) => ({}) as SpeechAI;
