import { constants } from "node:os";

import { createNodeDevice } from "@/native/node-device";
import { openDiary, type Diary } from "@/services";

import { computerFolders } from "../home/folders";
import { lockHome } from "../home/lock";

import { exit, warn } from "./output";

const SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;
// One Ctrl-C arrives several times, since npm passes it on.
const ECHO_MS = 1000;

/** Calls `stop` at the first Ctrl-C or request to end. A later one ends the process at once. */
export function onInterrupt(stop: (status: number) => unknown) {
  let firstAt: number | null = null;
  for (const signal of SIGNALS) {
    const status = 128 + constants.signals[signal];
    process.removeAllListeners(signal).on(signal, () => {
      if (firstAt === null) {
        firstAt = performance.now();
        stop(status);
      } else if (performance.now() - firstAt > ECHO_MS) process.exit(status);
    });
  }
}

/** Opens the diary for as long as `work` runs, with no recovery and no queue. */
export async function reading(work: (diary: Diary) => Promise<unknown>) {
  const diary = await openDiary(createNodeDevice(computerFolders()));
  let interrupted: Promise<void> | undefined;
  // A step that is cut off counts against its job as a crash, so the running one may end.
  onInterrupt((status) => {
    interrupted = diary.queue.stop().then(() => {
      process.exitCode = status;
      return exit();
    });
  });
  try {
    await work(diary);
  } finally {
    await interrupted;
    await diary.close();
  }
}

/** The same, as the only process that changes the diary. */
export async function writing(work: (diary: Diary) => Promise<unknown>) {
  const unlock = lockHome(computerFolders().home);
  await reading(work).finally(unlock);
}

/** Restores interrupted recordings, as a launch of the app does. */
export async function recover(diary: Diary) {
  for (const error of await diary.lifecycle.start()) warn(error);
}
