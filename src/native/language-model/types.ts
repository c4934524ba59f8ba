export interface LanguageModelSetup {
  /** The `Files` path of a GGUF file. */
  path: string;
  contextTokens: number;
  threads: number;
  gpu: boolean;
}

export interface Prompt {
  /** Its evaluation is kept from one call to the next. Empty for a model that takes no system prompt. */
  system: string;
  user: string;
  /** GBNF. */
  grammar?: string;
  maxTokens: number;
  temperature: number;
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
