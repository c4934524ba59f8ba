import { openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

import { createSourceFinder } from "./find-sources";

const LINES = [
  "The roof survey came back, and two beams are rotten.",
  "The builder wants nine hundred euros for the repair.",
  "He can start on the nineteenth.",
  "We will not replace the gutters.",
  "Lunch was lovely.",
  "My sister visits on Sunday.",
].map((text) => ({ text, lang: "en", known: "Ines" }));

let findSources;
beforeAll(async () => {
  const { ai } = await openTestDiary(await testModels("minilm"));
  findSources = createSourceFinder(ai.embeddings, LINES);
});

test.each([
  ["en", "The survey found two rotten roof beams.", [0]],
  ["en", "The builder starts the repair on the 19th, for €900.", [1, 2]],
  ["en", "Ines's sister visits on Sunday.", [5]],
  ["es", "El constructor pide 900 euros por la reparación.", [1]],
])("a true sentence in %s finds its sources: %s", async (lang, text, lines) => {
  const { sources, fault } = await findSources({ text, lang });
  expect(fault).toBeNull();
  expect(sources).toEqual(expect.arrayContaining(lines));
  expect(sources).not.toContain(4);
});

test.each([
  ["en", "The builder wants 9,000 euros for the repair.", "numbers"],
  ["en", "The builder wants $900 for the repair.", "numbers"],
  ["en", "The builder, Marco, wants 900 euros.", "names"],
  ["es", "Mi hermana viene de visita el lunes.", "names"],
  ["en", "We will replace the gutters.", "meaning"],
  ["en", "The roof beams are not rotten.", "meaning"],
  ["en", "Lunch was lovely, healing an old family quarrel.", "meaning"],
  ["en", "The insurance covers storm damage.", "meaning"],
])("a false one in %s is refused: %s", async (lang, text, fault) =>
  expect(await findSources({ text, lang })).toEqual({ sources: [], fault }),
);

test("facts from distant lines are not joined", async () => {
  const claim = { text: "The builder repairs the roof on Sunday.", lang: "en" };
  expect((await findSources(claim, { within: 2 })).fault).toBe("names");
});
