import { Mutex } from "async-mutex";

import { problemOf, type Problem } from "@/localization";
import type { ModelJob } from "@/models";
import { isOutOfSpace, logged } from "@/utils";
import { NetworkError, type Network } from "@/services/network";

import { loadedFiles, type CatalogueModel } from "../catalogue/catalogue-model";
import type { OfferedFiles } from "../own-files/offered-files";
import type { InstalledModels } from "../installed";
import { install, type InstallStage } from "../transfer/install";
import { DownloadError } from "../transfer/problems";
import type { ModelDeps } from "../../memory/model-memory";

const WIFI_CHECK_MS = 2000;
const REPORT_GAP_MS = 200;
/** These go ahead of the rest, the last one first. Recordings wait for speech, and get speakers only if voices is there by then. */
const FIRST_JOBS: (ModelJob | undefined)[] = ["speech", "voices"];

export interface Activity {
  stage: InstallStage | "waitingForWifi";
  fraction: number;
}

interface Failure {
  problem: Problem;
  /** The next model in line, where the host refused this one. */
  next?: string;
}

interface Deps extends ModelDeps {
  onInstalled(): void;
  network: Network;
  onDevice: InstalledModels;
  modelOf(id: string): CatalogueModel | undefined;
  onProgress(): void;
}

function pause(ms: number, signal: AbortSignal) {
  return new Promise<void>((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener("abort", end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal.addEventListener("abort", end);
  });
}

/** Works off `settings.wantedModels`, one model at a time. That list outlives a kill, and so does the download. */
export function createDownloads({
  files,
  settings,
  schedule,
  system,
  onInstalled,
  lifecycle,
  network,
  onDevice,
  modelOf,
  onProgress,
}: Deps) {
  const working = new Mutex();
  const editing = new Mutex();
  const failures = new Map<string, Failure>();
  let current: {
    id: string;
    activity: Activity;
    abort: AbortController;
    ended: Promise<unknown>;
  } | null = null;
  let releaseNeed = () => {};
  let closed = false;
  let reportedAt = 0;

  const wanted = () => settings.get().wantedModels;
  const editWanted = (edit: (ids: string[]) => string[]) =>
    editing.runExclusive(async () => {
      await settings.update({ wantedModels: [...new Set(edit(wanted()))] });
      onProgress();
    });

  function report(
    stage: Activity["stage"],
    fraction = current!.activity.fraction,
  ) {
    const isNews = stage !== current!.activity.stage;
    current!.activity = { stage, fraction };
    if (!isNews && performance.now() - reportedAt < REPORT_GAP_MS) return;
    reportedAt = performance.now();
    onProgress();
  }

  /** The new need counts before the old one ends, or Android's service could stop between them. */
  function need(what: "download" | "wifi" | null) {
    const releaseLast = releaseNeed;
    releaseNeed = what ? schedule.need(what) : () => {};
    releaseLast();
  }

  async function installPatiently(
    model: CatalogueModel,
    signal: AbortSignal,
    offered?: OfferedFiles,
  ) {
    for (;;) {
      need("download");
      try {
        return await schedule.runDownload(signal, (own) =>
          install(
            {
              files,
              network,
              inRanges: !system.isComputer,
              offered,
              signal: own,
              report,
            },
            model,
          ),
        );
      } catch (error) {
        if (signal.aborted || !(error instanceof NetworkError)) throw error;
        const lostWifi =
          error.problem === "needsWifi" ||
          (await network.connection()) !== "wifi";
        if (!lostWifi) throw error;
        need("wifi");
        while (!signal.aborted && (await network.connection()) !== "wifi") {
          report("waitingForWifi");
          await pause(WIFI_CHECK_MS, signal);
        }
      }
    }
  }

  /** Returns the id of a model to get instead, if there is one. */
  async function obtain(
    model: CatalogueModel,
    signal: AbortSignal,
    offered?: OfferedFiles,
  ) {
    try {
      if (await onDevice.has(model.id)) return;
      await installPatiently(model, signal, offered);
      await onDevice.add(model, loadedFiles(model));
      onInstalled();
    } catch (error) {
      if (signal.aborted) return;
      const isRefused =
        error instanceof DownloadError && error.problem === "refused";
      const next = isRefused ? model.nextInLine : undefined;
      const problem = problemOf(
        isOutOfSpace(error) ? new DownloadError("storage") : error,
      );
      failures.set(model.id, { problem, next });
      return next;
    }
  }

  const work = (offered?: OfferedFiles) =>
    working
      .runExclusive(async () => {
        while (!closed && wanted().length) {
          const [id] = wanted();
          const model = modelOf(id);
          const abort = new AbortController();
          const ended = Promise.resolve().then(
            () => model && obtain(model, abort.signal, offered),
          );
          current = {
            id,
            abort,
            ended,
            activity: { stage: "checking", fraction: 0 },
          };
          const next = await ended;
          current = null;
          if (abort.signal.aborted) continue;
          if (next) failures.delete(next);
          await editWanted((ids) =>
            ids.flatMap((other) => (other === id ? (next ?? []) : other)),
          );
        }
      })
      .finally(() => working.isLocked() || need(null));

  lifecycle.onStart(() => void work().catch(logged("downloads work")));
  lifecycle.onClose(async () => {
    closed = true;
    current?.abort.abort();
    await working.waitForUnlock();
  });

  return {
    activityOf: (id: string) => (current?.id === id ? current.activity : null),
    failureOf: (id: string) => failures.get(id) ?? null,
    /** Resolves when nothing is left to download. Failures are kept for `failureOf`. */
    async get(ids: string[], offered?: OfferedFiles) {
      for (const id of ids) failures.delete(id);
      const rank = (id: string) =>
        id === current?.id
          ? FIRST_JOBS.length
          : FIRST_JOBS.indexOf(modelOf(id)?.job);
      await editWanted((queued) =>
        [...queued, ...ids].sort((a, b) => rank(b) - rank(a)),
      );
      await work(offered);
    },
    /** Keeps the partial files. */
    async stop(ids: string[]) {
      if (ids.some((id) => wanted().includes(id)))
        await editWanted((queued) => queued.filter((id) => !ids.includes(id)));
      const stopping = current && ids.includes(current.id) ? current : null;
      stopping?.abort.abort();
      await stopping?.ended;
      for (const id of ids) failures.delete(id);
      onProgress();
    },
  };
}
