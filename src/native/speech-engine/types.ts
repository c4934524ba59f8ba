import type { SpeechModel } from "@/models";

/** What Whisper is told. Qwen3-ASR can be told nothing. */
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

/** sherpa-onnx's recognizer. It holds one model. */
export interface SpeechEngine {
  load(model: SpeechModel, threads: number): Promise<void>;
  /** At most 29 s of 16 kHz samples from -1 to 1. The engine adds no padding. */
  recognize(samples: Float32Array, prompting: Prompting): Promise<Recognition>;
  release(): Promise<void>;
}

export const UNPROMPTED: Prompting = { language: "", task: "transcribe" };

/** The default of 128 new tokens cuts off 20 s of quick speech. */
export const QWEN_LIMITS = { maxNewTokens: 256, maxTotalLen: 768 };
