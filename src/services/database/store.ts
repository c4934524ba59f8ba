import type { Device } from "@/native";
import { logFailure } from "@/utils";

import { createChanges } from "./changes";
import { createCommit } from "./commit";
import { createLifecycle } from "./lifecycle";
import { fillSentDays } from "./line-days";
import { keepLog } from "./log-file/log-file";
import { SCRATCH_FOLDER } from "./paths";
import { createRecords, recordWrites } from "./records";
import { openWithRescue, type RescueOptions } from "./rescue/rescue";
import { createReserve } from "./reserve";
import { createScrubber } from "./scrubber";
import { createSegments } from "./segments";
import { openSettings } from "./settings";
import { speakerWrites } from "./speakers";
import type { Reader } from "./table";

/** The stored diary: its rows, files and settings. */
export type Store = Awaited<ReturnType<typeof openStore>>;

export async function openStore(device: Device, options: RescueOptions = {}) {
  const { files, system } = device;
  const reserve = createReserve(files);
  const logFile = keepLog(files);
  const { connection: database, rescue } = await openWithRescue(
    device,
    reserve,
    options,
  ).catch(async (error: unknown) => {
    logFailure("open diary", error);
    await logFile.close();
    throw error;
  });
  const changes = createChanges();
  const lifecycle = createLifecycle();
  lifecycle.onClose(logFile.close);
  lifecycle.onClose(() => database.close());
  const { commit, onCommit } = createCommit(database, changes);
  const settings = await openSettings({ ...device, database }, changes);
  const { erase, finishErasing } = createScrubber(
    { ...device, database },
    { commit, settings, lifecycle, reserve },
  );

  /** Writes default titles and speaker labels in the interface language. */
  const renameDefaults = () =>
    commit([...recordWrites.defaultTitles(), speakerWrites.defaultLabels()]);
  settings.follow("uiLang", renameDefaults);

  rescue.onRescued(async () => {
    await settings.update({ ...settings.get(), rescuedFrom: "damage" });
    for (const topic of [
      "records",
      "people",
      "words",
      "recap",
      "chat",
    ] as const)
      changes.emit(topic);
  });

  // No screen can show a record of an unknown type or day.
  lifecycle.onStart(() => rescue.check("records"));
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
    erase,
    finishErasing,
    rescue,
    reserve,
    records: createRecords(database, erase, system),
    segments: createSegments(database, system),
    renameDefaults,
    fillSentDays: () => fillSentDays(database, commit),
    readLog: logFile.read,
  };
}
