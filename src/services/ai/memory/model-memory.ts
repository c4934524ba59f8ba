import { Mutex } from "async-mutex";

import { DiaryError } from "@/localization";
import { isLargePhone } from "@/utils";
import type { System } from "@/native";
import type { Store } from "@/services/database";

export interface LoadableModel {
  /** The engine, which holds one model at a time. */
  engine: string;
  /** What is loaded into it. Another key means a reload. */
  key: string;
  /** Small phones hold one `large` model at a time. A `huge` one never shares memory with another of either kind. */
  size: "small" | "large" | "huge";
  load(): Promise<unknown>;
  release(): Promise<unknown>;
  /** Ends the work that is under way, where that can take more than a few seconds. */
  interrupt?(): unknown;
}

/** What the code around a model works with. */
export type ModelDeps = Store & {
  memory: ModelMemory;
  /** What downloads ask of the pipeline's schedule. */
  schedule: {
    need(need: "download" | "wifi"): () => void;
    runDownload(
      signal: AbortSignal,
      work: (signal: AbortSignal) => Promise<void>,
    ): Promise<void>;
  };
};

export type ModelMemory = ReturnType<typeof createModelMemory>;

/** The large models that may work. */
export type AllowedModels = "all" | "speech" | "none";

/** Thrown in place of a large model's work, while that could get the app killed. Let it pass: the queue does the step again. */
export class ModelsPausedError extends DiaryError {
  constructor() {
    super("recorder.wait.open");
  }
}

const SPEECH_ENGINE = "speech";
const ANY_LARGE = { engine: "", size: "large" } as const;

/** Decides which models are in memory, and lets one caller at a time use each. */
export function createModelMemory(system: System) {
  const loaded = new Map<string, LoadableModel>();
  const locks = new Map<string, Mutex>();
  let allowed: AllowedModels = "all";
  let working: { model: LoadableModel; isInterrupted: boolean } | null = null;
  let sharing = 0;
  let explain = async (): Promise<Error | undefined> => undefined;

  // Large models share one lock, so that none is released while it works.
  function lockOf({ engine, size }: Pick<LoadableModel, "engine" | "size">) {
    const name = size === "small" ? engine : "large";
    if (!locks.has(name)) locks.set(name, new Mutex());
    return locks.get(name)!;
  }

  function mustLeaveFor(
    next: Pick<LoadableModel, "engine" | "size">,
    held: LoadableModel,
  ) {
    if (held.engine === next.engine) return true;
    if (held.size === "small" || next.size === "small") return false;
    if (held.size === "huge" || next.size === "huge") return true;
    return !isLargePhone(system) && sharing === 0;
  }

  async function unload(model: LoadableModel) {
    if (loaded.get(model.engine) !== model) return;
    loaded.delete(model.engine);
    await model.release();
  }

  async function release(chosen: (model: LoadableModel) => boolean) {
    for (const model of [...loaded.values()].filter(chosen))
      await lockOf(model).runExclusive(() => unload(model));
  }

  const releaseLarge = () =>
    lockOf(ANY_LARGE).runExclusive(async () => {
      for (const model of [...loaded.values()])
        if (model.size !== "small") await unload(model);
    });

  const isRefused = ({ engine, size }: LoadableModel) =>
    size !== "small" &&
    allowed !== "all" &&
    !(allowed === "speech" && engine === SPEECH_ENGINE);

  async function load(model: LoadableModel) {
    if (isRefused(model)) throw new ModelsPausedError();
    if (loaded.get(model.engine)?.key === model.key) return;
    for (const held of [...loaded.values()])
      if (mustLeaveFor(model, held)) await unload(held);
    try {
      await model.load();
    } catch (error) {
      throw (await explain()) ?? error;
    }
    loaded.set(model.engine, model);
    // Loading takes seconds, in which the phone may have been locked.
    if (isRefused(model)) throw new ModelsPausedError();
  }

  async function workUnlessInterrupted<Result>(
    model: LoadableModel,
    work: () => Promise<Result>,
  ) {
    const own = (working = { model, isInterrupted: false });
    const result = await work().finally(() => (working = null));
    if (own.isInterrupted) throw new ModelsPausedError();
    return result;
  }

  return {
    /** Runs `work` with the model loaded. `work` must not use the same engine, or a second large model. */
    use: <Result>(model: LoadableModel, work: () => Promise<Result>) =>
      lockOf(model).runExclusive(async () => {
        await load(model);
        return model.interrupt ? workUnlessInterrupted(model, work) : work();
      }),
    /** Whether loading another large model would release one. */
    isFull: () =>
      [...loaded.values()].some((held) => mustLeaveFor(ANY_LARGE, held)),
    /** When a model fails to load, `find` may give a clearer error than the engine's. */
    explainLoadFailures: (find: typeof explain) => void (explain = find),
    releaseLarge,
    unload: (engine: string) => release((model) => model.engine === engine),
    releaseAll: () => release(() => true),
    /** For the schedule. A model that is no longer allowed is interrupted, if it can be. */
    allow(models: AllowedModels) {
      allowed = models;
      if (!working || working.isInterrupted || !isRefused(working.model))
        return;
      working.isInterrupted = true;
      working.model.interrupt?.();
    },
    /** Lets two large models stay loaded on a small phone, until the returned function is called. */
    allowSharing() {
      sharing++;
      return () => void sharing--;
    },
  };
}
