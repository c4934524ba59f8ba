// expo-sqlite's own JavaScript runs here, over a stand-in that follows its SQLiteModule.swift and SQLiteModule.kt.
import fs from "node:fs";
import { fileURLToPath } from "node:url";

import { buildSync } from "esbuild";

import {
  openTestDiary,
  storeRecord,
  temporaryFolder,
} from "@/test-utils/test-diary";

import { createNodeDatabase } from "./node";

const { DatabaseSync } = process.getBuiltinModule("node:sqlite");
const [library] = buildSync({
  entryPoints: ["node_modules/expo-sqlite/build/SQLiteDatabase.js"],
  bundle: true,
  write: false,
  format: "cjs",
  external: ["expo", "react-native"],
  define: { __DEV__: "false" },
}).outputFiles;

class NativeDatabase {
  unfinalized = new Set();
  constructor(uri) {
    this.sqlite = new DatabaseSync(fileURLToPath(uri), {
      enableForeignKeyConstraints: false,
    });
  }
  initSync() {}
  execAsync = async (sql) => this.sqlite.exec(sql);
  isInTransactionAsync = async () => this.sqlite.isTransaction;
  async prepareAsync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql);
    statement.prepared.setReturnArrays(true);
    this.unfinalized.add(statement);
  }
  async closeAsync() {
    if (this.unfinalized.size)
      throw new Error("unable to close due to unfinalized statements");
    this.sqlite.close();
  }
}

const statementOn = (OS) =>
  class {
    async runAsync(_, values, blobs) {
      const params = Object.values({ ...values, ...blobs }).map((value) =>
        // iOS binds every number as a real.
        OS === "android" && Number.isInteger(value) ? BigInt(value) : value,
      );
      try {
        this.rows = this.prepared
          .all(...params)
          .map((row) =>
            row.map((value) =>
              ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value,
            ),
          );
      } catch (error) {
        throw (this.failure = error);
      }
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getAllAsync = async () => this.rows;
    getColumnNamesAsync = async () =>
      this.prepared.columns().map(({ name }) => name);
    async finalizeAsync(database) {
      if (!database.unfinalized.delete(this))
        throw new Error("Access to closed resource");
      if (this.failure) throw this.failure;
    }
  };

function open(OS, folders) {
  if (OS === "node") return createNodeDatabase(folders);
  const native = {
    NativeDatabase,
    NativeStatement: statementOn(OS),
    ensureDatabasePathExistsSync() {},
  };
  const sqlite = {};
  new Function("module", "require", library.text)(sqlite, () => ({
    Platform: { OS },
    requireNativeModule: () => native,
  }));
  jest.resetModules();
  jest.doMock("expo-sqlite", () => sqlite.exports);
  jest.doMock("expo-file-system", () => ({ FileMode: {} }));
  jest.doMock("@/modules/diary-files", () => ({
    DiaryFiles: { prepareFolders: () => folders },
  }));
  return require("./phone").createPhoneDatabase();
}

const insert = (...params) => ({
  sql: "INSERT INTO things VALUES (?, ?)",
  params,
});

describe.each(["ios", "android", "node"])("the database on %s", (OS) => {
  let folders, database;
  const ids = async () =>
    (await database.query("SELECT id FROM things")).map(({ id }) => id);

  beforeEach(async () => {
    folders = { home: temporaryFolder(), models: temporaryFolder() };
    database = open(OS, folders);
    await database.script(
      "PRAGMA journal_mode = WAL; CREATE TABLE things (id INTEGER PRIMARY KEY, value)",
    );
  });
  afterEach(() => database.close());

  it("gives back each kind of value, after it is opened again", async () => {
    const values = ["会議 🎉", "", 1_800_000_000_000, 0.25, null];
    const blob = Uint8Array.of(9, 0, 255, 9).subarray(1, 3);
    await database.write(
      [blob, ...values, blob].map((value, id) => insert(id, value)),
    );
    await database.close();
    database = open(OS, folders);
    const rows = await database.query("SELECT value FROM things LIMIT ?", [9]);
    expect(
      rows.map(({ value }) => (ArrayBuffer.isView(value) ? [...value] : value)),
    ).toEqual([[0, 255], ...values, [0, 255]]);
  });

  it.each([
    [insert(1, "again"), /constraint/],
    [{ sql: "INSERT INTO nowhere VALUES (1)" }, /no such table/],
    [insert(2, new Uint8Array(1_000_000)), /full/],
  ])(
    "writes nothing of a failed transaction, and goes on (%#)",
    async (bad, cause) => {
      await database.script("PRAGMA max_page_count = 20");
      await expect(
        database.write([insert(1, "first"), bad]),
      ).rejects.toMatchObject({
        message: expect.stringMatching(cause),
      });
      await database.write([insert(3, "later")]);
      expect(await ids()).toEqual([3]);
    },
  );

  it("runs calls in order, so that no query sees half a transaction", async () => {
    const [before, , after] = await Promise.all([
      ids(),
      database.write([insert(1, "a"), insert(2, "b")]),
      ids(),
    ]);
    expect([before, after]).toEqual([[], [1, 2]]);
  });

  it("rescues a diary whose file was cut", async () => {
    await database.close();
    const before = await openTestDiary(folders);
    await storeRecord(before, ["The ferry leaves at nine."]);
    await before.close();
    const file = `${folders.home}/diary.sqlite`;
    fs.truncateSync(file, fs.statSync(file).size - 4096);

    const diary = await openTestDiary({
      ...folders,
      device: () => ({ database }),
    });
    const { hits } = await diary.search.find({ words: "ferry" });
    await diary.close();
    expect([diary.rescue.hasRun(), hits.length]).toEqual([true, 1]);
  });

  it("attaches nothing outside the diary's folder", () =>
    expect(database.attach("../other.sqlite", "other")).rejects.toThrow(
      "outside",
    ));

  it("holds a diary that can be searched", async () => {
    const diary = await openTestDiary({
      device: (real) => ({
        database: { ...database, close: real.database.close },
      }),
    });
    await storeRecord(diary, ["明日は東京で会議があります。", "Buy milk"]);
    const { hits } = await diary.search.find({ words: "東京" });
    await diary.close();
    expect(hits.map(({ text }) => text)).toEqual([
      "明日は東京で会議があります。",
    ]);
  });
});
