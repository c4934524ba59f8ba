import type { Database } from "@/native";
import { segmentsTable } from "@/services/database";

/** Some of a record's lines, by their place in it. */
export const readLines = (
  database: Database,
  recordId: string,
  first: number,
  count: number,
) =>
  segmentsTable.select(
    database,
    "WHERE recordId = ? ORDER BY startMs, seq LIMIT ? OFFSET ?",
    [recordId, count, first],
  );

export async function countLines(database: Database, recordId: string) {
  const [{ count }] = await database.query<{ count: number }>(
    "SELECT count(*) AS count FROM segments WHERE recordId = ?",
    [recordId],
  );
  return count;
}
