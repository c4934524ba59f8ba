import { JOB_KINDS, type JobKind, type WaitReason } from "@/models";
import type { Statement } from "@/native";
import type { DiaryRecord } from "@/services/database";

interface JobFacts {
  /** Each lane runs one step at a time. File work has its own, so that it never waits for a model. */
  lane: "files" | "models";
  /**
   * A job that `makes` the text sets the record's status, and the later jobs wait for it.
   * One that `follows` the text runs again when that changes.
   */
  text: "makes" | "follows" | "ignores";
  /** Compression lets it have the raw audio first. */
  readsAudio: boolean;
  usesLanguageModel: boolean;
}

/** Every job. A record goes through them in the order of `JOB_KINDS`. */
// prettier-ignore
const JOBS: Record<JobKind, JobFacts> = {
  read:       { lane: "files",  text: "makes",   readsAudio: true,  usesLanguageModel: false },
  transcribe: { lane: "models", text: "makes",   readsAudio: true,  usesLanguageModel: false },
  translate:  { lane: "models", text: "follows", readsAudio: true,  usesLanguageModel: true },
  notes:      { lane: "models", text: "follows", readsAudio: false, usesLanguageModel: true },
  index:      { lane: "models", text: "follows", readsAudio: false, usesLanguageModel: false },
  words:      { lane: "models", text: "follows", readsAudio: false, usesLanguageModel: true },
  compress:   { lane: "files",  text: "ignores", readsAudio: false, usesLanguageModel: false },
};

/** The kinds of job that have this fact, in order. */
export const jobsWith = <Fact extends keyof JobFacts>(
  fact: Fact,
  value: JobFacts[Fact],
) => JOB_KINDS.filter((kind) => JOBS[kind][fact] === value);

export const makesText = (kind: JobKind) => JOBS[kind].text === "makes";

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

/** Does a few seconds of work. Throwing fails the job, with the error shown to the user. */
export type JobStep<Cursor> = (
  input: StepInput<Cursor>,
) => Promise<StepOutcome<Cursor>>;

/** The records that the job would do more for with what is installed now. It is asked at each start, and when a model comes. */
export type FindMissing = () => Promise<{ recordId: string }[]>;
