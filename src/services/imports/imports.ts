import { Mutex } from "async-mutex";

import { DiaryError } from "@/localization";
import type { RecordType } from "@/models";
import { queueJobs } from "@/services/pipeline";
import {
  recordFolder,
  recordsTable,
  recordWrites,
  type DiaryRecord,
} from "@/services/database";

import { createArrivals } from "./arrivals";
import {
  extensionOf,
  HEAD_BYTES,
  kindOfFile,
  mediaExtension,
  type FileKind,
} from "./file-kind";
import { timeFromName, titleFromName } from "./file-name";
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
}

/** Until the file has been read. Any other kind starts as a document. */
const FIRST_TYPES: Partial<Record<FileKind, RecordType>> = {
  audio: "import_audio",
  video: "import_video",
  picture: "photo_text",
};

export function createImports(deps: ReadDeps) {
  const { database, commit, files, records, queue, system } = deps;
  // Two copies that arrive together must not both pass as new.
  const turn = new Mutex();
  queue.handle("read", createReadStep(deps));

  function timeOf({ name, madeAt }: IncomingFile, type: RecordType) {
    if (madeAt !== undefined) {
      if (Number.isNaN(Date.parse(madeAt)))
        throw new DiaryError("imports.badTime", { time: madeAt });
      return madeAt;
    }
    // A chat's or a document's name tells when it was exported, not when it was written.
    const shown = type === "document" ? null : timeFromName(name);
    const time = shown === null ? null : wallClock(system.timeZone())(shown);
    return time && isLikelyTime(time, system.now())
      ? time.toISOString()
      : undefined;
  }

  async function create(file: IncomingFile, sourceHash: string) {
    const head = await files.read(file.path, 0, HEAD_BYTES);
    const type = FIRST_TYPES[kindOfFile(head, file.name)] ?? "document";
    const record = records.draft({
      type,
      status: "queued",
      title: titleFromName(file.name),
      createdAt: timeOf(file, type),
      sourceHash,
    });
    const folder = recordFolder(record.id);
    record.sourcePath = `${folder}/source.${mediaExtension(head) ?? (extensionOf(file.name) || "bin")}`;
    const cursor = firstCursor(file.madeAt !== undefined);
    await files.move(file.path, record.sourcePath);
    try {
      await commit(
        [recordWrites.add(record), ...queueJobs(record.id, ["read"], cursor)],
        record.id,
      );
    } catch (error) {
      await files.move(record.sourcePath, file.path);
      await files.remove(folder);
      throw error;
    }

    return record;
  }

  /** Moves a file into a new `queued` record, or returns the record that already holds it. */
  async function addFile(file: IncomingFile): Promise<Added> {
    const sourceHash = await files.sha256(file.path);
    return turn.runExclusive(async () => {
      const [known] = await recordsTable.select(
        database,
        "WHERE sourceHash = ?",
        [sourceHash],
      );
      if (!known)
        return { record: await create(file, sourceHash), isRepeat: false };
      await files.remove(file.path);
      if (known.status === "failed") await queue.retry(known.id);
      return { record: await records.require(known.id), isRepeat: true };
    });
  }

  return {
    addFile,
    addNote: (text: string) => addNote(deps, text),
    ...createArrivals(deps, addFile),
  };
}
