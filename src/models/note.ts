/** In the order in which they are shown. */
export const NOTE_KINDS = ["key_point", "decision", "todo"] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

/** The two halves of a day's recap. */
export type Sphere = "work" | "life";

export interface NoteItem {
  id: string;
  recordId: string;
  kind: NoteKind;
  text: string;
  /** Null on a line that the user added, or kept although its source is gone. */
  segmentId: string | null;
  done: boolean;
  /** `chosen` is the speaker's own words, `written` the writer's and `added` the user's. */
  origin: "chosen" | "written" | "added";
}

export interface StoredNote extends NoteItem {
  /** The user ticked, edited, added or removed it, so it outlives regeneration. A removed line has no text. */
  touched: boolean;
  rank: number;
  /** The time and the word stems of its source, by which it finds that again in a new transcript. */
  atMs: number | null;
  sourceWords: string;
  sphere: Sphere | null;
}

/** One of a record's most telling sentences, kept for the recap even when the record is too short for notes. */
export interface Highlight {
  recordId: string;
  segmentId: string;
  text: string;
  sphere: Sphere;
  rank: number;
}
