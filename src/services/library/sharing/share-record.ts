import { DiaryError } from "@/localization";
import { nameOfRecord } from "@/models";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core } from "@/services/pipeline";
import type { Notes } from "@/services/summaries/notes";
import {
  sharedCopyFolder,
  speakersOf,
  type DiaryRecord,
  type Store,
} from "@/services/database";

import { recordAsMarkdown, recordAsText, type RecordContents } from "./formats";
import { notesAsMessage } from "./messages";
import { recordAsSubtitles } from "./subtitles";

const FILE_TYPES = {
  text: { extension: "txt", mimeType: "text/plain" },
  markdown: { extension: "md", mimeType: "text/markdown" },
  subtitles: { extension: "srt", mimeType: "application/x-subrip" },
};

const TEXTS = {
  notes: notesAsMessage,
  text: recordAsText,
  markdown: recordAsMarkdown,
  subtitles: recordAsSubtitles,
};
export type TextFormat = keyof typeof TEXTS;
export const TEXT_FORMATS = Object.keys(TEXTS) as TextFormat[];

export type ShareFormat = keyof typeof FILE_TYPES | "audio";

const COPY_STEP_BYTES = 4 * 2 ** 20;
// With four bytes to a character, this stays under the 255 that file systems allow.
const LONGEST_TITLE = 56;

/** A title that every file system takes as part of a name. It may be empty. */
export const titleForFile = (title: string) =>
  [...title.normalize("NFC").replace(/[\s\p{Cc}\p{Cf}/\\:*?"<>|%#]+/gu, " ")]
    .slice(0, LONGEST_TITLE)
    .join("")
    .replace(/^[ .]+|[ .]+$/g, "");

export async function readContents(
  { database, records, segments: lines, notes }: Store & { notes: Notes },
  record: DiaryRecord,
): Promise<RecordContents> {
  const { id } = record;
  const [segments, speakers, markers, gaps, summary] = await Promise.all([
    lines.of(id),
    speakersOf(database, id),
    records.markers(id),
    records.gaps(id),
    notes.summaryOf(id),
  ]);
  return { record, segments, speakers, markers, gaps, summary };
}

export const recordAs = async (
  deps: Store & { notes: Notes },
  recordId: string,
  format: TextFormat,
) =>
  TEXTS[format](await readContents(deps, await deps.records.require(recordId)));

/** Hands a copy of a record to the share sheet. The copy lies in the record's scratch folder, which goes when it does. */
export async function shareRecord(
  deps: Core & { notes: Notes; audio: RecordAudio },
  recordId: string,
  format: ShareFormat,
) {
  const { device, files, records, audio } = deps;
  const copy = `${sharedCopyFolder(recordId)}/copy`;

  async function writeText(as: keyof typeof FILE_TYPES) {
    await files.write(
      copy,
      new TextEncoder().encode(await recordAs(deps, recordId, as)),
    );
    return FILE_TYPES[as];
  }

  async function copyAudio() {
    const { audioPath } = await records.require(recordId);
    const size = audioPath && (await files.size(audioPath));
    if (!size) throw new DiaryError("record.noAudio");
    await files.remove(copy);
    for (let offset = 0; offset < size; offset += COPY_STEP_BYTES)
      await files.append(
        copy,
        await files.read(audioPath, offset, COPY_STEP_BYTES),
      );
    return audioPath.endsWith(".wav")
      ? { extension: "wav", mimeType: "audio/wav" }
      : { extension: "m4a", mimeType: "audio/mp4" };
  }

  const letGo = audio.hold(recordId);
  const { extension, mimeType } = await (
    format === "audio" ? copyAudio() : writeText(format)
  ).finally(letGo);
  const record = await records.require(recordId);
  const stem = `${record.dayKey} ${titleForFile(nameOfRecord(record))}`.trim();
  await device.shareSheet.shareFile(copy, {
    name: `${stem}.${extension}`,
    mimeType,
  });
}
