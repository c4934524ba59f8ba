import fc from "fast-check";

import { estimateSentences } from "./estimate";

const spans = (...seconds) =>
  seconds.map(([start, end]) => ({ start: start * 16_000, end: end * 16_000 }));
const starts = (lines) => lines.map(({ start }) => start / 16_000);

it("begins a sentence after the pause that fits it, not after a breath", () => {
  const lines = estimateSentences(
    "Good morning. Today we will talk about the budget, and then about the new office.",
    spans([1, 2], [2.4, 4.5], [4.7, 7]),
  );
  expect(lines.map(({ text }) => text)).toEqual([
    "Good morning.",
    "Today we will talk about the budget, and then about the new office.",
  ]);
  expect(starts(lines)).toEqual([1, 2.4]);
});

it("keeps sentences in one line where no pause could time them", () => {
  expect(estimateSentences("Yes. I know.", spans([0, 1.5]))).toHaveLength(1);
});

it("loses no text, and keeps lines in order inside the speech", () => {
  const sentence = fc.constantFrom(
    "Yes. ",
    "We met at the station at nine. ",
    "明天开会。",
    "Is it far? ",
  );
  const lengths = fc.array(fc.integer({ min: 1500, max: 90_000 }), {
    minLength: 1,
    maxLength: 8,
  });
  fc.assert(
    fc.property(
      fc.array(sentence, { minLength: 1, maxLength: 9 }),
      lengths,
      (sentences, sizes) => {
        let at = 0;
        const runs = sizes.map((size) => ({
          start: (at += 3000),
          end: (at += size),
        }));
        const lines = estimateSentences(sentences.join(""), runs);
        expect(
          lines
            .map(({ text }) => text)
            .join("")
            .replace(/ /g, ""),
        ).toBe(sentences.join("").replace(/ /g, ""));
        const times = [
          runs[0].start,
          ...lines.flatMap(({ start, end }) => [start, end]),
          at,
        ];
        expect(times).toEqual([...times].sort((a, b) => a - b));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
