import { Mutex } from "async-mutex";

import { RECORD_ABILITIES, typesWith } from "@/models";
import { logged, samplesToMs } from "@/utils";
import type { Core } from "@/services/pipeline";
import {
  foldersWithoutRow,
  readOrigin,
  recordFolder,
  recordsTable,
  recordWrites,
  writeOrigin,
  type DiaryRecord,
} from "@/services/database";

import { compressedFile, joinedFile, type RecordAudio } from "../../audio";

const LACKS_AUDIO = `status = 'recording' OR audioRemoved IS NOT 1 AND CASE
  WHEN audioPath IS NULL THEN type IN ${typesWith("source", "microphone")}
  ELSE audioPath NOT IN ('${joinedFile("' || id || '")}', '${compressedFile("' || id || '")}') END`;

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

  /** The row's values for audio of which only the compressed file is there. */
  async function compressedOnly(id: string) {
    const audioPath = compressedFile(id);
    if ((await audio.length(id)) || !(await files.size(audioPath))) return null;
    // One that cannot be decoded is shown all the same, so that it can be shared or deleted.
    const facts = await audio
      .probe(audioPath)
      .catch(logged("recovery probe", null));
    return { audioPath, durationMs: facts?.durationMs ?? null };
  }

  /** Gives a row to a folder of audio that has none. */
  async function adopt(id: string) {
    const compressed = await compressedOnly(id);
    if (!compressed && !(await audio.length(id))) return;
    const record = records.draft({
      ...(await readOrigin(files, id)),
      ...compressed,
      id,
      type: "voice",
      status: compressed ? "queued" : "recording",
      rescued: "found",
    });
    await queue.add(id, ["transcribe"], [recordWrites.add(record)]);
    await finish(id);
  }

  /** Points a row that damage has parted from its audio at it again. */
  async function relink({ id, audioPath }: DiaryRecord) {
    const compressed = await compressedOnly(id);
    if (compressed || (audioPath && (await audio.length(id))))
      await commit(
        [recordWrites.setFiles(id, compressed ?? { audioPath: null })],
        id,
      );
  }

  /** Damage may have taken the job that was making a record's text. */
  async function requeueRescued() {
    const stranded = await recordsTable.select(
      database,
      `WHERE status IN ('queued', 'transcribing') AND audioPath IS NOT NULL
         AND NOT EXISTS (SELECT 1 FROM jobs WHERE recordId = records.id AND kind IN ('read', 'transcribe'))`,
    );
    for (const { id } of stranded) await queue.add(id, ["transcribe"]);
  }

  /** One record's fault does not keep the others from coming back. */
  async function recoverAll() {
    const errors: unknown[] = [];
    const interrupted = await recordsTable.select(
      database,
      `WHERE ${LACKS_AUDIO}`,
    );
    for (const record of interrupted)
      if (!isLive(record.id) && !audio.isGrowing(record.id))
        await relink(record)
          .then(() => finish(record.id))
          .catch((error) => errors.push(error));
    for (const id of await foldersWithoutRow(core))
      await adopt(id).catch((error) => errors.push(error));
    if (core.settings.get().rescuedFrom) await requeueRescued();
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
  core.rescue.onRescued(() => turn.runExclusive(recoverAll));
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
    noteOrigin: (record: DiaryRecord) => writeOrigin(files, record),
  };
}
