import { typesWith } from "@/models";
import { queueJobs } from "@/services/pipeline";
import { segmentWrites } from "@/services/database";

import { reachOf, translateStep, type TranslateDeps } from "./translate-job";

export interface Translation {
  /** Tries again the lines of a record that could not be translated. */
  retry(recordId: string): Promise<void>;
}

/** The lines that a job would do better with what is installed now. */
const IMPROVABLE = {
  text: `(translationState = 'needs_model' OR (translationState = 'rough' AND recordId NOT IN (SELECT id FROM records WHERE type IN ${typesWith("isInterpreted", true)})))`,
  audio:
    "translationState = 'needs_model' AND endMs > startMs AND NOT edited AND recordId IN (SELECT id FROM records WHERE audioPath IS NOT NULL)",
};

export function createTranslation(deps: TranslateDeps): Translation {
  const { commit, database, queue, settings } = deps;

  async function findMissing() {
    const reach = await reachOf(deps);
    if (reach === "none") return [];
    // The first term lets SQLite use the index of unfinished lines.
    return database.query<{ recordId: string }>(
      `SELECT DISTINCT recordId FROM segments
       WHERE translationState IN ('needs_model', 'rough', 'failed') AND ${IMPROVABLE[reach]}`,
    );
  }
  queue.handle("translate", translateStep(deps), findMissing);

  // The notes follow, so records that hold nothing foreign are queued too.
  settings.follow("nativeLang", async () => {
    const ready = await database.query<{ id: string }>(
      "SELECT id FROM live_records WHERE status = 'ready'",
    );
    await commit([
      segmentWrites.keepTranslationsInto(settings.get().nativeLang),
      ...ready.flatMap(({ id }) => queueJobs(id, ["translate"])),
    ]);
  });

  return {
    retry: (recordId) =>
      queue.add(
        recordId,
        ["translate"],
        [segmentWrites.forgetFailedTranslations(recordId)],
      ),
  };
}
