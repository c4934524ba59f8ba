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

/** `model`: a download. `audio`: more of a recording. `foreground`: leave to load a large model. */
export type WaitReason = "model" | "audio" | "foreground";

export interface Job {
  id: string;
  recordId: string;
  kind: JobKind;
  state: "pending" | "waiting" | "failed";
  waitingFor: WaitReason | null;
  /** Where the handler left off, as JSON. */
  cursor: unknown;
  /** From 0 to 1. */
  progress: number;
  /** Time spent in its steps so far. */
  workedMs: number;
  /** Steps begun since one last ended. More than zero at launch means that the app died in one. */
  unfinishedSteps: number;
  errorText: string | null;
}
