import type { NoteKind, WorkOrLife } from "@/models";
import type { Passage } from "@/services/ai/writer";
import type { Segment } from "@/services/database";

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
  /** The "yes" that is shown after a question. It plays no part in weighing. */
  answer?: string;
}

export type WeighedNote = FoundNote & { sphere: WorkOrLife };

export const WORTH_SHOWING = 3;
/** Stands between two sentences of one note. */
export const TURN_MARK = " — ";

/** A line as the reader sees it: its translation where it has one. */
export const readingOf = (line: Segment): Passage =>
  line.translatedText && line.translatedLang
    ? { text: line.translatedText, lang: line.translatedLang }
    : line;
