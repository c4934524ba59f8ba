import type { Statement } from "@/native";

const GIVEN = "SELECT value FROM json_each(?1)";

/** The writes by which a restore makes way for a damaged record's sound rows. */
export const mendWrites = {
  removeRows: (table: string, recordId: string): Statement => ({
    sql: `DELETE FROM ${table} WHERE recordId = ?`,
    params: [recordId],
  }),
  /** A line whose link was damaged got a record of its own in the rescue. That goes when the line returns. */
  removeStrayLines: (recordId: string, lineIds: unknown[]): Statement[] =>
    [
      `UPDATE records SET deleted = 1 WHERE rescued = 'found' AND id != ?2 AND audioPath IS NULL AND sourcePath IS NULL
         AND id IN (SELECT recordId FROM segments WHERE id IN (${GIVEN}))
         AND NOT EXISTS (SELECT 1 FROM segments WHERE recordId = records.id AND id NOT IN (${GIVEN}))`,
      `DELETE FROM segments WHERE id IN (${GIVEN}) AND recordId != ?2
         AND EXISTS (SELECT 1 FROM records WHERE id = recordId AND rescued = 'found')`,
    ].map((sql) => ({ sql, params: [JSON.stringify(lineIds), recordId] })),
};
