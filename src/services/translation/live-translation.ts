import { logged } from "@/utils";
import { queueUnlessQueued } from "@/services/pipeline";

import { goalOf } from "./line-translation";
import { meansOf, newestLines, type TranslateDeps } from "./translate-job";

/** Queues the translation of a live recording's new lines, where the text model fits in memory beside the speech model. */
export function translateWhileRecording(deps: TranslateDeps) {
  const { commit, lifecycle, memory, queue, records, system } = deps;
  let lastRecordId: string | null = null;
  let shortOfMemoryIn: string | null = null;
  lifecycle.onClose(
    system.listen((event) => {
      if (event === "memory-warning") shortOfMemoryIn = lastRecordId;
    }),
  );

  async function follow(recordId: string) {
    const record = await records.get(recordId);
    if (record?.status !== "recording") return;
    lastRecordId = recordId;
    const means = await meansOf(deps);
    if (!means.hasTextModel || memory.isFull() || shortOfMemoryIn === recordId)
      return;
    const lines = await newestLines(deps, recordId);
    if (lines.some((line) => goalOf(record, line, means)))
      await commit([queueUnlessQueued(recordId, "translate")], recordId);
  }

  queue.events.on("step", ({ recordId, kind }) => {
    if (kind === "transcribe")
      follow(recordId).catch(logged("live translation"));
  });
}
