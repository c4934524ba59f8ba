import type { SpeechModel } from "@/models";

/** What sherpa-onnx's Whisper is told. Its Qwen3-ASR is told nothing. */
export interface Prompting {
  /** Empty to detect it. */
  language: string;
  task: "transcribe" | "translate";
}

export interface Recognition {
  /** As the model's token file spells it. */
  text: string;
  /** The language that Whisper worked in. Empty from Qwen3-ASR. */
  lang: string;
}

export interface WhisperRequest {
  /** For each of `SPEECH_LANGUAGES`, what its chance is multiplied by before the best is chosen. Zero rules it out. */
  languageOdds: Float32Array;
  translates: boolean;
  mostTokens: number;
}

export interface WhisperToken {
  /** A character may be split between two tokens. The token that ends the text has no bytes. */
  bytes: Uint8Array;
  /** The sample that Whisper attended to most as it wrote this. */
  sample: number;
  /** Minus the logarithm of the token's chance. */
  cost: number;
}

export interface WhisperResult {
  tokens: WhisperToken[];
  /** For each of `SPEECH_LANGUAGES`, by the sound alone. */
  languageChances: Float32Array;
}

/** Holds one speech model. Samples are 16 kHz, from -1 to 1. */
export interface SpeechEngine {
  load(model: SpeechModel, threads: number): Promise<void>;
  /** For a model with a `graph`: at most 20.5 s. */
  runWhisper(
    samples: Float32Array,
    request: WhisperRequest,
  ): Promise<WhisperResult>;
  /** For any other, through sherpa-onnx's recognizer: at most 29 s, to which it adds no padding. */
  recognize(samples: Float32Array, prompting: Prompting): Promise<Recognition>;
  release(): Promise<void>;
}

export const UNPROMPTED: Prompting = { language: "", task: "transcribe" };

/** Fills up a token's row of bytes. No UTF-8 text holds it. */
export const SPELLING_FILLER = 0xff;

/** The default of 128 new tokens cuts off 20 s of quick speech. */
export const QWEN_LIMITS = { maxNewTokens: 256, maxTotalLen: 768 };
