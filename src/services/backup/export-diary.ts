import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

import { DiaryError } from "@/localization";
import { DATABASE_FILE, type Files } from "@/native";
import { yieldThread } from "@/utils";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core } from "@/services/pipeline";
import type { Notes } from "@/services/summaries/notes";
import {
  readContents,
  recordAsMarkdown,
  titleForFile,
} from "@/services/library/sharing";
import {
  EXPORT_FOLDER,
  recordFolder,
  RECORDS_FOLDER,
  type DiaryRecord,
} from "@/services/database";
import { writeZip, type NewZipEntry } from "@/services/imports/zip";

import { filesUnder } from "./folder-files";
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
import { readParts, toJson } from "./rows";
import { requireSpace } from "./space";

export type ExportDeps = Core & { notes: Notes; audio: RecordAudio };

export interface ByteSink {
  /** How much room there is where the bytes go. */
  freeBytes: number;
  write(bytes: Uint8Array): Promise<unknown>;
}

const TEXT_FILE = `${EXPORT_FOLDER}/text`;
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

  // Text goes through a file because only files are hashed natively.
  async function textEntry(name: string, text: string, lastModified: Date) {
    const input = new TextEncoder().encode(text);
    await files.write(TEXT_FILE, input);
    const sha256 = await files
      .sha256(TEXT_FILE)
      .finally(() => files.remove(TEXT_FILE));
    manifest.files[name] = { bytes: input.length, sha256 };
    return { name, input, lastModified };
  }

  async function* recordEntries(record: DiaryRecord, folder: string) {
    await yieldThread();
    const madeAt = new Date(record.createdAt);
    const rows = await readParts(database, RECORD_PARTS, [record.id]);
    const jobs = (await deps.queue.jobsOf(record.id)).map(({ kind }) => kind);
    yield textEntry(
      `${folder}/${RECORD_FILE}`,
      toJson({ record, ...rows, jobs }),
      madeAt,
    );
    yield textEntry(
      `${folder}/${TRANSCRIPT_FILE}`,
      recordAsMarkdown(await readContents(deps, record)),
      madeAt,
    );
    for (const { path, bytes } of await filesUnder(
      files,
      recordFolder(record.id),
    )) {
      const name = `${folder}/${FILES_FOLDER}/${path}`;
      const stored = `${recordFolder(record.id)}/${path}`;
      manifest.files[name] = { bytes, sha256: await files.sha256(stored) };
      yield {
        name,
        input: piecesOf(files, stored, bytes),
        lastModified: madeAt,
      };
    }
    manifest.records.push({ id: record.id, folder });
    counts.segments += rows.segments.length;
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
  return counts;
}
