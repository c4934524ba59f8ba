import { i18n } from "@/localization";

import { EXPORT_FOLDER, recordFolder, recordScratch, type Core } from "../core";
import type { Online } from "../online";
import { recordsTable } from "../store";

export type Deletion = ReturnType<typeof createDeletion>;

export function createDeletion({
  database,
  files,
  changes,
  queue,
  records,
  lifecycle,
  online,
}: Core & { online: Online }) {
  async function removeFiles(recordId: string) {
    for (const folder of [
      recordFolder(recordId),
      recordScratch(recordId),
      EXPORT_FOLDER,
    ])
      await files.remove(folder);
  }

  /** Finishes off the records that are marked `deleted`. Rows derived from them go by cascade. */
  async function purge() {
    const marked = await recordsTable.select(database, "WHERE deleted");
    for (const { id } of marked) {
      await queue.stepsEnded(id);
      await removeFiles(id);
      await database.write([recordsTable.remove(id)]);
    }
    if (!marked.length) return;
    // The log still holds the pages as they were.
    await database.script("PRAGMA wal_checkpoint(TRUNCATE)");
    for (const topic of [
      "records",
      "people",
      "recap",
      "chat",
      "words",
    ] as const)
      changes.emit(topic);
  }
  lifecycle.onStart(purge);

  return {
    purge,
    /** The record leaves every screen at once; the promise resolves when nothing of it is left. */
    async deleteRecord(recordId: string) {
      const record = await records.require(recordId);
      // Before the start, that status is only what a kill left behind.
      if (record.status === "recording" && lifecycle.hasStarted())
        throw new Error(i18n.t("diary.stillRecording"));
      const mark = () => records.update(recordId, { deleted: true });
      // On a full disk the mark has no room until the files are gone.
      await mark().catch(() => removeFiles(recordId).then(mark));
      await online.removeRemoteCopy(recordId);
      await purge();
    },
  };
}
