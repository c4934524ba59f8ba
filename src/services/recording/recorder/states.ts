import type { RecordType } from "@/models";

/** `paused` is the user's choice. `interrupted` (a call) and `stalled` (no samples) end by themselves. */
export type RecorderPhase =
  | "idle"
  | "starting"
  | "recording"
  | "paused"
  | "interrupted"
  | "stalled"
  | "stopping";

const NEXT_PHASES: Record<RecorderPhase, RecorderPhase[]> = {
  idle: ["starting"],
  starting: ["recording", "interrupted", "stopping"],
  recording: ["paused", "interrupted", "stalled", "stopping"],
  paused: ["recording", "stopping"],
  interrupted: ["recording", "paused", "stopping"],
  stalled: ["recording", "interrupted", "paused", "stopping"],
  stopping: ["idle"],
};

export const canMove = (from: RecorderPhase, to: RecorderPhase) =>
  NEXT_PHASES[from].includes(to);

export interface RecorderState {
  phase: RecorderPhase;
  recordId: string | null;
  type: RecordType | null;
  /** A `fed` recording gets its samples from elsewhere, as from the watch. */
  source: "microphone" | "fed";
  /** The length of what was captured, from its sample count. */
  elapsedMs: number;
  /** How loud the last samples were, from 0 to 1. */
  level: number;
  storageIsLow: boolean;
}

export const IDLE: RecorderState = {
  phase: "idle",
  recordId: null,
  type: null,
  source: "microphone",
  elapsedMs: 0,
  level: 0,
  storageIsLow: false,
};

/** What the schedule has to protect. */
export function microphoneUse({ phase, source }: RecorderState) {
  if (phase === "idle" || source === "fed") return "none";
  return phase === "paused" || phase === "interrupted" || phase === "stalled"
    ? "paused"
    : "live";
}
