import { notice } from "@/localization/import-notices";
import type { Core } from "@/services/pipeline";
import { onWhite } from "@/services/ai/photo/pixels";
import { pace } from "@/utils";

import { MOST_PAGES, parsing, UnreadableFile } from "../../limits";
import type { PhotoDeps } from "../photo";
import { collectLines, type ImportedFile, type Source } from "../source";

import { loadDocument, type PdfDocument } from "./document";
import { textOfPage } from "./page-text";

/** A scan may carry this much real text, such as a scanner app's stamp or a page number. */
const MOST_STAMP_CHARACTERS = 100;
/** The share of its page that a picture must cover to be read: beside some text, and alone. */
const SCAN_SHARE = 0.5;
const PICTURE_SHARE = 0.02;
const TAIL_BYTES = 65_536;
const PICTURE = /\/Subtype\s*\/Image\b/g;
const SLICE_BYTES = 262_144;
const OVERLAP_BYTES = 12;

/** A picture is a stream, whose dictionary is never packed or encrypted. Asking PDF.js would decode each one. */
async function countPictures(data: Uint8Array) {
  let count = 0;
  for (let at = 0; at < data.length; at += SLICE_BYTES) {
    const slice = data.subarray(at, at + SLICE_BYTES + OVERLAP_BYTES);
    count += new TextDecoder().decode(slice).match(PICTURE)?.length ?? 0;
    await pace();
  }
  return count;
}

async function load(deps: Core, data: Uint8Array) {
  // PDF.js would make what it can of a cut file, and the missing pages would go unnoticed.
  if (!new TextDecoder().decode(data.subarray(-TAIL_BYTES)).includes("%%EOF"))
    throw new UnreadableFile("damaged");
  try {
    return await loadDocument(
      new Uint8Array(data.buffer, data.byteOffset, data.length),
      deps.device.bundledAssets,
    );
  } catch (error) {
    throw (error as Error).name === "PasswordException"
      ? new UnreadableFile("locked")
      : error;
  }
}

async function madeAt(pdf: PdfDocument) {
  const { PDFDateString } = await (await import("unpdf")).getResolvedPDFJS();
  const { CreationDate = "" } = (await pdf.getMetadata()).info as {
    CreationDate?: string;
  };
  return PDFDateString.toDateObject(CreationDate) ?? undefined;
}

const lengthOf = (paragraphs: string[] | null) =>
  paragraphs?.join("").length ?? 0;

async function readPage(pdf: PdfDocument, number: number) {
  const page = await pdf.getPage(number);
  try {
    const paragraphs = await textOfPage(page);
    const length = lengthOf(paragraphs);
    if (length > MOST_STAMP_CHARACTERS) return { paragraphs, scans: [] };
    const [left, bottom, right, top] = page.view;
    const least =
      (length ? SCAN_SHARE : PICTURE_SHARE) * (right - left) * (top - bottom);
    const { extractImages } = await import("unpdf");
    const scans = (await extractImages(pdf, number))
      .filter(({ bounds }) => bounds.width * bounds.height > least)
      .sort((a, b) => b.bounds.y - a.bounds.y);
    return { paragraphs, scans };
  } finally {
    page.cleanup();
  }
}

/** Each page is a part. A page that is a picture goes through the photo reader. */
export async function openPdf(
  deps: Core & PhotoDeps,
  file: ImportedFile,
): Promise<Source> {
  const data = await file.files.read(file.path);
  let picturesUnread = await countPictures(data);
  const pdf = await parsing(() => load(deps, data));
  const close = () => pdf.loadingTask.destroy();
  if (pdf.numPages > MOST_PAGES) {
    await close();
    throw new UnreadableFile("tooManyPages", MOST_PAGES);
  }
  const isCover = async (number: number) =>
    number === 1 &&
    pdf.numPages > 2 &&
    lengthOf(await textOfPage(await pdf.getPage(3))) > MOST_STAMP_CHARACTERS;

  const unread = new Set<number>();
  let hasTextBeside = false;
  const source: Source = {
    type: "document",
    madeAt: await parsing(() => madeAt(pdf)),
    partCount: pdf.numPages,
    close,
    isUnread: (index) => unread.has(index),
    async part(index) {
      const number = index + 1;
      const { paragraphs, scans } = await parsing(() => readPage(pdf, number));
      if (!paragraphs) source.whenEmpty = "unknownLetters";
      picturesUnread -= scans.length;
      hasTextBeside ||= lengthOf(paragraphs) > 0 && !scans.length;
      if (hasTextBeside)
        source.notices = picturesUnread > 0 ? [notice("pictures")] : [];
      let seen: string[] = [];
      for (const { data, width, height } of scans) {
        const text = await deps.ai.ocr(
          await onWhite({ rgba: data, width, height }),
        );
        if (!text && !(await isCover(number))) return null;
        seen = seen.concat(text ?? []);
        source.whenEmpty = "unreadableScan";
      }
      // The scan shows the page's own text too, when that lies over it.
      const own = (paragraphs ?? []).filter((text) => !seen.includes(text));
      const { lines, add } = collectLines();
      for (const text of [...seen, ...own])
        add(text, { anchor: { kind: "page", number } });
      const isBlank = paragraphs && !scans.length;
      if (!lines.length && !isBlank && !(await isCover(number)))
        unread.add(index);
      return lines;
    },
  };
  return source;
}
