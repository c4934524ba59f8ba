import { DiaryError } from "@/localization";
import { dayKeyOf, isOutOfSpace, logged } from "@/utils";
import type { Deletion } from "@/services/library/deletion";
import { DAMAGED_FOLDER, EXPORT_FOLDER } from "@/services/database";
import type { ByteSource } from "@/services/imports/zip";

import type { ByteSink, ExportDeps } from "./export-diary";
import { filesUnder } from "./folder-files";
import type { OnProgress } from "./format";
import type { RestoreDeps } from "./restore-diary";

const OVERDUE_MS = 30 * 24 * 3_600_000;

/** The user's own backup: one zip that holds the whole diary. */
export function createArchive(
  deps: ExportDeps & Omit<RestoreDeps, "purge"> & { deletion: Deletion },
) {
  const { database, device, files, queue, settings, system, deletion } = deps;

  // No job, and no delete, may change a record while it is being copied.
  const undisturbed: Deletion["holdBack"] = async (work) => {
    await deps.lifecycle.settled();
    await deps.rescue.check("stored");
    return deletion
      .holdBack((purge) => queue.whileHeld(() => work(purge)))
      .catch((cause: unknown) => {
        throw isOutOfSpace(cause)
          ? new DiaryError("archive.diskFull", {}, { cause })
          : cause;
      });
  };

  const write = (sink: ByteSink, onProgress?: OnProgress) =>
    (require("./export-diary") as typeof import("./export-diary")).exportDiary(
      deps,
      sink,
      onProgress,
    );

  // The export is whole even if a full disk cannot take the note.
  const noteExport = (began: Date) =>
    settings
      .update({ lastExportAt: began.toISOString() })
      .catch(logged("note export"));

  return {
    exportTo: (sink: ByteSink) =>
      undisturbed(async () => {
        const began = system.now();
        const counts = await write(sink);
        await noteExport(began);
        return counts;
      }),

    /** Exports to a folder that the user picks. Null when they cancel, which does not count as an export. */
    save: (onProgress: OnProgress) =>
      undisturbed(async () => {
        const began = system.now();
        const path = `${EXPORT_FOLDER}/Voice Diary ${dayKeyOf(began, system.timeZone())} ${began.getTime().toString(36)}.zip`;
        try {
          const counts = await write(
            {
              freeBytes: await files.freeBytes(),
              write: (bytes) => files.append(path, bytes),
            },
            onProgress,
          );
          if (!(await device.shareSheet.saveFile(path))) return null;
          await noteExport(began);
          return counts;
        } finally {
          await files.remove(EXPORT_FOLDER);
        }
      }),

    restoreFrom: (source: ByteSource, onProgress?: OnProgress) =>
      undisturbed((purge) =>
        (
          require("./restore-diary") as typeof import("./restore-diary")
        ).restoreDiary({ ...deps, purge }, source, onProgress),
      ),

    /** The size of the damaged databases that were set aside. They still hold the diary's words as they were. */
    damagedBytes: async () =>
      (await filesUnder(files, DAMAGED_FOLDER)).reduce(
        (sum, { bytes }) => sum + bytes,
        0,
      ),
    async removeDamaged() {
      await files.remove(DAMAGED_FOLDER);
      deps.changes.emit("settings");
    },

    /** Whether a record that no export holds was added over a month ago. */
    async isOverdue(): Promise<boolean> {
      const due = new Date(system.now().getTime() - OVERDUE_MS).toISOString();
      const waiting = await database.query(
        "SELECT 1 FROM records WHERE addedAt > ? AND addedAt < ? LIMIT 1",
        [settings.get().lastExportAt ?? "", due],
      );
      return waiting.length > 0;
    },
  };
}
