import type { NoteKind, Segment, Sphere } from "@/models";

import type { Passage } from "../../writer";

/** A line for the notes, before it has been weighed against the rest of the record. */
export interface FoundNote extends Passage {
  kind: NoteKind;
  segmentId: string;
  /** From `WORTH_SHOWING` up, it is shown. */
  score: number;
  /** How much of the score is owed to a turn of phrase such as "we agreed". Zero for none. */
  cue?: number;
  /** The index of its line. */
  at: number;
  /** Word stems of the source, as it was said. */
  sourceWords: string[];
  /** It takes back an earlier decision or task on the same subject. */
  reverses?: boolean;
  written?: boolean;
}

export type WeighedNote = FoundNote & { sphere: Sphere };

export const WORTH_SHOWING = 3;

/** A line as the reader sees it: its translation where it has one. */
export const readingOf = (line: Segment): Passage =>
  line.translatedText && line.translatedLang
    ? { text: line.translatedText, lang: line.translatedLang }
    : line;
