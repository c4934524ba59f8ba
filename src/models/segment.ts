/** `rough` is Whisper's; `failed` did not pass the checks; `needs_model` had no model for the pair. */
export type TranslationState = "checked" | "rough" | "failed" | "needs_model";

/** One line of a record. Lines are ordered by `startMs`, then by insertion; in text records both times are 0. */
export interface Segment {
  id: string;
  recordId: string;
  startMs: number;
  endMs: number;
  speakerId: string | null;
  text: string;
  /** ISO 639-1 without a script ("zh", not "zh-Hans"), or "und". */
  lang: string;
  translatedText: string | null;
  /** The language that the translation was asked in, with its script. */
  translatedLang: string | null;
  translationState: TranslationState | null;
  /** The user changed the text. */
  edited: boolean;
  /** When a chat message was sent. */
  sentAt: string | null;
  /** Where a document's line stands. */
  anchor: SegmentAnchor | null;
}

export type SegmentAnchor =
  { kind: "page" | "slide"; number: number } | { kind: "sheet"; name: string };
