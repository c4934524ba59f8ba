import type { NoteItem } from "@/models";

import type { Core } from "../core";

export interface Notes {
  /** What this phone shows, by kind, best first. */
  ofRecord(recordId: string): Promise<NoteItem[]>;
}

export const createNotes = (_deps: Core) => ({}) as Notes;
