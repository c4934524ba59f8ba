import { constants } from "node:os";
import path from "node:path";

import { i18n } from "@/localization";
import { createNodeDevice } from "@/native/node-device";
import { openDiary, type Diary } from "@/services";
import { DAMAGED_FOLDER } from "@/services/database";

import { removeDraft } from "../home/export-draft";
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

let unlock: (() => void) | undefined;

/** Makes this the only process that changes the diary, until it ends. */
export function takeDiary() {
  unlock ??= lockHome(computerFolders().home);
}

/** Opens the diary for as long as `work` runs, with no queue. Only a lost or damaged one is recovered first. */
export async function reading(work: (diary: Diary) => Promise<unknown>) {
  const diary = await openDiary(createNodeDevice(computerFolders()), {
    beforeRescue: takeDiary,
  });
  let interrupted: Promise<void> | undefined;
  // A step that is cut off counts against its job as a crash, so the running one may end.
  onInterrupt((status) => {
    interrupted = diary.queue.stop().then(() => {
      process.exitCode = status;
      return exit();
    });
  });
  try {
    if (diary.rescue.hasRun()) await recover(diary);
    await work(diary);
  } finally {
    if (diary.rescue.hasRun()) await tellOfRescue(diary);
    await interrupted;
    await diary.close();
  }
}

/** The same, as the only process that changes the diary. */
export async function writing(work: (diary: Diary) => Promise<unknown>) {
  takeDiary();
  await reading(async (diary) => {
    await removeDraft(computerFolders().home).catch(warn);
    await diary.deletion.finishInterrupted().catch(warn);
    await work(diary);
    await diary.finishErasing();
  });
}

async function tellOfRescue({ archive, settings }: Diary) {
  const { rescuedFrom } = settings.get();
  if (rescuedFrom) warn(i18n.t(`archive.rescuedFrom.${rescuedFrom}`));
  if (await archive.damagedBytes())
    warn(
      `The damaged file is kept in ${path.join(computerFolders().home, DAMAGED_FOLDER)}, with the diary's words as they were.`,
    );
}

/** Restores interrupted recordings, as a launch of the app does. */
export async function recover(diary: Diary) {
  for (const error of await diary.lifecycle.start()) warn(error);
}
