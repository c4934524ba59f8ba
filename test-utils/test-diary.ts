import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import type { Device } from "@/native";
import type { NodeFolders } from "@/native/files/node";
import { createNodeDevice } from "@/native/node-device";
import { openDiary, type Diary, type DiaryOptions } from "@/services";
import {
  daysIn,
  draftSpeaker,
  recordsTable,
  segmentsTable,
  speakersTable,
  type DiaryRecord,
  type Segment,
} from "@/services/database";

const folders: string[] = [];
const openDiaries = new Set<Diary>();

export function temporaryFolder(): string {
  folders.push(mkdtempSync(path.join(os.tmpdir(), "voice-diary-")));
  return folders.at(-1)!;
}

interface TestDiaryOptions extends Partial<NodeFolders> {
  /** Replaces parts of the device edge. */
  device?: (real: Device) => Partial<Device>;
  options?: DiaryOptions;
}

/** A diary on real SQLite and real files, in English, not yet started. It has no models unless `models` names a folder. */
export async function openTestDiary({
  home = temporaryFolder(),
  models = temporaryFolder(),
  device,
  options,
}: TestDiaryOptions = {}) {
  const real = createNodeDevice({ home, models });
  real.system = {
    ...real.system,
    locales: () => ["en-US"],
    memoryBytes: 8 * 2 ** 30,
  };
  const diary = await openDiary({ ...real, ...device?.(real) }, options);
  const { can } = diary.ai;
  // A scripted recognizer can do all that Whisper can.
  if (options?.ai?.transcribe && !options.ai.can)
    diary.ai.can = async (ability) =>
      ability === "transcribe" || ability === "chooseLanguage" || can(ability);
  openDiaries.add(diary);
  return Object.assign(diary, { folders: { home, models } });
}

/** Closes every test diary and removes every temporary folder. Jest calls it after each file. */
export async function cleanUp() {
  for (const diary of openDiaries) await diary.close();
  openDiaries.clear();
  for (const folder of folders.splice(0))
    rmSync(folder, { recursive: true, force: true });
}

type Line = string | (Partial<Segment> & { text: string; speaker?: string });

/** Stores a ready record with English lines 5 s apart, and queues nothing. */
export async function storeRecord(
  diary: Diary,
  lines: Line[],
  given: Partial<DiaryRecord> = {},
) {
  const record = diary.records.draft({
    type: "voice",
    status: "ready",
    durationMs: lines.length * 5000,
    ...given,
  });
  const parts = lines.map((line) =>
    typeof line === "string" ? { text: line } : line,
  );
  const labels = new Set(parts.flatMap(({ speaker }) => speaker ?? []));
  const speakers = [...labels].map((label) =>
    draftSpeaker(diary.system, { recordId: record.id, label }),
  );
  const segments = parts.map(({ speaker, ...part }, index) =>
    diary.segments.draft({
      recordId: record.id,
      startMs: index * 5000,
      endMs: index * 5000 + 4500,
      lang: "en",
      speakerId: speakers.find(({ label }) => label === speaker)?.id ?? null,
      sentDay: part.sentAt ? daysIn(record.timeZone)(part.sentAt) : null,
      ...part,
    }),
  );
  await diary.commit([
    recordsTable.insert(record),
    ...speakers.map((speaker) => speakersTable.insert(speaker)),
    ...segments.map((segment) => segmentsTable.insert(segment)),
  ]);
  return { record, segments, speakers };
}

Object.assign(globalThis, { cleanUpTestDiaries: cleanUp });
