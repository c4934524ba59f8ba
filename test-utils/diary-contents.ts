import type { Diary } from "@/services";
import { filesUnder } from "@/services/backup/folder-files";
import { DIARY_PARTS, PEOPLE, RECORD_PARTS } from "@/services/backup/parts";
import { readParts, toJson } from "@/services/backup/rows";
import { RECORDS_FOLDER, recordsTable } from "@/services/database";
import { withErrorText } from "@/localization";

/** All that the user has stored, as plain JSON: rows, and each file's hash. */
export async function diaryContents({ database, files }: Diary) {
  const records = [];
  for (const record of await recordsTable.select(database, "ORDER BY id"))
    records.push({
      record: withErrorText(record),

      ...(await readParts(database, RECORD_PARTS, [record.id])),
    });
  const hashes: Record<string, string> = {};
  for (const { path } of await filesUnder(files, RECORDS_FOLDER))
    hashes[path] = await files.sha256(`${RECORDS_FOLDER}/${path}`);
  return JSON.parse(
    toJson({
      records,
      ...(await readParts(database, [PEOPLE, ...DIARY_PARTS])),
      hashes,
    }),
  );
}

export async function exportedBytes(diary: Diary): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await diary.archive.exportTo({
    freeBytes: Infinity,
    write: async (bytes) => pieces.push(bytes),
  });
  return new Uint8Array(Buffer.concat(pieces));
}

export const restoreBytes = (diary: Diary, zip: Uint8Array) =>
  diary.archive.restoreFrom({
    size: zip.length,
    read: async (offset, length) =>
      new Uint8Array(zip.subarray(offset, offset + length)),
  });
