import type { Word } from "@/models";
import type { System } from "@/native";
import { defineTable } from "@/services/database";

import { samenessOf } from "./picking";

const FIRST_EASE = 2.5;

export const wordsTable = defineTable<Word>("words", {
  id: "plain",
  term: "plain",
  lang: "plain",
  meaning: "plain",
  meaningLang: "plain",
  recordId: "plain",
  sourceSegmentId: "plain",
  scene: "plain",
  dueAt: "plain",
  ease: "plain",
  reps: "plain",
  intervalDays: "plain",
  sameness: "plain",
  dismissed: "flag",
});

/** A word that is not stored yet, due at once. */
export const draftWord = (
  system: System,
  given: Pick<Word, "term" | "lang"> & Partial<Word>,
): Word => ({
  id: system.newId(),
  meaning: "",
  meaningLang: null,
  recordId: null,
  sourceSegmentId: null,
  scene: null,
  dueAt: system.now().toISOString(),
  ease: FIRST_EASE,
  reps: 0,
  intervalDays: 0,
  sameness: samenessOf(given.term, given.lang),
  dismissed: false,
  ...given,
});
