/** Turns short passages into vectors. It holds one model. */
export interface Embedder {
  load(modelPath: string, threads: number): Promise<void>;
  /** One vector a passage, not yet of unit length. Passages are not empty and fit in `EMBEDDER_CONTEXT`. */
  embed(passages: string[]): Promise<Float32Array[]>;
  release(): Promise<void>;
}

/** The model's own limit, in tokens. */
export const EMBEDDER_CONTEXT = 512;
