import fc from "fast-check";

import { tone } from "@/test-utils/scripted-microphone";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";

import { recordAsSubtitles } from "./subtitles";

import { escapeMarkdown, shareRecord, titleForFile } from ".";

async function openSharing(lines, given) {
  const shared = [];
  const diary = await openTestDiary({
    device: ({ files }) => ({
      shareSheet: {
        shareFile: async (path, as) =>
          void shared.push({
            ...as,
            bytes: Buffer.from(await files.read(path)),
          }),
      },
    }),
  });
  const { record } = await storeRecord(diary, lines, {
    createdAt: "2026-03-02T09:30:00Z",
    timeZone: "UTC",
    ...given,
  });
  const share = (format) =>
    shareRecord(diary, record.id, format).then(() => shared.at(-1));
  return { diary, record, share };
}

const TALK = [
  {
    speaker: "Ana",
    text: "Hola a todos.",
    lang: "es",
    translatedText: "Hello, everyone.",
  },
  { speaker: "Ana", text: "Use *stars* and <b>tags</b>." },
  {
    speaker: "Ben",
    text: "One\n\n2\n00:00:01,000 --> 00:00:02,000",
    startMs: 3_723_004,
    endMs: 3_725_000,
  },
];

test("Markdown has the title, the speakers, the times and the translation", async () => {
  const { share } = await openSharing(TALK.slice(0, 2), { title: "Plans #1" });
  const { name, bytes } = await share("markdown");
  expect(name).toBe("2026-03-02 Plans 1.md");
  expect(String(bytes)).toMatch(
    /^# Plans \\#1\n\nMar 2, 2026 · 9:30\sAM · 0:10\n/,
  );
  expect(String(bytes)).toContain(
    "## Transcript\n\n**Ana · 0:00**  \nHola a todos.  \n*Hello, everyone.*  \nUse \\*stars\\* and \\<b\\>tags\\</b\\>.\n",
  );
});

test("no line can add a cue or a tag to the subtitles", async () => {
  const { share } = await openSharing(TALK);
  expect(String((await share("subtitles")).bytes).split("\n\n")).toEqual([
    "1\n00:00:00,000 --> 00:00:04,500\nAna: Hola a todos.",
    "2\n00:00:05,000 --> 00:00:09,500\nAna: Use *stars* and ＜b>tags＜/b>.",
    "3\n01:02:03,004 --> 01:02:05,000\nBen: One 2 00:00:01,000 → 00:00:02,000\n",
  ]);
});

test("escaped text renders as itself", async () => {
  const { marked } = await import("marked");
  const pieces = fc.constantFrom(
    ..."\\`*_[]()<>#|~&!+=-.:1a \n",
    "&amp;",
    "```",
    "---",
    "    ",
    "![x](y)",
  );
  const ENTITIES = { "&lt;": "<", "&gt;": ">", "&amp;": "&" };
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 12 }), (text) => {
      const html = marked
        .parse(escapeMarkdown(text))
        .trim()
        .replace(/^<p>|<\/p>$/g, "")
        .replaceAll("<br>", "\n");
      const lines = text.split("\n").map((line) => line.trim());
      expect(html.replace(/&(lt|gt|amp);/g, (entity) => ENTITIES[entity])).toBe(
        lines.filter(Boolean).join("\n"),
      );
    }),
    { seed: 8, numRuns: 2000 },
  );
});

test("audio is shared as a copy, and a record without any says so", async () => {
  const { diary, record, share } = await openSharing(["Hi."]);
  await expect(share("audio")).rejects.toThrow("audio can’t be found");
  await diary.audio.append(record.id, tone(440, 1));
  await diary.audio.seal(record.id);
  const original = await diary.files.read(
    (await diary.records.get(record.id)).audioPath,
  );
  await share("audio");
  const again = await share("audio");
  expect([again.name, again.mimeType]).toEqual([
    "2026-03-02 Voice note.wav",
    "audio/wav",
  ]);
  expect(again.bytes.equals(original)).toBe(true);
});

test("any title makes a name that stays in its folder", () => {
  expect(titleForFile("../a/b: c?.")).toBe("a b c");
  fc.assert(
    fc.property(
      fc.string({ unit: "binary", maxLength: 300, size: "max" }),
      (title) => {
        expect(titleForFile(title)).not.toMatch(/[/\\\p{Cc}]|^\.|[. ]$/u);
        expect(Buffer.byteLength(titleForFile(title))).toBeLessThan(230);
      },
    ),
    { seed: 8 },
  );
});

test("no subtitle has more than two rows of 42, or lasts over 7 s, and no word is lost", () => {
  const word = fc.constantFrom(
    "a",
    "timetable",
    "Donaudampfschifffahrtsgesellschaftskapitänsmütze",
    "会議は明日です。",
  );
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 1, maxLength: 60, size: "max" }),
      fc.nat(40_000),
      (words, endMs) => {
        const segments = [{ text: words.join(" "), startMs: 0, endMs }];
        const cues = recordAsSubtitles({ segments, speakers: [] })
          .trim()
          .split("\n\n")
          .map((cue) => cue.split("\n"));
        for (const [, times, ...rows] of cues) {
          const [from, to] = times
            .split(" --> ")
            .map((time) => Date.parse(`1970-01-01T${time.replace(",", ".")}Z`));
          expect(to - from).toBeLessThanOrEqual(7000);
          expect(rows.length).toBeLessThanOrEqual(2);
          expect(
            Math.max(...rows.map(({ length }) => length)),
          ).toBeLessThanOrEqual(42);
        }
        expect(
          cues
            .flatMap((cue) => cue.slice(2))
            .join("")
            .replaceAll(" ", ""),
        ).toBe(words.join(""));
      },
    ),
    { seed: 8 },
  );
});

test("a rough translation is labelled in shared text", async () => {
  const { share } = await openSharing([
    { ...TALK[0], translationState: "rough" },
  ]);
  expect(String((await share("text")).bytes)).toContain(
    "→ Hello, everyone. (Rough translation)",
  );
});
