import type { Database } from "@/native";
import { messageOf } from "@/utils";

import { DESCRIBED_TABLES } from "../described";
import type { Reader } from "../table";

import { hasBrokenLinks } from "./links";
import { hasBadValues } from "./values";

/** Broken pages need a new file. Bad values are mended where they are. */
export type Damage = "pages" | "values";

/** How much is read: the values of one table, all that the user stored, or the search index and the vectors too. */
export type Depth = "settings" | "records" | "stored" | "all";

const isOneTable = (depth: Depth) => depth === "settings" || depth === "records";

const SIGNS_OF_DAMAGE =
  /malformed|corrupt|not a database|unsupported file format|readonly database|no such (table|column|module|function)|no column named|already exists|duplicate column|error in (trigger|view)|vtable constructor|invalid fts5/i;

/** Whether damage could explain an error. A full disk or a busy database never counts. */
export const suggestsDamage = (error: unknown) =>
  SIGNS_OF_DAMAGE.test(messageOf(error));

/** No release will reach this version, so a header that states it is damaged. */
const IMPOSSIBLE_VERSION = 10_000;

export async function versionOf(database: Reader) {
  const [{ user_version: version }] = await database.query<{
    user_version: number;
  }>("PRAGMA user_version");
  return version >= 0 && version < IMPOSSIBLE_VERSION ? version : null;
}

/** Notes the schema as the migrations left it, once for each version. */
export async function copySchema(database: Database) {
  const copied = await database.query(
    "SELECT 1 FROM schema_copy, pragma_user_version WHERE version = user_version LIMIT 1",
  );
  if (copied.length) return;
  await database.write([
    { sql: "DELETE FROM schema_copy" },
    {
      sql: "INSERT INTO schema_copy SELECT user_version, sql FROM sqlite_schema, pragma_user_version WHERE sql IS NOT NULL",
    },
  ]);
}

async function hasBrokenPages(database: Database, depth: Depth) {
  const changed = await database.query(
    "SELECT sql FROM schema_copy EXCEPT SELECT sql FROM sqlite_schema",
  );
  if (changed.length) return true;
  if (isOneTable(depth)) return false;
  const scopes =
    depth === "all" ? ["1"] : DESCRIBED_TABLES.map(({ name }) => name);
  for (const scope of scopes) {
    const [{ integrity_check: verdict }] = await database.query<{
      integrity_check: string;
    }>(`PRAGMA integrity_check(${scope})`);
    if (verdict !== "ok") return true;
  }
  return false;
}

export async function findDamage(
  database: Database,
  depth: Depth,
): Promise<Damage | null> {
  try {
    if (await hasBrokenPages(database, depth)) return "pages";
    const isBad =
      isOneTable(depth)
        ? await hasBadValues(database, depth)
        : (await hasBadValues(database)) || (await hasBrokenLinks(database));
    return isBad ? "values" : null;
  } catch (error) {
    if (suggestsDamage(error)) return "pages";
    throw error;
  }
}
