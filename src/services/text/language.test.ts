import fc from "fast-check";

import { inReadersScript, languageOfText, splitSentences } from ".";

describe("the language of a text", () => {
  it.each([
    ["en", "Shall we meet on Friday?"],
    ["es", "¿Nos vemos el viernes?"],
    ["fr", "On se voit vendredi ?"],
    ["de", "Treffen wir uns am Freitag?"],
    ["pt", "Vamos nos encontrar na sexta-feira?"],
    ["it", "Ci vediamo venerdì?"],
    ["ru", "Встретимся в пятницу?"],
    ["zh", "我买了一个新的 iPhone"],
    ["ja", "金曜日に会いましょう"],
    ["ko", "금요일에 만날까요?"],
    ["en", "Yes."],
    ["en", "We flew to 東京 last spring"],
    ["und", "OK"],
    ["und", "12:30, 4.50 €"],
    ["und", "https://example.com/de/hallo"],
    ["und", ""],
  ])("is %s for %j", (lang, text) => expect(languageOfText(text)).toBe(lang));

  it("is one of those that it is narrowed to", () => {
    expect(languageOfText("会議室", ["ja", "en"])).toBe("ja");
    expect(languageOfText("会议室", ["zh-Hant", "en"])).toBe("zh");
    expect(languageOfText("Vamos a la playa", ["pt", "en"])).toBe("pt");
  });
});

describe("the reader's script", () => {
  it("makes mixed Chinese one script", () => {
    expect(inReadersScript("這个会議在后天", "zh", "zh-Hans")).toBe(
      "这个会议在后天",
    );
    expect(inReadersScript("這个会議在后天", "zh", "zh-Hant")).toBe(
      "這個會議在後天",
    );
  });
  it("leaves Simplified text and Japanese as they are", () => {
    expect(inReadersScript("效果显著", "zh", "en")).toBe("效果显著");
    expect(inReadersScript("会議", "ja", "zh-Hans")).toBe("会議");
  });
});

describe("sentences", () => {
  it.each([
    [
      [
        "Dr. Lee paid $3.50 at example.com. ",
        '"Really?" she asked. ',
        "So did I. ",
        "Fine.",
      ],
    ],
    [["Wir treffen uns am 3. Mai, z. B. bei mir. ", "Passt das?"]],
    [["¿Vienes mañana? ", "¡Claro! ", "La Sra. García también."]],
    [["Il a dit « Non ! » ", "Puis il est parti."]],
    [["明天开会。", "你来吗?", "好的！"]],
    [["「行きます。」と言った。", "本当？"]],
    [["내일 만나요. ", "괜찮아요?"]],
    [["Well... maybe not.\n", "next line"]],
  ])("splits %j", (sentences) =>
    expect(splitSentences(sentences.join(""))).toEqual(sentences),
  );

  it("always join back to the text", () => {
    const piece = fc.constantFrom(
      "a",
      "Dr",
      "B",
      "3",
      ".",
      "?",
      "。",
      "」",
      '"',
      " ",
      "\n",
      "好",
      "😀",
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
        const sentences = splitSentences(pieces.join(""));
        expect(sentences.join("")).toBe(pieces.join(""));
        expect(sentences).not.toContain("");
      }),
      { seed: 1 },
    );
  });

  it("takes a long row of dots in its stride", () => {
    const text = `${".".repeat(500_000)}x`;
    expect(splitSentences(text)).toEqual([text]);
  });
});
