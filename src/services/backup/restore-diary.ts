import type { JobKind, Person } from "@/models";
import { yieldThread, messageOf } from "@/utils";
import { queueJobs, recordFolder, type Core } from "@/services/pipeline";
import { personNamed, type Speakers } from "@/services/transcripts/speakers";
import { peopleTable, recordsTable } from "@/services/database";

import { filesUnder } from "./folder-files";
import {
  DIARY_FILE,
  FILES_FOLDER,
  languagesSchema,
  RECORD_FILE,
  TRANSCRIPT_FILE,
  type Manifest,
  type OnProgress,
} from "./format";
import { DIARY_PARTS, fittingRows, PEOPLE, RECORD_PARTS } from "./parts";
import { parseRecordFile } from "./record-file";
import { partsSchema } from "./rows";
import { requireSpace } from "./space";
import {
  altered,
  readJson,
  readManifest,
  unpack,
  UNPACK_FOLDER,
} from "./unpack";
import type { ByteSource } from "./zip";

export type RestoreDeps = Core & { speakers: Speakers; purge(): Promise<void> };

type Listed = Manifest["records"][number];

const UNPACKING_SHARE = 0.8;
// Rows take more room in the database, with their indexes, than as JSON.
const TEXT_GROWTH = 3;

const unpacked = (name: string) => `${UNPACK_FOLDER}/${name}`;

/** Where each file that is needed waits until all have been checked. */
function placesFor(wanted: Listed[]) {
  const ids = new Map(wanted.map(({ id, folder }) => [folder, id]));
  return (name: string) => {
    if (name === DIARY_FILE) return unpacked(name);
    const [day, title, ...rest] = name.split("/");
    const [id, inner] = [ids.get(`${day}/${title}`), rest.join("/")];
    return id && inner !== TRANSCRIPT_FILE ? unpacked(`${id}/${inner}`) : null;
  };
}

/** Someone who is already in the diary, by id or by name, stays one Person. */
async function mergePeople({ database }: Core, people: Person[]) {
  const known = new Map<unknown, Person>();
  const added: Person[] = [];
  for (const person of people) {
    const existing =
      (await peopleTable.get(database, person.id)) ??
      (await personNamed(database, person.name));
    known.set(person.id, existing ?? person);
    if (!existing) added.push(person);
  }
  return { known, added };
}

/** Stores a record marked as deleted, so that it shows nowhere and a kill leaves nothing behind. */
async function stageRecord(
  { database, files }: Core,
  { id, folder }: Listed,
  people: Map<unknown, Person>,
  newJobs: JobKind[],
) {
  const name = `${folder}/${RECORD_FILE}`;
  const content = parseRecordFile(
    await readJson(files, unpacked(`${id}/${RECORD_FILE}`), name),
    id,
  );
  if (!content) throw altered(name);
  const { record, rows, jobs } = content;
  for (const row of [...rows.speakers, ...rows.voiceprints]) {
    const person = people.get(row.personId);
    if (person) Object.assign(row, { personId: person.id, label: person.name });
  }
  // Unfinished and failed jobs start again.
  const status =
    record.status === "ready" || record.status === "recording"
      ? record.status
      : "queued";
  await database
    .write([
      recordsTable.insert({
        ...record,
        status,
        errorText: status === "ready" ? record.errorText : null,
        deleted: true,
      }),
      ...RECORD_PARTS.flatMap(({ key, table }) =>
        rows[key].map((row) => table.insert(row)),
      ),
      ...queueJobs(id, [...jobs, ...newJobs]),
    ])
    .catch((error: unknown) =>
      Promise.reject(
        /constraint/i.test(messageOf(error)) ? altered(name) : error,
      ),
    );
  const from = unpacked(`${id}/${FILES_FOLDER}`);
  for (const { path } of await filesUnder(files, from))
    await files.move(`${from}/${path}`, `${recordFolder(id)}/${path}`);
  return rows.segments.length;
}

async function storeUnpacked(
  deps: RestoreDeps,
  wanted: Listed[],
  onProgress?: OnProgress,
) {
  const { database, files, settings, purge } = deps;
  const json = await readJson(files, unpacked(DIARY_FILE), DIARY_FILE);
  const { data: rows } = partsSchema([PEOPLE, ...DIARY_PARTS]).safeParse(json);
  const languages = languagesSchema.safeParse(json).data?.languages;
  if (!rows || !languages) throw altered(DIARY_FILE);

  const isUnused =
    !settings.get().onboarded &&
    !(await database.query("SELECT 1 FROM records LIMIT 1")).length;
  if (isUnused) await settings.update(languages);
  // The search index is not in the export.
  const newJobs: JobKind[] =
    languages.nativeLang === settings.get().nativeLang
      ? ["index"]
      : ["translate", "index"];

  const { known, added } = await mergePeople(
    deps,
    rows.people as unknown as Person[],
  );
  await database.write(added.map((person) => peopleTable.insert(person)));
  let segments = 0;
  try {
    for (const [index, listed] of wanted.entries()) {
      segments += await stageRecord(deps, listed, known, newJobs);
      onProgress?.(
        UNPACKING_SHARE + ((1 - UNPACKING_SHARE) * index) / wanted.length,
      );
      await yieldThread();
    }
    const fitting = await fittingRows(database, rows);
    await database.write([
      ...wanted.map(({ id }) => recordsTable.update(id, { deleted: false })),
      ...DIARY_PARTS.flatMap(({ key, table }) =>
        fitting[key].map((row) => table.insert(row, "ON CONFLICT DO NOTHING")),
      ),
    ]);
  } catch (error) {
    await purge();
    await database.write(added.map(({ id }) => peopleTable.remove(id)));
    throw error;
  }
  return { segments, people: added.length };
}

/** Adds what the diary lacks, and changes nothing that it has. Either all of that is restored, or none. */
export async function restoreDiary(
  deps: RestoreDeps,
  source: ByteSource,
  onProgress?: OnProgress,
) {
  const { files, records, changes, speakers, purge } = deps;
  try {
    const archive = await readManifest(files, source);
    const { manifest } = archive;
    await purge();
    const present = new Set((await records.list()).map(({ id }) => id));
    const wanted = manifest.records.filter(({ id }) => !present.has(id));
    const placeOf = placesFor(wanted);

    let [kept, largestChecked] = [0, 0];
    for (const [name, { bytes }] of Object.entries(manifest.files)) {
      if (placeOf(name))
        kept += name.endsWith(RECORD_FILE) ? bytes * TEXT_GROWTH : bytes;
      else largestChecked = Math.max(largestChecked, bytes);
    }
    requireSpace(kept + largestChecked, await files.freeBytes());

    await unpack(files, source, archive, placeOf, (fraction) =>
      onProgress?.(fraction * UNPACKING_SHARE),
    );
    const counts = await storeUnpacked(deps, wanted, onProgress);
    await records.retitleAll();
    await speakers.relabelAll();
    for (const topic of ["people", "recap", "chat", "words"] as const)
      changes.emit(topic);
    return {
      records: wanted.length,
      alreadyHere: manifest.records.length - wanted.length,
      ...counts,
    };
  } finally {
    await files.remove(UNPACK_FOLDER);
  }
}
