import type { NoteKind, SummaryRole, WorkOrLife } from "@/models";
import type { Segment } from "@/services/database";

/** A sentence of a record, in the reader's language where its line is translated. */
export interface Sentence {
  segmentId: string;
  /** The later lines into which it runs on. */
  continuedIn?: string[];
  speakerId: string | null;
  startMs: number;
  /** The day on which it was said or sent. */
  day: string;
  /** Its place in the record: its line's index, and a fraction for its place in the line. */
  at: number;
  /** Without fillers and stutters. */
  text: string;
  lang: string;
  words: string[];
  /** The kinds of phrase that it holds, such as a promise or a refusal. */
  cues: string[];
}

/** A line of a summary that is not stored yet. */
export interface DraftLine {
  /** Empty when it cannot be understood alone, and so waits for the writer. */
  text: string;
  /** The one to play comes first. */
  sources: Sentence[];
  sphere: WorkOrLife;
  written?: boolean;
}

export interface DraftNote extends DraftLine {
  kind: NoteKind;
  /** The higher, the better a note of its kind. */
  score: number;
  /** The talk around its first source, for the writer to read. */
  passage: Sentence[];
  /** It was said at a marker. */
  isMarked?: boolean;
  /** The writer tried it, and wrote nothing that passed. */
  isUnclear?: boolean;
  owner?: Owner | null;
  dueDay?: string | null;
}

/** A name that was said, or whoever speaks a line. */
export type Owner = { name: string } | { segmentId: string };

export interface DraftSummary {
  headline: string | null;
  /** The headline is the writer's. */
  isTitled?: boolean;
  notes: DraftNote[];
  /** A topic's sources are its most telling sentences. */
  lines: (DraftLine & { role: SummaryRole; dueDay?: string })[];
  /** All sentences of a record that is short enough for the writer to read whole. */
  wholeTalk: Sentence[] | null;
  /** A short record's most telling sentences beside its decisions and to-dos, from which the writer makes the overview. */
  news: DraftNote[];
}

/** What is known of the whole record of which some lines are summarized. */
export interface SummaryContext {
  dayKey: string;
  /** The index of the first of these lines, and the number of lines in the record. */
  first: number;
  lines: number;
  /** The record's length, in Latin letters' worth. */
  letters: number;
  voices: number;
  /** It was spoken, not typed. */
  isSpoken: boolean;
  markersMs: number[];
  /** The speakers' labels, by id. */
  labels: Record<string, string>;
  /** The names of the people in the diary. */
  people: string[];
}

export interface Summarizer {
  /** Chooses a summary in the speakers' own words, from up to about an hour of lines. The writer rewords it afterwards. */
  summarize(
    segments: Segment[],
    context: SummaryContext,
  ): Promise<DraftSummary>;
}
