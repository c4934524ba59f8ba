import { applyCorrections, correctedName } from "./names";

it.each([
  [
    "I met Shawn today.",
    "I met Siobhán today.",
    { heard: "Shawn", meant: "Siobhán" },
  ],
  [
    "Ask Anna Lisa about it.",
    "Ask Annelise about it.",
    { heard: "Anna Lisa", meant: "Annelise" },
  ],
  ["我和王明去了。", "我和王敏去了。", { heard: "王明", meant: "王敏" }],
  [
    "佐東さんに会いました。",
    "佐藤さんに会いました。",
    { heard: "佐東", meant: "佐藤" },
  ],
  ["We sat their.", "We sat there.", null],
  ["we sat there.", "We sat there.", null],
  ["We met Tom.", "We met Tom and Ann.", null],
  ["It is here.", "It is here!", null],
  ["Tom is coming on Friday.", "Tim is coming on Monday.", null],
])("sees in %j to %j the correction %j", (before, after, correction) =>
  expect(correctedName(before, after, "en")).toEqual(correction),
);

it.each([
  ["en", "We meet on Sunday.", "We meet on Monday."],
  ["en", "It is due in March.", "It is due in April."],
  ["en", "It is due on May 3.", "It is due on June 4."],
  ["en", "Today we rest.", "Tomorrow we rest."],
  ["en", "Fifteen came.", "Fifty came."],
  ["en", "Take the A4 home.", "Take the A40 home."],
  ["en", "He is late.", "She is late."],
  ["de", "Bis Freitag dann.", "Bis Samstag dann."],
  ["de", "Er kauft ein Haus.", "Er kauft ein Auto."],
  ["pt", "Terça eu volto.", "Quarta eu volto."],
  ["ru", "Среда подойдёт.", "Пятница подойдёт."],
  ["zh", "我们星期三见。", "我们星期四见。"],
  ["zh", "明天去银行。", "后天去银行。"],
  ["zh", "一共三十块。", "一共四十块。"],
  ["ja", "会議は火曜日です。", "会議は木曜日です。"],
  ["ko", "월요일에 만나요.", "화요일에 만나요."],
])("offers no rule for what is no name: %s, %j to %j", (lang, before, after) =>
  expect(correctedName(before, after, lang)).toBeNull(),
);

it("corrects whole words, once, whatever characters they hold", () => {
  const corrections = [
    { heard: "Ann", meant: "Ann Marie" },
    { heard: "王明", meant: "王敏" },
    { heard: "a.*", meant: "$&" },
  ];
  expect(
    applyCorrections("Ann, Anna and Ann Marie met 王明 at a.*", corrections),
  ).toBe("Ann Marie, Anna and Ann Marie met 王敏 at $&");
});
