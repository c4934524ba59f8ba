import type { LocalAI } from "@/services/ai/local-ai";
import { queueJobs, type Core } from "@/services/pipeline";

const NEXT_MISSING = `
SELECT id AS recordId FROM live_records records
WHERE status = 'ready' AND id != ?1
  AND (summaryState IS NULL OR (?2 AND (summaryState = 'chosen' OR summaryLang != ?3)))
  AND id NOT IN (SELECT recordId FROM jobs WHERE kind = 'notes')
  AND NOT EXISTS (
    SELECT 1 FROM jobs JOIN live_records other ON other.id = recordId
    WHERE recordId != ?1 AND state = 'pending' AND (kind IN ('read', 'transcribe')
      OR (kind IN ('translate', 'notes') AND other.status = 'ready')))
  AND NOT EXISTS (SELECT 1 FROM records WHERE status = 'recording')
ORDER BY createdAt DESC LIMIT 1`;

export type Backlog = ReturnType<typeof createBacklog>;

/**
 * The records whose summary is missing, or could now be written or be in the reader's language. They are queued one at
 * a time, the newest first, and only while no other record is on its way to its notes, so that they never hold up a new one.
 */
export function createBacklog({
  database,
  ai,
  settings,
}: Core & { ai: LocalAI }) {
  let isLeft = false;
  const next = async (finishing = "") =>
    isLeft
      ? []
      : database.query<{ recordId: string }>(NEXT_MISSING, [
          finishing,
          Number(await ai.writer.available()),
          settings.get().nativeLang,
        ]);
  return {
    next,
    /** `finishing` is the record whose job ends with these writes. */
    queueNext: async (finishing?: string) =>
      (await next(finishing)).flatMap(({ recordId }) =>
        queueJobs(recordId, ["notes"]),
      ),
    leave: () => void (isLeft = true),
  };
}
