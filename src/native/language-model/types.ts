export interface LanguageModelSetup {
  /** The `Files` path of a GGUF file. */
  path: string;
  contextTokens: number;
  threads: number;
  gpu: boolean;
}

/** A message to the model, and its reply. */
export interface Exchange {
  user: string;
  assistant: string;
}

/** The engine evaluates only what follows the start that a prompt shares with the last prompt and its reply. */
export interface Prompt {
  /** Empty for a model that takes no system prompt. */
  system: string;
  /** The chat so far, oldest first. */
  history?: Exchange[];
  user: string;
  /** GBNF. */
  grammar?: string;
  /** The reply ends before the first of these, and then counts as whole. */
  stop?: string[];
  maxTokens: number;
  temperature: number;
  /** 1 is none. `SAMPLING` has the usual one. */
  repeatPenalty?: number;
  seed?: number;
}

export interface Completion {
  text: string;
  /** The model was stopped, or ran out of tokens, before it ended the reply itself. */
  cutOff: boolean;
  /** Prompt tokens that had to be evaluated, because the cache did not hold them. */
  promptTokens: number;
  replyTokens: number;
}

/** One chat model at a time, with its thinking off. */
export interface LanguageModel {
  hasGpu(): Promise<boolean>;
  load(setup: LanguageModelSetup): Promise<void>;
  /** A prompt that does not fit the context gets an empty reply that is cut off. */
  complete(
    prompt: Prompt,
    onText?: (text: string) => void,
  ): Promise<Completion>;
  /** Ends the running `complete` early. */
  stop(): Promise<void>;
  release(): Promise<void>;
}

/** Fixed, so that the same record gets the same notes. */
export const SAMPLING = { seed: 1, topK: 20, topP: 0.8, repeatPenalty: 1.05 };
