import type { System } from "@/native";
import { eachPaced } from "@/utils";
import { notice } from "@/localization/import-notices";

import { UnreadableFile } from "../../limits";
import { wallClock } from "../../wall-clock";
import { parseHtml } from "../markup/markup";
import { collectLines, type Source } from "../source";

import { chatSource } from "./text-chat";

interface Message {
  type?: string;
  from?: string | null;
  from_id?: string;
  date?: string;
  date_unixtime?: string;
  text?: string | (string | { text: string })[];
  sticker_emoji?: string;
  /** An attachment's path, or Telegram's word that it was not exported. */
  file?: string;
  photo?: string;
  poll?: { question?: string; answers?: { text?: string }[] };
  contact_information?: Record<string, unknown>;
  location_information?: Record<string, unknown>;
  place_name?: string;
  address?: string;
}

interface Export {
  name?: string;
  messages?: Message[];
  /** An export of the whole account. */
  chats?: { list: Export[] };
  left_chats?: { list: Export[] };
}

const HEAD_LENGTH = 4000;

export function isTelegramJson(text: string) {
  const head = text.slice(0, HEAD_LENGTH);
  const isChat =
    /"messages":\s*\[/.test(head) &&
    /"(date_unixtime|from_id|actor_id)":|"type":\s*"(\w+_chat|\w+group|\w+_channel|saved_messages)"/.test(
      head,
    );
  return (
    /^\s*\{/.test(head) && (isChat || /"about":\s*"[^"]*Telegram/.test(head))
  );
}

export const isTelegramPage = (text: string) =>
  /<title>Exported Data<\/title>[^]*class="history"/.test(
    text.slice(0, HEAD_LENGTH),
  );

const isoOf = (time: Date) =>
  Number.isNaN(time.getTime()) ? undefined : time.toISOString();

const attachmentNotices = (number: number) =>
  number ? [notice("attachments", { number })] : [];

function wordsOf(message: Message) {
  const {
    text = "",
    poll,
    contact_information,
    location_information,
  } = message;
  return [
    [text]
      .flat()
      .map((part) => (typeof part === "string" ? part : part?.text))
      .join(""),
    message.sticker_emoji,
    poll?.question,
    ...(poll?.answers ?? []).map((answer) => answer.text),
    Object.values(contact_information ?? {})
      .filter(Boolean)
      .join(" "),
    message.place_name,
    message.address,
    Object.values(location_information ?? {}).join(", "),
  ]
    .filter(Boolean)
    .join("\n");
}

function parseExport(json: string): Export {
  try {
    return JSON.parse(json) as Export;
  } catch {
    throw new UnreadableFile("damaged");
  }
}

export async function readTelegramJson(
  json: string,
  system: System,
): Promise<Source> {
  const whole = parseExport(json);
  const instant = wallClock(system.timeZone());
  const { lines, add } = collectLines();
  const all = [
    whole,
    ...(whole.chats?.list ?? []),
    ...(whole.left_chats?.list ?? []),
  ].flatMap((chat) => chat.messages ?? []);
  let attachments = 0;
  await eachPaced(all, (message) => {
    if (message.type === "service") return;
    if ((message.file ?? message.photo) && !message.sticker_emoji)
      attachments++;
    const shown = Date.parse(`${message.date}Z`);
    const sent = message.date_unixtime
      ? new Date(+message.date_unixtime * 1000)
      : Number.isNaN(shown)
        ? null
        : instant(shown);
    add(wordsOf(message), {
      sender: message.from ?? message.from_id,
      sentAt: sent ? isoOf(sent) : undefined,
    });
  });
  return chatSource(lines, whole.name, attachmentNotices(attachments));
}

const PAGE_TIME =
  /^(\d\d)\.(\d\d)\.(\d{4}) (\d\d:\d\d:\d\d)(?: UTC([+-]\d\d:\d\d))?$/;

/** Telegram's default export. A message that follows one by the same sender does not name them again. */
export async function readTelegramPage(
  html: string,
  system: System,
): Promise<Source> {
  const instant = wallClock(system.timeZone());
  const { lines, add } = collectLines();
  const classes: string[] = [];
  let title = "";
  let sender = "";
  let text = "";
  let attachments = 0;
  let sentAt: string | undefined;
  const within = (name: string) => classes.includes(name);
  const inSendersName = () => within("from_name") && !within("forwarded body");

  await parseHtml(html, {
    open(name, { class: kind = "", title: stamp = "" }) {
      classes.push(kind);
      if (kind.startsWith("media_wrap")) attachments++;
      if (name === "br") text += "\n";
      if (kind === "from_name" && inSendersName()) sender = "";
      const [, day, month, year, time, zone] = PAGE_TIME.exec(stamp) ?? [];
      if (!time || within("forwarded body")) return;
      const stated = new Date(`${year}-${month}-${day}T${time}${zone ?? "Z"}`);
      sentAt =
        isoOf(stated) && isoOf(zone ? stated : instant(stated.getTime()));
    },
    text(content) {
      if (within("text bold")) title += content;
      else if (within("text")) text += content;
      else if (inSendersName() && !within("details")) sender += content;
    },
    close() {
      if (classes.pop() !== "text") return;
      add(text, { sender: sender.trim(), sentAt });
      text = "";
    },
  });
  return chatSource(lines, title, attachmentNotices(attachments));
}
