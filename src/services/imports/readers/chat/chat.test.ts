import { TZDate } from "@date-fns/tz";
import { format } from "date-fns";
import fc from "fast-check";

import { importFile, zipOf } from "@/test-utils/import-samples/import-samples";
import { openTestDiary } from "@/test-utils/test-diary";

import { linesOf } from "../source";
import { readTextFile } from "../text/text-file";

const NOW = new Date("2026-06-15T12:00:00Z");

async function read(text, { locale = "en-US", timeZone = "UTC" } = {}) {
  const system = {
    now: () => NOW,
    locales: () => [locale],
    timeZone: () => timeZone,
  };
  const source = await readTextFile(
    Buffer.from(`\ufeff${text}`),
    "txt",
    system,
  );
  return { ...source, lines: await linesOf(source) };
}

const half = (time, morning, afternoon) =>
  time.getHours() < 12 ? morning : afternoon;
const whatsApp = (stamp) => (messages) =>
  messages
    .map(({ time, sender, text }) => `${stamp(time)} ${sender}: ${text}`)
    .join("\n");
const byDay = (heading, dayLine, line) => (messages) =>
  heading +
  messages
    .map((message, index) => {
      const day = dayLine(message.time);
      return (
        (index && dayLine(messages[index - 1].time) === day ? "" : `${day}\n`) +
        line(message)
      );
    })
    .join("\n");
const quoted = (text) =>
  text.includes("\n") ? `"${text.replaceAll('"', '""')}"` : text;
const korean = (time) =>
  `${half(time, "오전", "오후")} ${format(time, "h:mm")}`;

const WRITERS = {
  "WhatsApp, US": whatsApp((time) => format(time, "M/d/yy, h:mm a '-'")),
  "WhatsApp, U+202F before PM": whatsApp((time) =>
    format(time, "M/d/yy, h:mm\u202fa '-'"),
  ),
  "WhatsApp, U+00A0 before pm": whatsApp((time) =>
    format(time, "dd/MM/yyyy, h:mm\u00a0aaa '-'"),
  ),
  "WhatsApp, p. m.": whatsApp(
    (time) =>
      `${format(time, "d/M/yy, h:mm")} ${half(time, "a", "p")}.\u00a0m. -`,
  ),
  "WhatsApp, 午後": whatsApp(
    (time) =>
      `[${format(time, "yyyy/MM/dd")} ${half(time, "午前", "午後")}${format(time, "K:mm:ss")}]`,
  ),
  "WhatsApp, 下午": whatsApp(
    (time) =>
      `${format(time, "yyyy/M/d")} ${half(time, "上午", "下午")}${format(time, "h:mm")} -`,
  ),
  "WhatsApp, Korean": whatsApp(
    (time) => `${format(time, "yyyy. M. d.")} ${korean(time)} -`,
  ),
  "WhatsApp, dotted dates": whatsApp((time) =>
    format(time, "dd.MM.yy, HH:mm '-'"),
  ),
  "WhatsApp, dotted times": whatsApp((time) =>
    format(time, "d.M.yyyy 'klo' H.mm '-'"),
  ),
  "WhatsApp, French": whatsApp((time) =>
    format(time, "dd/MM/yyyy 'à' HH:mm '-'"),
  ),
  "WhatsApp, ISO": whatsApp((time) => format(time, "yyyy-MM-dd, HH:mm '-'")),
  "WhatsApp for iOS": whatsApp((time) =>
    format(time, "\u200e[dd/MM/yyyy, HH:mm:ss]"),
  ),
  "WhatsApp Web": whatsApp((time) => format(time, "[HH:mm, M/d/yyyy]")),
  "LINE, Japanese": byDay(
    "[LINE] Bとのトーク履歴\n保存日時：2026/01/01 01:11\n",
    (time) => format(time, "\nyyyy/MM/dd(火)"),
    ({ time, sender, text }) =>
      `${format(time, "HH:mm")}\t${sender}\t${quoted(text)}`,
  ),
  "LINE, English": byDay(
    "[LINE] Chat history with B\nSaved on: 01/01/2026, 01:11\n",
    (time) => format(time, "\nEEE, MM/dd/yyyy"),
    ({ time, sender, text }) =>
      `${format(time, "hh:mm a")}\t${sender}\t${quoted(text)}`,
  ),
  "KakaoTalk for Android": byDay(
    "B 님과 카카오톡 대화\n저장한 날짜 : 2026년 1월 1일 오전 11:29\n\n",
    (time) => format(time, "\nyyyy년 M월 d일 오전 1:00"),
    ({ time, sender, text }) =>
      `${format(time, "yyyy년 M월 d일")} ${korean(time)}, ${sender} : ${text}`,
  ),
  "KakaoTalk for iOS": byDay(
    "",
    (time) => format(time, "\nyyyy년 M월 d일 금요일"),
    ({ time, sender, text }) =>
      `${format(time, "yyyy. M. d.")} ${korean(time)}, ${sender} : ${text}`,
  ),
  "KakaoTalk, English": byDay(
    "",
    (time) => format(time, "\nEEEE, MMMM d, yyyy"),
    ({ time, sender, text }) =>
      `${format(time, "MMM d, yyyy 'at' h:mm a")}, ${sender} : ${text}`,
  ),
  "KakaoTalk for Windows": byDay(
    "B 님과 카카오톡 대화\n\n",
    (time) =>
      format(time, "--------------- yyyy년 M월 d일 일요일 ---------------"),
    ({ time, sender, text }) => `[${sender}] [${korean(time)}] ${text}`,
  ),
  Telegram: (messages) =>
    JSON.stringify(
      {
        name: "B",
        type: "personal_chat",
        id: 1,
        messages: messages.map(({ time, sender, text }) => ({
          type: "message",
          date: format(time, "yyyy-MM-dd'T'HH:mm:ss"),
          from: sender,
          text: [text.slice(0, 2), { type: "bold", text: text.slice(2) }],
        })),
      },
      null,
      1,
    ),
};

const phrase = fc.constantFrom(
  "See you at 10:30",
  "ok",
  "Note: bring 2 - or 3",
  'She said "no"',
  "会議は3時から",
  "내일 봐요 😄",
  "https://a.example/b?c=1",
  "[draft] v2",
  "¿Mañana?",
);
const chats = fc.record({
  timeZone: fc.constantFrom(
    "UTC",
    "Asia/Tokyo",
    "America/Los_Angeles",
    "Asia/Kolkata",
  ),
  locale: fc.constantFrom("en-US", "de-DE", "ja-JP"),
  lineEnd: fc.constantFrom("\n", "\r\n"),
  entries: fc.array(
    fc.record({
      minutes: fc.integer({ min: 0, max: 3000 }),
      sender: fc.constantFrom(
        "Ana",
        "Jean-Luc O'Neil",
        "+49 171 5550100",
        "佐藤 太郎",
        "김민수",
        "Mum ❤️",
      ),
      lines: fc.array(phrase, { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 25 },
  ),
});

test.each(Object.entries(WRITERS))(
  "a chat gives the same messages, whatever its spelling: %s",
  (_, write) =>
    fc.assert(
      fc.asyncProperty(
        chats,
        async ({ timeZone, locale, lineEnd, entries }) => {
          // A 30th settles the order of day and month, and 2025 cannot be a day that has passed.
          let instant = Date.UTC(2025, 3, 30, 9);
          const messages = entries.map(({ minutes, sender, lines }, index) => ({
            time: new TZDate((instant += index && minutes * 60_000), timeZone),
            sender,
            text: lines.join("\n"),
          }));
          const { type, lines } = await read(
            write(messages).replaceAll("\n", lineEnd),
            { locale, timeZone },
          );
          expect(type).toBe("chat");
          expect(lines).toEqual(
            messages.map(({ time, sender, text }) => ({
              sender,
              text,
              sentAt: new Date(+time).toISOString(),
            })),
          );
        },
      ),
      { seed: 9, numRuns: 25 },
    ),
);

test("any text at all is read without a crash, and text that is no chat loses nothing", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          phrase,
          fc.constantFrom(
            "\n",
            "\n",
            "\t",
            "99/99/99, 99:99 - ",
            "[1/2/24, 3:04] ",
            "A: ",
            "12:00",
            "2024/01/02",
          ),
        ),
      ),
      async (pieces) => {
        const { type, lines } = await read(pieces.join(""));
        const letters = (text) => text.replace(/\s/g, "");
        if (type === "document")
          expect(letters(lines.map(({ text }) => text).join(""))).toBe(
            letters(pieces.join("")),
          );
        else expect(lines.every(({ text }) => text.trim())).toBe(true);
      },
    ),
    { seed: 9, numRuns: 300 },
  ));

test.each([
  ["a later day above 12", ["01/02/24", "25/02/24"], "en-US", "2024-02-01"],
  [
    "a later day above 12, month first",
    ["01/02/24", "02/25/24"],
    "en-GB",
    "2024-01-02",
  ],
  [
    "the order of the messages",
    ["03/02/24", "01/04/24"],
    "en-US",
    "2024-02-03",
  ],
  [
    "days that follow each other",
    ["01/02/24", "02/02/24", "03/02/24"],
    "en-US",
    "2024-02-01",
  ],
  ["a date that has not come yet", ["09/03/26"], "en-US", "2026-03-09"],
  ["dots", ["01.02.24"], "en-US", "2024-02-01"],
  ["the locale, when nothing else can", ["01/02/24"], "en-US", "2024-01-02"],
  ["the locale, day first", ["01/02/24"], "pt-BR", "2024-02-01"],
  ["the locale, year first", ["24/02/01"], "ja-JP", "2024-02-01"],
  ["the Buddhist era", ["25/02/2567"], "th-TH", "2024-02-25"],
])("day and month are told apart by %s", async (_, dates, locale, firstDay) => {
  const { lines } = await read(
    dates.map((date) => `${date}, 10:00 - Ana: hello`).join("\n"),
    { locale },
  );
  expect(lines[0].sentAt).toBe(`${firstDay}T10:00:00.000Z`);
});

test("times keep to the clock on the day that summer time begins", async () => {
  const { lines } = await read(
    "31/03/2024, 01:30 - A: x\n31/03/2024, 03:30 - A: y",
    { timeZone: "Europe/Berlin" },
  );
  expect(lines.map(({ sentAt }) => sentAt)).toEqual([
    "2024-03-31T00:30:00.000Z",
    "2024-03-31T01:30:00.000Z",
  ]);
});

test("the apps' own notices are nobody's words", async () => {
  const android = await read(
    '25/03/24, 10:00 - Ana named the group "Trip: Rome"\n25/03/24, 10:01 - Ana: Hi',
  );
  const ios = await read(
    "[25/03/24, 10:00:00] Trip: \u200eMessages and calls are end-to-end encrypted.\n[25/03/24, 10:00:01] Trip: \u200eAna added you\n[25/03/24, 10:01:00] ~\u202fAna: Hi",
  );
  for (const { lines } of [android, ios])
    expect(lines).toEqual([
      { sender: "Ana", text: "Hi", sentAt: "2024-03-25T10:01:00.000Z" },
    ]);
});

test.each([
  ["an unknown layout", "<Ana @ 10:00> Hello there\n<Ben @ 10:01> Hi"],
  [
    "a diary with times",
    "25/03/24, 10:00 - went to the shop\n25/03/24, 12:00 - lunch with Ana",
  ],
])("%s imports as plain text", async (_, text) => {
  expect(await read(text)).toMatchObject({
    type: "document",
    lines: text.split("\n").map((line) => ({ text: line })),
  });
});

test("Telegram's web pages keep their senders across joined and forwarded messages, and across files", async () => {
  const page = (...messages) =>
    `<!DOCTYPE html><html><head><title>Exported Data</title></head><body><div class="text bold"> Book club </div><div class="history">${messages.join("")}</div></body></html>`;
  const message = (time, inner) =>
    `<div class="message default"><div class="body"><div class="pull_right date details" title="25.03.2024 ${time}:00 UTC+02:00">${time}</div>${inner}</div></div>`;
  const record = await importFile(
    await openTestDiary(),
    "result.zip",
    zipOf({
      "Export/messages2.html": page(
        message(
          "12:00",
          '<div class="from_name">Ben</div><div class="text">Fine</div>',
        ),
      ),
      "Export/messages.html": page(
        message(
          "10:00",
          '<div class="from_name"> Ana </div><div class="text">One<br>two &amp; <b>three</b></div>',
        ),
        message(
          "10:01",
          '<div class="forwarded body"><div class="from_name">News</div><div class="text">Rain</div></div>',
        ),
      ),
    }),
  );
  expect(record).toMatchObject({
    type: "chat",
    title: "Book club",
    createdAt: "2024-03-25T08:00:00.000Z",
  });
  expect(record.lines.map(({ sender, text }) => [sender, text])).toEqual([
    ["Ana", "One\ntwo & three"],
    ["Ana", "Rain"],
    ["Ben", "Fine"],
  ]);
});

test("a zipped WhatsApp export is read without its attachments, and short messages lean on their sender's language", async () => {
  const chat = [
    "Ana: ¿Quedamos mañana en la estación para ir juntos?",
    "Ben: Yes, I can be there a little before nine.",
    "Ana: Vale",
    "Ben: ok",
    "Ana: 👍",
    "Ben: はい、わかりました",
  ].map((line) => `[25/03/2024, 10:00:00] ${line}`);
  const record = await importFile(
    await openTestDiary(),
    "WhatsApp Chat - Ana.zip",
    zipOf({
      "a.txt": "An attachment",
      "_chat.txt": chat.join("\r\n"),
      "1.jpg": "x",
    }),
  );
  expect(record).toMatchObject({
    type: "chat",
    status: "ready",
    title: "WhatsApp Chat - Ana",
    senders: ["Ana", "Ben"],
  });
  expect(record.lines.map(({ lang }) => lang)).toEqual([
    "es",
    "en",
    "es",
    "en",
    "und",
    "ja",
  ]);
});
