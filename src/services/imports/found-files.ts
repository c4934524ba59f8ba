import {
  foldersWithoutRow,
  readOrigin,
  recordFolder,
  recordWrites,
} from "@/services/database";
import type { RecordType } from "@/models";
import type { Core } from "@/services/pipeline";

/** After the database was lost, gives each imported file that has no row a record, and reads it again. */
export function adoptFoundFiles(
  core: Core,
  typeOf: (path: string, name: string) => Promise<RecordType>,
) {
  const { files, lifecycle, queue, records, rescue, settings } = core;

  async function adopt() {
    if (!settings.get().rescuedFrom) return;
    for (const id of await foldersWithoutRow(core)) {
      const source = (await files.list(recordFolder(id))).find(({ name }) =>
        name.startsWith("source."),
      );
      if (!source) continue;
      const sourcePath = `${recordFolder(id)}/${source.name}`;
      const record = records.draft({
        ...(await readOrigin(files, id)),
        id,
        type: await typeOf(sourcePath, source.name),
        status: "queued",
        rescued: "found",
        sourcePath,
        sourceHash: await files.sha256(sourcePath),
      });
      await queue.add(id, ["read"], [recordWrites.add(record)]);
    }
  }

  lifecycle.onStart(adopt);
  rescue.onRescued(adopt);
}
