import type { Core } from "@/services/pipeline";
import type { DiaryRecord } from "@/services/database";

import { extensionOf, HEAD_BYTES, kindOfFile } from "../file-kind";
import {
  MOST_BYTES,
  parsing,
  requireBytesWithin,
  UnreadableFile,
} from "../limits";
import { provideWebGlobals } from "../web-globals";

import type { PhotoDeps } from "./photo";
import { openPhoto } from "./photo";
import { readZipFile } from "./archive/zip-file";
import { openPdf } from "./pdf/pdf";
import { type ImportedFile, type Source } from "./source";
import { readRtf } from "./text/rtf";
import { readTextFile } from "./text/text-file";

export type ReaderDeps = Core & PhotoDeps;

const COMPOUND_HEAD_BYTES = 65_536;

/** A locked DOCX, XLSX or PPTX is wrapped in the container of the older formats, which names its contents in UTF-16. */
async function refusalOfCompoundFile({ files, path, extension }: ImportedFile) {
  const head = new TextDecoder()
    .decode(await files.read(path, 0, COMPOUND_HEAD_BYTES))
    .replaceAll("\0", "");
  if (head.includes("EncryptedPackage")) return "locked";
  if (
    /WordDocument|Workbook|PowerPoint Document/.test(head) ||
    /^(doc|xls|ppt)$/.test(extension)
  )
    return "oldOffice";
  return /^(doc|xls|ppt)[xm]$/.test(extension) ? "locked" : "unsupported";
}

const readWhole = (file: ImportedFile, kind: "zip" | "rtf" | "text") =>
  parsing(async () => {
    if (kind === "zip") return readZipFile(file);
    const content = await file.files.read(file.path);
    return kind === "rtf"
      ? readRtf(content)
      : readTextFile(content, file.extension, file.system);
  });

/** The files in which chats come. */
const MAY_BE_CHAT = /^(txt|zip|json|html?|bin|)$/;

/** A file's messages with its times read in `timeZone`, or null when it is no chat. */
export async function openChat(
  { files, system }: Core,
  { path, name }: { path: string; name: string },
  timeZone: string,
): Promise<Source | null> {
  const extension = extensionOf(name);
  const bytes = await files.size(path);
  const kind = kindOfFile(await files.read(path, 0, HEAD_BYTES), name);
  if (kind !== "zip" && kind !== "text") return null;
  if (!bytes || bytes > MOST_BYTES[kind] || !MAY_BE_CHAT.test(extension))
    return null;
  await provideWebGlobals();
  const inZone = { ...system, timeZone: () => timeZone };
  try {
    const source = await readWhole(
      { files, system: inZone, path, bytes, extension },
      kind,
    );
    return source.type === "chat" ? source : null;
  } catch (error) {
    // The file's own record will name the cause.
    if (error instanceof UnreadableFile) return null;
    throw error;
  }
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
    throw new UnreadableFile(await refusalOfCompoundFile(file));
  if (kind === "audio" || kind === "video")
    throw new UnreadableFile("unsupported");
  requireBytesWithin(bytes, MOST_BYTES[kind]);
  await provideWebGlobals();

  if (kind === "picture") return openPhoto(deps, record, file, keepsTime);
  if (kind === "pdf") return openPdf(deps, file);
  return readWhole(file, kind);
}
