import type { Device } from "@/native";

import { createChanges } from "./changes";
import { createCommit } from "./commit";
import { FOLLOW_LINES } from "./derived";
import { createLifecycle } from "./lifecycle";
import { fillSentDays } from "./line-days";
import { keepLog } from "./log-file/log-file";
import { migrate } from "./migrations/migrations";
import { SCRATCH_FOLDER } from "./paths";
import { createRecords, recordWrites } from "./records";
import { createScrubber } from "./scrubber";
import { createSegments } from "./segments";
import { openSettings } from "./settings";
import { speakerWrites } from "./speakers";
import type { Reader } from "./table";

/** The stored diary: its rows, files and settings. */
export type Store = Awaited<ReturnType<typeof openStore>>;

export async function openStore(device: Device) {
  const { database, files, system } = device;
  await migrate(database);
  await database.script(FOLLOW_LINES);
  const changes = createChanges();
  const lifecycle = createLifecycle();
  const { commit, onCommit } = createCommit(database, changes);
  const settings = await openSettings(device, changes);

  /** Writes default titles and speaker labels in the interface language. */
  const renameDefaults = () =>
    commit([...recordWrites.defaultTitles(), speakerWrites.defaultLabels()]);
  settings.follow("uiLang", renameDefaults);

  const logFile = keepLog(files);
  lifecycle.onClose(logFile.close);
  lifecycle.onClose(() => database.close());
  lifecycle.onStart(() => files.remove(SCRATCH_FOLDER));
  await fillSentDays(database, commit);

  return {
    device,
    database: database as Reader,
    files,
    system,
    changes,
    lifecycle,
    settings,
    commit,
    onCommit,
    erase: createScrubber(device, commit, settings, lifecycle),
    records: createRecords(database, commit, system),
    segments: createSegments(database, system),
    renameDefaults,
    fillSentDays: () => fillSentDays(database, commit),
    readLog: logFile.read,
  };
}
