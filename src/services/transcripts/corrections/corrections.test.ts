import { applyCorrections, correctedName } from "./corrections";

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
  expect(correctedName(before, after)).toEqual(correction),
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
