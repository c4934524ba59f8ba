import { Mutex } from "async-mutex";
import { strFromU8, strToU8 } from "fflate";

import { RECORD_ABILITIES, typesWith } from "@/models";
import { logged, samplesToMs } from "@/utils";
import type { Core } from "@/services/pipeline";
import {
  recordFolder,
  RECORDS_FOLDER,
  recordsTable,
  recordWrites,
  type DiaryRecord,
} from "@/services/database";

import { compressedFile, type RecordAudio } from "../../audio";

type Origin = Pick<DiaryRecord, "createdAt" | "timeZone">;

const originFile = (recordId: string) =>
  `${recordFolder(recordId)}/origin.json`;

/** Ends recordings. Stop and the next launch after a kill take the same steps, and each step is safe to repeat. */
export function createRecovery(
  core: Core & { audio: RecordAudio },
  isLive: (recordId: string) => boolean,
) {
  const { audio, commit, database, files, queue, records } = core;
  const turn = new Mutex();
  /** Records that a full disk kept from being finished. */
  const unfinished = new Set<string>();

  async function discard(recordId: string) {
    await audio.forget(recordId);
    await files.remove(recordFolder(recordId));
    await commit([recordWrites.remove(recordId)]);
  }

  /** Takes the record out of `recording`, and says whether it has any audio. One without is removed. */
  async function close({ id, type }: Pick<DiaryRecord, "id" | "type">) {
    const sampleCount = await audio.length(id);
    const durationMs = samplesToMs(sampleCount);
    if (!sampleCount && !(await core.segments.count(id))) {
      await discard(id);
      return false;
    }
    const status = RECORD_ABILITIES[type].isInterpreted ? "ready" : "queued";
    await commit(
      [
        recordWrites.endRecording(id, { status, durationMs }),
        {
          sql: "DELETE FROM markers WHERE recordId = ? AND atMs > ?",
          params: [id, durationMs],
        },
      ],
      id,
    );
    await queue.retry(id);
    await queue.wake("audio");
    return true;
  }

  async function finish(recordId: string) {
    unfinished.add(recordId);
    try {
      const record = await records.get(recordId);
      if (record && (record.status !== "recording" || (await close(record))))
        await audio.seal(recordId);
      unfinished.delete(recordId);
    } finally {
      // No longer growing, so it can be deleted even if its row still says "recording".
      await audio.forget(recordId);
    }
  }

  const originOf = (recordId: string): Promise<Partial<Origin>> =>
    files
      .read(originFile(recordId))
      .then((bytes) => JSON.parse(strFromU8(bytes)) as Origin)
      .catch(() => ({}));

  /** Gives a row to a folder of audio that has none. */
  async function adopt(id: string) {
    const compressed = compressedFile(id);
    const isRaw = (await audio.length(id)) > 0;
    if (!isRaw && !(await files.size(compressed))) return;
    const { createdAt, timeZone } = await originOf(id);
    const record = records.draft({
      ...{ id, type: "voice", status: "recording", createdAt, timeZone },
      ...(!isRaw && {
        status: "queued",
        audioPath: compressed,
        durationMs: (await audio.probe(compressed)).durationMs,
      }),
    });
    await queue.add(id, ["transcribe"], [recordWrites.add(record)]);
    await finish(id);
  }

  async function findOrphans() {
    // Folders first: a row is always sent to the database before its folder is made.
    const folders = await files.list(RECORDS_FOLDER);
    const rows = await database.query<{ id: string }>("SELECT id FROM records");
    const known = new Set(rows.map(({ id }) => id));
    return folders
      .filter(({ name, isFolder }) => isFolder && !known.has(name))
      .map(({ name }) => name);
  }

  /** One record's fault does not keep the others from coming back. */
  async function recoverAll() {
    const errors: unknown[] = [];
    const interrupted = await recordsTable.select(
      database,
      `WHERE status = 'recording' OR audioPath IS NULL AND audioRemoved IS NOT 1 AND type IN ${typesWith("source", "microphone")}`,
    );
    for (const { id } of interrupted)
      if (!isLive(id) && !audio.isGrowing(id))
        await finish(id).catch((error) => errors.push(error));
    for (const id of await findOrphans())
      await adopt(id).catch((error) => errors.push(error));
    if (errors.length) throw errors[0];
  }

  function tryUnfinished() {
    if (!unfinished.size || turn.isLocked()) return;
    void turn.runExclusive(async () => {
      for (const id of [...unfinished])
        await finish(id).catch(logged("recovery finish"));
    });
  }

  core.lifecycle.onStart(() => turn.runExclusive(recoverAll));
  core.lifecycle.onClose(() => turn.waitForUnlock());
  // Room comes from deleting a record here, or from something that the user did in another app.
  core.onCommit((tables) => tables.has("records") && tryUnfinished());
  core.lifecycle.onClose(
    core.system.listen((event) => event === "foreground" && tryUnfinished()),
  );

  return {
    close,
    discard,
    /** Closes the record if need be, and joins its audio. After a failure it is tried again when there may be room. */
    finish: (recordId: string) => turn.runExclusive(() => finish(recordId)),
    /** Lets the recording keep its day and time even if the database is lost. */
    noteOrigin: ({ id, createdAt, timeZone }: DiaryRecord) =>
      files.write(
        originFile(id),
        strToU8(JSON.stringify({ createdAt, timeZone })),
      ),
  };
}
