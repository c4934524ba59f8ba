import type { DiaryRecord } from "@/models";

import type { Core } from "../../core";
import { extensionOf, HEAD_BYTES, kindOfFile } from "../file-kind/file-kind";
import {
  MOST_BYTES,
  parsing,
  requireBytesWithin,
  UnreadableFile,
} from "../limits/limits";
import type { PhotoDeps } from "../photo/photo-source";
import { openPhoto } from "../photo/photo-source";
import { provideWebGlobals } from "../web-globals/web-globals";

import { readZipFile } from "./archive/zip-file";
import { openPdf } from "./pdf/pdf";
import { sourceOf, type ImportedFile, type Source } from "./source";
import { readRtf } from "./text/rtf";
import { readTextFile } from "./text/text-file";

export type ReaderDeps = Core & PhotoDeps;

/** A locked DOCX, XLSX or PPTX is wrapped in the container of the older formats, and says how in plain text. */
async function isLockedOfficeFile({ files, path, extension }: ImportedFile) {
  const head = new TextDecoder().decode(await files.read(path, 0, 65_536));
  return /^(doc|xls|ppt)[xm]$/.test(extension)
    ? !/W\0o\0r\0[dk]\0|P\0o\0w\0e\0r\0/.test(head)
    : head.includes([..."EncryptedPackage"].join("\0"));
}

/** Opens any file but audio and video with the reader that its content calls for. */
export async function openSource(
  deps: ReaderDeps,
  record: DiaryRecord,
  keepsTime: boolean,
): Promise<Source> {
  const { files, system } = deps;
  const path = record.sourcePath!;
  const bytes = await files.size(path);
  if (!bytes) throw new UnreadableFile("empty");
  const file = { files, system, path, bytes, extension: extensionOf(path) };
  const kind = kindOfFile(await files.read(path, 0, HEAD_BYTES), path);
  if (kind === "compound")
    throw new UnreadableFile(
      (await isLockedOfficeFile(file)) ? "locked" : "oldOffice",
    );
  if (kind === "audio" || kind === "video")
    throw new UnreadableFile("unsupported");
  requireBytesWithin(bytes, MOST_BYTES[kind]);
  await provideWebGlobals();

  if (kind === "picture") return openPhoto(deps, record, file, keepsTime);
  if (kind === "pdf") return openPdf(deps, file);
  return parsing(async () => {
    if (kind === "zip") return readZipFile(file);
    const content = await files.read(path);
    return kind === "rtf"
      ? sourceOf(await readRtf(content), { type: "document" })
      : readTextFile(content, file.extension, system);
  });
}
