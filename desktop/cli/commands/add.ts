import { createReadStream, createWriteStream } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import type { InterfaceLanguage } from "@/constants";
import { JOB_KINDS, type JobKind } from "@/models";
import { nodePath } from "@/native/files/node";
import type { Diary } from "@/services";
import { recordsTable, SCRATCH_FOLDER } from "@/services/database";
import { problemOf } from "@/localization";

import { computerFolders } from "../../home/folders";
import { print, warn } from "../output";
import { recover } from "../session";
import { reportJobs, wholeRecord } from "../whole-record";

export const LAST_JOBS = {
  transcript: "transcribe",
  translation: "translate",
  notes: "notes",
} as const satisfies Record<string, JobKind>;

export interface AddOptions {
  native?: InterfaceLanguage;
  spoken?: string[];
  at?: string;
  until?: keyof typeof LAST_JOBS;
}

async function take(diary: Diary, file: string, madeAt?: string) {
  const name = path.basename(file);
  const scratch = `${SCRATCH_FOLDER}/${diary.system.newId()}`;
  const copy = nodePath(computerFolders(), scratch);
  await fs.mkdir(path.dirname(copy), { recursive: true, mode: 0o700 });
  try {
    await pipeline(
      createReadStream(file, { highWaterMark: 2 ** 20 }),
      createWriteStream(copy),
    );
  } catch (error) {
    await diary.files.remove(scratch);
    const record = diary.records.draft({
      type: "document",
      status: "failed",
      title: name,
      createdAt: madeAt,
      problem: problemOf(error),
    });
    await diary.commit([recordsTable.insert(record)]);
    return record;
  }
  const { record, isRepeat } = await diary.imports.addFile({
    path: scratch,
    name,
    madeAt,
  });
  if (isRepeat) warn(`${file} is already in the diary.`);
  return record;
}

export async function add(diary: Diary, files: string[], options: AddOptions) {
  const { settings, queue } = diary;
  const { native, spoken, until } = options;
  diary.notes.leaveBacklog();
  if (native) await settings.update({ nativeLang: native });
  if (spoken) {
    // Never saved: it describes these files, and would mislead the next ones.
    const saved = settings.get;
    settings.get = () => ({ ...saved(), spokenLangs: spoken });
  }
  const kinds = until
    ? JOB_KINDS.slice(0, JOB_KINDS.indexOf(LAST_JOBS[until]) + 1)
    : JOB_KINDS;

  const timings = new Map<string, Partial<Record<JobKind, number>>>();
  queue.events.on("step", ({ recordId, kind, elapsedMs }) => {
    const spent = timings.get(recordId) ?? {};
    timings.set(recordId, { ...spent, [kind]: (spent[kind] ?? 0) + elapsedMs });
  });
  await recover(diary);
  await queue.run(kinds);

  for (const file of files) {
    const { id } = await take(diary, file, options.at);
    await queue.idle();
    print({
      ...(await wholeRecord(diary, id)),
      timings: timings.get(id) ?? {},
    });
    await reportJobs(diary, id, file, kinds);
  }
}
