import { PICTURE_UNREADABLE } from "@/native";
import type { Core } from "@/services/pipeline";
import {
  recordFolder,
  recordWrites,
  type DiaryRecord,
} from "@/services/database";
import type { PhotoAI } from "@/services/ai/photo/photo-ai";
import { MOST_READ_PIXELS } from "@/services/ai/photo/read-picture";

import { MOST_PIXELS, UnreadableFile } from "../limits";
import { refile } from "../read-job/refile";
import { wallClock } from "../wall-clock";

import type { ImportedFile, Source } from "./source";

export interface PhotoDeps {
  ai: PhotoAI;
}

const MOST_KEPT_PIXELS = 13_000_000;
const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

async function factsOf({ files, path, system }: ImportedFile) {
  const { load }: typeof import("exifreader") = require("exifreader");
  const bytes = await files.read(path);
  try {
    const { exif, file, pngFile } = load(new Uint8Array(bytes).buffer, {
      expanded: true,
    });
    const size = file ?? pngFile;
    const [, year, month, day, time] =
      EXIF_TIME.exec(exif?.DateTimeOriginal?.description ?? "") ?? [];
    const offset = exif?.OffsetTimeOriginal?.description;
    const stated = new Date(`${year}-${month}-${day}T${time}${offset ?? "Z"}`);
    return {
      pixels:
        (size?.["Image Width"]?.value ?? 0) *
        (size?.["Image Height"]?.value ?? 0),
      madeAt:
        offset || Number.isNaN(+stated)
          ? stated
          : wallClock(system.timeZone())(+stated),
    };
  } catch {
    // Whether the picture itself is sound is for its decoder to say.
    return { pixels: 0 };
  }
}

/**
 * Replaces the file with an upright JPEG, which every screen can show, and which holds no location.
 * The photo's time is stored with that, since the JPEG no longer has it.
 */
async function keepPicture(
  deps: Core,
  record: DiaryRecord,
  file: ImportedFile,
  kept: string,
  keepsTime: boolean,
) {
  const { pixels, madeAt } = await factsOf(file);
  if (pixels > MOST_PIXELS)
    throw new UnreadableFile("tooManyPixels", MOST_PIXELS / 1e6);
  try {
    await deps.device.photoEngine.saveUpright(
      file.path,
      kept,
      MOST_KEPT_PIXELS,
    );
  } catch (error) {
    throw (error as { code?: string }).code === PICTURE_UNREADABLE
      ? new UnreadableFile("damaged")
      : error;
  }
  await deps.commit(
    [
      await refile(deps, record.id, { type: "photo_text", madeAt }, keepsTime),
      recordWrites.setFiles(record.id, { sourcePath: kept }),
    ],
    record.id,
  );
  await deps.files.remove(file.path);
}

export async function openPhoto(
  deps: Core & PhotoDeps,
  record: DiaryRecord,
  file: ImportedFile,
  keepsTime: boolean,
): Promise<Source> {
  const kept = `${recordFolder(record.id)}/picture.jpg`;
  if (file.path !== kept)
    await keepPicture(deps, record, file, kept, keepsTime);
  return {
    type: "photo_text",
    partCount: 1,
    whenEmpty: "noSupportedText",
    async part() {
      const paragraphs = await deps.ai.ocr(
        await deps.device.photoEngine.pixels(kept, MOST_READ_PIXELS),
      );
      return paragraphs?.map((text) => ({ text })) ?? null;
    },
  };
}
