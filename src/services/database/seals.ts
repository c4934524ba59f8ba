import type { Statement } from "@/native";

/** What a record's seal vouches for, besides its own row. */
export const SEALED_TABLES = [
  "speakers",
  "segments",
  "markers",
  "gaps",
  "notes",
];

const breaksSeal = (table: string, recordId: string, event: string) => `
CREATE TEMP TRIGGER IF NOT EXISTS ${table}_unseal_on_${event} AFTER ${event} ON main.${table}
BEGIN DELETE FROM record_seals WHERE recordId = ${event === "INSERT" ? "new" : "old"}.${recordId}; END;`;

/** Every write to a record breaks its seal. Damage does not, which is how a restore tells the two apart. */
export const BREAK_SEALS = [
  breaksSeal("records", "id", "UPDATE"),
  ...SEALED_TABLES.flatMap((table) =>
    ["INSERT", "UPDATE", "DELETE"].map((event) =>
      breaksSeal(table, "recordId", event),
    ),
  ),
].join("");

export const sealWrites = {
  /** Before an export reads the records, so that an edit made meanwhile breaks the seal too. */
  begin: (): Statement => ({
    sql: "INSERT OR IGNORE INTO record_seals (recordId) SELECT id FROM records",
  }),
  finish: (recordId: string, sha256: string): Statement => ({
    sql: "UPDATE record_seals SET sha256 = ? WHERE recordId = ?",
    params: [sha256, recordId],
  }),
};
