import type { Core } from "../core";

export interface Transcripts {
  /** "Transcribe again as…". Null detects the language again. */
  again(recordId: string, lang: string | null): Promise<void>;
  /** Saves the user's text. Returns a name that it seems to correct, to offer for later records. */
  editLine(
    segmentId: string,
    text: string,
  ): Promise<{ heard: string; meant: string } | null>;
  rememberCorrection(correction: {
    heard: string;
    meant: string;
  }): Promise<void>;
}

export const createTranscripts = (_deps: Core) => ({}) as Transcripts;
