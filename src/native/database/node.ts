import { mkdirSync } from "node:fs";
import type { StatementSync } from "node:sqlite";

import { nodePath, type NodeFolders } from "../files/node";

import { DATABASE_FILE, type Database } from "./types";

const MOST_PREPARED = 200;

export function createNodeDatabase(folders: NodeFolders): Database {
  // Jest's resolver does not know node:sqlite.
  const { DatabaseSync, constants } = process.getBuiltinModule("node:sqlite");
  mkdirSync(folders.home, { recursive: true, mode: 0o700 });
  let attaching = "";

  function connect() {
    // A rescue needs `writable_schema`, which the defensive mode ignores.
    const opened = new DatabaseSync(nodePath(folders, DATABASE_FILE), {
      defensive: false,
    });
    // SQL from the browser must not reach files outside the diary. A plain VACUUM attaches "".
    opened.setAuthorizer((action, name) =>
      (action === constants.SQLITE_ATTACH && name !== attaching) ||
      (action === constants.SQLITE_PRAGMA &&
        /_store_directory$/i.test(name ?? ""))
        ? constants.SQLITE_DENY
        : constants.SQLITE_OK,
    );
    return opened;
  }
  let connection = connect();
  const prepared = new Map<string, StatementSync>();

  function prepare(sql: string) {
    if (prepared.size > MOST_PREPARED) prepared.clear();
    if (!prepared.has(sql)) prepared.set(sql, connection.prepare(sql));
    return prepared.get(sql)!;
  }

  return {
    query: async <Row>(
      sql: string,
      params: Parameters<Database["query"]>[1] = [],
    ) => prepare(sql).all(...params) as Row[],
    async write(statements) {
      connection.exec("BEGIN IMMEDIATE");
      try {
        for (const { sql, params = [] } of statements)
          prepare(sql).run(...params);
        connection.exec("COMMIT");
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        if (connection.isTransaction) connection.exec("ROLLBACK");
        throw error;
      }
    },
    script: async (sql) => connection.exec(sql),
    async attach(path, name) {
      const quoted = (text: string) => `'${text.replaceAll("'", "''")}'`;
      attaching = nodePath(folders, path);
      try {
        connection.exec(`ATTACH ${quoted(attaching)} AS ${quoted(name)}`);
      } finally {
        attaching = "";
      }
    },
    async close() {
      prepared.clear();
      if (connection.isOpen) connection.close();
    },
    async open() {
      if (!connection.isOpen) connection = connect();
    },
  };
}
