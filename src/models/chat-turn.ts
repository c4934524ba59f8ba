import type { NoteKind } from "./note";
import type { RecordType } from "./record";

export interface QuotedLine {
  segmentId: string;
  speaker: string | null;
  /** Of a long line, the matching part, with "…" where it is cut. */
  text: string;
  lang: string;
  translatedText: string | null;
  translatedLang: string | null;
  isRough: boolean;
}

export interface QuotedNote {
  kind: NoteKind;
  text: string;
  done: boolean;
  owner: string | null;
  dueDay: string | null;
}

/** A passage or a note that an answer rests on. It is always read from the diary, never from a model. */
export interface Quote {
  /** The best line. Null for a note that the user added, and for a record without lines. */
  segmentId: string | null;
  recordId: string;
  /** The whole passage, with a row for each change of speaker. Where there is no line, the note. */
  text: string;
  translatedText: string | null;
  lines: QuotedLine[];
  note: QuotedNote | null;
  /** It was said after the quote before it, on the same matter. */
  isLater: boolean;
  /** These four are the best line's. */
  lang: string;
  translatedLang: string | null;
  speaker: string | null;
  /** Null where the record has no audio. */
  startMs: number | null;
  title: string;
  placeLabel: string | null;
  type: RecordType;
  dayKey: string;
  /** Sorts quotes in the order in which they were said. */
  saidAt: string;
}

/**
 * `written`: checked sentences. `quotes`: the first quote is the answer. `list`: all the quotes are.
 * `closest`: they may not be. `none`: no evidence. `noTodos`: to-dos were asked for, and none is open.
 */
export type AnswerBasis =
  "written" | "quotes" | "list" | "closest" | "none" | "noTodos";

/** A question or an answer. */
export interface ChatTurn {
  id: string;
  role: "user" | "assistant";
  text: string;
  /** Best first. */
  quotes: Quote[];
  viaCloud: boolean;
  /** Null on the user's turns. */
  basis: AnswerBasis | null;
  /** What went wrong on the way, and what a lookup found. */
  remarks: string[];
  /** The question's id, on an answer. */
  replyTo: string | null;
  /** The one record that was asked about. */
  aboutRecordId: string | null;
  createdAt: string;
}
