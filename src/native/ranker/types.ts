/** Reads a question and a passage together, and scores how well the one answers the other. It holds one model. */
export interface Ranker {
  load(modelPath: string, threads: number): Promise<void>;
  /** Log odds, in the passages' order. No text holds a control token such as "</s>". */
  score(question: string, passages: string[]): Promise<number[]>;
  release(): Promise<void>;
}

/** The model's own limit for a question with one passage, in tokens. */
export const RANKER_CONTEXT = 512;
