import { extensionOf } from "../../file-kind";
import { UnreadableFile } from "../../limits";
import { chatSource } from "../chat/text-chat";
import { readOpenDocument } from "../office/open-document";
import { relationsOf, savedAt } from "../office/package";
import { readSlides } from "../office/slides";
import { readWordDocument } from "../office/word";
import { readWorkbook } from "../office/workbook";
import {
  linesOf,
  sourceOf,
  type ImportedFile,
  type Line,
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

const numberIn = (name: string) => +(/(\d+)\.\w+$/.exec(name)?.[1] ?? 0);

async function readChat(archive: Archive, { system }: ImportedFile) {
  const names = archive.names.filter((name) => !name.startsWith("__MACOSX/"));
  for (const pattern of CHAT_FILES) {
    // Telegram and KakaoTalk split a long chat into numbered files.
    const parts = names
      .filter((name) => pattern.test(name))
      .sort((a, b) => numberIn(a) - numberIn(b));
    let lines: Line[] = [];
    let title: string | undefined;
    for (const name of parts.slice(0, MOST_CHAT_FILES)) {
      const source = await readTextFile(
        await archive.bytesOf(name),
        extensionOf(name),
        system,
      );
      // A chat in an unknown layout still imports, as plain text.
      if (source.type !== "chat" && parts.length === 1) return source;
      if (source.type === "chat") lines = lines.concat(await linesOf(source));
      title ??= source.title;
    }
    if (lines.length) return chatSource(lines, title);
  }
  throw new UnreadableFile("noChatInArchive");
}

const OFFICE_READERS: [
  RegExp,
  (archive: Archive, main: string, file: ImportedFile) => Promise<Line[]>,
][] = [
  [/^word\/.*\.xml$/, readWordDocument],
  [/^xl\/.*\.xml$/, readWorkbook],
  [/^ppt\/.*\.xml$/, readSlides],
];

/** Office documents and chat exports are all zips, told apart by what they hold. */
export async function readZipFile(file: ImportedFile): Promise<Source> {
  const archive = await openArchive(file);
  const documentOf = async (lines: Line[]) =>
    sourceOf(lines, { type: "document", madeAt: await savedAt(archive) });
  if (archive.has("content.xml") && archive.has("META-INF/manifest.xml"))
    return documentOf(await readOpenDocument(archive));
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
  return documentOf(await read(archive, main, file));
}
