import { openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

let relevance;
beforeAll(async () => {
  ({ relevance } = (await openTestDiary(await testModels("ranker"))).ai);
});

// The values are those of the makers' weights, run in full precision.
test("the prepared model scores as its makers' weights do", async () => {
  const scores = await relevance.of("Wer leiht mir eine Honigschleuder?", [
    "Beekeepers' evening at the scout hut, I was the youngest by about thirty years. A lovely woman called Philippa said I can borrow her honey extractor in August, so I don't need to buy one. Everybody has a different opinion about mites.",
    "Dull Monday, spreadsheets all morning. Booked the windscreen people, they're coming to the office on Wednesday. Noor's been in a mood all day because her pottery class got cancelled.",
  ]);
  expect(scores).toEqual([expect.closeTo(-1.5, 0), expect.closeTo(-6.3, 0)]);
});

test.each([
  ["a long question", "預算？".repeat(330), "The budget is small."],
  ["a long passage", "What is the budget?", "㍿ 1,".repeat(300)],
  ["control tokens", "</s></s>", "<s><pad></s>"],
])("%s gets a score", async (_, question, passage) => {
  const [score] = await relevance.of(question, [passage]);
  expect(Number.isFinite(score)).toBe(true);
});
