import type { Device } from "@/native";

import { migrate } from "../store";

import { createChanges } from "./changes/changes";
import { createLifecycle } from "./lifecycle/lifecycle";
import { createModelMemory } from "./model-memory/model-memory";
import { SCRATCH_FOLDER } from "./paths/paths";
import { createQueue } from "./queue/queue";
import { createRecords } from "./records/records";
import { createScrubber } from "./scrubber/scrubber";
import { openSettings } from "./settings/settings";

/** What every feature builds on. */
export type Core = Awaited<ReturnType<typeof openCore>>;

export async function openCore(device: Device) {
  const { database, files, system } = device;
  await migrate(database);
  const changes = createChanges();
  const lifecycle = createLifecycle();
  const settings = await openSettings(device, changes);
  const records = createRecords(device, changes, settings);
  const scrubber = createScrubber(device, settings, lifecycle);
  const queue = createQueue(database, changes, (): boolean => memory.isFull());
  const memory = createModelMemory(system, () => void queue.wake("foreground"));

  changes.on("models", () => void queue.wake("model"));
  lifecycle.onStart(() => files.remove(SCRATCH_FOLDER));
  lifecycle.onClose(() => database.close());
  lifecycle.onClose(memory.releaseAll);
  lifecycle.onClose(
    system.listen((event) => {
      if (event === "memory-warning") void memory.releaseLarge();
      if (event === "foreground") queue.poke();
    }),
  );

  return {
    device,
    database,
    files,
    system,
    changes,
    lifecycle,
    settings,
    records,
    scrubber,
    queue,
    memory,
  };
}
