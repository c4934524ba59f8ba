import { Mutex } from "async-mutex";

import { DATABASE_FILE, type Device } from "@/native";
import { logFailure, logged } from "@/utils";

import type { Commit } from "./commit";
import type { Lifecycle } from "./lifecycle";
import { SCRATCH_FOLDER, sharedCopyFolder } from "./paths";
import type { Reserve } from "./reserve";
import type { DiarySettings } from "./settings";

interface ScrubberDeps {
  commit: Commit;
  settings: DiarySettings;
  lifecycle: Lifecycle;
  reserve: Reserve;
}

/** Up to this size, rewriting the database is over before anyone misses it. */
const QUICK_BYTES = 20_000_000;

const searchCommand = (name: string) =>
  `INSERT INTO search_text (search_text) VALUES ('${name}')`;

/**
 * A deleted word stays in the search index's pages until they are merged. FTS5 keeps even the mark of its deletion
 * when all parts of the index lie on one level, so a small part is added on another level for a second merge.
 */
const MERGE_SEARCH_INDEX = `${searchCommand("optimize")};
INSERT OR REPLACE INTO search_text (rowid, terms) VALUES (-1, 'x');
DELETE FROM search_text WHERE rowid = -1;
${searchCommand("optimize")}`;

/** An index this small stays on one level, so it is made anew. */
const FEW_INDEX_ROWS = 6;

/**
 * Gives `erase`, a `commit` for writes that remove words, which also takes them out of the files' bytes.
 * `secure_delete` zeroes a deleted row, but not the copies that SQLite left behind when it moved the row
 * between pages. Only rewriting the file removes those.
 */
export function createScrubber(
  { database, files, system }: Device,
  { commit, settings, lifecycle, reserve }: ScrubberDeps,
) {
  const turn = new Mutex();

  /** Returns whether it could: another process may be reading the log. */
  async function emptyLog() {
    const [{ busy }] = await database.query<{ busy: number }>(
      "PRAGMA wal_checkpoint(TRUNCATE)",
    );
    return !busy;
  }

  async function rewrite() {
    await database.script(MERGE_SEARCH_INDEX);
    const [{ rows }] = await database.query<{ rows: number }>(
      "SELECT count(*) AS rows FROM search_text_data",
    );
    if (rows <= FEW_INDEX_ROWS) await database.script(searchCommand("rebuild"));
    await database.script("VACUUM");
  }

  async function scrub() {
    if (!settings.get().scrubDue) return;
    try {
      await reserve.spendOn(async () => {
        // A rewrite that fails must not keep the room that it took.
        await rewrite().finally(emptyLog);
        if (await emptyLog()) await settings.update({ scrubDue: false });
      });
    } catch (error) {
      logFailure("scrub", error);
      // No room for the copy. It stays due, and the delete has worked all the same.
    }
  }

  /** A copy made for sharing has the words as they were. */
  async function removeSharedCopies() {
    for (const { name, isFolder } of await files.list(SCRATCH_FOLDER))
      if (isFolder) await files.remove(sharedCopyFolder(name));
  }

  const isQuick = async () =>
    ((await files.size(DATABASE_FILE)) ?? 0) < QUICK_BYTES;

  lifecycle.onStart(() =>
    lifecycle.onClose(
      system.listen(
        (event) => event === "background" && void turn.runExclusive(scrub),
      ),
    ),
  );
  lifecycle.onClose(() => turn.waitForUnlock());

  const erase: Commit = (writes, recordId) =>
    turn.runExclusive(async () => {
      await removeSharedCopies();
      await reserve.spendOn(async () => {
        await settings.update({ scrubDue: true });
        await commit(writes, recordId);
      });
      await emptyLog().catch(logged("empty log"));
      // A large diary is rewritten when the app is next left.
      if (!lifecycle.hasStarted() || (await isQuick())) await scrub();
    });

  return {
    erase,
    /** Finishes a rewrite that a kill or a full disk left due. On a phone, a long one would hold up a recording. */
    finishErasing: () =>
      turn.runExclusive(async () => {
        if (!settings.get().scrubDue) return;
        if (system.isComputer || (await isQuick())) await scrub();
        else await emptyLog();
      }),
  };
}
