import fs from "node:fs/promises";
import path from "node:path";

import { unlessMissing } from "@/native/files/node";
import type { Diary } from "@/services";
import { describeDamaged, describeIncomplete } from "@/services/backup";
import {
  DAMAGED_FOLDER,
  RECORDS_FOLDER,
  SCRATCH_FOLDER,
} from "@/services/database";

import { beginDraft, removeDraft } from "../../home/export-draft";
import { computerFolders } from "../../home/folders";
import { fail, print, warn } from "../output";
import { recover } from "../session";

const SQLITE_MARK = "SQLite format 3";

/** In the diary's folder an export may be a zip beside the diary's own files, and nothing else. */
async function belongsToDiary(file: string, home: string) {
  const real =
    (await unlessMissing(fs.realpath(file))) ??
    path.join(await fs.realpath(path.dirname(file)), path.basename(file));
  const [first, ...rest] = path
    .relative(await fs.realpath(home), real)
    .split(path.sep);
  if (first === ".." || path.isAbsolute(first)) return false;
  return rest.length
    ? [RECORDS_FOLDER, SCRATCH_FOLDER, DAMAGED_FOLDER].includes(first)
    : !/\.zip$/i.test(first);
}

async function isDatabase(file: string) {
  const handle = await fs.open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(SQLITE_MARK.length))
    .finally(() => handle.close());
  return String(buffer) === SQLITE_MARK;
}

/** An earlier export of the same name is replaced only by a whole one. */
export async function exportTo({ archive }: Diary, file: string) {
  const { home } = computerFolders();
  const existing = await fs.stat(file).catch(() => null);
  if (existing && !existing.isFile()) throw new Error(`${file} is not a file.`);
  if (
    (await belongsToDiary(file, home)) ||
    (existing && (await isDatabase(file)))
  )
    throw new Error(`${file} belongs to a diary. Export to another place.`);
  const { bavail, bsize } = await fs.statfs(path.dirname(file));
  const draft = await beginDraft(home, file);
  const handle = await fs.open(draft, "w", 0o600);
  try {
    const counts = await archive.exportTo({
      freeBytes: bavail * bsize,
      write: (bytes) => handle.appendFile(bytes),
    });
    await handle.sync();
    await fs.rename(draft, file);
    print(counts);
    if (counts.incomplete.length) warn(describeIncomplete(counts.incomplete));
  } finally {
    await handle.close();
    await fs.rm(draft, { force: true });
    await removeDraft(home);
  }
}

export async function restoreFrom(diary: Diary, file: string) {
  const handle = await fs.open(file);
  try {
    await recover(diary);
    const counts = await diary.archive.restoreFrom({
      size: (await handle.stat()).size,
      async read(offset, length) {
        const { buffer, bytesRead } = await handle.read(
          new Uint8Array(length),
          0,
          length,
          offset,
        );
        return buffer.subarray(0, bytesRead);
      },
    });
    print(counts);
    if (counts.damaged.length) fail(describeDamaged(counts.damaged));
  } finally {
    await handle.close();
  }
}
