import type { Device } from "@/native";
import { createModelMemory } from "@/services/ai/memory/model-memory";
import { openStore } from "@/services/database";

import { createQueue } from "./queue/queue";

/** What every feature builds on: the stored diary, the queue, and the memory that the models share. */
export type Core = Awaited<ReturnType<typeof openCore>>;

export async function openCore(device: Device) {
  const store = await openStore(device);
  const { lifecycle, system } = store;
  const queue = createQueue(store, (): boolean => memory.isFull());
  const memory = createModelMemory(system, () => void queue.wake("foreground"));

  lifecycle.onClose(memory.releaseAll);
  lifecycle.onClose(
    system.listen((event) => {
      if (event === "memory-warning") void memory.releaseLarge();
      if (event === "foreground") queue.poke();
    }),
  );

  return { ...store, queue, memory };
}
