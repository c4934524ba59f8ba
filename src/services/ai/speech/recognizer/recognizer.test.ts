import { openTestDiary } from "@/test-utils/test-diary";
import { silence } from "@/test-utils/test-speech/test-speech";

import { recognize } from "./recognizer";

/** A recognizer over an engine that gives these answers in turn, and then the last one for ever. */
async function withEngine(
  answers,
  { families = ["whisper"], settings = {} } = {},
) {
  const asked = [];
  let loaded;
  const diary = await openTestDiary({
    device: () => ({
      speechEngine: {
        load: async (model) => void (loaded = model.family),
        release: async () => {},
        async recognize(samples, prompting) {
          const [text, lang = "en"] = [
            answers[Math.min(asked.length, answers.length - 1)],
          ].flat();
          asked.push({
            ...prompting,
            family: loaded,
            seconds: samples.length / 16_000,
          });
          return loaded === "whisper"
            ? { text: Buffer.from(text).toString("hex"), lang }
            : { text, lang: "" };
        },
      },
    }),
  });
  await diary.settings.update(settings);
  const installed = async (_job, only) => {
    const family = families.find((one) => !only || one === only);
    return family ? { id: family, job: "speech", family, files: {} } : null;
  };
  const hear = (seconds, options?) =>
    recognize(
      { ...diary, models: { installed } },
      silence(seconds * 1000),
      options,
    );
  return { hear, asked };
}

describe("an engine that repeats one line", () => {
  const loop = `We should go now. ${"I think that it is late. ".repeat(9)}I think th`;

  it("has that window heard again in halves", async () => {
    const { hear } = await withEngine([
      loop,
      "We should go now.",
      "I think that it is late.",
    ]);
    expect((await hear(6)).text).toBe(
      "We should go now. I think that it is late.",
    );
  });

  it("has the loop cut and flagged where it will not stop", async () => {
    const { hear, asked } = await withEngine([loop]);
    expect((await hear(2)).text).toBe(
      "We should go now. I think that it is late…",
    );
    expect((await hear(6)).text.match(/late…/g)).toHaveLength(2);
    expect(asked).toHaveLength(4);
  });

  it("has a loop without spaces cut too", async () => {
    const { hear } = await withEngine([["そうですね、".repeat(12), "ja"]]);
    expect((await hear(2)).text).toBe("そうですね…");
  });

  it.each([
    "No, no, no.",
    "No, no, no, no, no, not that one.",
    "It costs 1000000000000 yen.",
    "对对对对，就是这样。",
  ])("leaves a real %j", async (text) => {
    const { hear, asked } = await withEngine([text]);
    expect((await hear(3)).text).toBe(text);
    expect(asked).toHaveLength(1);
  });
});

it("hears a window again when far too little came of it", async () => {
  const { hear } = await withEngine([
    "Hello.",
    "Hello. How was the journey from the airport?",
    "It was long, but the train was on time.",
  ]);
  expect((await hear(9)).text).toContain("the train was on time");
});

it.each([
  "[Music]",
  " (dog barking)",
  "♪ ♪",
  "༼ ༼ ༼ ༼ ༼ ༼",
  "（拍手）",
  "...",
  "*sighs*",
  "Subtitles by the Amara.org community",
  "language",
  "language None<asr_text>",
])("takes %j for no speech", async (text) =>
  expect(await (await withEngine([text])).hear(2)).toEqual({
    text: "",
    lang: "und",
  }),
);

it("keeps the words beside a remark about noise", async () => {
  const { hear } = await withEngine([
    "[Music] - Thank you. - It was -5 (more or less).",
  ]);
  expect((await hear(3)).text).toBe("Thank you. It was -5 (more or less).");
});

it("gives mixed Chinese one script, and leaves Japanese 会議 untouched", async () => {
  const answers = [
    ["這个会議很重要", "zh"],
    ["会議", "ja"],
  ];
  for (const [nativeLang, chinese] of [
    ["zh-Hans", "这个会议很重要"],
    ["zh-Hant", "這個會議很重要"],
  ]) {
    const { hear } = await withEngine(answers, { settings: { nativeLang } });
    expect(await hear(2)).toEqual({ text: chinese, lang: "zh" });
    expect(await hear(2)).toEqual({ text: "会議", lang: "ja" });
  }
});

describe("languages", () => {
  it("hears a third language again as one of those that are spoken", async () => {
    const { hear, asked } = await withEngine([
      ["Goedemorgen, hoe gaat het?", "nl"],
      ["Guten Morgen, wie geht es?", "de"],
    ]);
    expect(await hear(3, { langs: ["en", "de"], likelyLang: "de" })).toEqual({
      text: "Guten Morgen, wie geht es?",
      lang: "de",
    });
    expect(asked.map(({ language }) => language)).toEqual(["", "de"]);
  });

  it("doubts a rare language in a moment of speech, but not a common one", async () => {
    const rare = await withEngine([["Iawn.", "cy"], "Yeah."]);
    expect(await rare.hear(1, { likelyLang: "en" })).toEqual({
      text: "Yeah.",
      lang: "en",
    });
    const common = await withEngine([["はい。", "ja"]]);
    expect(await common.hear(1, { likelyLang: "en" })).toEqual({
      text: "はい。",
      lang: "ja",
    });
  });

  it("never tells the engine a code that would end the process", async () => {
    const { hear, asked } = await withEngine(["Hello."]);
    await hear(1, { langs: ["xx"] });
    await hear(1, { langs: ["zh-Hant"] });
    expect(asked[0].language).toBe("");
    expect(asked[1].language).toBe("zh");
  });

  it("believes the text over the engine", async () => {
    const { hear } = await withEngine([["Thank you", "zh"]]);
    expect((await hear(1)).lang).toBe("en");
  });
});

describe("with Qwen3-ASR", () => {
  it("reads the language from the text, and a word's from the speaker", async () => {
    const { hear, asked } = await withEngine(
      ["Mañana vamos a la ciudad.", "No."],
      { families: ["qwen3-asr"] },
    );
    expect((await hear(2)).lang).toBe("es");
    expect((await hear(1, { likelyLang: "es" })).lang).toBe("es");
    expect(asked[0]).toMatchObject({ language: "", seconds: 2 });
  });

  it("keeps only what lies between its prompt and its end", async () => {
    const { hear } = await withEngine(
      [
        "language English<asr_text>Call me at six.<|endoftext|>The sea is wide.",
      ],
      { families: ["qwen3-asr"] },
    );
    expect((await hear(2)).text).toBe("Call me at six.");
  });

  it("leaves given languages and translation to Whisper", async () => {
    const both = await withEngine(["Hello."], {
      families: ["qwen3-asr", "whisper"],
    });
    await both.hear(1);
    await both.hear(1, { langs: ["en"] });
    await both.hear(1, { toEnglish: true });
    expect(both.asked.map(({ family, task }) => `${family} ${task}`)).toEqual([
      "qwen3-asr transcribe",
      "whisper transcribe",
      "whisper translate",
    ]);
    const alone = await withEngine(["Hello."], { families: ["qwen3-asr"] });
    await expect(alone.hear(1, { toEnglish: true })).rejects.toThrow("Whisper");
  });
});

it("never gives the engine more than the 29 s that it can take", async () => {
  const { hear, asked } = await withEngine([
    "This is a sentence that is long enough for the time that it is given, or very nearly so, at any rate.",
  ]);
  await hear(70);
  expect(Math.max(...asked.map(({ seconds }) => seconds))).toBeLessThanOrEqual(
    29,
  );
});
