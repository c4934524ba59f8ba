import { ANY_DIGIT, DATE, TIME } from "./stamps";

export interface Opening {
  /** Missing where the layout has a line for each day. */
  date?: string;
  time: string;
  /** Missing in the app's own notices, such as "Ana joined", and in a dated line that someone typed. */
  sender?: string;
  text: string;
}

/** How one app writes a chat as text. */
export interface Layout {
  /** Reads the line that starts a message. `senders` are those seen so far. */
  opening(line: string, senders: Set<string>): Opening | null;
  /** A line that only gives the day, in its first group. */
  day?: RegExp;
  /** The export's heading, with the chat's name in the first group that matched. */
  heading?: RegExp;
  /** Takes the app's quoting off a whole message. */
  unquote?(text: string): string;
}

const line = (pattern: string) =>
  new RegExp(`^${pattern.replaceAll("\\d", ANY_DIGIT)}$`, "is");

const WEEKDAY = String.raw`(?:[a-zà-ü-]{2,13}\.?|.요일|.曜日|星期.|[週周].|[(（][^)）]{1,9}[)）])`;
const DAY = String.raw`(?:${WEEKDAY},?\s)?(${DATE}),?\s?${WEEKDAY}?`;
const THEN = String.raw`[,،]?\s(?:(?:at|à|às|um|alle|a\slas?|kl\.?|klo|om)\s)?`;

const WHATSAPP_DATE = String.raw`${DATE}|\d{1,2}[./]\d{1,2}\.?`;
const WHATSAPP_ANDROID = line(
  String.raw`(${DATE})${THEN}(${TIME})(?:\s[-–]|:)\s(.*)`,
);
const WHATSAPP_IOS = line(
  String.raw`\[(${WHATSAPP_DATE})${THEN}(${TIME})\]\s(.*)`,
);
const WHATSAPP_WEB = line(String.raw`\[(${TIME})[,،]\s(${DATE})\]\s(.*)`);
const LONGEST_NAME = 80;

function whatsAppBody(body: string, senders: Set<string>) {
  const colon = body.search(/:(\s|$)/);
  const tightColon = body.indexOf(":");
  const end = senders.has(body.slice(0, tightColon)) ? tightColon : colon;
  const sender = body.slice(0, Math.max(0, end));
  // A colon inside an open quote belongs to a notice: Ana named the group "Trip: Rome".
  const isQuoting = (sender.match(/["“”„«»「」]/g)?.length ?? 0) % 2 === 1;
  return !sender || sender.length > LONGEST_NAME || isQuoting
    ? { text: body }
    : { sender, text: body.slice(end + 1) };
}

const whatsApp = (pattern: RegExp, timeFirst = false): Layout => ({
  opening(text, senders) {
    const match = pattern.exec(text);
    if (!match) return null;
    const [date, time] = timeFirst
      ? [match[2], match[1]]
      : [match[1], match[2]];
    return { date, time, ...whatsAppBody(match[3], senders) };
  },
});

const LINE_MESSAGE = line(String.raw`(${TIME})\t(?:([^\t]*)\t)?(.*)`);

const lineApp: Layout = {
  opening(text) {
    const [, time, sender, message] = LINE_MESSAGE.exec(text) ?? [];
    return time ? { time, sender, text: message } : null;
  },
  day: line(String.raw`${DAY}\s*`),
  heading:
    /^\[LINE\]\s?(?:Chat history (?:with|in) (.+)|(.+?)(?:との|の)トーク.*|[與与]?(.+)的聊天.*|(.+?)\s?님?[과와의]+ 대화.*|(.+))$/,
  unquote: (text) =>
    text.includes("\n") && /^".*"$/s.test(text)
      ? text.slice(1, -1).replace(/""/g, '"')
      : text,
};

const KAKAO_HEADING =
  /^(?:(.+?)\s?(?:님과 )?카카오톡 대화|KakaoTalk Chats with (.+))$/;
const KAKAO_PHONE = line(
  String.raw`(${DATE})${THEN}(${TIME})(?:,\s(.{1,${LONGEST_NAME}}?)\s:(?:\s(.*))?|[,:]\s(.*)|\s*)`,
);
const KAKAO_COMPUTER = line(
  String.raw`\[(.{1,${LONGEST_NAME}}?)\]\s\[(${TIME})\](?:\s(.*))?`,
);

const kakaoPhone: Layout = {
  opening(text) {
    const [, date, time, sender, message, remark = ""] =
      KAKAO_PHONE.exec(text) ?? [];
    return time ? { date, time, sender, text: message ?? remark } : null;
  },
  day: line(String.raw`(?=.*(?:요일|day))${DAY}\s*`),
  heading: KAKAO_HEADING,
};

const kakaoComputer: Layout = {
  opening(text) {
    const [, sender, time, message = ""] = KAKAO_COMPUTER.exec(text) ?? [];
    return time ? { time, sender, text: message } : null;
  },
  day: line(String.raw`-{5,}\s${DAY}\s-{5,}\s*`),
  heading: KAKAO_HEADING,
};

export const LAYOUTS: Layout[] = [
  whatsApp(WHATSAPP_ANDROID),
  whatsApp(WHATSAPP_IOS),
  whatsApp(WHATSAPP_WEB, true),
  lineApp,
  kakaoPhone,
  kakaoComputer,
];
