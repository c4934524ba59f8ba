import type { JobKind } from "@/models";
import {
  mendWrites,
  recordFolder,
  recordsTable,
  recordWrites,
  type DiaryRecord,
  type Person,
} from "@/services/database";
import { queueJobs, type Core } from "@/services/pipeline";

import { filesUnder, isThere, namedFiles } from "./folder-files";
import { fitLinks } from "./links";
import { hasOwnWork, mergeRows } from "./merge";
import { RECORD_PARTS } from "./parts";
import type { RecordFile } from "./record-file";
import { readParts, toJson, type Row, type Rows } from "./rows";

/** What every record of one restore shares. */
export interface Restoring {
  /** Who each Person of the export is in this diary. */
  people: Map<unknown, Person>;
  exportedIds: Set<string>;
  /** Jobs for what an export does not hold. */
  newJobs: JobKind[];
}

/** An exported record that has passed its checks. */
export interface Unpacked extends RecordFile {
  /** Where its sound files wait. */
  filesFolder: string;
}

const OWN_PARTS = RECORD_PARTS.filter(({ table }) => table.columns.recordId);
const OWN_TABLES = OWN_PARTS.map(({ table }) => table.name);

const rowsOf = ({ database }: Core, id: string) =>
  readParts(database, RECORD_PARTS, [id]);

/** A named voice outlives its record, so it may be here already. */
const addRows = (rows: Rows) =>
  RECORD_PARTS.flatMap((part) =>
    rows[part.key].map((row) =>
      OWN_PARTS.includes(part)
        ? part.add(row)
        : part.table.insert(
            row,
            "ON CONFLICT (id) DO UPDATE SET speakerId = excluded.speakerId",
          ),
    ),
  );

/** Unfinished and failed jobs start again. */
const restarted = (record: DiaryRecord): DiaryRecord =>
  record.status === "ready"
    ? record
    : {
        ...record,
        status: record.status === "recording" ? "recording" : "queued",
        problem: null,
      };

function namePeople(rows: Rows, people: Restoring["people"]) {
  for (const row of rows.speakers) {
    const person = people.get(row.personId);
    Object.assign(row, {
      personId: person?.id ?? null,
      label: person?.name ?? row.label,
    });
  }
  // One with no Person would pass for the owner's.
  rows.voiceprints = rows.voiceprints.flatMap<Row>((row) => {
    const person = people.get(row.personId);
    return person ? { ...row, personId: person.id } : row.personId ? [] : row;
  });
}

/** Moves in the unpacked files that `isWanted`, and returns how many those were. */
async function moveFiles(
  { files }: Core,
  { record, filesFolder }: Unpacked,
  isWanted: (path: string) => boolean = () => true,
) {
  let moved = 0;
  for (const { path } of await filesUnder(files, filesFolder)) {
    const target = `${recordFolder(record.id)}/${path}`;
    if (!isWanted(target)) continue;
    await files.move(`${filesFolder}/${path}`, target);
    moved++;
  }
  return moved;
}

/** The record that importing the same file made here, under another id. */
export async function twinOf(
  { database }: Core,
  { sourceHash }: DiaryRecord,
  { exportedIds }: Restoring,
) {
  const alike = sourceHash
    ? await recordsTable.select(database, "WHERE sourceHash = ?", [sourceHash])
    : [];
  return alike.find(({ id }) => !exportedIds.has(id));
}

/** Of two imports of one file, the one that the user has worked on stays. With work in both, both do. */
export async function whichStays(
  deps: Core,
  twin: DiaryRecord,
  { rows }: Unpacked,
) {
  const local = await rowsOf(deps, twin.id);
  // A chat grows when a newer export of it is imported.
  const hasGrown =
    local.segments.some(({ sentAt }) => sentAt) &&
    local.segments.length > rows.segments.length;
  if (!hasOwnWork(local) && !hasGrown) return "exported";
  return hasOwnWork(rows) ? "both" : "local";
}

/** Stores a record marked as deleted, so that it shows nowhere and a kill leaves nothing behind. */
export async function stageRecord(
  deps: Core,
  unpacked: Unpacked,
  { people, newJobs }: Restoring,
) {
  const { record, rows, jobs } = unpacked;
  namePeople(rows, people);
  await deps.commit([
    recordWrites.add({ ...restarted(record), deleted: true }),
    ...addRows(rows),
    ...queueJobs(record.id, [...jobs, ...newJobs]),
  ]);
  await moveFiles(deps, unpacked);
}

/** The local files where they are there, and else the export's. */
async function bestFiles(
  { files }: Core,
  local: DiaryRecord,
  exported: Unpacked,
) {
  const folder = recordFolder(local.id);
  async function best(name: "audioPath" | "sourcePath") {
    const theirs = exported.record[name];
    if (!theirs || (await isThere(files, local[name]))) return local[name];
    const waiting = exported.filesFolder + theirs.slice(folder.length);
    const isAtHand =
      (await isThere(files, theirs)) || (await isThere(files, waiting));
    return isAtHand && (local[name] || local.rescued) ? theirs : local[name];
  }
  return {
    audioPath: local.audioRemoved ? null : await best("audioPath"),
    audioRemoved: local.audioRemoved,
    sourcePath: await best("sourcePath"),
  };
}

const sealedPart = (record: DiaryRecord, rows: Rows) =>
  toJson([record, OWN_PARTS.map(({ key }) => rows[key])]);

/**
 * Gives a record that is here what damage took from it, and returns whether there was anything.
 * One that `isSealed` was not written since this export, so it must equal it.
 */
export async function mendRecord(
  deps: Core,
  local: DiaryRecord,
  unpacked: Unpacked,
  isSealed: boolean,
  { people, newJobs }: Restoring,
): Promise<boolean> {
  const { id, rescued } = local;
  const exported = unpacked.record;
  if (exported.status === "recording") return false;
  const paths = await bestFiles(deps, local, unpacked);
  const named = namedFiles({ ...local, ...paths });
  const moved = await moveFiles(deps, unpacked, (path) => named.includes(path));
  const localRows = await rowsOf(deps, id);
  const isRemade = rescued === "found";

  let record = { ...local, ...paths };
  let rows = localRows;
  if (isSealed) {
    record = { ...exported, ...paths };
    rows = unpacked.rows;
  } else if (rescued) {
    namePeople(unpacked.rows, people);
    rows = mergeRows(localRows, unpacked.rows, isRemade);
    const ownTitle = isRemade && !local.titleIsDefault;
    if (isRemade)
      record = {
        ...exported,
        ...paths,
        ...(ownTitle && { title: local.title, titleIsDefault: false }),
      };
  }
  if (sealedPart(record, rows) === sealedPart(local, localRows))
    return moved > 0;
  if (!isSealed && !rescued) {
    await deps.commit([recordWrites.setFiles(id, paths)], id);
    return true;
  }

  if (record.rescued === "partial" && !isSealed)
    record = { ...record, rescued: null, problem: exported.problem };
  const isExported = isSealed || isRemade;
  const jobs = isExported ? unpacked.jobs : [];
  await deps.commit(
    [
      ...[...OWN_TABLES, ...(isExported ? ["jobs"] : [])].map((table) =>
        mendWrites.removeRows(table, id),
      ),
      ...mendWrites.removeStrayLines(
        id,
        rows.segments.map((line) => line.id),
      ),
      recordWrites.replace(isExported ? restarted(record) : record),
      ...addRows(await fitLinks(deps.database, RECORD_PARTS, rows, OWN_TABLES)),
      ...queueJobs(id, [...jobs, ...newJobs, "compress"]),
    ],
    id,
  );
  return true;
}
