import { languages } from "./arguments";

it("refuses a language that the speech model cannot be told, by its name", () => {
  expect(languages("en, zh-Hant")).toEqual(["en", "zh"]);
  expect(() => languages("en,zu")).toThrow("cannot be told Zulu");
});
