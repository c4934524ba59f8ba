import type { Core } from "../core";

export interface Speakers {
  /** Matches a record's voices to the owner and to People, and writes every default label. Call it after writing speakers. */
  identify(recordId: string): Promise<void>;
}

export const createSpeakers = (_deps: Core) => ({}) as Speakers;
