import type { Problem } from "@/localization";
import { notice } from "@/localization/import-notices";

import { extensionOf } from "../../file-kind";
import { UnreadableFile } from "../../limits";
import { chatSource } from "../chat/text-chat";
import { readOpenDocument } from "../office/open-document";
import { relationsOf, savedAt } from "../office/package";
import { readSlides } from "../office/slides";
import { readWordDocument } from "../office/word";
import { readWorkbook } from "../office/workbook";
import {
  collectLines,
  linesOf,
  sourceOf,
  type ImportedFile,
  type SourceLine,
  type Source,
} from "../source";
import { readTextFile } from "../text/text-file";

import { openArchive, type Archive } from "./archive";

/** Where exports keep the chat, the likeliest first. Other text files may be attachments. */
const CHAT_FILES = [
  /(^|\/)_chat\.txt$/,
  /WhatsApp[^/]*\.txt$/i,
  /(^|\/)result\.json$/,
  /(^|\/)messages\d*\.html$/,
  /\.txt$/i,
];
const MOST_CHAT_FILES = 1000;
/** What a Mac adds to a zip, and the looks of Telegram's web pages. */
const NOT_CONTENT =
  /^__MACOSX\/|(^|\/)(\.DS_Store$|(css|js|images)\/)|_thumb\.jpg$/;
const PICTURES = /(^|\/)(media|charts|embeddings|Pictures|Object \d+)\//;

const numberIn = (name: string) => +(/(\d{1,9})\.\w+$/.exec(name)?.[1] ?? 0);

async function readChat(archive: Archive, { system }: ImportedFile) {
  const names = archive.names.filter((name) => !NOT_CONTENT.test(name));
  const noticesAfter = (read: number) =>
    names.length > read
      ? [notice("attachments", { number: names.length - read })]
      : null;
  for (const pattern of CHAT_FILES) {
    // Telegram and KakaoTalk split a long chat into numbered files.
    const parts = names
      .filter((name) => pattern.test(name))
      .sort((a, b) => numberIn(a) - numberIn(b));
    const { lines, add } = collectLines();
    let title: string | undefined;
    let ownNotices: Problem[] | undefined;
    let read = 0;
    for (const name of parts.slice(0, MOST_CHAT_FILES)) {
      const source = await readTextFile(
        await archive.bytesOf(name),
        extensionOf(name),
        system,
      );
      // A chat in an unknown layout still imports, as plain text.
      if (parts.length === 1 && source.partCount)
        return { ...source, notices: noticesAfter(1) ?? source.notices };
      if (source.type !== "chat") continue;
      for (const { text, ...rest } of await linesOf(source)) add(text, rest);
      title ??= source.title;
      if (source.notices?.length) ownNotices = source.notices;
      read++;
    }
    if (lines.length)
      return chatSource(lines, title, noticesAfter(read) ?? ownNotices);
  }
  throw new UnreadableFile("noChatInArchive");
}

type OfficeReader = (
  archive: Archive,
  main: string,
  file: ImportedFile,
  /** It adds the names of those that it leaves out. */
  hiddenSheets: string[],
) => Promise<SourceLine[]>;

const OFFICE_READERS: [RegExp, OfficeReader][] = [
  [/^word\/.*\.xml$/, readWordDocument],
  [/^xl\/.*\.xml$/, readWorkbook],
  [/^ppt\/.*\.xml$/, readSlides],
];

const isDiaryExport = ({ names }: Archive) =>
  [/(^|\/)manifest\.json$/, /(^|\/)diary\.json$/].every((pattern) =>
    names.some((name) => pattern.test(name)),
  );

/** Office documents and chat exports are all zips, told apart by what they hold. */
export async function readZipFile(file: ImportedFile): Promise<Source> {
  const archive = await openArchive(file);
  if (isDiaryExport(archive)) throw new UnreadableFile("diaryExport");
  const hiddenSheets: string[] = [];
  async function documentOf(lines: SourceLine[]) {
    const notices: Problem[] = [];
    if (hiddenSheets.length)
      notices.push(notice("hiddenSheets", { names: hiddenSheets.join(", ") }));
    if (archive.names.some((name) => PICTURES.test(name)))
      notices.push(notice("pictures"));
    const madeAt = await savedAt(archive);
    return sourceOf(lines, { type: "document", madeAt, notices });
  }

  if (archive.has("content.xml") && archive.has("META-INF/manifest.xml"))
    return documentOf(await readOpenDocument(archive, hiddenSheets));
  const main = (await relationsOf(archive, "")).find(
    ({ type }) => type === "officeDocument",
  )?.path;
  if (!main) {
    if (/^(docx|xlsx|pptx|od[tsp])$/.test(file.extension))
      throw new UnreadableFile("damaged");
    if (/^(epub|pages|numbers|key|hwpx|apk)$/.test(file.extension))
      throw new UnreadableFile("unsupported");
    return readChat(archive, file);
  }
  const read = OFFICE_READERS.find(([pattern]) => pattern.test(main))?.[1];
  if (!read) throw new UnreadableFile("unsupported");
  if (!archive.has(main)) throw new UnreadableFile("damaged");
  return documentOf(await read(archive, main, file, hiddenSheets));
}
