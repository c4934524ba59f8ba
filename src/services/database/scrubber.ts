import { Mutex } from "async-mutex";

import { DATABASE_FILE, type Device } from "@/native";
import { logFailure } from "@/utils";

import type { Commit } from "./commit";
import type { Lifecycle } from "./lifecycle";
import type { DiarySettings } from "./settings";

/** Up to this size, rewriting the database is over before anyone misses it. */
const QUICK_BYTES = 20_000_000;

/** A deleted word stays in the search index's pages until they are merged. */
const MERGE_SEARCH_INDEX =
  "INSERT INTO search_text (search_text) VALUES ('optimize')";

/**
 * Gives a `commit` for writes that remove words, which also takes them out of the files' bytes.
 * `secure_delete` zeroes a deleted row, but not the copies that SQLite left behind when it moved the row
 * between pages. Only rewriting the file removes those.
 */
export function createScrubber(
  { database, files, system }: Device,
  commit: Commit,
  settings: DiarySettings,
  lifecycle: Lifecycle,
): Commit {
  const turn = new Mutex();
  const emptyLog = () => database.script("PRAGMA wal_checkpoint(TRUNCATE)");

  async function scrub() {
    if (!settings.get().scrubDue) return;
    try {
      await database.script(`${MERGE_SEARCH_INDEX}; VACUUM`);
      await emptyLog();
      await settings.update({ scrubDue: false });
    } catch (error) {
      logFailure("scrub", error);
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

  // A large diary is rewritten when the app is next left.
  return (writes, recordId) =>
    turn.runExclusive(async () => {
      await settings.update({ scrubDue: true });
      await commit(writes, recordId);
      await emptyLog();
      if (
        !lifecycle.hasStarted() ||
        ((await files.size(DATABASE_FILE)) ?? 0) < QUICK_BYTES
      )
        await scrub();
    });
}
