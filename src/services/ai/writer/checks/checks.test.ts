import fc from "fast-check";

import { lengthInLetters } from "@/services/text/content-words";
import { hasForeignName } from "@/services/text/names";
import { hasForeignNumber } from "@/services/text/numbers";

import { passagesOf } from "../passages";

import { loops } from "./checks";

const passage = (tagged) => ({
  lang: tagged.slice(0, 2),
  text: tagged.slice(3),
});

test.each([
  ["en It costs 25 euros.", "en It costs twenty-five euros."],
  ["en It costs 12.50.", "en It costs twelve fifty."],
  ["de 1,5 Millionen Leute", "en 1.5 million people"],
  ["zh 有150万人", "en 1.5 million people"],
  ["en 350 guests", "zh 三百五十位客人"],
  ["fr à 15h", "en at 3 pm"],
  ["ja 9月3日", "en the third of September"],
  ["en 97 chairs", "fr quatre-vingt-dix-sept chaises"],
  ["en at 6", "ko 여섯 시에"],
  ["es 10.000 dólares", "en 10,000 dollars"],
  ["de für 3200 Euro", "de für dreitausendzweihundert Euro"],
  ["de 120 Gäste", "de hundertzwanzig Gäste"],
  ["de sechshundertfünfzig", "en 650"],
  ["en 1,700 yuan", "zh 一千七"],
  ["en in 2019", "en in two thousand and nineteen"],
  ["de am 24. April", "de am vierundzwanzigsten April"],
  ["it 3200 euro", "it tremiladuecento euro"],
  ["de im letzten Jahrhundert", "en in the last century"],
])("%s has the same number as %s", (claim, source) => {
  expect(hasForeignNumber(passage(claim), [passage(source)])).toBe(false);
});

test.each([
  ["en It costs 250 euros.", "en It costs 25 euros."],
  ["en We need thirty chairs.", "en We need thirteen chairs."],
  ["en 15 million", "en 15 thousand"],
  ["en Buy 15 apples", "en Buy 3 apples"],
  ["de 2000 Euro", "de zweitausendsechshundert Euro"],
  ["en 3,000 pounds", "en three thousand four hundred pounds"],
  ["de viertausendzweihundert Euro", "de dreitausendzweihundert Euro"],
  ["de sechsundfünfhundertfünfzig Euro", "de sechshundertfünfzig Euro"],
  ["zh 预算是五十万", "en The budget is 300,000."],
])("%s has a number that %s lacks", (claim, source) => {
  expect(hasForeignNumber(passage(claim), [passage(source)])).toBe(true);
});

test.each([
  ["en Bob will send the report.", true],
  ["en Send the report to Bob.", true],
  ["en Send the report by Monday.", true],
  ["de Den Bericht an Bob schicken.", true],
  ["ja 田中さんが報告書を送る。", true],
  ["zh 李明发报告。", true],
  ["en Send the report to Anna by Friday.", false],
  ["de Den Bericht an Anna schicken.", false],
])("%s names someone or something new: %s", (claim, expected) => {
  expect(
    hasForeignName(passage(claim), "I'll get Anna the report by Friday.", [
      "李明",
    ]),
  ).toBe(expected);
});

test("a real 'no, no, no' is no loop", () => {
  const said = "No, no, no, no, no, no, no, no.";
  expect([loops(said), loops(said, said)]).toEqual([true, false]);
});

test("passages keep every character and fit their limit", () => {
  const piece = fc.constantFrom(
    "word ",
    "Stop. ",
    "a, ",
    "会議",
    "。",
    "，",
    "\n",
    "x",
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 300, size: "max" }), (pieces) => {
      const passages = passagesOf(pieces.join(""), 120);
      expect(passages.join("").replace(/\s/g, "")).toBe(
        pieces.join("").replace(/\s/g, ""),
      );
      expect(Math.max(...passages.map(lengthInLetters))).toBeLessThanOrEqual(
        120,
      );
    }),
    { seed: 1 },
  );
});
