import {
  JOB_KINDS,
  type DiaryRecord,
  type JobKind,
  type WaitReason,
} from "@/models";
import type { Statement } from "@/native";

/** These make a record's text. Its status follows them, and its later jobs wait for them. */
export const TEXT_JOBS: JobKind[] = ["read", "transcribe"];

/** These build on the text, and run again when it changes. */
export const DERIVED_JOBS: JobKind[] = ["translate", "notes", "index", "words"];

/** These may load a language model. */
export const WRITING_JOBS: JobKind[] = ["translate", "notes", "words"];

/** Each lane runs one step at a time. File work has its own, so that it never waits for a model. */
export const LANES: JobKind[][] = [
  ["read", "compress"],
  JOB_KINDS.filter((kind) => kind !== "read" && kind !== "compress"),
];

export interface StepInput<Cursor> {
  record: DiaryRecord;
  /** Null on the first step. */
  cursor: Cursor | null;
}

/** A step's writes are committed with its cursor, so a kill repeats at most that step. */
export type StepOutcome<Cursor> = { writes?: Statement[] } & (
  | {
      state: "done";
      /** Jobs to queue, besides those that follow from new text. */ then?: JobKind[];
    }
  | { state: "more"; cursor: Cursor; progress: number }
  | {
      state: "waiting";
      waitingFor: WaitReason;
      cursor?: Cursor;
      progress?: number;
    }
);

/** Does a few seconds of work. Throwing fails the job, with the error's message shown to the user. */
export type JobStep<Cursor> = (
  input: StepInput<Cursor>,
) => Promise<StepOutcome<Cursor>>;
