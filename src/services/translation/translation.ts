import { queueJobs } from "@/services/pipeline";

import { reachOf, translateStep, type TranslateDeps } from "./translate-job";

export interface Translation {
  /** Tries again the lines of a record that could not be translated. */
  retry(recordId: string): Promise<void>;
}

/** The lines that a job would do better with what is installed now. */
const IMPROVABLE = {
  text: "(translationState = 'needs_model' OR (translationState = 'rough' AND recordId NOT IN (SELECT id FROM records WHERE type = 'interpreter')))",
  audio:
    "translationState = 'needs_model' AND endMs > startMs AND NOT edited AND recordId IN (SELECT id FROM records WHERE audioPath IS NOT NULL)",
};

export function createTranslation(deps: TranslateDeps): Translation {
  const { database, queue, settings, changes, lifecycle } = deps;
  queue.handle("translate", translateStep(deps));

  async function queueRecords(sql: string) {
    const rows = await database.query<{ recordId: string }>(sql);
    if (!rows.length) return;
    await database.write(
      rows.flatMap(({ recordId }) => queueJobs(recordId, ["translate"])),
    );
    changes.emit("records");
    queue.poke();
  }

  async function catchUp() {
    const reach = await reachOf(deps);
    if (reach === "none") return;
    // The first term lets SQLite use the index of unfinished lines.
    await queueRecords(
      `SELECT DISTINCT recordId FROM segments
       WHERE translationState IN ('needs_model', 'rough', 'failed') AND ${IMPROVABLE[reach]}`,
    );
  }

  // The notes follow, so records that hold nothing foreign are queued too.
  settings.follow("nativeLang", async () => {
    await database.write([
      {
        sql: `UPDATE segments SET translatedText = NULL, translatedLang = NULL, translationState = NULL
              WHERE translatedLang != ? AND recordId NOT IN (SELECT id FROM records WHERE type = 'interpreter')`,
        params: [settings.get().nativeLang],
      },
    ]);
    await queueRecords(
      "SELECT id AS recordId FROM records WHERE status = 'ready' AND NOT deleted",
    );
  });
  lifecycle.onStart(catchUp);
  // What fails here is caught up with at the next start.
  changes.on("models", () => void catchUp().catch(() => {}));

  return {
    retry: (recordId) =>
      queue.add(
        recordId,
        ["translate"],
        [
          {
            sql: "UPDATE segments SET translationState = NULL WHERE recordId = ? AND translationState = 'failed'",
            params: [recordId],
          },
        ],
      ),
  };
}
