import type { ModelFamily, ModelJob, ModelState } from "@/models";

import type { Activity } from "./downloads/downloads";

export type ModelStage =
  "absent" | "queued" | Activity["stage"] | "paused" | "ready" | "error";

export interface ModelStatus {
  id: string;
  job: ModelJob;
  family: ModelFamily;
  title: string;
  /** Null for a file of the user's own. */
  licence: string | null;
  downloadBytes: number;
  /** What it takes on the device now, partial files included. */
  storedBytes: number;
  state: ModelState;
  /** `state`, in more detail. */
  stage: ModelStage;
  /** From 0 to 1, of the download or, while preparing, of that. */
  progress: number;
  errorText: string | null;
  /** The model that was taken instead of this one, which the host refused. */
  replacedBy: string | null;
  /** Whether it is the one that does its job. */
  inUse: boolean;
  needsGigabytes: number | null;
  /** False where the device has too little memory for it. */
  fits: boolean;
  /** True of a second source for another model, until it is needed. */
  isSpare: boolean;
}

export interface LibraryStatus {
  /** The state of speech, on which transcription waits. */
  modelState: ModelState;
  models: ModelStatus[];
  /** The ids that a download with no names would get. */
  suggested: string[];
}

export function stateOf(stage: ModelStage): ModelState {
  if (stage === "ready" || stage === "error") return stage;
  return stage === "absent" || stage === "paused" ? "absent" : "downloading";
}

/** The furthest that any of these models has come. */
export const bestState = (models: ModelStatus[]): ModelState =>
  (["ready", "downloading", "error"] as const).find((state) =>
    models.some((model) => model.state === state),
  ) ?? "absent";

/** The suggested models that are not on their way yet. */
export const notStarted = ({ models, suggested }: LibraryStatus) =>
  models.filter(
    ({ id, state }) => suggested.includes(id) && state !== "downloading",
  );

export const bytesLeft = (models: ModelStatus[]) =>
  models.reduce(
    (sum, { state, downloadBytes, storedBytes }) =>
      sum + (state === "ready" ? 0 : Math.max(0, downloadBytes - storedBytes)),
    0,
  );
