import type { DiaryRecord, Job } from "@/services/database";

export type TextState =
  | "recording"
  | "queued"
  | "needsSpeechModel"
  | "needsPhotoModel"
  | "reading"
  | "transcribing"
  | "failed"
  | "noSpeech";

/** Why a record's text is not there to read in full, or null when it is. `job` is the one that makes its text. */
export function textStateOf(
  { status, rescued }: Pick<DiaryRecord, "status" | "rescued">,
  job: Pick<Job, "kind" | "waitingFor"> | null | undefined,
  hasLines: boolean,
): TextState | null {
  if (status === "recording" || status === "failed") return status;
  // A rescued record may have lost its lines, and says so itself.
  if (status === "ready") return hasLines || rescued ? null : "noSpeech";
  const isReading = job?.kind === "read";
  if (job?.waitingFor === "model")
    return isReading ? "needsPhotoModel" : "needsSpeechModel";
  if (status === "queued") return status;
  return isReading ? "reading" : "transcribing";
}

const ENOUGH_WORK_MS = 3000;

/** A job's time left at its pace so far. Null while there is too little to go by. */
export function timeLeftMs({
  progress,
  workedMs,
}: Pick<Job, "progress" | "workedMs">) {
  return progress > 0 && progress < 1 && workedMs >= ENOUGH_WORK_MS
    ? (workedMs * (1 - progress)) / progress
    : null;
}
