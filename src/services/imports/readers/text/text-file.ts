import type { System } from "@/native";

import {
  isTelegramJson,
  isTelegramPage,
  readTelegramJson,
  readTelegramPage,
} from "../chat/telegram";
import { readTextChat } from "../chat/text-chat";
import { sourceOf, type SourceLine, type Source } from "../source";

import { readCsv } from "./csv";
import { decodeText, splitLines } from "./decode";
import { readHtml } from "./html";
import { readMarkdown } from "./markdown";
import { readPlainText } from "./plain";

const WEB_PAGE = /^\s*(<\?xml[^>]*>\s*)?<(!doctype html|html)[\s>]/i;

const documentOf = (lines: SourceLine[]) =>
  sourceOf(lines, { type: "document" });

/** Reads a chat export, table, web page, Markdown or plain text. */
export async function readTextFile(
  bytes: Uint8Array,
  extension: string,
  system: System,
): Promise<Source> {
  const text = await decodeText(bytes, system.locales());
  if (isTelegramJson(text)) return readTelegramJson(text, system);
  if (isTelegramPage(text)) return readTelegramPage(text, system);
  if (/^html?$/.test(extension) || WEB_PAGE.test(text.slice(0, 200)))
    return readHtml(text);
  if (/^[ct]sv$/.test(extension)) return documentOf(await readCsv(text));
  const rows = await splitLines(text);
  if (/^(md|markdown)$/.test(extension))
    return documentOf(await readMarkdown(rows));
  return (
    (await readTextChat(rows, system)) ?? documentOf(await readPlainText(rows))
  );
}
