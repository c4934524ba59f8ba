import type { Core } from "@/services/pipeline";
import type { LocalAI } from "@/services/ai/local-ai";
import type { Segment } from "@/services/database";

import type { TextIndex } from "./text-index";

const LINES_A_STEP = 48;
const HAS_NO_VECTOR =
  "NOT EXISTS (SELECT 1 FROM line_vectors INDEXED BY line_sketches WHERE seq = segments.seq)";

/** The `index` job gives each line a vector.  */
export function handleIndexJob(
  { database, queue, ai: { embeddings } }: Core & { ai: LocalAI },
  index: TextIndex,
) {
  queue.handle<{ after: number; total: number }>(
    "index",
    async ({ record, cursor }) => {
      await index.catchUp();
      const lines = await database.query<
        Pick<Segment, "id" | "text"> & { seq: number; lacking: number }
      >(
        `SELECT seq, id, text, count(*) OVER () AS lacking FROM segments
       WHERE recordId = ? AND +seq > ? AND ${HAS_NO_VECTOR} ORDER BY +seq LIMIT ${LINES_A_STEP}`,
        [record.id, cursor?.after ?? 0],
      );
      const vectors = await embeddings.ofSegments(lines);
      if (!vectors || lines.length < LINES_A_STEP) return { state: "done" };
      const { seq: after, lacking } = lines[lines.length - 1];
      const total = cursor?.total ?? lacking;
      return {
        state: "more",
        cursor: { after, total },
        progress: 1 - (lacking - lines.length) / total,
      };
    },
    async () =>
      (await embeddings.available())
        ? database.query(`SELECT id AS recordId FROM live_records records WHERE status = 'ready'
           AND EXISTS (SELECT 1 FROM segments WHERE recordId = records.id AND ${HAS_NO_VECTOR})`)
        : [],
  );
}
