import { Mutex } from "async-mutex";

import { DiaryError } from "@/localization";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core, DeletionExtras } from "@/services/pipeline";
import {
  EXPORT_FOLDER,
  recordFolder,
  recordScratch,
  recordWrites,
} from "@/services/database";

export type Deletion = ReturnType<typeof createDeletion>;

export function createDeletion({
  database,
  files,
  commit,
  queue,
  records,
  lifecycle,
  erase,
  audio,
  online,
}: Core & DeletionExtras & { audio: RecordAudio }) {
  const turn = new Mutex();

  async function removeFiles(recordId: string) {
    await audio.forget(recordId);
    for (const folder of [recordFolder(recordId), recordScratch(recordId)])
      await files.remove(folder);
  }

  /** Finishes off the records that are marked `deleted`. Rows derived from them go by cascade. */
  async function purge() {
    const marked = await database.query<{ id: string }>(
      "SELECT id FROM records WHERE deleted",
    );
    if (!marked.length) return;
    for (const { id } of marked) {
      await queue.stepsEnded(id);
      await removeFiles(id);
      await online.removeRemoteCopy(id);
    }
    await files.remove(EXPORT_FOLDER);
    await erase(marked.map(({ id }) => recordWrites.remove(id)));
  }

  async function purgeAudio() {
    const marked = await database.query<{ id: string }>(
      "SELECT id FROM records WHERE audioRemoved AND audioPath IS NOT NULL",
    );
    for (const { id } of marked) {
      await queue.stepsEnded(id);
      await audio.remove(id);
      await files.remove(recordScratch(id));
      await commit([recordWrites.setFiles(id, { audioPath: null })], id);
    }
  }
  lifecycle.onStart(() => turn.runExclusive(purge));
  lifecycle.onStart(() => turn.runExclusive(purgeAudio));

  return {
    /** The record leaves every screen at once; the promise resolves when nothing of it is left. */
    async deleteRecord(recordId: string) {
      const record = await records.require(recordId);
      // A kill or a full disk can leave that status behind.
      if (record.status === "recording" && audio.isGrowing(recordId))
        throw new DiaryError("diary.stillRecording");
      const mark = () => commit([recordWrites.hide(recordId)]);
      // On a full disk the mark has no room until the files are gone.
      await mark().catch(() => removeFiles(recordId).then(mark));
      await turn.runExclusive(purge);
    },
    /** Deletes a record's audio for good, and keeps all else. */
    async deleteAudio(recordId: string) {
      const { status, audioPath } = await records.require(recordId);
      if (status !== "ready") throw new DiaryError("archive.audioNeeded");
      if (!audioPath) return;
      await turn.runExclusive(async () => {
        await commit(
          [
            recordWrites.markAudioRemoved(recordId),
            {
              sql: "DELETE FROM jobs WHERE recordId = ? AND kind = 'compress'",
              params: [recordId],
            },
          ],
          recordId,
        );
        await purgeAudio();
      });
    },
    /** Runs `work` while no record is removed, except by the `purge` that it is given. */
    holdBack: <Result>(work: (purge: () => Promise<void>) => Promise<Result>) =>
      turn.runExclusive(() => work(purge)),
  };
}
