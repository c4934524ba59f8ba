import { mkdirSync } from "node:fs";
import path from "node:path";

const SQLITE_BUSY = 5;
const PATIENCE_MS = 2000;

/**
 * Makes this process the only one that works on a diary, until the returned function is called.
 * SQLite takes the system's own file lock, which ends with the process however that dies.
 */
export function lockHome(home: string): () => void {
  const { DatabaseSync } = process.getBuiltinModule("node:sqlite");
  mkdirSync(home, { recursive: true, mode: 0o700 });
  const lock = new DatabaseSync(path.join(home, "diary.lock"), {
    timeout: PATIENCE_MS,
  });
  try {
    // With no journal nothing is written, so a full disk can still be locked.
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if ((error as { errcode?: number }).errcode !== SQLITE_BUSY) throw error;
    throw new Error(
      `Another Voice Diary is working on ${home}. Stop it first; list, show and search work meanwhile.`,
    );
  }
  return () => lock.close();
}
