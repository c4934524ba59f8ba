import type { Core } from "../core";

export interface NotesAI {
  summarize(segments: unknown[]): Promise<unknown>;
}

export const createNotesAI = (_deps: Core) => ({}) as NotesAI;
