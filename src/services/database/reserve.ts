import { DiaryError } from "@/localization";
import type { Files } from "@/native";
import { isOutOfSpace, logged, messageOf } from "@/utils";

import { RESERVE_FILE } from "./paths";

const RESERVE_BYTES = 4_000_000;
const LEFT_FREE_BYTES = 500_000;

/** SQLite calls some failures to grow a file I/O errors. */
export const isDiskFull = async (files: Files, error: unknown) =>
  isOutOfSpace(error) ||
  (/I\/O error|unable to open/i.test(messageOf(error)) &&
    (await files.freeBytes()) < RESERVE_BYTES);

export type Reserve = ReturnType<typeof createReserve>;

/** Deleting has to write before it frees anything, so an empty file holds room for that. */
export function createReserve(files: Files) {
  async function fill() {
    const lacking = RESERVE_BYTES - ((await files.size(RESERVE_FILE)) ?? 0);
    if (lacking <= 0) return;
    // Part of it serves the next delete, when this one has freed little.
    const bytes = Math.min(
      lacking,
      (await files.freeBytes()) - LEFT_FREE_BYTES,
    );
    if (bytes > 0) await files.append(RESERVE_FILE, new Uint8Array(bytes));
  }

  return {
    /** Takes the room, if the disk can spare it. */
    keep: () => fill().catch(logged("reserve")),
    /** Runs `work`, and once more with the reserve's room if the disk was full. */
    async spendOn<Result>(work: () => Promise<Result>): Promise<Result> {
      try {
        return await work();
      } catch (error) {
        if (!(await isDiskFull(files, error))) throw error;
      }
      await files.remove(RESERVE_FILE);
      return work().catch(async (cause: unknown) => {
        if (!(await isDiskFull(files, cause))) throw cause;
        throw new DiaryError("archive.diskFull", {}, { cause });
      });
    },
  };
}
