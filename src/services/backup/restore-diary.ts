import {
  peopleTable,
  recordFolder,
  recordWrites,
  type DiaryRecord,
} from "@/services/database";
import type { ByteSource } from "@/services/imports/zip";
import type { Core } from "@/services/pipeline";
import { logFailure, messageOf, yieldThread } from "@/utils";

import { filesUnder, isThere, lacksFiles, namedFiles } from "./folder-files";
import {
  DIARY_FILE,
  FILES_FOLDER,
  RECORD_FILE,
  type Manifest,
  type OnProgress,
} from "./format";
import { parseRecordFile } from "./record-file";
import {
  mendRecord,
  stageRecord,
  twinOf,
  whichStays,
  type Restoring,
  type Unpacked,
} from "./restore-record";
import {
  addPeople,
  adoptLanguages,
  countShared,
  parseDiaryFile,
  sharedWrites,
} from "./restore-shared";
import { requireSpace } from "./space";
import { readJson, readManifest, unpack, UNPACK_FOLDER } from "./unpack";

export type RestoreDeps = Core & { purge(): Promise<unknown> };

export type Restored = Awaited<ReturnType<typeof restoreDiary>>;

/** A record of the export that the diary lacks, or has but perhaps not whole. */
interface Wanted {
  id: string;
  folder: string;
  local?: DiaryRecord;
  isSealed?: boolean;
  /** Its files that are here already, by their paths within its folder. */
  present?: Set<string>;
}

const UNPACKING_SHARE = 0.8;
// Rows take more room in the database, with their indexes, than as JSON.
const TEXT_GROWTH = 3;

const unpacked = (name: string) => `${UNPACK_FOLDER}/${name}`;
const unpackedRecord = (id: string) => unpacked(`records/${id}`);

async function findWanted(
  { database, files, records }: Core,
  manifest: Manifest,
) {
  const here = new Map((await records.list()).map((one) => [one.id, one]));
  const seals = await database.query<{ recordId: string; sha256: string }>(
    "SELECT recordId, sha256 FROM record_seals WHERE sha256 IS NOT NULL",
  );
  const sealOf = new Map(seals.map((seal) => [seal.recordId, seal.sha256]));
  const wanted: Wanted[] = [];
  for (const { id, folder } of manifest.records) {
    const local = here.get(id);
    if (!local) {
      wanted.push({ id, folder });
      continue;
    }
    const listed = manifest.files[`${folder}/${RECORD_FILE}`];
    const isSealed = listed !== undefined && sealOf.get(id) === listed.sha256;
    const needsFiles = local.rescued || (await lacksFiles(files, local));
    if (!isSealed && !needsFiles) continue;
    const present = (await filesUnder(files, recordFolder(id)))
      .filter(({ bytes }) => bytes)
      .map(({ path }) => path);
    wanted.push({ id, folder, local, isSealed, present: new Set(present) });
  }
  return wanted;
}

/** Where each file that is needed waits until all have been checked. */
function placesFor(wanted: Wanted[]) {
  const byFolder = new Map(wanted.map((one) => [one.folder, one]));
  return (name: string) => {
    if (name === DIARY_FILE) return unpacked(name);
    const [day, title, first, ...rest] = name.split("/");
    const record = byFolder.get(`${day}/${title}`);
    const isNeeded = rest.length
      ? first === FILES_FOLDER && !record?.present?.has(rest.join("/"))
      : first === RECORD_FILE;
    return record && isNeeded
      ? [unpackedRecord(record.id), first, ...rest].join("/")
      : null;
  };
}

/** Null when record.json is damaged, or the text is still to be made from a file that is. */
async function readRecord(
  { files }: Core,
  { id, local }: Wanted,
): Promise<Unpacked | null> {
  const json = await readJson(files, `${unpackedRecord(id)}/${RECORD_FILE}`);
  const content = parseRecordFile(json, id);
  if (!content) return null;
  const filesFolder = `${unpackedRecord(id)}/${FILES_FOLDER}`;
  let hasFiles = true;
  for (const path of local ? [] : namedFiles(content.record))
    hasFiles &&= await isThere(
      files,
      path.replace(recordFolder(id), filesFolder),
    );
  if (hasFiles) return { ...content, filesFolder };
  if (content.record.status !== "ready" && !content.rows.segments.length)
    return null;
  const jobs = content.jobs.filter((kind) => kind !== "compress");
  return { ...content, filesFolder, jobs };
}

/** Restores one record, and says what became of it. */
async function restoreRecord(deps: Core, wanted: Wanted, restoring: Restoring) {
  const content = await readRecord(deps, wanted);
  if (!content) return { outcome: "damaged" } as const;
  const { local, isSealed = false } = wanted;
  if (local) {
    const isMended = await mendRecord(
      deps,
      local,
      content,
      isSealed,
      restoring,
    );
    return { outcome: isMended ? "mended" : "here" } as const;
  }
  const twin = await twinOf(deps, content.record, restoring);
  const stays = twin && (await whichStays(deps, twin, content));
  if (stays === "local") return { outcome: "here" } as const;
  await stageRecord(deps, content, restoring);
  return {
    outcome: "added",
    lines: content.rows.segments.length,
    replaces: stays === "exported" ? twin?.id : undefined,
  } as const;
}

async function storeUnpacked(
  deps: RestoreDeps,
  manifest: Manifest,
  wanted: Wanted[],
  damaged: Set<string>,
  onProgress?: OnProgress,
) {
  const { commit, files, purge } = deps;
  const shared = parseDiaryFile(await readJson(files, unpacked(DIARY_FILE)));
  if (!shared.isWhole) damaged.add(DIARY_FILE);
  const newJobs = await adoptLanguages(deps, shared.languages);
  const people = await addPeople(deps, shared.rows);
  const restoring = {
    people: people.known,
    exportedIds: new Set(manifest.records.map(({ id }) => id)),
    newJobs,
  };

  const counts = { added: 0, mended: 0, here: 0, damaged: 0, lines: 0 };
  const finishing = [];
  try {
    for (const [index, record] of wanted.entries()) {
      const { outcome, lines, replaces } = await restoreRecord(
        deps,
        record,
        restoring,
      ).catch((error: unknown) => {
        if (!/constraint/i.test(messageOf(error))) throw error;
        logFailure("restore record", error);
        return { outcome: "damaged", lines: 0, replaces: undefined } as const;
      });
      counts[outcome]++;
      counts.lines += lines ?? 0;
      if (outcome === "damaged") damaged.add(`${record.folder}/${RECORD_FILE}`);
      if (outcome === "added")
        finishing.push(recordWrites.hide(record.id, false));
      if (replaces) finishing.push(recordWrites.hide(replaces));
      onProgress?.(
        UNPACKING_SHARE + ((1 - UNPACKING_SHARE) * index) / wanted.length,
      );
      await yieldThread();
    }
    await commit(
      finishing.concat(await sharedWrites(deps, shared.rows, people.known)),
    );
  } catch (error) {
    await purge();
    if (!counts.mended)
      await commit(people.added.map(({ id }) => peopleTable.remove(id)));
    throw error;
  }
  return counts;
}

/** Adds what the diary lacks or has lost, and undoes nothing that the user did to a record. What is damaged in the export is named and left out. */
export async function restoreDiary(
  deps: RestoreDeps,
  source: ByteSource,
  onProgress?: OnProgress,
) {
  const { files, purge, settings } = deps;
  try {
    const archive = await readManifest(files, source);
    const { manifest } = archive;
    await purge();
    const wanted = await findWanted(deps, manifest);
    const placeOf = placesFor(wanted);

    let kept = 0;
    let largestChecked = 0;
    for (const [name, { bytes }] of Object.entries(manifest.files)) {
      if (placeOf(name))
        kept += name.endsWith(RECORD_FILE) ? bytes * TEXT_GROWTH : bytes;
      else largestChecked = Math.max(largestChecked, bytes);
    }
    requireSpace(kept + largestChecked, await files.freeBytes());

    const damaged = new Set(
      await unpack(files, source, archive, placeOf, (fraction) =>
        onProgress?.(fraction * UNPACKING_SHARE),
      ),
    );
    const before = await countShared(deps);
    const counts = await storeUnpacked(
      deps,
      manifest,
      wanted,
      damaged,
      onProgress,
    );
    const after = await countShared(deps);
    await purge();
    await deps.renameDefaults();
    await deps.fillSentDays();
    if (settings.get().rescuedFrom)
      await settings.update({ rescuedFrom: null });

    const gained = (name: keyof typeof after) =>
      Math.max(0, after[name] - before[name]);
    return {
      records: counts.added,
      /** Records that were here, but damaged or without their files. */
      mended: counts.mended,
      alreadyHere: manifest.records.length - wanted.length + counts.here,
      segments: counts.lines,
      people: gained("people"),
      words: gained("words"),
      questions: gained("questions"),
      recaps: gained("recaps"),
      corrections: gained("corrections"),
      /** The export's files that are missing, altered or damaged. */
      damaged: [...damaged],
    };
  } finally {
    await files.remove(UNPACK_FOLDER);
  }
}
