/** `rough` is Whisper's; `failed` did not pass the checks; `needs_model` had no model for the pair. */
export type TranslationState =
  "checked" | "corrected" | "rough" | "failed" | "needs_model";

export type SegmentAnchor =
  { kind: "page" | "slide"; number: number } | { kind: "sheet"; name: string };
