import type { Device } from "@/native";
import { createModelMemory } from "@/services/ai/memory/model-memory";
import { openStore, type RescueOptions } from "@/services/database";

import { createQueue } from "./queue/queue";
import { createSchedule } from "./schedule/schedule";

/** What every feature builds on: the stored diary, the queue, the memory that the models share, and the schedule of both. */
export type Core = Awaited<ReturnType<typeof openCore>>;

export async function openCore(device: Device, options?: RescueOptions) {
  const store = await openStore(device, options);
  const queue = createQueue(store, (): boolean => memory.isFull());
  const memory = createModelMemory(store.system);
  store.lifecycle.onClose(memory.releaseAll);
  return {
    ...store,
    queue,
    memory,
    schedule: createSchedule(store, queue, memory),
  };
}
