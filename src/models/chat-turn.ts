import type { RecordType } from "./record";

/** A line that an answer rests on. It is always read from the diary, never from a model. */
export interface Quote {
  segmentId: string;
  recordId: string;
  text: string;
  lang: string;
  translatedText: string | null;
  translatedLang: string | null;
  speaker: string | null;
  /** Null where the record has no audio. */
  startMs: number | null;
  title: string;
  type: RecordType;
  dayKey: string;
}

/** `written`: a model's sentences. `quotes`: the quotes are the answer. `closest`: they may not be. `none`: no evidence. */
export type AnswerBasis = "written" | "quotes" | "closest" | "none";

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
  createdAt: string;
}
