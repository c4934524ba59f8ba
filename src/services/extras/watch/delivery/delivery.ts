import { Mutex } from "async-mutex";

import { queueJobs, type Core } from "@/services/pipeline";
import { addMarker, recordFolder, recordWrites } from "@/services/database";

import {
  Manifest,
  pack,
  Receipt,
  unpack,
  type Fields,
} from "../messages/messages";

const INBOX = "watch/inbox";
/** Empty files, named by record. They keep a late repeat from bringing back what the user deleted. */
const RECEIPTS = "watch/receipts";
const MOST_MANIFEST_BYTES = 2 ** 20;

function isKnownZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

/**
 * Turns the watch's files into records. They may come in any order, twice, cut or not at all, and the app
 * may die at any point: the watch sends again until it has a receipt, which is given only for a stored copy.
 */
export function createDelivery({
  commit,
  device,
  files,
  records,
  system,
}: Core) {
  const turn = new Mutex();

  /** False while no whole copy of the audio is here. */
  async function store(manifest: Fields<typeof Manifest>) {
    const { recordId, startedAt, timeZone, format } = manifest;
    const audio = `${INBOX}/${recordId}.${format}`;
    if (
      !(await files.size(audio)) ||
      (await files.sha256(audio)) !== manifest.sha256
    )
      return false;
    const record = records.draft({
      id: recordId,
      type: "watch_voice",
      status: "queued",
      createdAt: startedAt,
      timeZone: isKnownZone(timeZone) ? timeZone : undefined,
      sourcePath: `${recordFolder(recordId)}/source.${format}`,
    });
    const markers = manifest.markersMs
      .filter((atMs) => atMs >= 0 && atMs <= manifest.durationMs)
      .map((atMs) =>
        addMarker({
          id: system.newId(),
          recordId,
          atMs,
          createdAt: new Date(Date.parse(startedAt) + atMs).toISOString(),
        }),
      );
    await files.move(audio, record.sourcePath!);
    await commit(
      [recordWrites.add(record), ...markers, ...queueJobs(recordId, ["read"])],
      recordId,
    );
    return true;
  }

  async function readManifest(recordId: string) {
    const file = `${INBOX}/${recordId}.json`;
    if (!(await files.size(file))) return null;
    const manifest = unpack(
      Manifest,
      new TextDecoder().decode(await files.read(file, 0, MOST_MANIFEST_BYTES)),
    );
    return manifest?.recordId === recordId ? manifest : null;
  }

  async function receive(recordId: string, names: string[]) {
    const receipt = `${RECEIPTS}/${recordId}`;
    if ((await files.size(receipt)) === null) {
      const manifest = await readManifest(recordId);
      if (!manifest) return;
      if (!(await records.get(recordId)) && !(await store(manifest))) return;
      await files.write(receipt, new Uint8Array());
    }
    await device.watchLink.post(pack(Receipt, { recordId }));
    for (const name of names) await files.remove(`${INBOX}/${name}`);
  }

  async function receiveAll() {
    await device.watchLink.collect(INBOX);
    const names = (await files.list(INBOX)).map(({ name }) => name);
    const idOf = (name: string) => name.split(".")[0];
    const errors: unknown[] = [];
    for (const id of new Set(names.map(idOf).filter(Boolean)))
      await receive(
        id,
        names.filter((name) => idOf(name) === id),
      ).catch((error) => errors.push(error));
    if (errors.length) throw errors[0];
  }

  return {
    receiveAll: () => turn.runExclusive(receiveAll),
    settled: () => turn.waitForUnlock(),
  };
}
