import type { Problem } from "@/localization";
import type { System } from "@/native";
import { eachPaced } from "@/utils";

import { wallClock } from "../../wall-clock";
import {
  collectLines,
  sourceOf,
  type SourceLine,
  type Source,
} from "../source";

import { ENCRYPTION_NOTICE } from "./app-notices";
import { LAYOUTS, type Layout } from "./layouts";
import { messagesOf } from "./messages";
import { splitAtStamps } from "./stamped-rows";

/** An export's heading is a few short lines. Further down, a chat is only being quoted. */
const MOST_HEADING_LINES = 6;
const LONGEST_HEADING = 200;
const SAMPLE_LINES = 300;

const SAVED_ON =
  /^(?:저장한 날짜|保存日時|儲存日期|保存时间|Saved on|Date Saved)\s?[:：]\s?\S{0,12}\s?\d/i;

const spaced = (text: string) => text.replace(/\s+/g, " ").trim();

const chatName = (line: string, { heading }: Layout) =>
  line.length <= LONGEST_HEADING
    ? heading?.exec(spaced(line))?.slice(1).find(Boolean)
    : undefined;

/** How many messages the layout finds, or 0 when the rows are no chat of its kind. */
async function fitOf(rows: string[], layout: Layout, system: System) {
  const { heading, stamped } = await splitAtStamps(rows, layout);
  if (!stamped.length || heading.length > MOST_HEADING_LINES) return 0;
  const messages = await messagesOf(stamped, system);
  const senders = messages.flatMap(({ sender }) => sender ?? []);
  const unsent = messages.length - senders.length;
  const names = new Set(senders).size;
  const saysSo =
    ENCRYPTION_NOTICE.test(stamped[0].text) ||
    heading.some((line) => chatName(line, layout));
  // A log or a diary has stamps too, and now and then a word before a colon. But few such words come twice.
  const readsSo =
    unsent * 3 <= senders.length &&
    (!unsent || senders.length >= 2 * names || names <= 2);
  return saysSo || readsSo ? senders.length : 0;
}

async function layoutOf(rows: string[], system: System) {
  const sample = rows.slice(0, SAMPLE_LINES);
  const fits: number[] = [];
  for (const layout of LAYOUTS) fits.push(await fitOf(sample, layout, system));
  const best = Math.max(...fits);
  return best ? LAYOUTS[fits.indexOf(best)] : null;
}

export function chatSource(
  lines: SourceLine[],
  title?: string,
  notices?: Problem[],
): Source {
  const began = lines.find(({ sentAt }) => sentAt)?.sentAt;
  const madeAt = began ? new Date(began) : undefined;
  return sourceOf(lines, { type: "chat", title, madeAt, notices });
}

/** Reads a WhatsApp, LINE or KakaoTalk export. Null when the text has no such layout. */
export async function readTextChat(
  rows: string[],
  system: System,
): Promise<Source | null> {
  const layout = await layoutOf(rows, system);
  if (!layout) return null;
  const { heading, stamped } = await splitAtStamps(rows, layout);
  const instant = wallClock(system.timeZone());
  const { lines, add } = collectLines();

  let title: string | undefined;
  for (const line of heading) {
    const name = !title && chatName(line, layout);
    if (name) title = name;
    else if (!SAVED_ON.test(spaced(line))) add(line);
  }
  await eachPaced(
    await messagesOf(stamped, system),
    ({ sender, shown, text }) =>
      add(layout.unquote?.(text.trim()) ?? text, {
        sender: sender && spaced(sender.replace(/^~\s/, "")),
        sentAt: shown === undefined ? undefined : instant(shown).toISOString(),
      }),
  );
  return chatSource(lines, title);
}
