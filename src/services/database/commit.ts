import type { Database, Statement } from "@/native";

import type { Change, Changes } from "./changes";
import type * as schema from "./schema";

type TableName = (typeof schema)[keyof typeof schema]["_"]["name"];

/** What a write to each table changes on the screens, counting what follows from it by cascade. */
const TOPICS: Record<string, (keyof Change)[] | undefined> = {
  settings: [],
  records: ["record", "people", "words"],
  segments: ["record", "words"],
  speakers: ["record", "people"],
  people: ["record", "people"],
  voiceprints: ["people"],
  heard_voices: [],
  corrections: ["settings"],
  markers: ["record"],
  gaps: ["record"],
  jobs: ["record"],
  notes: ["record"],
  summary_lines: ["record"],
  recaps: ["recap"],
  recap_records: ["recap"],
  recap_lines: ["recap"],
  chat_turns: ["chat"],
  chat_quotes: ["chat"],
  words: ["words"],
  record_seals: [],
  syncStates: [],
} satisfies Record<TableName, (keyof Change)[]>;

const WRITTEN_TABLE = /\b(?:INTO|UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/;

/**
 * Stores the writes in one transaction, and announces the tables that they wrote. Naming the one record that they
 * concern spares the other records' screens a reload.
 */
export type Commit = (writes: Statement[], recordId?: string) => Promise<void>;

type Listener = (tables: ReadonlySet<TableName>) => void;

export function createCommit(database: Database, changes: Changes) {
  const listeners: Listener[] = [];

  const commit: Commit = async (writes, recordId) => {
    if (!writes.length) return;
    await database.write(writes);
    const tables = new Set<TableName>();
    for (const sql of new Set(writes.map((write) => write.sql)))
      tables.add(WRITTEN_TABLE.exec(sql)![1] as TableName);
    const topics = new Set([...tables].flatMap((name) => TOPICS[name] ?? []));
    for (const topic of topics)
      if (topic !== "record") changes.emit(topic);
      else if (recordId) changes.emit("record", recordId);
      else changes.emit("records");
    for (const listener of listeners) listener(tables);
  };

  return {
    commit,
    onCommit: (listener: Listener) => void listeners.push(listener),
  };
}
