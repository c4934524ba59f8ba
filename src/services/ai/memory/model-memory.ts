import { Mutex } from "async-mutex";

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
}

/** What the code around a model works with. */
export type ModelDeps = Store & {
  memory: ReturnType<typeof createModelMemory>;
};

/** Thrown instead of loading a large model while that could get a recording killed. */
export class ModelsPausedError extends Error {}

const ANY_LARGE = { engine: "", size: "large" } as const;

/** Decides which models are in memory, and lets one caller at a time use each. */
export function createModelMemory(system: System, onResume: () => void) {
  const loaded = new Map<string, LoadableModel>();
  const turns = new Map<string, Mutex>();
  let paused = false;
  let sharing = 0;

  // Large models share one turn, so that none is released while it works.
  function turnOf({ engine, size }: Pick<LoadableModel, "engine" | "size">) {
    const name = size === "small" ? engine : "large";
    if (!turns.has(name)) turns.set(name, new Mutex());
    return turns.get(name)!;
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
      await turnOf(model).runExclusive(() => unload(model));
  }

  const releaseLarge = () =>
    turnOf(ANY_LARGE).runExclusive(async () => {
      for (const model of [...loaded.values()])
        if (model.size !== "small") await unload(model);
    });

  return {
    /** Runs `work` with the model loaded. `work` must not use the same engine, or a second large model. */
    use: <Result>(model: LoadableModel, work: () => Promise<Result>) =>
      turnOf(model).runExclusive(async () => {
        if (paused && model.size !== "small") throw new ModelsPausedError();
        if (loaded.get(model.engine)?.key !== model.key) {
          for (const held of [...loaded.values()])
            if (mustLeaveFor(model, held)) await unload(held);
          await model.load();
          loaded.set(model.engine, model);
        }
        return work();
      }),
    /** Whether loading another large model would release one. */
    isFull: () =>
      [...loaded.values()].some((held) => mustLeaveFor(ANY_LARGE, held)),
    releaseLarge,
    unload: (engine: string) => release((model) => model.engine === engine),
    releaseAll: () => release(() => true),
    /** While paused, no large model is in memory. */
    async setPaused(pause: boolean) {
      if (pause === paused) return;
      paused = pause;
      if (pause) await releaseLarge();
      else onResume();
    },
    /** Lets two large models stay loaded on a small phone, until the returned function is called. */
    allowSharing() {
      sharing++;
      return () => void sharing--;
    },
  };
}
