import type { Core } from "../../core";
import { provideWebGlobals } from "../web-globals/web-globals";

import { readTextChat } from "./chat/text-chat";
import { sourceOf, type Source } from "./source";
import { decodeText, splitLines } from "./text/decode";
import { readPlainText } from "./text/plain";

export type ReaderDeps = Core;

export async function openSource(
  { files, system }: ReaderDeps,
  path: string,
): Promise<Source> {
  await provideWebGlobals();
  const rows = await splitLines(await decodeText(await files.read(path)));
  return (
    (await readTextChat(rows, system)) ??
    sourceOf(await readPlainText(rows), { type: "document" })
  );
}
