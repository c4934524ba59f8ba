export type SqlValue = string | number | null | Uint8Array;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

/** One SQLite connection. Calls run one at a time, in order. */
export interface Database {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs all the statements in one transaction, or none of them. */
  write(statements: Statement[]): Promise<void>;
  /** Runs SQL text of several statements, outside any transaction. */
  script(sql: string): Promise<void>;
  /** Lets SQL read another database in the diary's folder, as `name`, until the connection is closed. */
  attach(path: string, name: string): Promise<void>;
  close(): Promise<void>;
  /** Connects again after `close`, to the file that is there now. An open connection stays as it is. */
  open(): Promise<void>;
}

export const DATABASE_FILE = "diary.sqlite";
