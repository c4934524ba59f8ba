import { z } from "zod";

import type { Database, SqlValue } from "@/native";
import type { Table } from "@/services/database";

export type Row = Record<string, unknown>;

/** A table as the export holds it: a JSON array under `key`. */
export interface Part {
  key: string;
  table: Table<Row>;
  /** Which rows, in which order. For a record's part, its one parameter is the record's id. */
  selection: string;
}

export const part = <Stored>(
  key: string,
  table: Table<Stored>,
  selection: string,
): Part => ({
  key,
  table: table as unknown as Table<Row>,
  selection,
});

export type Rows = Record<string, Row[]>;

export async function readParts(
  database: Database,
  parts: Part[],
  params: SqlValue[] = [],
): Promise<Rows> {
  const rows: Rows = {};
  for (const { key, table, selection } of parts)
    rows[key] = await table.select(database, selection, params);
  return rows;
}

export const toJson = (value: unknown) =>
  JSON.stringify(
    value,
    (_key, item: unknown) =>
      item instanceof Float32Array ? Array.from(item) : item,
    1,
  );

const COLUMN_SCHEMAS = {
  plain: z.union([z.string(), z.number(), z.null()]),
  flag: z.boolean(),
  json: z.unknown(),
  vector: z
    .array(z.number())
    .transform((values) => Float32Array.from(values))
    .nullable(),
};

export const rowSchema = ({ columns }: Pick<Table<Row>, "columns">) =>
  z.object(
    Object.fromEntries(
      Object.entries(columns).map(([name, kind]) => [
        name,
        COLUMN_SCHEMAS[kind],
      ]),
    ),
  );

export const partsSchema = (parts: Part[]) =>
  z.object(
    Object.fromEntries(
      parts.map(({ key, table }) => [key, z.array(rowSchema(table))]),
    ),
  );
