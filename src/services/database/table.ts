import type { Database, SqlValue, Statement } from "@/native";
import { asFloat32, bytesOf } from "@/utils";

type ColumnKind = "plain" | "flag" | "json" | "vector";

const CODECS: Record<
  Exclude<ColumnKind, "plain">,
  { store(value: never): SqlValue; load(value: never): unknown }
> = {
  flag: { store: Number, load: Boolean },
  json: { store: JSON.stringify, load: JSON.parse },
  vector: { store: bytesOf, load: asFloat32 },
};

export type Table<Row> = ReturnType<typeof defineTable<Row>>;

/** Maps a table to its type. Writes are returned as statements, so that several share one transaction. */
export function defineTable<Row>(
  name: string,
  columns: Record<keyof Row & string, ColumnKind>,
) {
  type Column = keyof Row & string;
  const names = Object.keys(columns) as Column[];
  const coded = names.flatMap((column) => {
    const kind: ColumnKind = columns[column];
    return kind === "plain" ? [] : [{ column, codec: CODECS[kind] }];
  });
  const selectAll = `SELECT ${names.map((column) => `${name}.${column}`)} FROM ${name}`;
  const insertAll = `INSERT INTO ${name} (${names}) VALUES (${names.map(() => "?")})`;

  function stored(row: Partial<Row>, column: Column): SqlValue {
    const [kind, value]: [ColumnKind, unknown] = [
      columns[column],
      row[column] ?? null,
    ];
    return value === null || kind === "plain"
      ? (value as SqlValue)
      : CODECS[kind].store(value as never);
  }

  /** `rest` is the SQL after the table's name: joins, WHERE and ORDER BY. */
  async function select(
    database: Database,
    rest = "",
    params: SqlValue[] = [],
  ): Promise<Row[]> {
    const rows = await database.query<Record<string, unknown>>(
      `${selectAll} ${rest}`,
      params,
    );
    for (const row of rows)
      for (const { column, codec } of coded)
        if (row[column] !== null)
          row[column] = codec.load(row[column] as never);
    return rows as Row[];
  }

  return {
    name,
    columns,
    select,
    get: async (database: Database, id: string): Promise<Row | null> =>
      (await select(database, "WHERE id = ?", [id]))[0] ?? null,
    /** `onConflict` is an upsert clause, such as "ON CONFLICT DO NOTHING". */
    insert: (row: Row, onConflict = ""): Statement => ({
      sql: `${insertAll} ${onConflict}`,
      params: names.map((column) => stored(row, column)),
    }),
    update(id: string, patch: Partial<Row>): Statement {
      const changed = names.filter((column) => patch[column] !== undefined);
      return {
        sql: `UPDATE ${name} SET ${changed.map((column) => `${column} = ?`)} WHERE id = ?`,
        params: [...changed.map((column) => stored(patch, column)), id],
      };
    },
    remove: (id: string): Statement => ({
      sql: `DELETE FROM ${name} WHERE id = ?`,
      params: [id],
    }),
  };
}
