import { Mutex } from "async-mutex";

import type { Problem } from "@/localization";
import type { Core } from "@/services/pipeline";
import {
  recordsTable,
  syncStatesTable,
  type DiaryRecord,
  type SyncState,
} from "@/services/database";
import { logged } from "@/utils";

const RECORDS_PER_STEP = 200;
const SKIPPED: Problem = { code: "online.sync.skipped" };

export interface SyncProvider {
  put(record: DiaryRecord): Promise<Omit<SyncState, "recordId">>;
  remove(recordId: string): Promise<void>;
}

/** The only provider in this release. It uploads nothing, and so gives no time of upload. */
const LOCAL_SYNC: SyncProvider = {
  put: async ({ id }) => ({ etag: `local-${id}`, uploadedAt: null }),
  remove: async () => {},
};

export function createSync(
  { database, commit, onCommit, settings, changes, lifecycle }: Core,
  provider = LOCAL_SYNC,
) {
  const mutex = new Mutex();
  let note: Problem | null = null;
  let waiting: Promise<void> | null = null;
  const isOn = () => settings.get().cloudSync;

  async function removeCopy(recordId: string) {
    await provider.remove(recordId);
    await commit([
      { sql: "DELETE FROM syncStates WHERE recordId = ?", params: [recordId] },
    ]);
  }

  async function putNewRecords() {
    while (isOn()) {
      const records = await recordsTable.select(
        database,
        `WHERE status = 'ready' AND id NOT IN (SELECT recordId FROM syncStates) LIMIT ${RECORDS_PER_STEP}`,
      );
      if (!records.length) return;
      const states: SyncState[] = [];
      try {
        for (const record of records)
          if (isOn())
            states.push({
              ...(await provider.put(record)),
              recordId: record.id,
            });
      } finally {
        await commit(states.map((state) => syncStatesTable.insert(state)));
      }
    }
  }

  /** Runs only while the switch is on. A failure becomes the note, and the work is tried again at the next change. */
  async function attempt(work: () => Promise<void>) {
    if (!isOn()) return;
    const before = note;
    note = await work().then(() => null, logged("sync", SKIPPED));
    if (note !== before) changes.emit("settings");
  }

  /** Calls that come while one waits for its turn share it. */
  const catchUp = () =>
    (waiting ??= mutex.runExclusive(() => {
      waiting = null;
      return attempt(async () => {
        const left = await syncStatesTable.select(
          database,
          "WHERE recordId NOT IN (SELECT id FROM live_records)",
        );
        for (const { recordId } of left) await removeCopy(recordId);
        await putNewRecords();
      });
    }));

  lifecycle.onStart(() => {
    const follow = () => void (isOn() && catchUp());
    onCommit((tables) => tables.has("records") && follow());
    settings.follow("cloudSync", follow);
    follow();
  });
  lifecycle.onClose(() => mutex.waitForUnlock());

  return {
    catchUp,
    /** Why the last sync was skipped, if it was. */
    note: () => (isOn() ? note : null),
    /** Asks to remove a record's remote copy, if it has one. Never rejects. */
    removeRemoteCopy: (recordId: string) =>
      mutex.runExclusive(() =>
        attempt(async () => {
          const [state] = await syncStatesTable.select(
            database,
            "WHERE recordId = ?",
            [recordId],
          );
          if (state) await removeCopy(recordId);
        }),
      ),
  };
}
