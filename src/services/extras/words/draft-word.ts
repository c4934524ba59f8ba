import type { System } from "@/native";
import type { Word } from "@/services/database";

import { samenessOf } from "./picking";

const FIRST_EASE = 2.5;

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
