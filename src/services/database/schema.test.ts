import { getTableColumns, getTableName } from "drizzle-orm";

import { openTestDiary, storeRecord } from "@/test-utils/test-diary";

import * as schema from "./schema";
import { segmentWrites } from "./segments";
import { correctionsTable } from "./tables";

test("the schema describes the tables that the migrations make", async () => {
  const { database } = await openTestDiary();
  for (const table of Object.values(schema)) {
    const made = await database.query(
      `SELECT name, lower(type) AS type, "notnull" OR pk AS needed FROM pragma_table_info(?) ORDER BY name`,
      [getTableName(table)],
    );
    const described = Object.entries(getTableColumns(table))
      .map(([name, column]) => ({
        name,
        type: column.getSQLType(),
        needed: Number(column.notNull),
      }))
      .sort((a, b) => (a.name < b.name ? -1 : 1));
    expect(described).toEqual(made);
  }
});

test("a commit announces what it wrote, and one that fails announces nothing", async () => {
  const diary = await openTestDiary();
  const { record, segments } = await storeRecord(diary, ["Hello"]);
  const heard = [];
  diary.changes.on("*", (...change) => heard.push(change));
  const correction = correctionsTable.insert({ heard: "Anna", meant: "Ana" });
  await diary.commit([correction]);
  await expect(diary.commit([correction])).rejects.toThrow("UNIQUE");
  expect(heard.splice(0)).toEqual([["settings", undefined]]);
  await diary.commit([segmentWrites.remove(segments[0].id)], record.id);
  expect(heard).toContainEqual(["record", record.id]);
});
