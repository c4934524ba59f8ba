/** The detector judges 32 ms at a time, and needs the 4 ms before them too. */
export const FRAME_SAMPLES = 512;
export const FRAME_LEAD = 64;

export interface Detection {
  /** For each lane, the chance from 0 to 1 that each frame holds speech. */
  chances: Float32Array[];
  /** Pass it to the next call to go on listening. */
  state: Float32Array;
}

/** The two small models that listen to voices rather than to words. Samples are 16 kHz, from -1 to 1. */
export interface VoiceEngine {
  loadDetector(path: string): Promise<void>;
  /** Lanes are heard side by side. Each is `FRAME_LEAD` samples, then the same number of whole frames. */
  detect(lanes: Float32Array[], state: Float32Array | null): Promise<Detection>;
  releaseDetector(): Promise<void>;

  loadEmbedder(path: string, threads: number): Promise<void>;
  /** The raw speaker embedding of exactly 2 s. */
  embed(samples: Float32Array): Promise<Float32Array>;
  releaseEmbedder(): Promise<void>;
}
