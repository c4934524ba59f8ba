import fs from "node:fs/promises";
import path from "node:path";

import type { Diary } from "@/services";

import { print } from "../output";

/** An earlier export of the same name is replaced only by a whole one. */
export async function exportTo({ archive }: Diary, file: string) {
  const existing = await fs.stat(file).catch(() => null);
  if (existing && !existing.isFile()) throw new Error(`${file} is not a file.`);
  const { bavail, bsize } = await fs.statfs(path.dirname(file));
  const draft = `${file}.partial`;
  const handle = await fs.open(draft, "w", 0o600);
  try {
    const counts = await archive.exportTo({
      freeBytes: bavail * bsize,
      write: (bytes) => handle.appendFile(bytes),
    });
    await handle.sync();
    await fs.rename(draft, file);
    print(counts);
  } finally {
    await handle.close();
    await fs.rm(draft, { force: true });
  }
}

export async function restoreFrom({ archive }: Diary, file: string) {
  const handle = await fs.open(file);
  try {
    const counts = await archive.restoreFrom({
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
  } finally {
    await handle.close();
  }
}
