import { Mutex } from "async-mutex";

import { DATABASE_FILE, type Device, type Statement } from "@/native";

import { MERGE_SEARCH_INDEX } from "./migrations/001/search";
import type { Lifecycle } from "./lifecycle";
import type { DiarySettings } from "./settings";

/** Up to this size, rewriting the database is over before anyone misses it. */
const QUICK_BYTES = 20_000_000;

/**
 * `secure_delete` zeroes a deleted row, but not the copies that SQLite left behind when it moved the row
 * between pages. Only rewriting the file removes those.
 */
export function createScrubber(
  { database, files, system }: Device,
  settings: DiarySettings,
  lifecycle: Lifecycle,
) {
  const turn = new Mutex();
  const emptyLog = () => database.script("PRAGMA wal_checkpoint(TRUNCATE)");

  async function scrub() {
    if (!settings.get().scrubDue) return;
    try {
      await database.script(`${MERGE_SEARCH_INDEX}; VACUUM`);
      await emptyLog();
      await settings.update({ scrubDue: false });
    } catch {
      // No room for the copy. It stays due, and the delete has worked all the same.
    }
  }

  lifecycle.onStart(() =>
    lifecycle.onClose(
      system.listen(
        (event) => event === "background" && void turn.runExclusive(scrub),
      ),
    ),
  );

  return {
    /** Runs a delete, and removes what it deleted from the files' bytes. A large diary is rewritten when the app is next left. */
    erase: (statements: Statement[]) =>
      turn.runExclusive(async () => {
        await settings.update({ scrubDue: true });
        await database.write(statements);
        await emptyLog();
        if (
          !lifecycle.hasStarted() ||
          ((await files.size(DATABASE_FILE)) ?? 0) < QUICK_BYTES
        )
          await scrub();
      }),
  };
}
