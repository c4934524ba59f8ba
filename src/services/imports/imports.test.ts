import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import {
  contentsOf,
  importFile,
  latinAt,
  pdf,
} from "@/test-utils/import-samples/import-samples";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";

import { timeFromName, titleFromName } from "./file-name";

const CHAT = "25/03/2024, 09:15 - Ana: Are we still meeting on Friday?";
const inTokyo = (real) => ({
  system: { ...real.system, timeZone: () => "Asia/Tokyo" },
});

function media(name, ...options) {
  const file = path.join(temporaryFolder(), name);
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-f",
    "lavfi",
    "-i",
    "sine=440:d=2",
    ...options,
    file,
  ]);
  return fs.readFileSync(file);
}
const WITH_PICTURE = [
  "-f",
  "lavfi",
  "-i",
  "color=s=32x32:d=2",
  "-c:v",
  "mpeg4",
];

test("a file is queued at once, and the same bytes again are a repeat until the record is deleted", async () => {
  const diary = await openTestDiary();
  const add = async (name) => {
    await diary.files.write(`scratch/${name}`, Buffer.from(CHAT));
    return diary.imports.addFile({ path: `scratch/${name}`, name });
  };
  const both = await Promise.all([add("a.txt"), add("b.txt")]);
  expect(both.map(({ isRepeat }) => isRepeat).sort()).toEqual([false, true]);
  expect(await diary.records.list()).toMatchObject([
    { id: both[1].record.id, status: "queued" },
  ]);
  expect(await diary.files.list("scratch")).toEqual([]);

  await diary.deletion.deleteRecord(both[0].record.id);
  expect((await add("c.txt")).isRepeat).toBe(false);
});

test("a chat is filed under its first message, unless a time is given, and text needs no model", async () => {
  const diary = await openTestDiary({ device: inTokyo });
  const record = await importFile(
    diary,
    "_chat.txt",
    CHAT.replace("09:15", "00:30"),
  );
  expect(record).toMatchObject({
    status: "ready",
    title: "Chat",
    titleIsDefault: true,
    sourceLang: "en",
    createdAt: "2024-03-24T15:30:00.000Z",
    dayKey: "2024-03-25",
  });
  expect((await diary.queue.jobsOf(record.id)).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(["translate", "notes", "index"]),
  );
  expect(
    (await importFile(diary, "b.txt", CHAT, "2020-01-01T00:00:00Z")).createdAt,
  ).toBe("2020-01-01T00:00:00.000Z");
  await expect(importFile(diary, "c.txt", "x", "yesterday")).rejects.toThrow(
    "“yesterday” is not a date and time",
  );
});

test.each([
  ["a.m4a", [], "import_audio"],
  ["a.mp3", [], "import_audio"],
  ["a.wav", [], "import_audio"],
  ["a.flac", [], "import_audio"],
  ["a.opus", [], "import_audio"],
  ["call.mp4", [], "import_audio"],
  ["a.mp4", WITH_PICTURE, "import_video"],
  ["a.mov", WITH_PICTURE, "import_video"],
])(
  "%s becomes the record's audio and goes on to be transcribed, even under no name",
  async (name, options, type) => {
    const diary = await openTestDiary();
    const record = await importFile(diary, "shared", media(name, ...options));
    expect(record).toMatchObject({ type, status: "queued", sourcePath: null });
    expect(Math.abs(record.durationMs - 2000)).toBeLessThan(100);
    expect(
      (await diary.files.list(`records/${record.id}`)).map(
        (entry) => entry.name,
      ),
    ).toEqual([path.basename(record.audioPath)]);
    expect(
      (await diary.queue.jobsOf(record.id)).map(({ kind }) => kind),
    ).toContain("transcribe");
  },
);

test("a recording is filed under the time in the file, else the time in its name", async () => {
  const diary = await openTestDiary({ device: inTokyo });
  const stamped = media(
    "a.m4a",
    "-metadata",
    "creation_time=2022-02-03T04:05:06Z",
  );
  expect(
    (await importFile(diary, "Call Ana_240105_143000.m4a", stamped)).createdAt,
  ).toBe("2022-02-03T04:05:06.000Z");
  expect(
    (await importFile(diary, "Call Ana_240105_143000.m4a", media("a.m4a")))
      .createdAt,
  ).toBe("2024-01-05T05:30:00.000Z");
});

test.each([
  ["PTT-20180129-WA0025.opus", undefined, "2018-01-29T12:00:00"],
  [
    "WhatsApp Audio 2024-01-05 at 2.30.00 PM.opus",
    undefined,
    "2024-01-05T14:30:00",
  ],
  ["Screenshot_20240105-143000.png", undefined, "2024-01-05T14:30:00"],
  ["5f0c9a52-7a1e-4c7b-9d55-0b1c2d3e4f5a.jpeg", undefined, undefined],
  ["Budget_2024-01-05.m4a", "Budget 2024-01-05", undefined],
  [
    "2025-10-07 18.45 Choir.mp3",
    "2025-10-07 18.45 Choir",
    "2025-10-07T18:45:00",
  ],
  [
    "Choir 23.10.2025 6.45 pm.mp3",
    "Choir 23.10.2025 6.45 pm",
    "2025-10-23T18:45:00",
  ],
  [
    "2025-10-07 1200 chairs.mp3",
    "2025-10-07 1200 chairs",
    "2025-10-07T12:00:00",
  ],
  ["01-02-2025 10.30 Choir.mp3", "01-02-2025 10.30 Choir", undefined],
  ["会議 v1.2", "会議 v1.2", undefined],
])("the name %s", (name, title, time) => {
  expect([titleFromName(name), timeFromName(name)]).toEqual([
    title,
    time ? Date.parse(`${time}Z`) : null,
  ]);
});

test.each([
  [
    "a.txt",
    Array.from(
      { length: 1000 },
      (_, index) => `25/03/2024, 09:15 - P${index % 3}: Line ${index}`,
    ).join("\n"),
    3,
  ],
  [
    "a.pdf",
    pdf(
      Array.from({ length: 25 }, (_, page) =>
        Array.from({ length: 40 }, (_, row) =>
          latinAt(72, 750 - row * 15, `Line ${page * 40 + row}`),
        ).join(""),
      ),
    ),
    0,
  ],
])(
  "%s: reading resumes after a restart, with no line lost or doubled",
  async (name, content, senders) => {
    const first = await openTestDiary();
    first.queue.events.on("step", () => void first.queue.stop());
    const { id, texts } = await importFile(first, name, content);
    expect(texts.length).toBeLessThan(1000);
    await first.close();

    const second = await openTestDiary({ home: first.folders.home });
    await second.queue.run(["read"]);
    await second.queue.idle();
    const record = await contentsOf(second, id);
    expect(record.texts).toEqual(
      Array.from({ length: 1000 }, (_, index) => `Line ${index}`),
    );
    expect([record.status, record.senders.length]).toEqual(["ready", senders]);
  },
);

test("shared items are taken in at launch and on return, and one that cannot be copied stops no other", async () => {
  const file = (name, text) => ({
    name,
    copyTo: (to, files) => files.write(to, Buffer.from(text)),
  });
  const broken = {
    name: "gone.pdf",
    copyTo: (to, files) =>
      files
        .write(to, Buffer.from("half"))
        .then(() => Promise.reject(new Error("Permission denied"))),
  };
  const waiting = [broken, file("Notes.txt", "Buy milk")];
  const listeners = [];
  let drained;
  const diary = await openTestDiary({
    device: (real) => ({
      inbox: {
        tidy: async () => {},
        drain: (take) => (drained = take(waiting.splice(0))),
      },
      system: {
        ...real.system,
        listen: (listener) => (listeners.push(listener), () => {}),
      },
    }),
  });
  await diary.start();
  await drained;
  waiting.push({ text: CHAT });
  for (const listener of listeners) listener("foreground");
  await new Promise(setImmediate);
  await drained;
  await diary.queue.idle();

  expect(diary.imports.results.getState()).toMatchObject([
    { name: null, isRepeat: false },
    {
      name: "gone.pdf",
      problem: {
        code: "imports.notCopied",
        params: { cause: { text: "Permission denied" } },
      },
    },
    { name: "Notes.txt", isRepeat: false },
  ]);
  expect(
    (await diary.records.list()).map(({ title, status }) => [title, status]),
  ).toEqual([
    ["Notes", "ready"],
    ["Chat", "ready"],
  ]);
  expect(await diary.files.list("scratch")).toEqual([]);
});

test.each([
  ["zh-Hans", "我们明天开会讨论预算。"],
  ["zh-Hant", "我們明天開會討論預算。"],
  ["en", "我們明天開會討論預算。"],
])(
  "imported Chinese for a reader of %s, with Japanese untouched",
  async (nativeLang, chinese) => {
    const diary = await openTestDiary();
    await diary.settings.update({ nativeLang });
    const japanese = "明日の会議は図書館で行います。";
    await diary.files.write(
      "scratch/a.txt",
      Buffer.from(`我們明天開會討論預算。\n\n${japanese}`),
    );
    const { record } = await diary.imports.addFile({
      path: "scratch/a.txt",
      name: "a.txt",
    });
    await diary.queue.run(["read"]);
    await diary.queue.idle();
    expect(await diary.segments.of(record.id)).toMatchObject([
      { text: chinese },
      { text: japanese },
    ]);
  },
);

test.each([
  ["after", ["Buy milk"]],
  ["before", []],
])(
  "a kill just %s an import's file is moved is made good at the next start",
  async (when, texts) => {
    let die;
    const died = new Promise((resolve) => (die = resolve));
    const first = await openTestDiary({
      device: ({ files }) => ({
        files: {
          ...files,
          async move(from, to) {
            if (when === "after") await files.move(from, to);
            await new Promise(die);
          },
        },
      }),
    });
    void importFile(first, "a.txt", "Buy milk");
    await died;

    const second = await openTestDiary(first.folders);
    await second.start();
    await second.queue.idle();
    const records = await second.records.list();
    expect(await second.files.list("records")).toHaveLength(texts.length);
    expect(records).toHaveLength(texts.length);
    for (const { id } of records)
      expect((await contentsOf(second, id)).texts).toEqual(texts);
  },
);

test("the same words typed twice are two notes, and a pasted chat is a chat", async () => {
  const diary = await openTestDiary();
  await diary.imports.addNote("Fed the cat.");
  const { record } = await diary.imports.addText("Fed the cat.");
  expect(await diary.records.list()).toMatchObject(
    Array(2).fill({
      type: "note",
      title: "Note",
      status: "ready",
      sourcePath: null,
    }),
  );
  expect((await contentsOf(diary, record.id)).texts).toEqual(["Fed the cat."]);
  expect((await diary.imports.addText(CHAT)).record.sourcePath).not.toBeNull();
  await expect(diary.imports.addNote(" \n")).rejects.toThrow("Type something");
});

test("a record moves to another day, and keeps its time of day", async () => {
  const diary = await openTestDiary({ device: inTokyo });
  const { id } = await importFile(
    diary,
    "a.txt",
    "Minutes",
    "2025-03-09T23:30:00Z",
  );
  await diary.imports.changeDay(id, "2024-12-31");
  expect(await diary.records.get(id)).toMatchObject({
    dayKey: "2024-12-31",
    createdAt: "2024-12-30T23:30:00.000Z",
  });
  await expect(diary.imports.changeDay(id, "2999-01-01")).rejects.toThrow(
    "not come yet",
  );
});
