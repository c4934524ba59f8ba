import type { Files } from "@/native";
import { logged } from "@/utils";

import type { Pin } from "../catalogue/catalogue-model";

const COPY_BYTES = 8 * 2 ** 20;
/** Deep enough for a Hugging Face cache. */
const MOST_LEVELS = 5;

export type OfferedFiles = Awaited<ReturnType<typeof openOfferedFiles>>;

/** A folder that the user offers in place of a download. Pinned files are known by their content, whatever their names. */
export async function openOfferedFiles(folder: Files, files: Files) {
  const sizes = new Map<string, number>();
  async function walk(prefix: string, level: number) {
    for (const { name, isFolder, bytes } of await folder.list(prefix)) {
      if (!isFolder) sizes.set(prefix + name, bytes);
      // A folder that cannot be read offers nothing.
      else if (level < MOST_LEVELS)
        await walk(`${prefix}${name}/`, level + 1).catch(
          logged("offered-files walk"),
        );
    }
  }
  await walk("./", 1);

  const hashes = new Map<string, string>();
  async function hashOf(path: string) {
    if (!hashes.has(path)) hashes.set(path, await folder.sha256(path));
    return hashes.get(path)!;
  }

  return {
    /** The size and hash of a file at the top of the folder, if it is there. */
    async pinOf(name: string): Promise<Pin | null> {
      const bytes = sizes.get(`./${name}`);
      return bytes === undefined
        ? null
        : { name, bytes, sha256: await hashOf(`./${name}`) };
    },
    start: (path: string, length: number) => folder.read(path, 0, length),
    async find(pin: Pin) {
      for (const [path, bytes] of sizes)
        if (bytes === pin.bytes && (await hashOf(path)) === pin.sha256)
          return path;
      return null;
    },
    async copy(from: string, to: string, onBytes?: (bytes: number) => void) {
      await files.remove(to);
      const bytes = (await folder.size(from)) ?? 0;
      for (let at = 0; at < bytes; at += COPY_BYTES) {
        onBytes?.(at);
        await files.append(to, await folder.read(from, at, COPY_BYTES));
      }
    },
  };
}
