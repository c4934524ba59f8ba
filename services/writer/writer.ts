import type { Core } from "../core";

export interface Writer {
  available(): Promise<boolean>;
  /** The model's raw reply, which nobody may see before it is checked. */
  write(request: {
    /** Fixed instructions, evaluated once while they stay the same. */
    system: string;
    user: string;
    /** A GBNF grammar for the reply. */
    grammar?: string;
    maxTokens: number;
    /** Gets each new piece of the reply. */
    onText?: (text: string) => void;
    signal?: AbortSignal;
  }): Promise<{ text: string; cutOff: boolean }>;
}

export const createWriter = (_deps: Core) => ({}) as Writer;
