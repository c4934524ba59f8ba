import type { Database, Device } from "@/native";

import { linksOf } from "../described";
import { readOrigin } from "../origin";
import { recordFolder } from "../paths";
import { draftRecord, recordWrites } from "../records";
import type { Reader } from "../table";

import { isSoundId } from "./values";

export const hasBrokenLinks = async (database: Reader) =>
  (await database.query("SELECT 1 FROM pragma_foreign_key_check LIMIT 1"))
    .length > 0;

/** Where damage changed a record's id, the path of its file and its lines still agree on the true one. */
export async function mendRecordIds(database: Database) {
  const inner = `substr(ifnull(audioPath, sourcePath), ${recordFolder("").length + 1})`;
  const folder = `substr(${inner}, 1, instr(${inner}, '/') - 1)`;
  await database.script(
    `UPDATE OR IGNORE records SET id = ${folder} WHERE id IS NOT ${folder}
       AND EXISTS (SELECT 1 FROM segments WHERE recordId = ${folder})
       AND NOT EXISTS (SELECT 1 FROM segments WHERE recordId = records.id)`,
  );
}

/** Gives a new row to each record of which only lines are left. Recovery then finds its audio. */
export async function shelterLines({ database, files, system }: Device) {
  const lost = await database.query<{ id: string; endMs: number }>(
    `SELECT recordId AS id, max(endMs) AS endMs FROM segments
     WHERE recordId NOT IN (SELECT id FROM records) AND ${isSoundId("recordId")} GROUP BY recordId`,
  );
  for (const { id, endMs } of lost) {
    const source = (await files.list(recordFolder(id))).find(({ name }) =>
      name.startsWith("source."),
    );
    const record = draftRecord(system, {
      ...(await readOrigin(files, id)),
      id,
      type: endMs ? "voice" : "document",
      status: "ready",
      rescued: "found",
      sourcePath: source ? `${recordFolder(id)}/${source.name}` : null,
    });
    await database.write([
      recordWrites.add(record),
      recordWrites.takeLanguageOfLines(id),
    ]);
  }
}

/** Does to the rows whose parent is lost what deleting that parent would have done. */
export async function mendLinks(database: Database) {
  const broken = await database.query<{ name: string }>(
    `SELECT DISTINCT "table" AS name FROM pragma_foreign_key_check`,
  );
  for (const { name } of broken)
    for (const link of await linksOf(database, name)) {
      const { column, parent, parentColumn, isOptional } = link;
      const change = isOptional
        ? `UPDATE ${name} SET ${column} = NULL`
        : `DELETE FROM ${name}`;
      await database.script(
        `${change} WHERE ${column} IS NOT NULL
           AND NOT EXISTS (SELECT 1 FROM ${parent} parent WHERE parent.${parentColumn} = ${name}.${column})`,
      );
    }
  // The rows that went may be parents in turn.
  if (broken.length) await mendLinks(database);
}
