import { getTableColumns, getTableName, type Column } from "drizzle-orm";

import * as schema from "./schema";
import type { Reader } from "./table";

/** Every table of schema.ts, for work that treats them all alike. */
export const DESCRIBED_TABLES = Object.values(schema).map((table) => ({
  name: getTableName(table) as string,
  columns: getTableColumns(table) as Record<string, Column>,
}));

/** A foreign key. */
export interface Link {
  column: string;
  parent: string;
  parentColumn: string;
  /** Whether the row stays, without the link, when its parent goes. */
  isOptional: 0 | 1;
}

export const linksOf = (database: Reader, table: string) =>
  database.query<Link>(
    `SELECT "from" AS column, "table" AS parent, on_delete = 'SET NULL' AS isOptional,
       ifnull("to", (SELECT name FROM pragma_table_info("table") WHERE pk)) AS parentColumn
     FROM pragma_foreign_key_list(?)`,
    [table],
  );
