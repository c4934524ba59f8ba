import type { Core } from "../core";

export interface TranslationAI {
  /** Whether a text model for translating is installed. */
  canTranslate(): Promise<boolean>;
  /** A translation that passed the checks, or null. `context` is the lines before it. */
  translate(
    text: string,
    from: string,
    to: string,
    context?: string[],
  ): Promise<string | null>;
}

export const createTranslationAI = (_deps: Core) => ({}) as TranslationAI;
