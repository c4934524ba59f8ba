import { getTableColumns, getTableName, type Column } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database, SqlValue, Statement } from "@/native";

/** All that a feature may do with the connection. Its writes go through `commit`. */
export type Reader = Pick<Database, "query"> & {
  /** Looks for damage after a row made no sense, and says whether it repaired any. */
  repair?(): Promise<boolean>;
};

export interface Table<Row> {
  name: string;
  columns: Record<keyof Row, Column>;
  /** `rest` is the SQL after the table's name: joins, WHERE and ORDER BY. */
  select(database: Reader, rest?: string, params?: SqlValue[]): Promise<Row[]>;
  get(database: Reader, id: string): Promise<Row | null>;
  /** `onConflict` is an upsert clause, such as "ON CONFLICT DO NOTHING". */
  insert(row: Row, onConflict?: string): Statement;
  /** `condition` guards against a change made since the row was read. */
  update(id: string, patch: Partial<Row>, condition?: string): Statement;
  remove(id: string): Statement;
}

const isCoded = ({ dataType }: Column) =>
  dataType !== "string" && dataType !== "number";

/**
 * Reads and writes a table of the schema. Drizzle describes the columns, but its query builder is too slow without a JIT
 * (docs/benchmarks.md). Writes are returned as statements, so that several share one transaction.
 */
export function tableOf<
  Source extends SQLiteTable,
  Hidden extends keyof Source["$inferSelect"] = never,
>(
  source: Source,
  { setBySqlite, view }: { setBySqlite?: Hidden; view?: string } = {},
): Table<Omit<Source["$inferSelect"], Hidden>> {
  type Row = Omit<Source["$inferSelect"], Hidden>;
  const name = getTableName(source);
  const entries = Object.entries<Column>(getTableColumns(source)).filter(
    ([key]) => key !== setBySqlite,
  );
  const columns = Object.fromEntries(entries);
  const keys = Object.keys(columns);
  const coded = entries.filter(([, column]) => isCoded(column));
  const selectAll = `SELECT ${keys.map((key) => `${name}.${key}`)} FROM ${view ?? name} ${name}`;
  const insertAll = `INSERT INTO ${name} (${keys}) VALUES (${keys.map(() => "?")})`;

  function stored(row: Record<string, unknown>, key: string) {
    const value = row[key] ?? null;
    return (
      value === null ? null : columns[key].mapToDriverValue(value)
    ) as SqlValue;
  }

  async function select(
    database: Reader,
    rest = "",
    params: SqlValue[] = [],
  ): Promise<Row[]> {
    const rows = await database.query<Record<string, unknown>>(
      `${selectAll} ${rest}`,
      params,
    );
    try {
      for (const row of rows)
        for (const [key, column] of coded)
          if (row[key] !== null) row[key] = column.mapFromDriverValue(row[key]);
    } catch (error) {
      if (await database.repair?.()) return select(database, rest, params);
      throw error;
    }
    return rows as Row[];
  }

  return {
    name,
    columns: columns as Table<Row>["columns"],
    select,
    get: async (database, id) =>
      (await select(database, "WHERE id = ?", [id]))[0] ?? null,
    insert: (row, onConflict = "") => ({
      sql: `${insertAll} ${onConflict}`,
      params: keys.map((key) => stored(row, key)),
    }),
    update(id, patch: Record<string, unknown>, condition) {
      const changed = keys.filter((key) => patch[key] !== undefined);
      return {
        sql: `UPDATE ${name} SET ${changed.map((key) => `${key} = ?`)} WHERE id = ?${condition ? ` AND ${condition}` : ""}`,
        params: [...changed.map((key) => stored(patch, key)), id],
      };
    },
    remove: (id) => ({ sql: `DELETE FROM ${name} WHERE id = ?`, params: [id] }),
  };
}

/** A row's needed values, and any of the others. */
export type Given<Row, Needed extends keyof Row> = Pick<Row, Needed> &
  Partial<Row>;
