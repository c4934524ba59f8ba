import { Mutex } from "async-mutex";

import { i18n } from "@/localization";
import type { RecordAudio } from "@/services/recording/audio";
import {
  EXPORT_FOLDER,
  recordFolder,
  recordScratch,
  type Core,
} from "@/services/pipeline";
import type { Online } from "@/services/extras/online";
import { recordsTable } from "@/services/database";

export type Deletion = ReturnType<typeof createDeletion>;

export function createDeletion({
  database,
  files,
  changes,
  queue,
  records,
  lifecycle,
  scrubber,
  audio,
  online,
}: Core & { audio: RecordAudio; online: Online }) {
  const turn = new Mutex();

  async function removeFiles(recordId: string) {
    await audio.forget(recordId);
    for (const folder of [recordFolder(recordId), recordScratch(recordId)])
      await files.remove(folder);
  }

  /** Finishes off the records that are marked `deleted`. Rows derived from them go by cascade. */
  async function purge() {
    const marked = await recordsTable.select(database, "WHERE deleted");
    if (!marked.length) return;
    for (const { id } of marked) {
      await queue.stepsEnded(id);
      await removeFiles(id);
      await online.removeRemoteCopy(id);
    }
    await files.remove(EXPORT_FOLDER);
    await scrubber.erase(marked.map(({ id }) => recordsTable.remove(id)));
    for (const topic of [
      "records",
      "people",
      "recap",
      "chat",
      "words",
    ] as const)
      changes.emit(topic);
  }
  lifecycle.onStart(() => turn.runExclusive(purge));

  return {
    /** The record leaves every screen at once; the promise resolves when nothing of it is left. */
    async deleteRecord(recordId: string) {
      const record = await records.require(recordId);
      // A kill or a full disk can leave that status behind.
      if (record.status === "recording" && audio.isGrowing(recordId))
        throw new Error(i18n.t("diary.stillRecording"));
      const mark = () => records.update(recordId, { deleted: true });
      // On a full disk the mark has no room until the files are gone.
      await mark().catch(() => removeFiles(recordId).then(mark));
      await turn.runExclusive(purge);
    },
    /** Runs `work` while no record is removed, except by the `purge` that it is given. */
    holdBack: <Result>(work: (purge: () => Promise<void>) => Promise<Result>) =>
      turn.runExclusive(() => work(purge)),
  };
}
