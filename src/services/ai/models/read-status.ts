import {
  describeProblem,
  DiaryError,
  problemOf,
  type Problem,
} from "@/localization";
import type { InstalledModel, ModelJob } from "@/models";

import type { ModelDeps } from "../memory/model-memory";

import {
  totalBytes,
  type CatalogueModel,
  type ModelDescription,
} from "./catalogue/catalogue-model";
import type { createDownloads } from "./downloads/downloads";
import {
  folderBytes,
  modelFolder,
  type createInstalledModels,
} from "./installed";
import { stateOf, type ModelStage, type ModelStatus } from "./status";

export const damageTo = (name: string) =>
  new DiaryError("models.damagedOnDevice", { name });

interface StatusDeps extends Pick<ModelDeps, "files" | "settings"> {
  catalogue: CatalogueModel[];
  onDevice: ReturnType<typeof createInstalledModels>;
  downloads: ReturnType<typeof createDownloads>;
  installed(job: ModelJob): Promise<InstalledModel | null>;
  /** Whether the device has the memory to be offered a model, and to keep running one that it has. */
  fits(id: string): boolean;
  canRun(id: string): boolean;
}

/** Gives a function that tells how far a model has come, from its files and its download. */
export function createStatusReader({
  files,
  settings,
  catalogue,
  onDevice,
  downloads,
  installed,
  fits,
  canRun,
}: StatusDeps) {
  /** Why a model is not ready, and which one is taken in its place. */
  async function troubleOf({ id, title }: ModelDescription) {
    const failure = downloads.failureOf(id);
    if (!failure) {
      const isDamaged =
        !settings.get().wantedModels.includes(id) &&
        (await onDevice.isDamaged(id));
      return isDamaged ? { problem: problemOf(damageTo(title)) } : null;
    }
    let standIn = failure.next;
    while (standIn && downloads.failureOf(standIn))
      standIn = downloads.failureOf(standIn)!.next;
    const problem: Problem =
      failure.next && !standIn
        ? { code: "models.noStandIn", params: { reason: failure.problem } }
        : failure.problem;
    return { problem, standIn };
  }

  return async function statusOf(
    description: ModelDescription,
  ): Promise<ModelStatus> {
    const { id, job, family, title } = description;
    const model = catalogue.find((one) => one.id === id);
    const downloadBytes = totalBytes(model?.downloads ?? []);
    const storedBytes = await folderBytes(files, modelFolder(id));
    const inUse = (await installed(job))?.id === id;
    const isReady = await onDevice.has(id);
    const activity = downloads.activityOf(id);
    const trouble = isReady ? null : await troubleOf(description);
    let stage: ModelStage = storedBytes ? "paused" : "absent";
    if (isReady) stage = "ready";
    else if (trouble) stage = "error";
    else if (settings.get().wantedModels.includes(id))
      stage = activity?.stage ?? "queued";
    const stored = isReady ? 1 : Math.min(1, storedBytes / downloadBytes);
    return {
      id,
      job,
      family,
      title,
      licence: model?.licence ?? null,
      downloadBytes,
      storedBytes,
      state: stateOf(stage),
      stage,
      progress: stage === "preparing" ? activity!.fraction : stored,
      errorText: trouble && describeProblem(trouble.problem),
      replacedBy: trouble?.standIn ?? null,
      inUse,
      needsGigabytes: model?.needsGigabytes ?? null,
      fits: isReady ? canRun(id) : fits(id),
      isSpare:
        stage === "absent" &&
        catalogue.some(
          (other) => other.nextInLine === id && other.family === family,
        ),
    };
  };
}
