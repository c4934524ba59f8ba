import type { Column } from "drizzle-orm";
import { z } from "zod";

import type { SqlValue, Statement } from "@/native";
import type { Reader, Table } from "@/services/database";

export type Row = Record<string, unknown>;

/** A table as the export holds it: a JSON array under `key`. */
export interface Part {
  key: string;
  table: Table<Row>;
  /** Which rows, in which order. For a record's part, its one parameter is the record's id. */
  selection: string;
  add(row: Row): Statement;
}

export const part = <Stored>(
  key: string,
  table: Table<Stored>,
  selection: string,
  add: (row: Stored) => Statement = (row) => table.insert(row),
): Part => ({
  key,
  table: table as unknown as Table<Row>,
  selection,
  add: add as Part["add"],
});

export type Rows = Record<string, Row[]>;

export async function readParts(
  database: Reader,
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

function valueSchema({ dataType, enumValues }: Column): z.ZodType {
  if (enumValues) return z.enum(enumValues);
  if (dataType === "string") return z.string();
  if (dataType === "number") return z.number();
  if (dataType === "boolean") return z.boolean();
  if (dataType === "json") return z.unknown();
  return z.array(z.number()).transform((values) => Float32Array.from(values));
}

/** A column that may be empty may also be missing, as it is in an export of an earlier version. */
export const rowSchema = ({ columns }: Pick<Table<Row>, "columns">) =>
  z.object(
    Object.fromEntries(
      Object.entries(columns).map(([name, column]) => [
        name,
        column.notNull
          ? valueSchema(column)
          : valueSchema(column).nullable().default(null),
      ]),
    ),
  );

export const partsSchema = (parts: Part[]) =>
  z.object(
    Object.fromEntries(
      parts.map(({ key, table }) => [key, z.array(rowSchema(table))]),
    ),
  );
