export type NoteKind = "key_point" | "decision" | "todo";

export interface NoteItem {
  id: string;
  recordId: string;
  kind: NoteKind;
  text: string;
  /** Null only on a line that the user added. */
  segmentId: string | null;
  done: boolean;
}
