import { Mutex } from "async-mutex";

import { DiaryError } from "@/localization";
import type { Statement } from "@/native";
import {
  EXPORT_FOLDER,
  recordFolder,
  recordScratch,
  recordWrites,
} from "@/services/database";
import type { Core, DeletionExtras } from "@/services/pipeline";
import type { RecordAudio } from "@/services/recording/audio";
import { logFailure } from "@/utils";

export type Deletion = ReturnType<typeof createDeletion>;

/** A delete marks the record first, so that the next start finishes one that a kill cut short. */
export function createDeletion(
  deps: Core & DeletionExtras & { audio: RecordAudio },
) {
  const { audio, database, erase, files, queue, records, reserve } = deps;
  const turn = new Mutex();

  const marked = async (where: string) =>
    (
      await database.query<{ id: string }>(
        `SELECT id FROM records WHERE ${where}`,
      )
    ).map(({ id }) => id);

  /** When even the reserve is not room enough, the files go first. */
  async function mark(writes: Statement[], makeRoom: () => Promise<void>) {
    const store = () => reserve.spendOn(() => deps.commit(writes));
    await store().catch(async (error: unknown) => {
      if (!(error instanceof DiaryError && error.code === "archive.diskFull"))
        throw error;
      await makeRoom();
      await store();
    });
  }

  async function removeFiles(recordId: string) {
    await audio.forget(recordId);
    for (const folder of [recordFolder(recordId), recordScratch(recordId)])
      await files.remove(folder);
  }

  /** Finishes off the marked records; rows derived from them go by cascade. One that cannot go keeps no other. */
  async function purge() {
    const failures = new Map<string, unknown>();
    const fail = (id: string) => (error: unknown) => {
      logFailure("delete record", error);
      failures.set(id, error);
    };
    const ids = await marked("deleted");
    if (!ids.length) return failures;
    for (const id of ids) {
      await queue.stepsEnded(id);
      await removeFiles(id).catch(fail(id));
      await deps.online.removeRemoteCopy(id);
    }
    await files.remove(EXPORT_FOLDER);
    const emptied = ids.filter((id) => !failures.has(id));
    const removeRows = (some: string[]) => erase(some.map(recordWrites.remove));
    if (emptied.length)
      await removeRows(emptied).catch(async () => {
        for (const id of emptied) await removeRows([id]).catch(fail(id));
      });
    await reserve.keep();
    return failures;
  }

  async function purgeAudio() {
    for (const id of await marked("audioRemoved AND audioPath IS NOT NULL")) {
      await queue.stepsEnded(id);
      await audio.remove(id);
      await files.remove(recordScratch(id));
      await deps.commit([recordWrites.setFiles(id, { audioPath: null })], id);
    }
  }

  const finishInterrupted = () =>
    turn.runExclusive(async () => {
      const failures = await purge();
      await purgeAudio();
      await deps.finishErasing();
      await reserve.keep();
      for (const error of failures.values()) throw error;
    });
  deps.lifecycle.onStart(finishInterrupted);

  async function deleteRecords(recordIds: string[]) {
    for (const id of recordIds) {
      const { status } = await records.require(id);
      // A kill or a full disk can leave that status behind.
      if (status === "recording" && audio.isGrowing(id))
        throw new DiaryError("diary.stillRecording");
    }
    await mark(
      recordIds.map((id) => recordWrites.hide(id)),
      async () => {
        for (const id of recordIds) await removeFiles(id);
      },
    );
    const failures = await turn.runExclusive(purge);
    for (const id of recordIds) if (failures.has(id)) throw failures.get(id);
  }

  return {
    /** Ends the deletes and edits that a kill cut short. */
    finishInterrupted,
    /** The records leave every screen at once; the promise resolves when nothing of them is left. */
    deleteRecords,
    deleteRecord: (recordId: string) => deleteRecords([recordId]),
    /** Deletes a record's audio for good, and keeps all else. */
    async deleteAudio(recordId: string) {
      const { status, audioPath } = await records.require(recordId);
      if (status !== "ready") throw new DiaryError("archive.audioNeeded");
      if (!audioPath) return;
      const stopCompressing = {
        sql: "DELETE FROM jobs WHERE recordId = ? AND kind = 'compress'",
        params: [recordId],
      };
      await turn.runExclusive(async () => {
        await mark(
          [recordWrites.markAudioRemoved(recordId), stopCompressing],
          () => audio.remove(recordId),
        );
        await purgeAudio();
      });
    },
    /** Runs `work` while no record is removed, except by the `purge` that it is given. */
    holdBack: <Result>(
      work: (purge: () => Promise<unknown>) => Promise<Result>,
    ) => turn.runExclusive(() => work(purge)),
  };
}
