import type { JobKind } from "@/models";
import { yieldThread, messageOf } from "@/utils";
import { queueJobs, type Core } from "@/services/pipeline";
import { personNamed } from "@/services/transcripts/speakers";
import {
  peopleTable,
  recordFolder,
  recordWrites,
  type Person,
} from "@/services/database";
import type { ByteSource } from "@/services/imports/zip";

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
import {
  DIARY_PARTS,
  fittingRows,
  PEOPLE,
  RECORD_PARTS,
  VOICES,
} from "./parts";
import { parseRecordFile } from "./record-file";
import { partsSchema, type Row } from "./rows";
import { requireSpace } from "./space";
import {
  altered,
  readJson,
  readManifest,
  unpack,
  UNPACK_FOLDER,
} from "./unpack";

export type RestoreDeps = Core & { purge(): Promise<void> };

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
    const id = ids.get(`${day}/${title}`);
    const inner = rest.join("/");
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

function linkPeople(rows: Row[], people: Map<unknown, Person>) {
  for (const row of rows) {
    const person = people.get(row.personId);
    if (person) Object.assign(row, { personId: person.id, label: person.name });
  }
}

/** A voice outlives its record, so it may still be here. */
const voiceWrite = (row: Row) =>
  VOICES.table.insert(
    row,
    "ON CONFLICT (id) DO UPDATE SET speakerId = excluded.speakerId",
  );

/** Stores a record marked as deleted, so that it shows nowhere and a kill leaves nothing behind. */
async function stageRecord(
  { commit, files }: Core,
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
  linkPeople([...rows.speakers, ...rows.voiceprints], people);
  // Unfinished and failed jobs start again.
  const status =
    record.status === "ready" || record.status === "recording"
      ? record.status
      : "queued";
  await commit([
    recordWrites.add({
      ...record,
      status,
      problem: status === "ready" ? record.problem : null,
      deleted: true,
    }),
    ...RECORD_PARTS.filter((part) => part !== VOICES).flatMap(
      ({ key, table }) => rows[key].map((row) => table.insert(row)),
    ),
    ...queueJobs(id, [...jobs, ...newJobs]),
  ]).catch((error: unknown) =>
    Promise.reject(
      /constraint/i.test(messageOf(error)) ? altered(name) : error,
    ),
  );
  const from = unpacked(`${id}/${FILES_FOLDER}`);
  for (const { path } of await filesUnder(files, from))
    await files.move(`${from}/${path}`, `${recordFolder(id)}/${path}`);
  return { lines: rows.segments.length, voices: rows.voiceprints };
}

async function storeUnpacked(
  deps: RestoreDeps,
  wanted: Listed[],
  onProgress?: OnProgress,
) {
  const { commit, database, files, settings, purge } = deps;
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
  await commit(added.map((person) => peopleTable.insert(person)));
  linkPeople(rows.voiceprints, known);
  let segments = 0;
  const voices: Row[] = [];
  try {
    for (const [index, listed] of wanted.entries()) {
      const staged = await stageRecord(deps, listed, known, newJobs);
      segments += staged.lines;
      voices.push(...staged.voices);
      onProgress?.(
        UNPACKING_SHARE + ((1 - UNPACKING_SHARE) * index) / wanted.length,
      );
      await yieldThread();
    }
    const fitting = await fittingRows(database, rows);
    await commit([
      ...wanted.map(({ id }) => recordWrites.hide(id, false)),
      ...voices.map(voiceWrite),
      ...DIARY_PARTS.flatMap(({ key, table }) =>
        fitting[key].map((row) => table.insert(row, "ON CONFLICT DO NOTHING")),
      ),
    ]);
  } catch (error) {
    await purge();
    await commit(added.map(({ id }) => peopleTable.remove(id)));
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
  const { files, records, purge } = deps;
  try {
    const archive = await readManifest(files, source);
    const { manifest } = archive;
    await purge();
    const present = new Set((await records.list()).map(({ id }) => id));
    const wanted = manifest.records.filter(({ id }) => !present.has(id));
    const placeOf = placesFor(wanted);

    let kept = 0;
    let largestChecked = 0;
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
    await deps.renameDefaults();
    await deps.fillSentDays();
    return {
      records: wanted.length,
      alreadyHere: manifest.records.length - wanted.length,
      ...counts,
    };
  } finally {
    await files.remove(UNPACK_FOLDER);
  }
}
