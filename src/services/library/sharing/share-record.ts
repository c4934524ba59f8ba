import { strToU8 } from "fflate";

import { DiaryError } from "@/localization";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core } from "@/services/pipeline";
import type { Notes } from "@/services/summaries/notes";
import {
  recordScratch,
  speakersOf,
  type DiaryRecord,
  type Store,
} from "@/services/database";

import {
  recordAsMarkdown,
  recordAsSubtitles,
  recordAsText,
  type RecordContents,
} from "./formats";

const WRITTEN = {
  text: { extension: "txt", mimeType: "text/plain", write: recordAsText },
  markdown: {
    extension: "md",
    mimeType: "text/markdown",
    write: recordAsMarkdown,
  },
  subtitles: {
    extension: "srt",
    mimeType: "application/x-subrip",
    write: recordAsSubtitles,
  },
};

export type ShareFormat = keyof typeof WRITTEN | "audio";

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
  const [segments, speakers, markers, gaps, noteItems] = await Promise.all([
    lines.of(id),
    speakersOf(database, id),
    records.markers(id),
    records.gaps(id),
    notes.ofRecord(id),
  ]);
  return { record, segments, speakers, markers, gaps, notes: noteItems };
}

/** Hands a copy of a record to the share sheet. The copy lies in the record's scratch folder, which goes when it does. */
export async function shareRecord(
  deps: Core & { notes: Notes; audio: RecordAudio },
  recordId: string,
  format: ShareFormat,
) {
  const { device, files, records, audio } = deps;
  const copy = `${recordScratch(recordId)}/shared/copy`;

  async function writeText({ write, ...kind }: (typeof WRITTEN)["text"]) {
    const contents = await readContents(deps, await records.require(recordId));
    await files.write(copy, strToU8(write(contents)));
    return kind;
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
    format === "audio" ? copyAudio() : writeText(WRITTEN[format])
  ).finally(letGo);
  const { dayKey, title } = await records.require(recordId);
  const stem = `${dayKey} ${titleForFile(title)}`.trim();
  await device.shareSheet.shareFile(copy, {
    name: `${stem}.${extension}`,
    mimeType,
  });
}
