import type { NoteKind } from "@/models";

interface KindFacts {
  /** It settles or assigns something, so a later sentence can take it back. */
  isOutcome: boolean;
  /** It has an owner, a day and a tick. */
  isTask: boolean;
  /** Shown only on a phone with 6 GB. */
  needsLargePhone: boolean;
  /** What the writer is told to make of a sentence. */
  promptWord: string;
}

// prettier-ignore
export const KIND_FACTS: Record<NoteKind, KindFacts> = {
  key_point: { isOutcome: false, isTask: false, needsLargePhone: true,  promptWord: "Fact" },
  decision:  { isOutcome: true,  isTask: false, needsLargePhone: false, promptWord: "Decision" },
  todo:      { isOutcome: true,  isTask: true,  needsLargePhone: false, promptWord: "Task" },
};
