import type { System } from "@/native";
import { eachPaced } from "@/utils";

import { wallClock } from "../../wall-clock";
import { collectLines, sourceOf, type Line, type Source } from "../source";

import { LAYOUTS, type Layout, type Opening } from "./layouts";
import { readTime, settleDates } from "./stamps";

/** An export's heading is a few lines. Further down, a chat is only being quoted. */
const MOST_HEADING_LINES = 6;
const SAMPLE_LINES = 300;

const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const SAVED_ON =
  /^(?:저장한 날짜|保存日時|儲存日期|保存时间|Saved on|Date Saved)\s?[:：]/i;
// WhatsApp for iOS puts its notices in the mouth of the chat, behind a direction mark.
const MARKED_AS_NOTICE = /^[^\]]*\][^:]*: \u200e/;
const ENCRYPTION_NOTICE =
  /end-to-end|extremo a extremo|Ende-zu-Ende|bout en bout|ponta a ponta|ponto a ponto|エンドツーエンド|端到端|端對端|종단 ?간/i;

interface Message extends Opening {
  isMarked: boolean;
}

async function parse(rows: string[], layout: Layout) {
  const heading: string[] = [];
  const messages: Message[] = [];
  const senders = new Set<string>();
  let day: string | undefined;
  let current: Message | undefined;
  await eachPaced(rows, (row) => {
    const line = row.replace(DIRECTION_MARKS, "");
    const opening = layout.opening(line.trimStart(), senders);
    if (opening && (opening.date ?? day)) {
      const isMarked = line !== row && MARKED_AS_NOTICE.test(row);
      current = { date: day, ...opening, isMarked };
      messages.push(current);
      if (opening.sender) senders.add(opening.sender);
      return;
    }
    const newDay = layout.day?.exec(line)?.[1];
    // A bare date inside a quoted message is part of that message.
    if (newDay && !(layout.unquote && isOpenQuote(current?.text))) day = newDay;
    else if (current) current.text += `\n${line}`;
    else if (line.trim()) heading.push(line.trim());
  });
  return { heading, messages };
}

const isOpenQuote = (text = "") =>
  text.startsWith('"') &&
  !text.endsWith("\n") &&
  text.split('"').length % 2 === 0;

async function layoutOf(rows: string[]): Promise<Layout | undefined> {
  const sample = rows.slice(0, SAMPLE_LINES);
  let best: Layout | undefined = undefined;
  let mostSent: number = 0;
  for (const layout of LAYOUTS) {
    const { heading, messages } = await parse(sample, layout);
    const sent = messages.filter(({ sender }) => sender).length;
    // A log or a diary has times too, but few of its lines have a sender.
    const isChat =
      sent * 3 >= messages.length ||
      ENCRYPTION_NOTICE.test(messages[0]?.text ?? "");
    if (isChat && heading.length <= MOST_HEADING_LINES && sent > mostSent)
      [best, mostSent] = [layout, sent];
  }
  return best;
}

function spokenOnly(messages: Message[]): Message[] {
  const people = new Set<string | undefined>();
  for (const { sender, isMarked } of messages)
    if (sender && !isMarked) people.add(sender);
  const [first] = messages;
  const hasNotice = first.isMarked && ENCRYPTION_NOTICE.test(first.text);
  const groupName = hasNotice && !people.has(first.sender) && first.sender;
  return messages
    .slice(hasNotice ? 1 : 0)
    .filter(({ sender }) => sender && sender !== groupName);
}

export function chatSource(lines: Line[], title?: string): Source {
  const began = lines.find(({ sentAt }) => sentAt)?.sentAt;
  const madeAt = began ? new Date(began) : undefined;
  return sourceOf(lines, { type: "chat", title, madeAt });
}

/** Reads a WhatsApp, LINE or KakaoTalk export. Null when the text has no such layout. */
export async function readTextChat(
  rows: string[],
  system: System,
): Promise<Source | null> {
  const layout = await layoutOf(rows);
  if (!layout) return null;
  const { heading, messages } = await parse(rows, layout);
  const dates = [...new Set(messages.map(({ date }) => date!))];
  const days = settleDates(dates, system.now(), system.locales()[0]);
  const instant = wallClock(system.timeZone());
  const { lines, add } = collectLines();

  let title: string | undefined;
  for (const line of heading) {
    const name = layout.heading?.exec(line)?.slice(1).find(Boolean);
    if (name) title = name;
    else if (!SAVED_ON.test(line)) add(line);
  }
  await eachPaced(spokenOnly(messages), ({ date, time, sender, text }) => {
    const day = days.get(date!) ?? null;
    const clock = readTime(time);
    add(layout.unquote?.(text.trim()) ?? text, {
      sender: sender!.replace(/^~\s/, "").replace(/\s+/g, " ").trim(),
      sentAt:
        day === null || clock === null
          ? undefined
          : instant(day + clock).toISOString(),
    });
  });
  return chatSource(lines, title);
}
