import { Mutex } from "async-mutex";
import { openDatabaseSync, type SQLiteStatement } from "expo-sqlite";

import { phonePath, phoneUri } from "../files/phone";

import {
  DATABASE_FILE,
  type Database,
  type SqlValue,
  type Statement,
} from "./types";

export function createPhoneDatabase(): Database {
  // Closing with the default would finalize FTS5's own statements a second time.
  const connect = () =>
    openDatabaseSync(
      DATABASE_FILE,
      { finalizeUnusedStatementsBeforeClosing: false },
      phoneUri(""),
    );
  let connection = connect();
  let isOpen = true;
  // expo-sqlite would let a query run inside another caller's open transaction.
  const turn = new Mutex();

  async function runAll(statements: Statement[]) {
    const prepared = new Map<string, SQLiteStatement>();
    try {
      for (const { sql, params = [] } of statements) {
        if (!prepared.has(sql))
          prepared.set(sql, await connection.prepareAsync(sql));
        await prepared.get(sql)!.executeAsync(params);
      }
    } finally {
      // Finalizing repeats the error of a failed step, which is already on its way up.
      await Promise.allSettled(
        [...prepared.values()].map((statement) => statement.finalizeAsync()),
      );
    }
  }

  return {
    query: <Row>(sql: string, params: SqlValue[] = []) =>
      turn.runExclusive(() => connection.getAllAsync<Row>(sql, params)),
    write: (statements) =>
      turn.runExclusive(async () => {
        await connection.execAsync("BEGIN IMMEDIATE");
        try {
          await runAll(statements);
          await connection.execAsync("COMMIT");
        } catch (error) {
          if (await connection.isInTransactionAsync())
            await connection.execAsync("ROLLBACK");
          throw error;
        }
      }),
    script: (sql) => turn.runExclusive(() => connection.execAsync(sql)),
    attach: (path, name) =>
      turn.runExclusive(async () => {
        await connection.runAsync("ATTACH ? AS ?", [phonePath(path), name]);
      }),
    close: () =>
      turn.runExclusive(async () => {
        if (isOpen) await connection.closeAsync();
        isOpen = false;
      }),
    open: () =>
      turn.runExclusive(() => {
        if (!isOpen) connection = connect();
        isOpen = true;
      }),
  };
}
