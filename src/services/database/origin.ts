import type { Files } from "@/native";
import { logged } from "@/utils";

import { recordFolder, RECORDS_FOLDER } from "./paths";
import type { DiaryRecord } from "./schema";
import type { Reader } from "./table";

type Origin = Partial<Pick<DiaryRecord, "createdAt" | "timeZone">>;

const ORIGIN_FILE = "origin.json";
const originFile = (recordId: string) =>
  `${recordFolder(recordId)}/${ORIGIN_FILE}`;

/** Lets a recording keep its day and time even if the database is lost. */
export const writeOrigin = (
  files: Files,
  { id, createdAt, timeZone }: DiaryRecord,
) =>
  files.write(
    originFile(id),
    new TextEncoder().encode(JSON.stringify({ createdAt, timeZone })),
  );

async function statedOrigin(files: Files, recordId: string): Promise<Origin> {
  const text = new TextDecoder().decode(await files.read(originFile(recordId)));
  const { createdAt, timeZone } = JSON.parse(text) as Origin;
  return { createdAt: new Date(createdAt!).toISOString(), timeZone };
}

/** When a record with no row was made: as its folder says, or else when one of its files was written. */
export async function readOrigin(
  files: Files,
  recordId: string,
): Promise<Origin> {
  const folder = recordFolder(recordId);
  const names = (await files.list(folder)).map(({ name }) => name);
  const stated =
    names.includes(ORIGIN_FILE) &&
    (await statedOrigin(files, recordId).catch(logged("read origin", null)));
  if (stated) return stated;
  const written = names[0] && (await files.modifiedAt(`${folder}/${names[0]}`));
  return written ? { createdAt: new Date(written).toISOString() } : {};
}

/** The ids of the records that have files but no row. */
export async function foldersWithoutRow({
  database,
  files,
}: {
  database: Reader;
  files: Files;
}) {
  // Folders first: a row is always sent to the database before its folder is made.
  const folders = await files.list(RECORDS_FOLDER);
  const rows = await database.query<{ id: string }>("SELECT id FROM records");
  const known = new Set(rows.map(({ id }) => id));
  return folders
    .filter(({ name, isFolder }) => isFolder && !known.has(name))
    .map(({ name }) => name);
}
