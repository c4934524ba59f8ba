/** In the order in which a record goes through them. */
export const JOB_KINDS = [
  "read",
  "transcribe",
  "translate",
  "notes",
  "index",
  "words",
  "compress",
] as const;
export type JobKind = (typeof JOB_KINDS)[number];

/** `model`: a download. `audio`: more of a recording. */
export type WaitReason = "model" | "audio";
