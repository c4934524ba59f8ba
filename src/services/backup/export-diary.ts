import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

import { DiaryError } from "@/localization";
import { DATABASE_FILE, type Files, type Statement } from "@/native";
import { logged, yieldThread } from "@/utils";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core } from "@/services/pipeline";
import type { Notes } from "@/services/summaries/notes";
import {
  readContents,
  recordAsMarkdown,
  titleForFile,
} from "@/services/library/sharing";
import {
  recordFolder,
  RECORDS_FOLDER,
  sealWrites,
  type DiaryRecord,
} from "@/services/database";
import { writeZip, type NewZipEntry } from "@/services/imports/zip";

import { filesUnder, namedFiles } from "./folder-files";
import {
  DIARY_FILE,
  FILES_FOLDER,
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_FILE,
  RECORD_FILE,
  TRANSCRIPT_FILE,
  type Manifest,
  type OnProgress,
} from "./format";
import { DIARY_PARTS, PEOPLE, RECORD_PARTS } from "./parts";
import { parseRecordFile } from "./record-file";
import { readParts, toJson } from "./rows";
import { requireSpace } from "./space";

export type ExportDeps = Core & { notes: Notes; audio: RecordAudio };

export interface ByteSink {
  /** How much room there is where the bytes go. */
  freeBytes: number;
  write(bytes: Uint8Array): Promise<unknown>;
}

/** A record that an export does not hold whole, because the diary does not. */
export interface Incomplete extends Pick<
  DiaryRecord,
  "id" | "title" | "dayKey"
> {
  lacks: "audio" | "file" | "text";
}

// The same text is written as JSON and as Markdown.
const TEXT_GROWTH = 2;
const PIECE_BYTES = 2 ** 19;

async function* piecesOf(files: Files, path: string, bytes: number) {
  for (let offset = 0; offset < bytes; offset += PIECE_BYTES) {
    await yieldThread();
    yield files.read(path, offset, PIECE_BYTES);
  }
}

/** "2027-01-06/0930 Budget talk 3f2a9c1e": it sorts by time, and is a legal name on every system. */
function folderOf(
  { id, title, dayKey, createdAt, timeZone }: DiaryRecord,
  taken: Set<string>,
): string {
  const name = `${dayKey}/${format(new TZDate(createdAt, timeZone), "HHmm")} ${titleForFile(title)}`;
  const short = `${name} ${id.slice(0, 8)}`;
  const folder = taken.has(short) ? `${name} ${id}` : short;
  taken.add(folder);
  return folder;
}

export async function exportDiary(
  deps: ExportDeps,
  sink: ByteSink,
  onProgress?: OnProgress,
) {
  const { database, files, records, settings, system, audio } = deps;
  // A full disk can do without seals.
  const seal = (writes: Statement[]) =>
    deps.commit(writes).catch(logged("export seals"));
  await seal([sealWrites.begin()]);
  const listed = (await records.list()).reverse();
  if (
    listed.some(
      ({ id, status }) => status === "recording" && audio.isGrowing(id),
    )
  )
    throw new DiaryError("diary.stillRecording");

  const fileBytes = (await filesUnder(files, RECORDS_FOLDER)).reduce(
    (sum, { bytes }) => sum + bytes,
    0,
  );
  requireSpace(
    fileBytes + TEXT_GROWTH * ((await files.size(DATABASE_FILE)) ?? 0),
    sink.freeBytes,
  );

  const now = system.now();
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    records: [],
    files: {},
  };
  const counts = { records: listed.length, segments: 0, people: 0, bytes: 0 };
  const incomplete: Incomplete[] = [];
  const seals: Statement[] = [];

  async function textEntry(name: string, text: string, lastModified: Date) {
    const input = new TextEncoder().encode(text);
    manifest.files[name] = {
      bytes: input.length,
      sha256: await files.sha256Of(input),
    };
    return { name, input, lastModified };
  }

  /** The record's JSON and Markdown, and whether a restore will accept them. */
  async function textsOf(record: DiaryRecord) {
    const rows = await readParts(database, RECORD_PARTS, [record.id]);
    const jobs = (await deps.queue.jobsOf(record.id)).map(({ kind }) => kind);
    const json = toJson({ record, ...rows, jobs });
    const markdown = recordAsMarkdown(await readContents(deps, record));
    counts.segments += rows.segments.length;
    const isSound = parseRecordFile(JSON.parse(json), record.id) !== null;
    return { json, markdown, isSound };
  }

  async function* recordEntries(record: DiaryRecord, folder: string) {
    await yieldThread();
    const { id, title, dayKey, createdAt } = record;
    const madeAt = new Date(createdAt);
    const texts = await textsOf(record).catch(logged("export record", null));
    if (texts) {
      const name = `${folder}/${RECORD_FILE}`;
      yield await textEntry(name, texts.json, madeAt);
      seals.push(sealWrites.finish(id, manifest.files[name].sha256));
      yield textEntry(`${folder}/${TRANSCRIPT_FILE}`, texts.markdown, madeAt);
    }
    const awaited = new Set(namedFiles(record));
    for (const { path, bytes } of await filesUnder(files, recordFolder(id))) {
      const name = `${folder}/${FILES_FOLDER}/${path}`;
      const stored = `${recordFolder(id)}/${path}`;
      const sha256 = await files
        .sha256(stored)
        .catch(logged("export file", null));
      if (!sha256) continue;
      if (bytes) awaited.delete(stored);
      manifest.files[name] = { bytes, sha256 };
      yield {
        name,
        input: piecesOf(files, stored, bytes),
        lastModified: madeAt,
      };
    }
    manifest.records.push({ id, folder });
    const lacks: Incomplete["lacks"][] = [...awaited].map((path) =>
      path === record.audioPath ? "audio" : "file",
    );
    if (!texts?.isSound || record.rescued === "partial") lacks.push("text");
    for (const what of lacks)
      incomplete.push({ id, title, dayKey, lacks: what });
  }

  async function* entries(): AsyncGenerator<NewZipEntry> {
    const folders = new Set<string>();
    for (const record of listed)
      yield* recordEntries(record, folderOf(record, folders));
    const rows = await readParts(database, [PEOPLE, ...DIARY_PARTS]);
    counts.people = rows.people.length;
    const { uiLang, nativeLang, spokenLangs } = settings.get();
    yield textEntry(
      DIARY_FILE,
      toJson({ languages: { uiLang, nativeLang, spokenLangs }, ...rows }),
      now,
    );
    yield textEntry(MANIFEST_FILE, toJson(manifest), now);
  }

  await writeZip(entries(), async (bytes) => {
    await sink.write(bytes);
    counts.bytes += bytes.length;
    // Text and audio each take part of the time, and either can be nearly all of a diary.
    onProgress?.(
      (Math.min(1, counts.bytes / (fileBytes + 1)) +
        manifest.records.length / (listed.length + 1)) /
        2,
    );
  });
  await seal(seals);
  return { ...counts, incomplete };
}
