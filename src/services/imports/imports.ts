import { Mutex } from "async-mutex";

import { DiaryError } from "@/localization";
import type { RecordType } from "@/models";
import { logged } from "@/utils";
import { queueJobs } from "@/services/pipeline";
import {
  recordFolder,
  recordsTable,
  recordWrites,
  type DiaryRecord,
} from "@/services/database";

import { createArrivals } from "./arrivals";
import { changeDay } from "./change-day";
import { addNewerExport, findSameChat } from "./chat-updates";
import {
  extensionOf,
  HEAD_BYTES,
  kindOfFile,
  mediaExtension,
  type FileKind,
} from "./file-kind";
import { timeFromName, titleFromName } from "./file-name";
import { adoptFoundFiles } from "./found-files";
import {
  createReadStep,
  firstCursor,
  type ReadDeps,
} from "./read-job/read-job";
import { isLikelyTime } from "./read-job/refile";
import { addNote } from "./typed-note";
import { wallClock } from "./wall-clock";

export interface IncomingFile {
  /** A `Files` path. The file is moved from there. */
  path: string;
  name: string;
  /** ISO 8601. Wins over any time that the file or its name gives. */
  madeAt?: string;
}

export interface Added {
  record: DiaryRecord;
  isRepeat: boolean;
  /** The file is a newer export of the record's chat. */
  isUpdate?: boolean;
}

/** Until the file has been read. Any other kind starts as a document. */
const FIRST_TYPES: Partial<Record<FileKind, RecordType>> = {
  audio: "import_audio",
  video: "import_video",
  picture: "photo_text",
};

const firstType = (head: Uint8Array, name: string) =>
  FIRST_TYPES[kindOfFile(head, name)] ?? "document";

export function createImports(deps: ReadDeps) {
  const { database, commit, files, records, queue, system } = deps;
  // Two copies that arrive together must not both pass as new.
  const turn = new Mutex();
  queue.handle("read", createReadStep(deps));
  adoptFoundFiles(deps, async (path, name) =>
    firstType(await files.read(path, 0, HEAD_BYTES), name),
  );

  function timeOf({ name, madeAt }: IncomingFile) {
    if (madeAt !== undefined) {
      if (Number.isNaN(Date.parse(madeAt)))
        throw new DiaryError("imports.badTime", { time: madeAt });
      return madeAt;
    }
    const shown = timeFromName(name);
    const time = shown === null ? null : wallClock(system.timeZone())(shown);
    return time && isLikelyTime(time, system.now())
      ? time.toISOString()
      : undefined;
  }

  async function create(file: IncomingFile, sourceHash: string) {
    const head = await files.read(file.path, 0, HEAD_BYTES);
    const type = firstType(head, file.name);
    const record = records.draft({
      type,
      status: "queued",
      title: titleFromName(file.name),
      createdAt: timeOf(file),
      sourceHash,
    });
    const folder = recordFolder(record.id);
    record.sourcePath = `${folder}/source.${mediaExtension(head) ?? (extensionOf(file.name) || "bin")}`;
    const cursor = firstCursor(file.madeAt !== undefined);
    // The row comes first, so that a kill leaves no file that nothing knows of.
    await commit([recordWrites.add(record)], record.id);
    try {
      await files.move(file.path, record.sourcePath);
      await commit(queueJobs(record.id, ["read"], cursor), record.id);
    } catch (error) {
      await discard(record.id).catch(logged("imports discard"));
      throw error;
    }
    return record;
  }

  async function discard(recordId: string) {
    await files.remove(recordFolder(recordId));
    await deps.erase([recordWrites.remove(recordId)]);
  }

  /** An import that a kill cut off is read if its file had been moved in, and else forgotten. */
  async function finishInterrupted() {
    const interrupted = await recordsTable.select(
      database,
      `WHERE status = 'queued' AND sourcePath IS NOT NULL AND audioPath IS NULL
         AND id NOT IN (SELECT recordId FROM jobs) AND NOT EXISTS (SELECT 1 FROM segments WHERE recordId = records.id)`,
    );
    for (const { id, sourcePath } of interrupted)
      if ((await files.size(sourcePath!)) !== null)
        await commit(queueJobs(id, ["read"], firstCursor(false)), id);
      else if (!(await files.list(recordFolder(id))).length) await discard(id);
  }
  deps.lifecycle.onStart(() => turn.runExclusive(finishInterrupted));

  /** Moves a file into a new `queued` record, or returns the record that already holds it. */
  async function addFile(file: IncomingFile): Promise<Added> {
    const sourceHash = await files.sha256(file.path);
    return turn.runExclusive(async () => {
      const [known] = await recordsTable.select(
        database,
        "WHERE sourceHash = ?",
        [sourceHash],
      );
      const same = known
        ? { record: known, hasNews: false }
        : await findSameChat(deps, {
            ...file,
            title: titleFromName(file.name),
          });
      if (!same)
        return { record: await create(file, sourceHash), isRepeat: false };
      const { record, hasNews } = same;
      if (hasNews) await addNewerExport(deps, record, file);
      else await files.remove(file.path);
      if (record.status === "failed") await queue.retry(record.id);
      return {
        record: await records.require(record.id),
        isRepeat: !hasNews,
        isUpdate: hasNews,
      };
    });
  }

  return {
    addFile,
    addNote: (text: string) => addNote(deps, text),
    changeDay: (recordId: string, dayKey: string) =>
      changeDay(deps, recordId, dayKey),
    ...createArrivals(deps, addFile),
  };
}
