import { Mutex } from "async-mutex";

import type { Files } from "@/native";
import { followLog } from "@/utils";

const LOG_FILE = "log/latest.txt";
const OLDER_LOG_FILE = "log/older.txt";
/** Of each of the two files. */
export const MOST_LOG_BYTES = 64_000;

/** Keeps the log's latest lines in the diary's folder, until closed. */
export function keepLog(files: Files) {
  const writing = new Mutex();

  async function append(line: string) {
    const bytes = new TextEncoder().encode(`${line}\n`);
    if (((await files.size(LOG_FILE)) ?? 0) + bytes.length > MOST_LOG_BYTES)
      await files.move(LOG_FILE, OLDER_LOG_FILE);
    await files.append(LOG_FILE, bytes);
  }

  const textOf = async (file: string) =>
    (await files.size(file))
      ? new TextDecoder().decode(await files.read(file))
      : "";

  // A line that cannot be written, as on a full disk, has nowhere else to go.
  const stop = followLog(
    (line) =>
      void Promise.allSettled([writing.runExclusive(() => append(line))]),
  );

  return {
    read: () =>
      writing.runExclusive(
        async () => (await textOf(OLDER_LOG_FILE)) + (await textOf(LOG_FILE)),
      ),
    close() {
      stop();
      return writing.waitForUnlock();
    },
  };
}
