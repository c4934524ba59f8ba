import { cpSync } from "node:fs";

import { createNodeDatabase } from "@/native/database/node";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";
import { errorTextOf } from "@/localization";

import { migrate, MIGRATIONS } from "./migrations";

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

describe("from version 1", () => {
  async function firstVersion() {
    const home = temporaryFolder();
    const database = createNodeDatabase({ home, models: "" });
    await migrate(database, MIGRATIONS.slice(0, 1));
    await database.script(`
      INSERT INTO records (id, type, title, titleIsDefault, createdAt, dayKey, timeZone, status, errorText, deleted)
      VALUES ('a', 'document', 'Lease', 0, '2026-11-02T10:00:00.000Z', '2026-11-02', 'UTC', 'failed', 'Die Datei "a" ist leer.', 0);
      INSERT INTO jobs VALUES ('j', 'a', 'read', 'failed', NULL, NULL, 0, 0, 0, 'Die Datei "a" ist leer.')`);
    return { home, database };
  }

  async function expectWhole(home) {
    const diary = await openTestDiary({ home });
    const stored = [
      await diary.records.get("a"),
      ...(await diary.queue.jobsOf("a")),
    ];
    expect(stored.map(errorTextOf)).toEqual(
      Array(2).fill('Die Datei "a" ist leer.'),
    );
  }

  test("stored error texts stay", async () => {
    await expectWhole((await firstVersion()).home);
  });

  test("a kill before the migration's last statement loses nothing", async () => {
    const { home, database } = await firstVersion();
    // A small cache makes SQLite write the unfinished transaction to its files.
    await database.script(
      `PRAGMA cache_size = 1; BEGIN IMMEDIATE; ${MIGRATIONS[1]}; PRAGMA user_version = 2`,
    );
    const leftBehind = temporaryFolder();
    cpSync(home, leftBehind, { recursive: true });
    await expectWhole(leftBehind);
  });
});
