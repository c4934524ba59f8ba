import type { Device } from "@/native";
import { migrate } from "@/services/database";
import { createChanges } from "@/services/database/changes";
import { createLifecycle } from "@/services/database/lifecycle";
import { createModelMemory } from "@/services/ai/memory/model-memory";
import { SCRATCH_FOLDER } from "@/services/database/paths";
import { createRecords } from "@/services/database/records";
import { createScrubber } from "@/services/database/scrubber";
import { openSettings } from "@/services/database/settings";

import { createQueue } from "./queue/queue";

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
