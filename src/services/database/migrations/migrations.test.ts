import { createNodeDatabase } from "@/native/database/node";
import { temporaryFolder } from "@/test-utils/test-diary";

import { migrate } from "./migrations";

const FIRST = "CREATE TABLE lines (text); INSERT INTO lines VALUES ('kept')";

async function databaseAtFirst() {
  const database = createNodeDatabase({ home: temporaryFolder(), models: "" });
  await migrate(database, [FIRST]);
  return database;
}

test("only the missing migrations run, and one that fails changes nothing", async () => {
  const database = await databaseAtFirst();
  await expect(
    migrate(database, [FIRST, "DELETE FROM lines; nonsense"]),
  ).rejects.toThrow("syntax");
  await migrate(database, [FIRST, "ALTER TABLE lines ADD lang DEFAULT 'en'"]);
  expect(await database.query("SELECT * FROM lines")).toEqual([
    { text: "kept", lang: "en" },
  ]);
});

test("a diary from a newer release is refused and left alone", async () => {
  const database = await databaseAtFirst();
  await expect(migrate(database, [])).rejects.toThrow("newer version");
  expect(await database.query("SELECT * FROM lines")).toEqual([
    { text: "kept" },
  ]);
});
