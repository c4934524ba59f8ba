import type { Highlight, StoredNote } from "@/models";
import { defineTable } from "@/services/database";

export const notesTable = defineTable<StoredNote>("notes", {
  id: "plain",
  recordId: "plain",
  kind: "plain",
  text: "plain",
  segmentId: "plain",
  done: "flag",
  origin: "plain",
  touched: "flag",
  rank: "plain",
  atMs: "plain",
  sourceWords: "plain",
  sphere: "plain",
});

export const highlightsTable = defineTable<Highlight>("highlights", {
  recordId: "plain",
  segmentId: "plain",
  text: "plain",
  sphere: "plain",
  rank: "plain",
});
