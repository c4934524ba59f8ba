import fc from "fast-check";

import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { openTestDiary } from "@/test-utils/test-diary";
import { silence } from "@/test-utils/test-speech/test-speech";

import { sentencesOf } from "../sentences/sentences";
import { timedWords } from "../sentences/words";

import { withoutLoops } from "./guards";
import { recognize } from "./recognizer";

const RATE = 16_000;

/**
 * Transcribes speech with a scripted Whisper graph, which gives these readings in turn and then the last for ever.
 * A reading's words are 0.3 s apart, from `from` seconds on.
 */
async function hear(runs, readings, options = {}) {
  const asked = [];
  async function runWhisper(_samples, { languageOdds }) {
    const {
      text,
      from = 0,
      cost = 0.2,
      chances = { en: 0.99 },
      isCut = false,
    } = readings[Math.min(asked.length, readings.length - 1)];
    const languageChances = Float32Array.from(
      SPEECH_LANGUAGES,
      (lang) => chances[lang] ?? 1e-4,
    );
    const scores = [...languageChances].map((c, at) => c * languageOdds[at]);
    asked.push(SPEECH_LANGUAGES[scores.indexOf(Math.max(...scores))]);
    const pieces = [...(text.match(/\s*\S+/g) ?? []), ...(isCut ? [] : [""])];
    const tokens = pieces.map((piece, at) => ({
      bytes: Buffer.from(piece),
      sample: Math.round((from + 0.3 * at) * RATE),
      cost,
    }));
    return { tokens, languageChances };
  }
  const nothing = async () => {};
  const diary = await openTestDiary({
    device: () => ({
      speechEngine: { load: nothing, release: nothing, runWhisper },
    }),
  });
  const model = { id: "whisper", family: "whisper", files: { graph: "g" } };
  const { sentences = [] } = await recognize(
    { ...diary, models: { installed: async () => model } },
    silence(runs.at(-1)[1] * 1000),
    {
      ...options,
      runs: runs.map(([start, end]) => ({
        start: start * RATE,
        end: end * RATE,
      })),
    },
  );
  const lines = sentences.map(({ start, lang, text }) => [
    start / RATE,
    lang,
    text,
  ]);
  return { lines, asked };
}

describe("a language that the record does not otherwise use", () => {
  const english = { usualLangs: ["en"] };

  it("gives way to a better reading in the usual one", async () => {
    const chances = { cy: 0.94, en: 0.04 };
    const readings = [
      { text: "Mae'n gweithio yn y ffordd", cost: 0.9, chances },
      { text: "We meet again after lunch.", chances },
    ];
    expect(await hear([[0, 1.5]], readings, english)).toEqual({
      lines: [[0, "en", "We meet again after lunch."]],
      asked: ["cy", "en"],
    });
  });

  it("stays for a single second, where it is read better", async () => {
    const chances = { ja: 0.6, en: 0.3 };
    const readings = [
      { text: "Hi.", cost: 0.6, chances },
      { text: "はい。", chances },
    ];
    expect((await hear([[0, 1]], readings, english)).lines).toEqual([
      [0, "ja", "はい。"],
    ]);
  });

  it("is marked as unclear where a moment of it is read badly in both", async () => {
    const chances = { de: 0.85, en: 0.05 };
    const readings = [{ text: "Wo ist noch das.", cost: 0.7, chances }];
    expect((await hear([[0, 2]], readings, english)).lines).toEqual([
      [0, "und", ""],
    ]);
  });

  it("is heard only once where the sound leaves no doubt", async () => {
    const readings = [{ text: "Diolch yn fawr.", chances: { cy: 0.99 } }];
    expect((await hear([[0, 1]], readings, english)).asked).toEqual(["cy"]);
  });
});

describe("speech that the text does not account for", () => {
  const runs = [
    [0, 2],
    [2.25, 3.5],
  ];
  const second = { text: "Where is the station?", from: 2.3 };

  it("is heard again alone, in its own language", async () => {
    const first = {
      text: "Buenos días a todos los presentes.",
      chances: { es: 1 },
    };
    expect((await hear(runs, [second, first])).lines).toEqual([
      [0, "es", first.text],
      [2.25, "en", second.text],
    ]);
  });

  it.each([
    { text: "Gla bo", cost: 1.5 },
    { text: "(speaking Thai)" },
    { text: "" },
  ])("is marked where it gives only %j", async (reading) =>
    expect((await hear(runs, [second, reading])).lines).toEqual([
      [0, "und", ""],
      [2.25, "en", second.text],
    ]),
  );

  it.each(["(laughing)", "Um...", "Thank you."])(
    "is left out where it gives %j",
    async (text) =>
      expect((await hear(runs, [second, { text }])).lines).toHaveLength(1),
  );

  it("is written as often as it was said", async () => {
    const text = "Happy birthday to you.";
    const thrice = [0, 1.5, 3].map((start) => [start, start + 1.25]);
    const { lines } = await hear(thrice, [{ text, from: 0.15 }]);
    expect(lines).toEqual([0, 1.5, 3].map((start) => [start, "en", text]));
  });

  it("is heard in halves where the tokens ran out", async () => {
    const { lines } = await hear(runs, [
      {
        text: "Good morning to all of you. Where is the sta",
        isCut: true,
        chances: { en: 1, de: 0 },
      },
      { text: "Guten", cost: 3 },
      { text: "Good morning to all of you." },
      { text: second.text, from: 0.15 },
    ]);
    expect(lines.map(([, , text]) => text)).toEqual([
      "Good morning to all of you.",
      second.text,
    ]);
  });
});

it("counts a repeated digit in parts, even where they mishear it", async () => {
  const { lines } = await hear(
    [
      [0, 1.5],
      [1.75, 3],
    ],
    [
      { text: "Dial 9 9 9 9 9 9 9 9 9 3" },
      { text: "Dial 9 mine mine mine" },
      { text: "mine mine mine 3" },
    ],
  );
  expect(lines[0][2]).toBe("Dial 9 9 9 9 9 9 9 3");
});

it("never cuts a digit, or a repeat that fits its time", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("0 ", "7, ", "12-", "零", "٣ "),
      fc.integer({ min: 3, max: 40 }),
      fc.boolean(),
      (round, rounds, wasStopped) => {
        const text = `Call 4 ${round.repeat(rounds)}8`;
        expect(withoutLoops(text, 1, wasStopped)).toBe(text);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
  const song = "Many happy returns to you. ".repeat(3).trim();
  expect(withoutLoops(song, 5)).toBe(song);
});

it("loses no word, and keeps sentences in order inside the speech", () => {
  const token = fc.record({
    text: fc.constantFrom(" Yes", ".", " we", "ll", " ?", "明", "。", " ", ","),
    sample: fc.nat(5 * RATE),
  });
  const runs = [
    { start: 2000, end: 30_000 },
    { start: 36_000, end: 78_000 },
  ];
  const speech = { samples: silence(5000), runs };
  fc.assert(
    fc.property(fc.array(token, { maxLength: 30 }), (rest) => {
      let text = "";
      const times = [{ text: " So", sample: 0 }, ...rest].map((one) => {
        const index = text.length;
        text += one.text;
        return { index, sample: one.sample };
      });
      const sentences = sentencesOf(speech, timedWords(text, times, "en"));
      expect(
        sentences
          .map((one) => one.text)
          .join("")
          .replace(/ /g, ""),
      ).toBe(text.replace(/ /g, ""));
      const edges = [
        2000,
        ...sentences.flatMap((s) => [s.start, s.end]),
        78_000,
      ];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    }),
    { seed: 1, numRuns: 300 },
  );
});
