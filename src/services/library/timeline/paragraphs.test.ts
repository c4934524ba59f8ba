import fc from "fast-check";

import { plainTranscript, readingRows } from "./paragraphs";

function spoken(lines) {
  let endMs = 0;
  return lines.map(({ pauseMs = 200, ...line }, index) => {
    const startMs = endMs + pauseMs;
    endMs = startMs + 3000;
    const plain = { speakerId: "a", lang: "en", sentAt: null, anchor: null };
    return { id: `line-${index}`, startMs, endMs, ...plain, ...line };
  });
}
const rowsOf = (segments) => readingRows({ segments, markers: [], gaps: [] });
const SENTENCE = "The boiler makes that noise again whenever the tap runs.";

test("a memo is one card, whose paragraphs end at a pause and never inside a sentence", () => {
  const rows = rowsOf(
    spoken([
      { text: SENTENCE },
      { text: SENTENCE },
      { text: "I think that we", pauseMs: 2000 },
      { text: "should call someone.", pauseMs: 2000 },
    ]),
  );
  expect(
    rows.map(({ lines, opensCard, closesCard }) => [
      lines.length,
      opensCard,
      closesCard,
    ]),
  ).toEqual([
    [2, true, false],
    [2, false, true],
  ]);
});

test("paragraphs keep every line in order, and each has one speaker, one language and a bounded length", () => {
  const line = fc.record({
    text: fc.constantFrom(SENTENCE, "and so on and so forth without an end"),
    speakerId: fc.constantFrom("a", "a", "a", "a", "a", "a", "b"),
    lang: fc.constantFrom("en", "en", "en", "en", "en", "en", "de"),
    pauseMs: fc.nat(2000),
  });
  fc.assert(
    fc.property(fc.array(line, { size: "medium" }), (lines) => {
      const segments = spoken(lines);
      const rows = rowsOf(segments);
      expect(rows.flatMap((row) => row.lines)).toEqual(segments);
      for (const row of rows) {
        const voices = row.lines.map(({ speakerId, lang }) => speakerId + lang);
        expect(new Set(voices).size).toBe(1);
        expect(row.lines.map(({ text }) => text).join("").length).toBeLessThan(
          560,
        );
      }
    }),
    { seed: 22 },
  );
});

test("a copied transcript names its speakers, and puts no space into Japanese", () => {
  const segments = spoken([
    { text: "Is it far?" },
    { text: "I am on foot." },
    { text: "近いです。", speakerId: "b", lang: "ja" },
    { text: "五分です。", speakerId: "b", lang: "ja" },
  ]);
  const speakers = [
    { id: "a", label: "Me" },
    { id: "b", label: "Yui" },
  ];
  expect(plainTranscript({ segments, speakers })).toBe(
    "Me: Is it far? I am on foot.\n\nYui: 近いです。五分です。",
  );
});
