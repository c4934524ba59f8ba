import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import { locate, type Folders } from "./locate";
import type { Files } from "./types";

export type NodeFolders = Folders;

/** The absolute path of a `Files` path. One that would leave its folder is refused. */
export const nodePath = (folders: NodeFolders, relative: string) =>
  path.join(...locate(folders, relative));

export async function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
    throw error;
  }
}

export function createNodeFiles(folders: NodeFolders): Files {
  const at = (relative: string) => nodePath(folders, relative);
  const writable = async (relative: string) => {
    await fs.mkdir(path.dirname(at(relative)), {
      recursive: true,
      mode: 0o700,
    });
    return at(relative);
  };

  async function flush(file: string) {
    const handle = await fs.open(at(file));
    await handle.sync().finally(() => handle.close());
  }

  return {
    size: async (file) =>
      (await unlessMissing(fs.stat(at(file))))?.size ?? null,
    modifiedAt: async (file) =>
      (await unlessMissing(fs.stat(at(file))))?.mtimeMs ?? null,
    async list(folder) {
      const entries =
        (await unlessMissing(
          fs.readdir(at(folder), { withFileTypes: true }),
        )) ?? [];
      return Promise.all(
        entries.map(async (entry) => ({
          name: entry.name,
          isFolder: entry.isDirectory(),
          bytes: entry.isDirectory()
            ? 0
            : ((await unlessMissing(fs.stat(path.join(at(folder), entry.name))))
                ?.size ?? 0),
        })),
      );
    },
    async read(file, offset = 0, length = Infinity) {
      const handle = await fs.open(at(file));
      try {
        const bytes = new Uint8Array(
          Math.max(0, Math.min(length, (await handle.stat()).size - offset)),
        );
        const { bytesRead } = await handle.read(bytes, 0, bytes.length, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    write: async (file, bytes) => fs.writeFile(await writable(file), bytes),
    append: async (file, bytes) => fs.appendFile(await writable(file), bytes),
    flush,
    async move(from, to) {
      await flush(from);
      await fs.rename(at(from), await writable(to));
    },
    remove: async (file) => fs.rm(at(file), { recursive: true, force: true }),
    async sha256(file) {
      const hash = createHash("sha256");
      await pipeline(
        createReadStream(at(file), { highWaterMark: 1 << 18 }),
        hash,
      );
      return hash.digest("hex");
    },
    sha256Of: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    async freeBytes(folder: string = "") {
      await fs.mkdir(at(folder), { recursive: true, mode: 0o700 });
      const { bavail, bsize } = await fs.statfs(at(folder));
      return bavail * bsize;
    },
  };
}
