import { linksOf, type Reader } from "@/services/database";

import type { Part, Row, Rows } from "./rows";

/**
 * Treats each row that points at something absent as if that had been deleted: the link is emptied, or the row left out.
 * A record that was already here may have been transcribed again since the export, and a damaged one is left out.
 * The rows of the tables named in `replaced` count as absent, unless they are among `rows`.
 */
export async function fitLinks(
  database: Reader,
  parts: Part[],
  rows: Rows,
  replaced: string[] = [],
): Promise<Rows> {
  const fitted: Rows = {};
  const coming = new Map<string, Row[]>();
  for (const { key, table } of parts) {
    let kept = rows[key];
    for (const link of kept.length ? await linksOf(database, table.name) : []) {
      const { column, parent, parentColumn, isOptional } = link;
      const siblings = parent === table.name ? kept : coming.get(parent);
      const present = new Set(siblings?.map((row) => row[parentColumn]));
      const others = kept
        .map((row) => row[column])
        .filter((value) => value !== null && !present.has(value));
      if (!others.length) continue;
      if (!replaced.includes(parent))
        for (const { value } of await database.query<{ value: unknown }>(
          `SELECT given.value FROM json_each(?) given JOIN ${parent} ON ${parent}.${parentColumn} = given.value`,
          [JSON.stringify([...new Set(others)])],
        ))
          present.add(value);
      kept = kept.flatMap<Row>((row) =>
        row[column] === null || present.has(row[column])
          ? row
          : isOptional
            ? { ...row, [column]: null }
            : [],
      );
    }
    fitted[key] = kept;
    coming.set(table.name, kept);
  }
  // A row that was left out may be another's parent in the same table.
  const isSettled = parts.every(
    ({ key }) => fitted[key].length === rows[key].length,
  );
  return isSettled ? fitted : fitLinks(database, parts, fitted, replaced);
}
